import { tripProblem } from '@ride/common/schemas/rides.js';
import { useState } from 'react';
import { TripOffers } from '../../components/offers/TripOffers';
import { EmptyState, Loading, Screen } from '../../components/ui';
import { usePlannedTrip } from '../../hooks/rides/trip';

export function OffersScreen({ navigation }) {
  const { pickup, dropoff, driver, note, tripKey, loading } = usePlannedTrip();
  const [typedNote, setTypedNote] = useState();
  if (loading) return <Loading />;

  const problem =
    pickup && dropoff
      ? tripProblem(pickup, dropoff)
      : 'Choose a pickup and a destination to see drivers.';
  if (problem) {
    return (
      <Screen>
        <EmptyState
          icon="map-marker-question-outline"
          title="Where to?"
          hint={problem}
          action={{
            label: 'Choose a destination',
            onPress: () => navigation.popTo('TripSearch', { end: 'dropoff' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <TripOffers
      key={tripKey}
      trip={{ pickup, dropoff }}
      wanted={driver}
      note={typedNote ?? note ?? ''}
      onNote={setTypedNote}
    />
  );
}
