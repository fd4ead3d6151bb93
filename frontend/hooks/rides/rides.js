import { isLive } from '@ride/common/rideSteps.js';
import { api } from '../../services/server/api';
import { buzzForStep } from '../../services/alerts/haptics';
import { queryClient } from '../../services/server/queryClient';
import {
  keyOf,
  setCached,
  useApiQuery,
  usePagedQuery,
  useWholeList,
  useWrite,
} from '../server/api';

/** The socket brings changes at once. Asking as well covers a network that blocks it. */
export const RECHECK_MS = 15_000;

const withoutPosition = ({ driverPosition, ...ride }) => ({
  ...ride,
  hasPosition: Boolean(driverPosition),
});
const onlyPosition = (ride) => ride.driverPosition;

/** A ride without the driver's position, so that it stays the same object while the car moves. */
export const useRide = (id) =>
  useApiQuery(`/rides/${id}`, {
    keep: true,
    select: withoutPosition,
    refetchInterval: ({ state }) => Boolean(state.data) && isLive(state.data) && RECHECK_MS,
  });

/** The position that `useRide` leaves out. Whatever calls this re-renders with every update. */
export const useDriverPosition = (rideId) =>
  useApiQuery(`/rides/${rideId}`, { keep: true, enabled: false, select: onlyPosition }).data;

/** The same position at this moment, for a tap or a move of the map. */
export const driverPositionNow = (rideId) =>
  queryClient.getQueryData(keyOf(`/rides/${rideId}`))?.driverPosition;

export const useLiveRides = (options) =>
  useApiQuery('/rides', { params: { live: true }, keep: true, ...options });

export const isWaitingRequest = ({ role, status }) => role === 'driver' && status === 'requested';

/** The one ride that the user is on, in either role. A request that awaits their answer is not one. */
export const useCurrentRide = () => useLiveRides().data?.find((ride) => !isWaitingRequest(ride));

export const useRideHistory = (params) => usePagedQuery('/rides', { params, keep: true });

/** Shows a ride at once, unless a later step of it has already arrived. */
export const showRide = (ride) =>
  setCached(`/rides/${ride.id}`, (known) =>
    known?.events.length > ride.events.length ? known : ride,
  );

/** Takes `{step}` with any of `pin`, `reason` and `note`. */
export const useRideStep = (rideId) =>
  useWrite(({ step, ...details }) => api.put(`/rides/${rideId}/${step}`, details), {
    refreshes: ['/rides', '/me'],
    onSuccess(ride) {
      showRide(ride);
      buzzForStep();
    },
  });

export const useMessages = (rideId) => useWholeList(`/rides/${rideId}/messages`);

export const useSendMessage = (rideId) =>
  useWrite((message, options) => api.post(`/rides/${rideId}/messages`, message, options), {
    refreshes: [`/rides/${rideId}/messages`],
  });
