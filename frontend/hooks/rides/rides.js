import { isLive } from '@ride/common/rideSteps.js';
import { buzzForStep } from '../../services/alerts/haptics';
import { api } from '../../services/server/api';
import { queryClient } from '../../services/server/queryClient';
import { keyOf, refresh, useApiQuery, usePagedQuery, useWrite } from '../server/api';

const LIVE = { live: true };

const withoutPosition = ({ driverPosition, ...ride }) => ({
  ...ride,
  hasPosition: Boolean(driverPosition),
});
const onlyPosition = (ride) => ride.driverPosition;

export const knownRide = (id) => queryClient.getQueryData(keyOf(`/rides/${id}`));

/** A ride without the driver's position, so that it stays the same object while the car moves. */
export const useRide = (id) =>
  useApiQuery(`/rides/${id}`, {
    keep: true,
    select: withoutPosition,
    live: isLive,
  });

/** The position that `useRide` leaves out. Whatever calls this re-renders with every update. */
export const useDriverPosition = (rideId) =>
  useApiQuery(`/rides/${rideId}`, { keep: true, enabled: false, select: onlyPosition }).data;

/** The same position at this moment, for a tap or a move of the map. */
export const driverPositionNow = (rideId) => knownRide(rideId)?.driverPosition;

export const useLiveRides = (options) =>
  useApiQuery('/rides', { params: LIVE, keep: true, ...options });

export const liveRidesNow = () => queryClient.getQueryData(keyOf('/rides', LIVE)) ?? [];

export const isWaitingRequest = ({ role, status }) => role === 'driver' && status === 'requested';

/** The one ride that the user is on, in either role. A request that awaits their answer is not one. */
export const useCurrentRide = () => useLiveRides().data?.find((ride) => !isWaitingRequest(ride));

export const useRideHistory = (params) => usePagedQuery('/rides', { params, keep: true });

/** Puts news that has just arrived into the cache. */
export function overwrite(queryKey, data) {
  queryClient.setQueryData(queryKey, data);
  // A reply that is still on its way may be older than this, and must not replace it.
  queryClient.invalidateQueries({ queryKey, exact: true, fetchStatus: 'fetching' });
}

/** Shows a ride everywhere at once, unless a later step of it has already arrived. */
export function showRide(ride) {
  if (knownRide(ride.id)?.events.length > ride.events.length) return;
  const others = liveRidesNow().filter(({ id }) => id !== ride.id);
  overwrite(keyOf(`/rides/${ride.id}`), ride);
  overwrite(keyOf('/rides', LIVE), isLive(ride) ? [ride, ...others] : others);
  queryClient.invalidateQueries({ queryKey: keyOf('/rides', { role: ride.role }) });
}

async function takeStep(rideId, { step, ...details }) {
  try {
    return await api.put(`/rides/${rideId}/${step}`, details);
  } catch (error) {
    // With no reply, the ride itself says whether the step was taken.
    const ride = error.unsure && (await api.get(`/rides/${rideId}`).catch(() => knownRide(rideId)));
    const isOurs = (event) => event.step === step && event.actor === ride.role;
    if (ride && ride.events.some(isOurs)) return ride;
    throw error;
  }
}

/** Takes `{step}` with any of `pin`, `reason` and `note`. */
export const useRideStep = (rideId) =>
  useWrite((input) => takeStep(rideId, input), {
    // A suspended or closing account may finish a ride that is under way.
    whileInactive: true,
    onSuccess(ride) {
      showRide(ride);
      buzzForStep();
    },
    onError: () => void refresh('/rides'),
  });
