import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHere } from '../../hooks/places/here';
import { isWaitingRequest, useLiveRides } from '../../hooks/rides/rides';
import { useRinging } from '../../hooks/rides/ringing';
import { useNow } from '../../hooks/screen/time';
import { colors, column, space } from '../../theme';
import { IconButton, Inline, Overlay, Text } from '../ui';
import { RequestStage } from './RequestStage';
import { MuteButton } from './RingSwitch';

function Takeover({ requests }) {
  const me = useHere().point;
  const [shownId, setShownId] = useState(null);
  const place = Math.max(
    0,
    requests.findIndex(({ id }) => id === shownId),
  );
  const shown = requests[place];
  const several = requests.length > 1;
  useRinging();

  return (
    // Back and Escape do nothing: neither may decline a ride, or hide one that is ringing.
    <Overlay role="dialog" label="Ride request" onClose={() => {}} style={styles.screen}>
      <View style={styles.bar}>
        <Inline style={styles.title}>
          <Text variant="header" color="onInk" heading aria-live="assertive" style={styles.words}>
            {several ? `Request ${place + 1} of ${requests.length}` : 'Ride request'}
          </Text>
          {several && (
            <IconButton
              icon="chevron-right"
              label="Next request"
              onPress={() => setShownId(requests[(place + 1) % requests.length].id)}
            />
          )}
          <MuteButton />
        </Inline>
      </View>
      <View
        role="group"
        aria-label={`Request from ${shown.passenger.displayName}`}
        style={styles.screen}
      >
        <RequestStage ride={shown} me={me} />
      </View>
    </Overlay>
  );
}

// The phone keeps the deadline too, so that it stops ringing even with no connection.
function UntilDeadline({ requests }) {
  const now = useNow();
  const open = requests
    .filter(({ deadlineAt }) => new Date(deadlineAt) > now)
    .sort((one, other) => new Date(one.deadlineAt) - new Date(other.deadlineAt));
  return open.length > 0 && <Takeover requests={open} />;
}

/** Waiting requests cover whatever is on screen, oldest first, and leave it as it was. */
export function IncomingRequests() {
  const requests = useLiveRides().data?.filter(isWaitingRequest) ?? [];
  return requests.length > 0 && <UntilDeadline requests={requests} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  bar: { backgroundColor: colors.ink },
  title: { ...column, minHeight: 60, paddingHorizontal: space.gutter },
  words: { flex: 1 },
});
