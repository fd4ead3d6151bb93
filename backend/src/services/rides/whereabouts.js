// What follows from where the car really is, whatever its driver has pressed.
import { greatCircleKm } from '#common/geo.js';
import { FAR_FROM_DROPOFF_KM, PIN_DIGITS } from '#common/limits.js';
import { isAtPickup, isOffItsWay } from '#common/whereabouts.js';
import { driverPositionOf } from '../../presenters/rides.js';
import { randomDigits } from '../../adapters/random.js';
import { updateRow } from '../../database/rows.js';
import { notify } from '../notices/notifications.js';
import { announce, sendRide, spellDistanceOn } from './notices.js';

export const newPin = () => randomDigits(PIN_DIGITS);

/** What "arrive" adds to a step. A car that is not seen at the pickup cannot start without a PIN. */
export const arrivalOf = (ride, now) =>
  isAtPickup(driverPositionOf(ride), ride, now)
    ? {}
    : {
        reason: 'car_not_seen',
        fields: { arrivalDoubted: true, pin: ride.pin ?? newPin(), pinAdded: !ride.pin },
      };

const provesArrival = (ride, position, now) =>
  ride.status === 'arrived' && ride.arrivalDoubted && isAtPickup(position, ride, now);

const showsStraying = (ride, position) =>
  ride.status === 'in_progress' && !ride.safetyCheckAt && isOffItsWay(position, ride);

/** Whether `actOnPosition` has anything to do, which most positions can tell without a lock. */
export const changesRide = (ride, position, now) =>
  provesArrival(ride, position, now) || showsStraying(ride, position);

async function change({ db }, ride, changes) {
  await updateRow(db, 'rides', ride.id, changes);
  return { ...ride, ...changes };
}

async function believeArrival(unit, ride) {
  const pin = ride.pinAdded ? null : ride.pin;
  const believed = await change(unit, ride, { arrivalDoubted: false, pinAdded: false, pin });
  await announce(unit, believed);
  return believed;
}

// The driver must not be able to tell, so `updatedAt` stays and they are sent nothing.
async function askIfAllRight(unit, ride, why) {
  const asked = await change(unit, ride, { safetyCheckAt: unit.now });
  sendRide(unit, asked, [ride.passengerId]);
  await notify(unit, ride.passengerId, {
    kind: 'ride_check',
    title: 'Are you all right?',
    body: `${why} Open Safety if you need help.`,
    data: { rideId: ride.id },
  });
  return asked;
}

/** Applies the driver's latest position to a locked ride, and returns the ride as it then is. */
export async function actOnPosition(unit, ride) {
  const position = driverPositionOf(ride);
  if (!position || !changesRide(ride, position, unit.now)) return ride;
  return ride.status === 'arrived'
    ? believeArrival(unit, ride)
    : askIfAllRight(unit, ride, 'The car is a long way off the route to your drop-off.');
}

/** For a ride that its driver has just completed. */
export async function checkDropoff(unit, ride) {
  const position = driverPositionOf(ride);
  const km = position && greatCircleKm(position, ride.dropoff);
  if (ride.safetyCheckAt || !(km > FAR_FROM_DROPOFF_KM)) return;
  const why = `Your ride ended with the car last seen ${spellDistanceOn(ride, km)} from the drop-off.`;
  await askIfAllRight(unit, ride, why);
}
