import { isLive } from '@ride/common/rideSteps.js';
import { countOf } from '@ride/common/text.js';
import { useEffect, useEffectEvent } from 'react';
import { useRide } from '../../hooks/rides/rides';
import { describeRideEvent, lastEventOf } from '../../utils/rides';
import { EmptyState } from '../ui';

// Long enough to read why the request has gone.
const READ_MS = 4000;

/** Takes the place of a request that has ended. With no others `waiting`, it leaves by itself. */
export function RequestGone({ rideId, waiting, onMoveOn }) {
  const ride = useRide(rideId).data;
  const ending = ride && !isLive(ride) ? lastEventOf(ride) : null;
  const stayMs = ending?.actor === 'driver' ? 0 : READ_MS;
  const leave = useEffectEvent(onMoveOn);
  useEffect(() => {
    if (waiting) return;
    const timer = setTimeout(() => leave(), stayMs);
    return () => clearTimeout(timer);
  }, [waiting, stayMs]);

  return (
    <EmptyState
      icon="account-cancel"
      title={ending ? describeRideEvent(ride, ending).title : 'Request closed'}
      hint={waiting ? `You have ${countOf(waiting, 'other request')}.` : 'No others are waiting.'}
      action={{ label: waiting ? 'Next request' : 'Close', onPress: onMoveOn }}
    />
  );
}
