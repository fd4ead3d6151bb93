import { blurPoint, greatCircleKm, roundKm } from '#common/geo.js';
import { isLive, isMatched } from '#common/rideSteps.js';
import { pick } from '../database/rows.js';
import { presentDriver, presentVehicleLook } from './drivers.js';

const ERASED_PLACE = { lat: null, lng: null, addressText: 'Address removed' };

const isHidden = (status, ride) => status === 'deletion_requested' && !isLive(ride);

export const passengerNameOf = (ride) =>
  isHidden(ride.passengerStatus, ride) ? 'Former passenger' : (ride.passengerName ?? 'Passenger');

export const driverNameOf = (ride) =>
  isHidden(ride.driverStatus, ride) ? 'Former driver' : ride.publicName;

export const roleIn = (ride, userId) => (userId === ride.passengerId ? 'passenger' : 'driver');

const driverPositionOf = ({ lat, lng, positionAt }) =>
  lat === null ? null : { lat, lng, at: positionAt };

/** While a request waits, its distance comes from the same rounded position as the offer's. */
function pickupKmOf(ride) {
  if (ride.status !== 'requested' || ride.lat === null) return null;
  return roundKm(greatCircleKm(blurPoint(ride), ride.pickup));
}

const passengerExtras = (ride) => ({
  ...pick(ride, ['pin', 'rating', 'ratingTags']),
  blocked: ride.mark === 'blocked',
});

/** A row of `rideDetails`, as one of its two participants may see it. */
export function presentRide(ride, viewerId) {
  const role = roleIn(ride, viewerId);
  const events = ride.events.map((event) => ({ ...event, createdAt: new Date(event.createdAt) }));
  const reached = (status) => events.find((event) => event.status === status)?.createdAt ?? null;
  const showsPlate =
    role === 'driver' || (reached('accepted') && !isHidden(ride.driverStatus, ride));

  return {
    ...pick(ride, [
      'id',
      'status',
      'passengerId',
      'driverId',
      'fareEstimate',
      'currency',
      'note',
      'endNote',
      'deadlineAt',
      'createdAt',
      'updatedAt',
    ]),
    role,
    passenger: { id: ride.passengerId, displayName: passengerNameOf(ride) },
    driver: { ...presentDriver(ride), displayName: driverNameOf(ride) },
    trusted: ride.mark === 'trusted',
    vehicle: { ...presentVehicleLook(ride), plate: showsPlate ? ride.plate : null },
    pickup: ride.pickup ?? ERASED_PLACE,
    dropoff: ride.dropoff ?? ERASED_PLACE,
    distanceKm: roundKm(ride.distanceKm),
    pickupKm: pickupKmOf(ride),
    driverPosition: isMatched(ride) ? driverPositionOf(ride) : null,
    pinRequired: ride.pin !== null,
    arrivedAt: reached('arrived'),
    events,
    ...(role === 'passenger' && passengerExtras(ride)),
  };
}

export const MESSAGE_FIELDS = ['id', 'rideId', 'senderId', 'text', 'createdAt'];

export const presentMessage = (message) => pick(message, MESSAGE_FIELDS);
