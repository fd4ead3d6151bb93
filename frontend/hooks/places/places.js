import { blurPoint, pointParam } from '@ride/common/geo.js';
import { isFar } from '@ride/common/places.js';
import { keepPreviousData } from '@tanstack/react-query';
import { useUser } from '../../context/session';
import { apiAddress } from '../../services/server/address';
import { api } from '../../services/server/api';
import { overviewOf } from '../../utils/overviews';
import { placeAt } from '../../utils/places';
import { useApiQuery, useWholeList, useWrite } from '../server/api';
import { useConfig } from '../server/config';
import { useSettled } from '../screen/time';

const refreshes = ['/saved-places', '/places'];

/** `best` is the first match for what has been typed, if it is safe to take without a look. */
export function usePlaceSearch(typed, near) {
  const q = useSettled(typed.trim(), 150);
  const query = useApiQuery('/places', {
    params: { q, near: near ? pointParam(blurPoint(near)) : undefined },
    enabled: Boolean(q),
    placeholderData: keepPreviousData,
  });
  const current = q === typed.trim() && !query.isPlaceholderData;
  const [first] = (current && query.data) || [];
  const isSafe = first && !first.partial && !(near && isFar(near, first));
  return { query, best: isSafe ? first : undefined };
}

/** Whether the server is known to have no street addresses around a point. */
export function useLacksAddresses(near) {
  const params = { near: near ? pointParam(blurPoint(near)) : undefined };
  return useApiQuery('/places/coverage', { params }).data?.addresses === false;
}

/** A point as a place, named after what is nearest. `ready` once that has been looked up. */
export function usePlaceAt(point, { approximate } = {}) {
  const query = useApiQuery('/places', {
    params: { near: point && pointParam(point) },
    enabled: Boolean(point),
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
  return { place: point && placeAt(point, query.data, approximate), ready: !query.isFetching };
}

export const useTilesUrl = () => useConfig().mapTilesUrl ?? `${apiAddress}/tiles/{z}/{x}/{y}.png`;

/** Names for a map that has no streets. The view is rounded, so that small moves share a reply. */
export function useMapLabels(view) {
  const radiusKm = view && Number(view.radiusKm.toPrecision(2));
  const query = useApiQuery('/places', {
    params: view && { near: pointParam(blurPoint(view)), radiusKm },
    enabled: Boolean(view),
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
  return query.data ?? [];
}

export const useRecentDestinations = () => useApiQuery('/places/recent', { keep: true });

export const useSavedPlaces = () => useWholeList('/saved-places', { keep: true });

/** Points for a map that has no position: the last place, the imported area, or the country. */
export function useLikelyArea(enabled) {
  const { countryCode } = useUser();
  const lastPlace = useRecentDestinations().data?.[0];
  const savedPlace = useSavedPlaces().data?.[0]?.location;
  const coverage = useApiQuery('/places/coverage', { enabled, staleTime: 'static' });
  const point = lastPlace ?? savedPlace ?? coverage.data?.centre;
  return point ? [point] : overviewOf(countryCode);
}

export const useSavePlace = () =>
  useWrite((place) => api.post('/saved-places', place), { refreshes });

export const useRenamePlace = (id) =>
  useWrite(({ label }) => api.patch(`/saved-places/${id}`, { label }), { refreshes });

async function deletePlace(id) {
  try {
    await api.delete(`/saved-places/${id}`);
  } catch (error) {
    // With no reply, the list says whether the place went, and so whether to offer Undo.
    const left = error.unsure && (await api.all('/saved-places').catch(() => null));
    if (!left || left.some((place) => place.id === id)) throw error;
  }
}

export const useDeletePlace = () => useWrite(deletePlace, { refreshes });
