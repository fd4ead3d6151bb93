import { parsePoint } from '@ride/common/geo.js';
import { useState } from 'react';
import { LabelSheet } from '../../components/places/LabelSheet';
import { PinPicker } from '../../components/places/PinPicker';
import { END_LABELS } from '../../components/places/RouteDots';
import { useHere } from '../../hooks/places/here';
import { useSavePlace } from '../../hooks/places/places';
import { usePlannedTrip } from '../../hooks/rides/trip';

const pointOf = ({ lat, lng }) => ({ lat, lng });

function TripPin({ navigation, end, found, notFound }) {
  const trip = usePlannedTrip();
  const chosen = end === 'pickup' ? trip.fixedPickup : trip.dropoff;
  const nearby = trip.pickup ?? trip.dropoff;
  const start = found ?? chosen ?? (nearby && pointOf(nearby));

  function choose(place) {
    const missing = trip.choose(end, place);
    if (missing) return navigation.popTo('TripSearch', { end: missing });
    navigation.popTo('Offers');
  }

  return (
    <PinPicker
      start={start}
      notFound={notFound}
      tone={end}
      confirmLabel={`Confirm ${END_LABELS[end].toLowerCase()}`}
      onChoose={choose}
    />
  );
}

function SavedPlacePin({ navigation, found, notFound }) {
  const here = useHere();
  const save = useSavePlace();
  const [place, setPlace] = useState(null);
  return (
    <>
      <PinPicker
        start={found ?? here.point}
        notFound={notFound}
        tone="dropoff"
        confirmLabel="Use this spot"
        onChoose={setPlace}
      />
      {place && (
        <LabelSheet
          title="Name this place"
          place={{ location: pointOf(place), addressText: place.addressText }}
          write={save}
          // Past the search that led here.
          onDone={() => navigation.pop(2)}
          onClose={() => setPlace(null)}
        />
      )}
    </>
  );
}

/** Takes the route params that `pinParams` makes. */
export function PinScreen({ navigation, route }) {
  const { end, at, addressText, notFound } = route.params ?? {};
  const point = parsePoint(at);
  const props = { navigation, notFound, found: point ? { ...point, addressText } : undefined };
  if (end === 'saved') return <SavedPlacePin {...props} />;
  return <TripPin {...props} end={end === 'pickup' ? 'pickup' : 'dropoff'} />;
}
