import { later } from '#common/calendar.js';
import { COUNTRY_CODES, regionOf, regionOfCurrency } from '#common/countries.js';
import { blurPoint, greatCircleKm, roundKm } from '#common/geo.js';
import { LOST_ITEM_MESSAGES_MS } from '#common/limits.js';
import { isLive, isMatched } from '#common/rideSteps.js';
import { pick } from '../database/rows.js';
import { presentChecks, presentDriver, presentVehicleLook } from './drivers.js';
import { rideFields } from './rideFields.js';

const ERASED_PLACE = { lat: null, lng: null, addressText: 'Address removed' };

const isClosing = (status) => status === 'deletion_requested';

export const namesOf = ({ passengerStatus, passengerName, driverStatus, publicName }) => ({
  passenger: isClosing(passengerStatus) ? 'Former passenger' : (passengerName ?? 'Passenger'),
  driver: isClosing(driverStatus) ? 'Former driver' : (publicName ?? 'Driver'),
});

/** The names of closing accounts too: for staff, and for two people who are still in one car. */
export const trueNamesOf = (ride) => namesOf(pick(ride, ['passengerName', 'publicName']));

export const otherRole = (role) => (role === 'passenger' ? 'driver' : 'passenger');

export const roleIn = (ride, userId) => (userId === ride.passengerId ? 'passenger' : 'driver');

const accountStatusOf = (ride, role) => ride[`${role}Status`];

const blocksTheOther = (ride, role) =>
  role === 'passenger' ? ride.mark === 'blocked' : ride.passengerBlocked;

/** Until when a lost item has reopened messages for this person, or null. */
export function reopenedUntil(ride, userId, now) {
  const role = roleIn(ride, userId);
  const latest = ride.lostItems?.findLast(
    ({ reporterId }) => reporterId === userId || !blocksTheOther(ride, role),
  );
  if (!latest || isClosing(accountStatusOf(ride, role))) return null;
  const until = later(new Date(latest.createdAt), LOST_ITEM_MESSAGES_MS);
  return until > now ? until : null;
}

export const canSendMessages = (ride, userId, now) =>
  isMatched(ride) ||
  (accountStatusOf(ride, roleIn(ride, userId)) === 'active' &&
    reopenedUntil(ride, userId, now) !== null);

/** The ride as this role knows it. To the passenger, "Felt unsafe" is another reason, with no note. */
export function asKnownTo(role, ride) {
  const latest = ride.events.at(-1);
  if (role === 'driver' || latest.reason !== 'felt_unsafe') return ride;
  return { ...ride, endNote: null, events: ride.events.with(-1, { ...latest, reason: 'other' }) };
}

export const presentEvents = ({ events }) =>
  events.map((event) => ({ ...event, createdAt: new Date(event.createdAt) }));

/** The stored fields that this viewer is shown. */
export const presentTrip = (ride, viewer) => ({
  ...pick(ride, rideFields('shownTo', viewer)),
  pickup: ride.pickup ?? ERASED_PLACE,
  dropoff: ride.dropoff ?? ERASED_PLACE,
});

const driverPositionOf = ({ lat, lng, positionAt }) =>
  lat === null ? null : { lat, lng, at: positionAt };

/** While a request waits, its distance comes from the same rounded position as the offer's. */
function pickupKmOf(ride) {
  if (ride.status !== 'requested' || ride.lat === null) return null;
  return roundKm(greatCircleKm(blurPoint(ride), ride.pickup));
}

const regionOfRide = ({ countryCode, currency }) =>
  COUNTRY_CODES.includes(countryCode) ? regionOf(countryCode) : regionOfCurrency(currency);

export const hasPortrait = (ride) => isMatched(ride) && Boolean(ride.showsPortrait);

/** A row of `rideDetails`, as one of its two participants may see it. */
export function presentRide(stored, viewerId, now) {
  const role = roleIn(stored, viewerId);
  const ride = asKnownTo(role, stored);
  const events = presentEvents(ride);
  const reached = (status) => events.find((event) => event.status === status)?.createdAt ?? null;
  const names = isLive(ride) ? trueNamesOf(ride) : namesOf(ride);
  const showsPlate =
    role === 'driver' || (reached('accepted') && (isLive(ride) || !isClosing(ride.driverStatus)));

  return {
    ...presentTrip(ride, role),
    role,
    passenger: {
      id: ride.passengerId,
      displayName: names.passenger,
      gone: isClosing(ride.passengerStatus),
    },
    driver: {
      ...presentDriver(ride),
      displayName: names.driver,
      gone: isClosing(ride.driverStatus) || ride.verificationStatus !== 'approved',
    },
    checks: isLive(ride) ? presentChecks(ride) : null,
    // If trust vanished from the driver's past rides, they could tell that they were blocked.
    trusted: role === 'driver' ? ride.trustedAtBooking : ride.mark === 'trusted',
    blocked: blocksTheOther(ride, role),
    vehicle: { ...presentVehicleLook(ride), plate: showsPlate ? ride.plate : null },
    distanceKm: roundKm(ride.distanceKm),
    pickupKm: pickupKmOf(ride),
    driverPosition: isMatched(ride) ? driverPositionOf(ride) : null,
    pinRequired: ride.pin !== null,
    arrivedAt: reached('arrived'),
    emergencyNumber: regionOfRide(ride).emergencyNumber,
    messagesOpen: canSendMessages(ride, viewerId, now),
    messagesReopenedUntil: reopenedUntil(ride, viewerId, now),
    events,
    ...(role === 'passenger' && { hasPortrait: hasPortrait(ride) }),
  };
}

export const MESSAGE_FIELDS = ['id', 'rideId', 'senderId', 'text', 'createdAt'];

export const presentMessage = (message) => pick(message, MESSAGE_FIELDS);
