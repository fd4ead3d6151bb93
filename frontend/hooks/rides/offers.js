import { pointParam } from '@ride/common/geo.js';
import { api } from '../../services/server/api';
import { setCached, useApiQuery, useWrite } from '../server/api';
import { useStored } from '../screen/stored';
import { useStoredTrip } from './trip';

export const LOOK_AGAIN_MS = 4000;
const DEFAULT_CHOICES = { order: 'nearest', seats: 1, requirePin: false };

/** How this passenger likes to book, remembered from ride to ride. */
export function useBookingChoices() {
  const [choices, store] = useStored('bookingChoices', DEFAULT_CHOICES);
  return [choices, (changes) => store({ ...choices, ...changes })];
}

export function useOffers({ pickup, dropoff }, enabled = true) {
  const [{ seats }] = useBookingChoices();
  return useApiQuery('/offers', {
    params: { pickup: pointParam(pickup), dropoff: pointParam(dropoff), seats },
    refetchInterval: LOOK_AGAIN_MS,
    gcTime: LOOK_AGAIN_MS,
    enabled,
  });
}

export const useDriver = (id) => useApiQuery(`/drivers/${id}`);

/** Takes `{pickup, dropoff, note, requirePin}` and the `quote` that the passenger saw. */
export function useBook() {
  const [, storeTrip] = useStoredTrip();
  const book = ({ quote, pickup, dropoff, note, requirePin }, options) =>
    api.post(
      '/rides',
      {
        offerId: quote.id,
        expectedFare: quote.fareEstimate,
        expectedCurrency: quote.currency,
        pickup,
        dropoff,
        note,
        requirePin,
      },
      options,
    );
  return useWrite(book, {
    refreshes: ['/rides', '/offers', '/places/recent'],
    onSuccess(ride) {
      setCached(`/rides/${ride.id}`, (known) => known ?? ride);
      // The next trip starts from wherever the phone then is.
      storeTrip({ pickup: ride.pickup, dropoff: ride.dropoff });
    },
  });
}
