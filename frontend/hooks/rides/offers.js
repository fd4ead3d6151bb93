import { pointParam } from '@ride/common/geo.js';
import { SEARCH_AGAIN_MS } from '@ride/common/traffic.js';
import { keepPreviousData } from '@tanstack/react-query';
import { serverNow } from '../../services/server/clock';
import { endedJustNow, lastEventOf } from '../../utils/rides';
import { useStored } from '../screen/stored';
import { useApiQuery } from '../server/api';
import { useRideHistory } from './rides';

const DEFAULT_CHOICES = { order: 'nearest', seats: 1, requirePin: false };

/** How this passenger likes to book, remembered from ride to ride. */
export function useBookingChoices() {
  const [choices, store, loaded] = useStored('bookingChoices', DEFAULT_CHOICES);
  return [choices, (changes) => store({ ...choices, ...changes }), loaded];
}

/** How a ride's driver let its passenger down. Being busy or offline at the time does not count. */
function describeLetDown(ride) {
  const { step, actor, reason } = lastEventOf(ride);
  if (reason === 'no_answer') return 'Did not answer you';
  if (actor === 'driver')
    return step === 'decline' ? 'Declined your request' : 'Cancelled your ride';
}

/** The offers for a trip. Drivers who have just let this passenger down come last, with `letDown`. */
export function useOffers({ pickup, dropoff }, watching) {
  const [{ seats, order }, , loaded] = useBookingChoices();
  const history = useRideHistory({ role: 'passenger', status: 'not_completed' });
  const query = useApiQuery('/offers', {
    params: { pickup: pointParam(pickup), dropoff: pointParam(dropoff), seats, sort: order },
    placeholderData: keepPreviousData,
    refetchInterval: SEARCH_AGAIN_MS,
    gcTime: SEARCH_AGAIN_MS,
    enabled: loaded && watching,
  });
  const recent = history.items.filter((ride) => endedJustNow(ride, serverNow()));
  const mark = (offer) => {
    const together = recent.filter(({ driverId }) => driverId === offer.driver.id);
    return { ...offer, letDown: together.map(describeLetDown).find(Boolean) };
  };
  const offers = query.data?.map(mark).sort((one, other) => !other.letDown - !one.letDown);
  return { ...query, data: history.isFetchedAfterMount ? offers : undefined };
}

export const useDriver = (id) => useApiQuery(`/drivers/${id}`);
