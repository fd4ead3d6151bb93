import { later } from '#common/calendar.js';
import { COUNTRY_CODES, regionOf, regionOfCurrency } from '#common/countries.js';
import { blurPoint, greatCircleKm, roundKm } from '#common/geo.js';
import { LOST_ITEM_MESSAGES_MS } from '#common/limits.js';
import { isLive, isMatched } from '#common/rideSteps.js';
import { pick } from '../database/rows.js';
import { presentChecks, presentDriver, presentVehicleLook } from './drivers.js';
import { blanksFor, SHOWN_TO } from './rideFields.js';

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

const hasClosingAccount = (ride) => isClosing(ride.passengerStatus) || isClosing(ride.driverStatus);

const blocksTheOther = (ride, role) =>
  role === 'passenger' ? ride.mark === 'blocked' : ride.passengerBlocked;

/** Until when a lost item has reopened messages for this person, or null. */
export function reopenedUntil(ride, userId, now) {
  const role = roleIn(ride, userId);
  const latest = ride.lostItems?.findLast(
    ({ reporterId }) => reporterId === userId || !blocksTheOther(ride, role),
  );
  if (!latest || hasClosingAccount(ride)) return null;
  const until = later(new Date(latest.createdAt), LOST_ITEM_MESSAGES_MS);
  return until > now ? until : null;
}

export const canSendMessages = (ride, userId, now) =>
  isMatched(ride) ||
  (accountStatusOf(ride, roleIn(ride, userId)) === 'active' &&
    reopenedUntil(ride, userId, now) !== null);

const wasAccepted = ({ events }) => events.some(({ step }) => step === 'accept');

/**
 * The ride as this role knows it. A driver keeps no places or words of a request that they never
 * accepted. To the passenger, "Felt unsafe" is an ordinary cancellation or completion.
 */
export function asKnownTo(role, ride) {
  if (role === 'driver')
    return isLive(ride) || wasAccepted(ride) ? ride : { ...ride, ...blanksFor('passenger') };
  const latest = ride.events.at(-1);
  if (latest.reason !== 'felt_unsafe') return ride;
  const reason = latest.step === 'cancel' ? 'other' : null;
  return { ...ride, endNote: null, events: ride.events.with(-1, { ...latest, reason }) };
}

export const presentEvents = ({ events }) =>
  events.map((event) => ({ ...event, createdAt: new Date(event.createdAt) }));

/** The stored fields that this viewer is shown. */
export const presentTrip = (ride, viewer) => ({
  ...pick(ride, SHOWN_TO[viewer]),
  pickup: ride.pickup ?? ERASED_PLACE,
  dropoff: ride.dropoff ?? ERASED_PLACE,
});

export const driverPositionOf = ({ lat, lng, positionAt }) =>
  lat === null ? null : { lat, lng, at: positionAt };

/** While a request waits, its distance comes from the same rounded position as the offer's. */
function pickupKmOf(ride) {
  if (ride.status !== 'requested' || ride.lat === null) return null;
  return roundKm(greatCircleKm(blurPoint(ride), ride.pickup));
}

export const regionOfRide = ({ countryCode, currency }) =>
  COUNTRY_CODES.includes(countryCode) ? regionOf(countryCode) : regionOfCurrency(currency);

export const hasPortrait = (ride) => isMatched(ride) && Boolean(ride.showsPortrait);

/** A row of `rideDetails`, as one of its two participants may see it. */
export function presentRide(stored, viewerId, now) {
  const role = roleIn(stored, viewerId);
  const ride = asKnownTo(role, stored);
  const events = presentEvents(ride);
  const names = isLive(ride) ? trueNamesOf(ride) : namesOf(ride);
  const showsPlate =
    role === 'driver' || (wasAccepted(ride) && (isLive(ride) || !isClosing(ride.driverStatus)));

  return {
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
    vehicle: { plate: showsPlate ? ride.plate : null, ...presentVehicleLook(ride) },
    distanceKm: roundKm(ride.distanceKm),
    pickupKm: pickupKmOf(ride),
    driverPosition: isMatched(ride) ? driverPositionOf(ride) : null,
    pinRequired: ride.pin !== null,
    arrivedAt: events.find(({ step }) => step === 'arrive')?.createdAt ?? null,
    emergencyNumber: regionOfRide(ride).emergencyNumber,
    hasClosingAccount: hasClosingAccount(ride),
    messagesOpen: canSendMessages(ride, viewerId, now),
    messagesReopenedUntil: reopenedUntil(ride, viewerId, now),
    events,
    ...presentTrip(ride, role),
    ...(role === 'passenger' && {
      hasPortrait: hasPortrait(ride),
      hasFollowLink: ride.followToken !== null,
    }),
  };
}

/** All that the holder of a passenger's link is shown. */
export function presentFollowedRide(ride) {
  if (!isLive(ride)) return { status: ride.status };
  return {
    status: ride.status,
    driver: { displayName: trueNamesOf(ride).driver },
    vehicle: pick(ride, ['colour', 'make', 'model', 'plate']),
    position: driverPositionOf(ride),
    dropoff: ride.dropoff,
  };
}

export const MESSAGE_FIELDS = ['id', 'rideId', 'senderId', 'text', 'createdAt'];

export const presentMessage = (message) => pick(message, MESSAGE_FIELDS);
