import { PinPicker } from '../../components/places/PinPicker';
import { END_LABELS } from '../../components/places/RouteDots';
import { useTripPlanner } from '../../hooks/rides/trip';

export function PinScreen({ navigation, route }) {
  const end = route.params?.end === 'pickup' ? 'pickup' : 'dropoff';
  const planner = useTripPlanner();
  const otherEnd = planner.pickup ?? planner.dropoff;

  function choose(place) {
    const missing = planner.choose(end, place);
    if (missing) return navigation.popTo('TripSearch', { end: missing });
    navigation.popTo('Offers');
  }

  return (
    <PinPicker
      start={planner[end] ?? (otherEnd && { lat: otherEnd.lat, lng: otherEnd.lng })}
      tone={end}
      confirmLabel={`Confirm ${END_LABELS[end].toLowerCase()}`}
      onChoose={choose}
    />
  );
}
