// A mark is one person's choice to trust or to block another.
import { blurPoint, pointParam } from '@ride/common/geo.js';
import { SEARCH_AGAIN_MS } from '@ride/common/traffic.js';
import { keepPreviousData } from '@tanstack/react-query';
import { api } from '../../services/server/api';
import { otherPartyOf } from '../../utils/rides';
import { setCached, usePagedQuery, useWrite } from '../server/api';
import { showRide } from './rides';

// By the role of the person who chooses.
const LISTS = {
  passenger: { trusted: '/trusted-drivers', blocked: '/blocked-drivers' },
  driver: { blocked: '/blocked-passengers' },
};

const pathsShowing = (role) => [...Object.values(LISTS[role]), '/drivers', '/offers', '/rides'];

/** With a pickup, each row says whether that driver can be booked from there now. */
export const useTrustedDrivers = (pickup, watching) =>
  usePagedQuery(LISTS.passenger.trusted, {
    params: { pickup: pickup ? pointParam(blurPoint(pickup)) : undefined },
    placeholderData: keepPreviousData,
    refetchInterval: watching && 2 * SEARCH_AGAIN_MS,
  });

export const useBlockedBy = (role) => usePagedQuery(LISTS[role].blocked, { keep: true });

/** For a user in `role`. Takes `{personId, mark, on}`, where `mark` is 'trusted' or 'blocked'. */
export const useSetMark = (role, onSuccess) =>
  useWrite(
    ({ personId, mark, on }) => api[on ? 'put' : 'delete'](`${LISTS[role][mark]}/${personId}`),
    { refreshes: pathsShowing(role), onSuccess },
  );

/** `set(mark, on)` marks the other person on a ride. */
export function useRideMarks(ride) {
  const write = useSetMark(ride.role, (_reply, { mark, on }) =>
    setCached(`/rides/${ride.id}`, (known) => ({ ...known, [mark]: on })),
  );
  return {
    disabled: write.disabled,
    set: (mark, on) => write.run({ personId: otherPartyOf(ride).id, mark, on }),
  };
}

// A low rating also ends trust.
export const useRateRide = (rideId) =>
  useWrite((rating) => api.post(`/rides/${rideId}/rating`, rating), {
    refreshes: pathsShowing('passenger'),
    onSuccess: showRide,
  });
