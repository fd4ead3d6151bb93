import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHere } from '../../hooks/places/here';
import { isWaitingRequest, useCurrentRide, useLiveRides } from '../../hooks/rides/rides';
import { useRinging } from '../../hooks/rides/ringing';
import { useNow } from '../../hooks/screen/time';
import { serverNow } from '../../services/server/clock';
import { colors, column, space } from '../../theme';
import { IconButton, Inline, Overlay, Text } from '../ui';
import { RequestGone } from './RequestGone';
import { RequestStage } from './RequestStage';
import { MuteButton } from './RingSwitch';

/** Stays on one request until the driver moves on, so that Accept is never for someone else. */
function Takeover({ requests, heldId, onHold }) {
  const me = useHere().point;
  // The phone keeps the deadline too, so that it stops ringing even with no connection.
  const now = useNow();
  const open = requests.filter(({ deadlineAt }) => new Date(deadlineAt) > now);
  const place = open.findIndex(({ id }) => id === heldId);
  const shown = open[place];
  const next = open[(place + 1) % open.length];
  const several = Boolean(shown) && open.length > 1;
  const moveOn = () => onHold(next?.id);
  useRinging(open.length > 0);

  return (
    // Back and Escape do nothing: neither may decline a ride, or hide one that is ringing.
    <Overlay role="dialog" label="Ride request" onClose={() => {}} style={styles.screen}>
      <View style={styles.bar}>
        <Inline style={styles.title}>
          <Text variant="header" color="onInk" heading aria-live="assertive" style={styles.words}>
            {several ? `Request ${place + 1} of ${open.length}` : 'Ride request'}
          </Text>
          {several && (
            <IconButton repeatable icon="chevron-right" label="Next request" onPress={moveOn} />
          )}
          <MuteButton />
        </Inline>
      </View>
      {shown ? (
        <View
          role="group"
          aria-label={`Request from ${shown.passenger.displayName}`}
          style={styles.screen}
        >
          <RequestStage ride={shown} me={me} />
        </View>
      ) : (
        <RequestGone rideId={heldId} waiting={open.length} onMoveOn={moveOn} />
      )}
    </Overlay>
  );
}

/** Waiting requests cover whatever is on screen, oldest first, and leave it as it was. */
export function IncomingRequests() {
  const [heldId, hold] = useState();
  const requests = (useLiveRides().data ?? [])
    .filter((ride) => isWaitingRequest(ride) && new Date(ride.deadlineAt) > serverNow())
    .sort((one, other) => new Date(one.deadlineAt) - new Date(other.deadlineAt));
  // Accepting one request closes the rest, so the driver is not shown each of them going.
  const isDriving = useCurrentRide()?.role === 'driver';
  const wantedId = isDriving ? undefined : (heldId ?? requests[0]?.id);
  if (wantedId !== heldId) hold(wantedId);
  return heldId ? <Takeover requests={requests} heldId={heldId} onHold={hold} /> : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  bar: { backgroundColor: colors.ink },
  title: { ...column, minHeight: 60, paddingHorizontal: space.gutter },
  words: { flex: 1 },
});
