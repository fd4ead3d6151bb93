import { isLive } from '@ride/common/rideSteps.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { api } from '../../services/server/api';
import { toPlace } from '../../utils/places';
import { refresh, useWrite } from '../server/api';
import { showRide, useCurrentRide } from './rides';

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
  const ride = useCurrentRide();
  const bookedId = write.input && ride?.id;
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
      await write.attempt({ ...details, quote }).catch(() => {});
    },
  };
}
