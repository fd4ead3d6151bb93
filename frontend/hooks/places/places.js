import { blurPoint, pointParam } from '@ride/common/geo.js';
import { keepPreviousData } from '@tanstack/react-query';
import { api } from '../../services/server/api';
import { placeAt, toPlace } from '../../utils/places';
import { useApiQuery, useWholeList, useWrite } from '../server/api';
import { useSettled } from '../screen/time';

const refreshes = ['/saved-places', '/places'];

/** `best` is the first match, once it is for what has been typed. */
export function usePlaceSearch(typed, near) {
  const q = useSettled(typed.trim(), 150);
  const query = useApiQuery('/places', {
    params: { q, near: near ? pointParam(blurPoint(near)) : undefined },
    enabled: Boolean(q),
    placeholderData: keepPreviousData,
  });
  const current = q === typed.trim() && !query.isPlaceholderData;
  return { query, best: current && query.data?.[0] && toPlace(query.data[0]) };
}

/** A point as a place, named after what is nearest. `ready` once that has been looked up. */
export function usePlaceAt(point) {
  const query = useApiQuery('/places', {
    params: { near: point && pointParam(point) },
    enabled: Boolean(point),
    staleTime: 'static',
  });
  return { place: point && placeAt(point, query.data), ready: !query.isLoading };
}

/** Names for a map that has no streets. The view is rounded, so that small moves share a reply. */
export function useMapLabels(view) {
  const radiusKm = view && Number(view.radiusKm.toPrecision(2));
  const query = useApiQuery('/places', {
    params: view && { near: pointParam(blurPoint(view)), radiusKm },
    enabled: Boolean(view),
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
  return query.data;
}

export const useRecentDestinations = () => useApiQuery('/places/recent', { keep: true });

export const useSavedPlaces = () => useWholeList('/saved-places', { keep: true });

export const useSavePlace = () =>
  useWrite((place, options) => api.post('/saved-places', place, options), { refreshes });

export const useRenamePlace = (id) =>
  useWrite(({ label }) => api.patch(`/saved-places/${id}`, { label }), { refreshes });

export const useDeletePlace = () =>
  useWrite((id) => api.delete(`/saved-places/${id}`), { refreshes });
