import { DRIVER_MODES } from '@ride/common/accounts.js';
import { isLive, isMatched } from '@ride/common/rideSteps.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useToast } from '../../context/feedback';
import { useUser } from '../../context/session';
import { useRegion } from '../../hooks/account/region';
import { useDemoLocation } from '../../hooks/places/here';
import { useMyOffer } from '../../hooks/rides/driving';
import { showMessage, useOutboxSender } from '../../hooks/rides/messages';
import {
  isWaitingRequest,
  knownRide,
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
import { serverNow } from '../../services/server/clock';
import { describeProgress } from '../../utils/progress';
import { lastEventOf } from '../../utils/rides';

// What the end of a ride changes for each role, besides the ride.
const CHANGED_BY_ENDING = {
  driver: ['/me/driver-summary', '/me/trust-score', '/me/offer'],
  passenger: ['/trusted-drivers', '/drivers'],
};

function useRideEvents() {
  useSocketEvent('ride:changed', showRide);
  useSocketEvent('ride:position', ({ rideId, ...driverPosition }) =>
    setCached(`/rides/${rideId}`, (ride) =>
      ride && isMatched(ride) ? { ...ride, driverPosition } : ride,
    ),
  );
  useSocketEvent('ride:message', showMessage);
  useSocketEvent('offer:changed', () => refresh('/me/offer'));
}

/**
 * Announces each difference between the live rides that were known and those that there are now.
 * So it makes no difference whether a reply, the socket or a refetch brought the news. An app that
 * was closed mid-ride reopens on that ride, unless a link asked for something else.
 */
function useRideChanges(openRide) {
  const navigation = useNavigation();
  const toast = useToast();
  const { distance } = useRegion();
  const { data: rides, isFetching } = useLiveRides({ live: true });
  const currentId = useCurrentRide()?.id;
  const earlier = useRef();
  const isLaunching = useRef(true);
  const isLedByLink = () => isLaunching.current && navigation.getState()?.routes.length > 1;

  const announce = useEffectEvent((before) => {
    const { id, role } = before;
    const live = rides?.find((ride) => ride.id === id);
    const { name, params } = navigation.getState()?.routes.at(-1) ?? {};
    const tell = ({ title, hint }) =>
      (name !== 'Ride' || params.rideId !== id) &&
      toast.show({ title, body: hint, tone: 'waiting', onPress: () => openRide(id) });

    if (live?.safetyCheckAt && !before.safetyCheckAt) return tell({ title: 'Are you all right?' });
    if (live?.status === before.status) return;
    // `RequestGone` tells a driver of a request that ended without being accepted.
    if (isWaitingRequest(before)) return live && !isLedByLink() && openRide(id);

    const latest = live ?? knownRide(id);
    const isStepKnown = Boolean(live) || (latest && !isLive(latest));
    if (!live) refresh(...CHANGED_BY_ENDING[role], ...(isStepKnown ? [] : [`/rides/${id}`]));
    if (isStepKnown && lastEventOf(latest).actor === role) return;

    buzzForStep();
    if (live) return tell(describeProgress(live, serverNow(), distance));
    // An ending leaves a fare to pay or a journey to stop, which a toast is too brief for.
    if (params?.rideId !== id && !isLedByLink()) return openRide(id);
    tell({ title: 'The ride has ended' });
  });

  const finishLaunch = useEffectEvent(() => {
    if (currentId && !isLedByLink()) openRide(currentId);
    isLaunching.current = false;
  });

  useEffect(() => {
    earlier.current?.forEach((before) => announce(before));
    earlier.current = rides;
    if (isLaunching.current && rides && !isFetching) finishLaunch();
  }, [rides, isFetching]);
}

/**
 * Reports a driver's position while they are online or driving.
 * Keeps the screen on then, and on any ride.
 */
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
  useRideEvents();
  useRideChanges(openRide);
  useOutboxSender();
  useDeviceAtWork();
  return null;
}
