import { useEffect } from 'react';
import { api, ApiError } from '../../services/server/api';
import { locate } from '../../services/location/location';
import { useToday } from '../screen/time';
import { setCached, useApiQuery, useWrite } from '../server/api';
import { useVehicles } from '../wallet/vehicles';

export const useMyOffer = (options) => useApiQuery('/me/offer', { keep: true, ...options });

/** The totals hold for the day on which they were fetched, and are not shown on a later one. */
export function useDriverSummary() {
  const day = useToday();
  const query = useApiQuery('/me/driver-summary', {
    queryFn: async () => ({ ...(await api.get('/me/driver-summary')), day }),
    keep: true,
  });
  const { data, refetch } = query;
  const isOld = Boolean(data) && data.day !== day;
  useEffect(() => {
    if (isOld) refetch({ cancelRefetch: false });
  }, [isOld, refetch]);
  return isOld ? { ...query, data: undefined } : query;
}

export const useTrustScore = () => useApiQuery('/me/trust-score', { keep: true });

/** The vehicle that the driver's cover is judged in: the one they chose, or else their best. */
export function useDrivenVehicle() {
  const vehicleId = useMyOffer().data?.cover.vehicleId;
  return useVehicles().data?.find(({ id }) => id === vehicleId);
}

const saveOffer = (changes) => api.put('/me/offer', changes);

const offerWrite = {
  onSuccess: (offer) => setCached('/me/offer', offer),
  refreshes: ['/me/offer'],
};

/** Changes the vehicle or fares. The input must also hold the offer's current `online`. */
export const useChangeOffer = () => useWrite(saveOffer, offerWrite);

const LOCATION_PROBLEMS = {
  denied:
    'Location access is off, so you are still offline. Allow it, so that passengers can find you.',
  approximate:
    'Only your approximate location is shared, so you are still offline. Turn on precise location.',
  silent:
    'Your location could not be found, so you are still offline. Check that it is switched on.',
};

async function goOnline({ eligible, vehicleId }) {
  // Someone who cannot go online is told why, without first being asked for their location.
  // What the screen shows may be out of date, so the server has the last word on that.
  const mayGo = eligible || (await api.get('/me/offer')).eligible;
  const { point, problem } = mayGo ? await locate({ precise: true }) : {};
  if (problem) throw new ApiError({ code: 'no_location', message: LOCATION_PROBLEMS[problem] });
  return saveOffer({ online: true, vehicleId, location: point });
}

export const useSetOnline = () =>
  useWrite(
    ({ online, ...offer }) => (online ? goOnline(offer) : saveOffer({ online })),
    offerWrite,
  );
