import { HOUR_MS, MINUTE_MS } from '@ride/common/limits.js';
import { serverNow } from '../../services/server/clock';
import { useHere } from '../places/here';
import { useOpen } from '../screen/navigation';
import { usePlaceAt } from '../places/places';
import { useStored } from '../screen/stored';
import { useNow } from '../screen/time';

const NO_TRIP = {};

// Yesterday's abandoned pickup must not become today's.
const CHOICE_LASTS_MS = HOUR_MS;
const asChosen = (place) => ({ ...place, chosenAt: serverNow() });

/**
 * The trip being planned, kept on the phone so that a restart loses nothing:
 * `{pickup, dropoff, driver}`. `driver` is whom the passenger asked for, if anyone.
 */
export const useStoredTrip = () => useStored('trip', NO_TRIP);

/** Planning a trip. Unless the passenger chooses a pickup, it follows the phone. */
export function useTripPlanner() {
  const open = useOpen();
  const [trip, store] = useStoredTrip();
  const here = useHere();
  const herePlace = usePlaceAt(here.point).place;
  const now = useNow(MINUTE_MS);
  const chosenPickup = now - trip.pickup?.chosenAt < CHOICE_LASTS_MS ? trip.pickup : undefined;
  const pickup = chosenPickup ?? herePlace;

  /** Stores the changes, and gives the end of the trip that is still missing, if any. */
  function plan(changes) {
    const next = { ...trip, pickup, ...changes };
    store(next);
    return ['pickup', 'dropoff'].find((end) => !next[end]);
  }

  /** Begins a new trip from the current pickup, and opens whichever screen comes next. */
  function begin({ dropoff, driver, end } = {}) {
    const missing = plan({ dropoff, driver });
    if (end || missing) open('TripSearch', { end: end ?? missing });
    else open('Offers');
  }

  return {
    here,
    pickup,
    chosenPickup,
    dropoff: trip.dropoff,
    begin,
    choose: (end, place) => plan({ [end]: asChosen(place) }),
    followPhone: () => plan({ pickup: herePlace }),
  };
}

/** Opens the offers for the same trip as a past ride, with its driver ready to confirm if asked. */
export function useRepeatTrip() {
  const open = useOpen();
  const [, store] = useStoredTrip();
  return ({ pickup, dropoff }, driver) => {
    store({ pickup: asChosen(pickup), dropoff, driver });
    open('Offers');
  };
}
