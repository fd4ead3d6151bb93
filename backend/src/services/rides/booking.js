import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { estimateFare, formatMoney, sameAmount } from '#common/fare.js';
import { greatCircleKm } from '#common/geo.js';
import { isMatched } from '#common/rideSteps.js';
import { presentRide } from '../../presenters/rides.js';
import { notFound, problem } from '../../errors.js';
import { prepared } from '../../database/prepared.js';
import { countryAt } from '../../adapters/places/country.js';
import { readClockAgain } from '../work/unit.js';
import { requireActive } from '../work/users.js';
import { LIVE } from './liveRides.js';
import { bookableOffers } from './offerSearch.js';
import { announce } from './notices.js';
import { readRide } from './records.js';
import { deadlineFor, declineWaiting, withEvent } from './transitions.js';
import { newPin } from './whereabouts.js';

const withAddress = ({ lat, lng, addressText }) => ({
  lat,
  lng,
  addressText: addressText ?? `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
});

// The same lock as lockUsers, in the same order.
const lockBothSides = prepared(
  (db, { passengerId, offerId }) => sql`
    select users.id, status, driver_id from users, ride_offers
    where ride_offers.id = ${offerId} and users.id = any(array[${passengerId}, driver_id])
    order by users.id for no key update of users`,
);

const selectLiveRides = prepared(
  (db, { userId }) => sql`
    select id, status, driver_id from rides where passenger_id = ${userId} and status in ${LIVE}
    union all
    select id, status, driver_id from rides where driver_id = ${userId} and status in ${LIVE}`,
);

const insertRide = withEvent((db, ride) =>
  db.insertInto('rides').values({
    ...ride,
    trustedAtBooking: sql`exists (
      select from driver_marks
      where passenger_id = ${ride.passengerId} and driver_id = ${ride.driverId} and mark = 'trusted')`,
  }),
);

function confirmFare(offer, distanceKm, { expectedFare, expectedCurrency = offer.currency }) {
  const fare = { fareEstimate: estimateFare(offer, distanceKm), currency: offer.currency };
  if (sameAmount(fare.fareEstimate, expectedFare) && fare.currency === expectedCurrency)
    return fare;
  const message = `The fare is now ${formatMoney(fare.fareEstimate, fare.currency)}. Confirm again to book.`;
  throw problem('fare_changed', { message, ...fare });
}

export async function bookRide(unit, booking) {
  const locked = await lockBothSides(unit, { passengerId: unit.user.id, offerId: booking.offerId });
  readClockAgain(unit);
  const { user, now } = unit;
  if (!locked.length) throw notFound('offer');
  const { driverId } = locked[0];
  requireActive(locked.find(({ id }) => id === user.id));
  const ownRides = await selectLiveRides(unit, { userId: user.id });
  const underWay = ownRides.find((ride) => ride.driverId !== user.id || isMatched(ride));
  if (underWay) throw problem('already_on_ride', { rideId: underWay.id });
  const [offer] = await bookableOffers(unit, [driverId], booking.pickup);
  if (!offer) throw problem('offer_unavailable');

  const distanceKm = greatCircleKm(booking.pickup, booking.dropoff);
  const booked = {
    id: randomUUID(),
    passengerId: user.id,
    driverId,
    vehicleId: offer.vehicleId,
    pickup: withAddress(booking.pickup),
    dropoff: withAddress(booking.dropoff),
    countryCode: await countryAt(booking.pickup),
    distanceKm,
    ...confirmFare(offer, distanceKm, booking),
    note: booking.note ?? null,
    pin: booking.requirePin ? newPin() : null,
    status: 'requested',
    deadlineAt: deadlineFor('requested', now),
    createdAt: now,
    updatedAt: now,
  };
  await insertRide(unit, booked, { step: 'request', actor: 'passenger', reason: null });
  // A driver who books as a passenger can no longer answer their own requests.
  if (ownRides.length) await declineWaiting(unit, user.id, 'driver_busy');
  const ride = await readRide(unit, booked.id);
  await announce(unit, ride);
  return presentRide(ride, user.id, now);
}
