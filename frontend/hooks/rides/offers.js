import { pointParam } from '@ride/common/geo.js';
import { SEARCH_AGAIN_MS } from '@ride/common/traffic.js';
import { keepPreviousData } from '@tanstack/react-query';
import { useStored } from '../screen/stored';
import { useApiQuery } from '../server/api';

const DEFAULT_CHOICES = { order: 'nearest', seats: 1, requirePin: false };

/** How this passenger likes to book, remembered from ride to ride. */
export function useBookingChoices() {
  const [choices, store, loaded] = useStored('bookingChoices', DEFAULT_CHOICES);
  return [choices, (changes) => store({ ...choices, ...changes }), loaded];
}

export function useOffers({ pickup, dropoff }, watching) {
  const [{ seats, order }, , loaded] = useBookingChoices();
  return useApiQuery('/offers', {
    params: { pickup: pointParam(pickup), dropoff: pointParam(dropoff), seats, sort: order },
    placeholderData: keepPreviousData,
    refetchInterval: SEARCH_AGAIN_MS,
    gcTime: SEARCH_AGAIN_MS,
    enabled: loaded && watching,
  });
}

export const useDriver = (id) => useApiQuery(`/drivers/${id}`);
