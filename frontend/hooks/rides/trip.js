import { greatCircleKm, pointParam } from '@ride/common/geo.js';
import { HOUR_MS, MINUTE_MS } from '@ride/common/limits.js';
import { useState } from 'react';
import { serverNow } from '../../services/server/clock';
import { useHere } from '../places/here';
import { usePlaceAt } from '../places/places';
import { useOpen } from '../screen/navigation';
import { useStored } from '../screen/stored';
import { useNow } from '../screen/time';

const NO_TRIP = {};

// Yesterday's abandoned pickup must not become today's.
const CHOICE_LASTS_MS = HOUR_MS;
// A phone that lies still wanders by less than this.
const REAL_MOVE_KM = 0.025;

/**
 * The trip being planned, kept on the phone so that a restart loses nothing. `pickup` is one that
 * the passenger chose, `repeatedPickup` one taken from a past ride, and `driver` whom they asked for.
 */
const useStoredTrip = () => useStored('trip', NO_TRIP);

function useChosenPickup({ pickup }) {
  return useNow(MINUTE_MS) - pickup?.chosenAt < CHOICE_LASTS_MS ? pickup : undefined;
}

/** The phone's position, ignoring small wobbles. The last one is kept if the signal is lost. */
function useSteadyFix({ point, approximate }) {
  const [steady, setSteady] = useState({ point, approximate });
  const isSameFix = () =>
    steady.point &&
    approximate === steady.approximate &&
    greatCircleKm(steady.point, point) < REAL_MOVE_KM;
  if (point && !isSameFix()) setSteady({ point, approximate });
  return steady;
}

const missingEnd = (trip) => ['pickup', 'dropoff'].find((end) => !trip[end]);

/** Where a new trip would start: the pickup that the passenger chose, or else the phone. */
export function useTripPlanner() {
  const open = useOpen();
  const [trip, store] = useStoredTrip();
  const here = useHere();
  const chosenPickup = useChosenPickup(trip);
  const pickup = chosenPickup ?? here.point;

  /** Begins a new trip, and opens whichever screen comes next. */
  function begin({ dropoff, driver, end = missingEnd({ pickup, dropoff }) } = {}) {
    store({ pickup: chosenPickup, dropoff, driver });
    if (end) open('TripSearch', { end });
    else open('Offers');
  }

  return { here, pickup, chosenPickup, begin, followPhone: () => store(NO_TRIP) };
}

/** The trip that has been begun. With no `fixedPickup`, its `pickup` follows the phone. */
export function usePlannedTrip() {
  const [trip, store, loaded] = useStoredTrip();
  const { dropoff, driver, note } = trip;
  const here = useHere();
  const fix = useSteadyFix(here);
  const herePlace = usePlaceAt(fix.point, fix).place;
  const chosenPickup = useChosenPickup(trip);
  const fixedPickup = trip.repeatedPickup ?? chosenPickup;
  const pickup = fixedPickup ?? herePlace;

  /** Sets one end, and gives the end that is still missing, if any. */
  function choose(end, place) {
    const kept = end === 'pickup' ? { ...trip, repeatedPickup: undefined } : trip;
    store({ ...kept, [end]: place && { ...place, chosenAt: serverNow() } });
    return missingEnd({ pickup, dropoff, [end]: place ?? herePlace });
  }

  return {
    here,
    pickup,
    fixedPickup,
    dropoff,
    driver,
    note,
    loading: !loaded || Boolean(dropoff && !pickup && !here.problem),
    tripKey: [fixedPickup, dropoff].map((place) => place && pointParam(place)).join(' '),
    choose,
    followPhone: () => choose('pickup', undefined),
  };
}

/** Opens the offers for the same trip as a past ride, with its driver ready to confirm if asked. */
export function useRepeatTrip() {
  const open = useOpen();
  const [{ pickup: chosen }, store] = useStoredTrip();
  return ({ pickup, dropoff, note }, driver) => {
    store({ pickup: chosen, repeatedPickup: pickup, dropoff, driver, note });
    open('Offers');
  };
}

/** Forgets a trip that has been booked, so that the next one starts where the phone is. */
export function useFinishTrip() {
  const [, store] = useStoredTrip();
  return () => store(NO_TRIP);
}
