import { blurPoint, pointParam } from '@ride/common/geo.js';
import { keepPreviousData } from '@tanstack/react-query';
import { api } from '../../services/server/api';
import { usePagedQuery, useWrite } from '../server/api';
import { LOOK_AGAIN_MS } from './offers';

const refreshes = ['/trusted-drivers', '/blocked-drivers', '/drivers', '/offers', '/rides'];

/** With a pickup, each row says whether that driver can be booked from there now. */
export const useTrustedDrivers = (pickup, watching) =>
  usePagedQuery('/trusted-drivers', {
    params: { pickup: pickup ? pointParam(blurPoint(pickup)) : undefined },
    placeholderData: keepPreviousData,
    refetchInterval: watching && 2 * LOOK_AGAIN_MS,
  });

export const useBlockedDrivers = () => usePagedQuery('/blocked-drivers', { keep: true });

/** `mark` is 'trusted' or 'blocked'. */
const setMark = ({ driverId, mark, on }) =>
  api[on ? 'put' : 'delete'](`/${mark}-drivers/${driverId}`);

export const useSetMark = () => useWrite(setMark, { refreshes });

export function useRateRide(ride) {
  async function rate({ trust, block, ...rating }, options) {
    const { driverId } = ride;
    // Marks first: they are safe to repeat, and the rating is what closes the sheet.
    if (block) await setMark({ driverId, mark: 'blocked', on: true });
    else if (trust !== ride.trusted) await setMark({ driverId, mark: 'trusted', on: trust });
    return api.post(`/rides/${ride.id}/rating`, rating, options);
  }
  return useWrite(rate, { refreshes });
}
