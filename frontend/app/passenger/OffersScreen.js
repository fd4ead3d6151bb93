import { pointParam } from '@ride/common/geo.js';
import { isSamePlace, SAME_PLACE_MESSAGE } from '@ride/common/schemas/rides.js';
import { TripOffers } from '../../components/offers/TripOffers';
import { EmptyState, Loading, Screen } from '../../components/ui';
import { useStoredTrip } from '../../hooks/rides/trip';
import { toPlace } from '../../utils/places';

export function OffersScreen({ navigation }) {
  const [{ pickup, dropoff, driver }, , loaded] = useStoredTrip();
  if (!loaded) return <Loading />;

  const planned = pickup && dropoff;
  if (!planned || isSamePlace(pickup, dropoff)) {
    return (
      <Screen>
        <EmptyState
          icon="map-marker-question-outline"
          title="Where to?"
          hint={planned ? SAME_PLACE_MESSAGE : 'Choose a pickup and a destination to see drivers.'}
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
      key={`${pointParam(pickup)} ${pointParam(dropoff)}`}
      trip={{ pickup: toPlace(pickup), dropoff: toPlace(dropoff) }}
      wanted={driver}
    />
  );
}
