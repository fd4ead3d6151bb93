import { estimateFare, formatMoney, sameAmount } from '#common/fare.js';
import { greatCircleKm } from '#common/geo.js';
import { PIN_DIGITS } from '#common/limits.js';
import { presentRide } from '../../presenters/rides.js';
import { problem } from '../../utils/errors.js';
import { randomDigits } from '../../utils/random.js';
import { getRow, insertRow } from '../../utils/rows.js';
import { lockUsers, requireActive } from '../accounts/users.js';
import { bookableOffers } from '../drivers/offerSearch.js';
import { deadlineFor, declineWaiting, recordStep } from './transitions.js';

const withAddress = ({ lat, lng, addressText }) => ({
  lat,
  lng,
  addressText: addressText ?? `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
});

async function refuseIfOnRide({ db, user }) {
  const live = await db
    .selectFrom('liveRides')
    .select('rideId')
    .where('userId', '=', user.id)
    .executeTakeFirst();
  if (live) throw problem('already_on_ride', live);
}

function confirmFare(offer, distanceKm, { expectedFare, expectedCurrency = offer.currency }) {
  const fare = { fareEstimate: estimateFare(offer, distanceKm), currency: offer.currency };
  if (sameAmount(fare.fareEstimate, expectedFare) && fare.currency === expectedCurrency)
    return fare;
  const message = `The fare is now ${formatMoney(fare.fareEstimate, fare.currency)}. Confirm again to book.`;
  throw problem('fare_changed', { message, ...fare });
}

export async function bookRide(unit, booking) {
  const { db, user, now } = unit;
  const { driverId } = await getRow(db, 'rideOffers', booking.offerId, 'offer');
  const [passenger] = await lockUsers(unit, [user.id, driverId]);
  requireActive(passenger);
  await refuseIfOnRide(unit);
  const [offer] = await bookableOffers(unit, [driverId], booking.pickup);
  if (!offer) throw problem('offer_unavailable');

  const distanceKm = greatCircleKm(booking.pickup, booking.dropoff);
  const ride = await insertRow(db, 'rides', {
    passengerId: user.id,
    driverId,
    vehicleId: offer.vehicleId,
    pickup: withAddress(booking.pickup),
    dropoff: withAddress(booking.dropoff),
    distanceKm,
    ...confirmFare(offer, distanceKm, booking),
    note: booking.note,
    pin: booking.requirePin ? randomDigits(PIN_DIGITS) : null,
    status: 'requested',
    deadlineAt: deadlineFor('requested', now),
    createdAt: now,
    updatedAt: now,
  });
  // A driver who books as a passenger can no longer answer their own requests.
  await declineWaiting(unit, user.id, 'driver_busy');
  return presentRide(
    await recordStep(unit, ride, { step: 'request', actor: 'passenger' }),
    user.id,
  );
}
