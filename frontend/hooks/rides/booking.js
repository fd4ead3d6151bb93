import { SECOND_MS } from '@ride/common/limits.js';
import { isLive } from '@ride/common/rideSteps.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { api } from '../../services/server/api';
import { serverNow } from '../../services/server/clock';
import { toPlace } from '../../utils/places';
import { refresh, useApiQuery, useWrite } from '../server/api';
import { showRide, useCurrentRide } from './rides';

// The phone knows the server's time only roughly.
const CLOCK_SLACK_MS = 5 * SECOND_MS;

const book = ({ quote, pickup, dropoff, note, requirePin }) =>
  api.post(
    '/rides',
    {
      offerId: quote.id,
      expectedFare: quote.fareEstimate,
      expectedCurrency: quote.currency,
      pickup: toPlace(pickup),
      dropoff: toPlace(dropoff),
      note,
      requirePin,
    },
    { isOver: (ride) => !isLive(ride) },
  );

/** If a booking got no reply but did make a ride, that ride, even if it has since been declined. */
function useRideMadeBy(unansweredTry) {
  const [latest] =
    useApiQuery('/rides', {
      params: { role: 'passenger', limit: 1 },
      enabled: Boolean(unansweredTry),
      gcTime: 0,
    }).data ?? [];
  if (!latest || latest.driverId !== unansweredTry?.quote.driver.id) return undefined;
  return new Date(latest.createdAt) > unansweredTry.at - CLOCK_SLACK_MS ? latest : undefined;
}

/**
 * Booking one driver out of `offers`, starting with `first`. The `quote` never changes by itself.
 * When its driver is `taken` or its fare has changed, `next` is what `takeNext` would move it to.
 * `attempt` takes `{pickup, dropoff, note, requirePin}`, and a failure shows as `refusal`.
 */
export function useBooking({ first, offers, onBooked }) {
  const [quote, setQuote] = useState(first);
  const [refusal, setRefusal] = useState(null);
  const write = useWrite(book, {
    refreshes: ['/places/recent'],
    onSuccess(ride) {
      showRide(ride);
      // After a lost reply, the answer can be a request that has already been declined.
      if (!isLive(ride)) onBooked(ride.id);
    },
    onError(error) {
      setRefusal(error);
      refresh('/rides', '/offers');
    },
  });

  // The ride itself is the proof of a booking, since the reply can be lost.
  const current = useCurrentRide();
  const found = useRideMadeBy(refusal?.unsure ? write.input : undefined);
  const bookedId = write.input && (current ?? found)?.id;
  const finish = useEffectEvent(onBooked);
  useEffect(() => {
    if (bookedId) finish(bookedId);
  }, [bookedId]);

  const taken = !write.pending && !offers.some(({ id }) => id === quote.id);
  const { code, fareEstimate, currency } = refusal ?? {};
  const repriced = code === 'fare_changed' ? { ...quote, fareEstimate, currency } : undefined;
  const next = taken ? offers[0] : repriced;
  return {
    ...write,
    disabled: write.disabled || taken || Boolean(repriced),
    quote,
    refusal,
    taken,
    next,
    takeNext() {
      setRefusal(null);
      setQuote(next);
    },
    async attempt(details) {
      setRefusal(null);
      await write.attempt({ ...details, quote, at: serverNow() }).catch(() => {});
    },
  };
}
