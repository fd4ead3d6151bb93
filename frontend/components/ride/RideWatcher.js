import { isLive, isMatched } from '@ride/common/rideSteps.js';
import { DRIVER_MODES } from '@ride/common/accounts.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useUser } from '../../context/session';
import { refresh, setCached } from '../../hooks/server/api';
import { useMyOffer } from '../../hooks/rides/driving';
import { useDemoLocation } from '../../hooks/places/here';
import { isWaitingRequest, showRide, useCurrentRide, useLiveRides } from '../../hooks/rides/rides';
import { useSocketEvent } from '../../hooks/server/socket';
import { buzzForRequest, buzzForStep } from '../../services/alerts/haptics';
import { startTracking, stopTracking } from '../../services/location/tracking';
import { lastEventOf } from '../../utils/rides';

/** Brings the passenger back to a ride that has ended, to rate it or to find another driver. */
const callsPassengerBack = (ride) =>
  ride.role === 'passenger' && !isLive(ride) && lastEventOf(ride).actor !== 'passenger';

function useRideEvents(openRide) {
  useSocketEvent('ride:changed', (ride) => {
    showRide(ride);
    refresh('/rides');
    if (isWaitingRequest(ride)) buzzForRequest();
    else if (lastEventOf(ride).actor !== ride.role) buzzForStep();
    if (callsPassengerBack(ride)) openRide(ride.id);
  });
  useSocketEvent('ride:position', ({ rideId, ...driverPosition }) =>
    setCached(`/rides/${rideId}`, (ride) =>
      ride && isMatched(ride) ? { ...ride, driverPosition } : ride,
    ),
  );
  useSocketEvent('ride:message', ({ rideId }) => refresh(`/rides/${rideId}/messages`));
}

/** An app that was closed mid-ride reopens on that ride, unless a link asked for something else. */
function useReopenRide(openRide) {
  const navigation = useNavigation();
  const { data, isFetching } = useLiveRides();
  const rideId = useCurrentRide()?.id;
  const settled = Boolean(data) && !isFetching;
  const rememberedId = useRef(rideId);
  const reopened = useRef(false);

  const reopen = useEffectEvent(() => {
    // The remembered ride may have ended meanwhile, and its ending is worth seeing too.
    const id = rideId ?? rememberedId.current;
    if (id && (navigation.getState()?.routes.length ?? 1) === 1) openRide(id);
  });
  useEffect(() => {
    if (!settled || reopened.current) return;
    reopened.current = true;
    reopen();
  }, [settled]);
}

function useDriverTracking() {
  useDemoLocation();
  const drives = useUser().modes.some((mode) => DRIVER_MODES.includes(mode));
  const online = useMyOffer({ enabled: drives }).data?.online;
  const working = useCurrentRide()?.role === 'driver' || Boolean(online);
  useEffect(() => {
    if (!working) return;
    startTracking();
    return () => void stopTracking();
  }, [working]);
}

/** Keeps rides live and the driver's position flowing, whichever screen is open. Draws nothing. */
export function RideWatcher() {
  const navigation = useNavigation();
  const openRide = (rideId) => navigation.navigate('Ride', { rideId }, { pop: true });
  useRideEvents(openRide);
  useReopenRide(openRide);
  useDriverTracking();
  return null;
}
