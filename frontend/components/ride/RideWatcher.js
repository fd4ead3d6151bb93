import { DRIVER_MODES } from '@ride/common/accounts.js';
import { isLive, isMatched } from '@ride/common/rideSteps.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useUser } from '../../context/session';
import { useDemoLocation } from '../../hooks/places/here';
import { useMyOffer } from '../../hooks/rides/driving';
import { refreshMessages } from '../../hooks/rides/messages';
import {
  isWaitingRequest,
  liveRidesNow,
  showRide,
  useCurrentRide,
  useLiveRides,
} from '../../hooks/rides/rides';
import { useOpen } from '../../hooks/screen/navigation';
import { refresh, setCached } from '../../hooks/server/api';
import { useSocketEvent } from '../../hooks/server/socket';
import { keepScreenAwake } from '../../services/alerts/awake';
import { buzzForStep } from '../../services/alerts/haptics';
import { startTracking, stopTracking } from '../../services/location/tracking';
import { lastEventOf } from '../../utils/rides';

// What the end of a ride changes for each role, besides the ride.
const CHANGED_BY_ENDING = {
  driver: ['/me/driver-summary', '/me/trust-score', '/me/offer'],
  passenger: ['/trusted-drivers', '/drivers'],
};

function useRideEvents(openRide) {
  const navigation = useNavigation();
  const isInView = ({ id }) => navigation.getState()?.routes.at(-1).params?.rideId === id;

  useSocketEvent('ride:changed', (ride) => {
    const before = liveRidesNow().find(({ id }) => id === ride.id);
    showRide(ride);
    const isNewStep = before && before.status !== ride.status;
    if (!isNewStep || lastEventOf(ride).actor === ride.role) return;
    buzzForStep();
    // The passenger now has a fare to pay, or needs another driver.
    if (ride.role === 'passenger' && !isLive(ride) && !isInView(ride)) openRide(ride.id);
  });
  useSocketEvent('ride:position', ({ rideId, ...driverPosition }) =>
    setCached(`/rides/${rideId}`, (ride) =>
      ride && isMatched(ride) ? { ...ride, driverPosition } : ride,
    ),
  );
  useSocketEvent('ride:message', ({ rideId }) => refreshMessages(rideId));
}

/** Acts on acceptances and endings, whether a reply, the socket or asking brought the news. */
function useRideOutcomes(openRide) {
  const rides = useLiveRides({ live: true }).data;
  const earlier = useRef(rides);

  const compare = useEffectEvent((before) => {
    const ride = rides?.find(({ id }) => id === before.id);
    if (isWaitingRequest(before)) {
      if (ride && isMatched(ride)) openRide(ride.id);
    } else if (!ride) refresh(...CHANGED_BY_ENDING[before.role]);
  });
  useEffect(() => {
    earlier.current?.forEach((before) => compare(before));
    earlier.current = rides;
  }, [rides]);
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

/** While a driver works their position flows. The screen stays on for that, and for any ride. */
function useDeviceAtWork() {
  useDemoLocation();
  const drives = useUser().modes.some((mode) => DRIVER_MODES.includes(mode));
  const offer = useMyOffer({ enabled: drives, live: (latest) => latest.online }).data;
  const ride = useCurrentRide();
  const onRide = ride?.role === 'driver';
  const working = onRide || Boolean(offer?.online);
  const awake = working || Boolean(ride);

  useEffect(() => {
    if (working) startTracking({ onRide });
  }, [working, onRide]);
  useEffect(() => {
    if (working) return () => void stopTracking();
  }, [working]);
  useEffect(() => {
    if (awake) return keepScreenAwake();
  }, [awake]);
}

/** Keeps rides live, whichever screen is open. Draws nothing. */
export function RideWatcher() {
  const open = useOpen();
  const openRide = (rideId) => open('Ride', { rideId });
  useRideEvents(openRide);
  useRideOutcomes(openRide);
  useReopenRide(openRide);
  useDeviceAtWork();
  return null;
}
