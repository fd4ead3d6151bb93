import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useHere } from '../../hooks/places/here';
import { isWaitingRequest, useLiveRides } from '../../hooks/rides/rides';
import { useRinging } from '../../hooks/rides/ringing';
import { useNow } from '../../hooks/screen/time';
import { colors, column, space } from '../../theme';
import { fareOf } from '../../utils/rides';
import { Inline, Overlay, Pill, Text } from '../ui';
import { RequestStage } from './RequestStage';
import { MuteButton } from './RingSwitch';

const RequestChoices = ({ requests, shown, onChoose }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label="Waiting requests"
    showsHorizontalScrollIndicator={false}
    style={styles.strip}
    contentContainerStyle={styles.choices}
  >
    {requests.map((ride) => (
      <Pill
        key={ride.id}
        role="radio"
        label={`${fareOf(ride)} · ${ride.passenger.displayName}`}
        selected={ride === shown}
        onPress={() => onChoose(ride.id)}
        style={styles.choice}
      />
    ))}
  </ScrollView>
);

function Takeover({ requests }) {
  const me = useHere().point;
  const [shownId, setShownId] = useState(null);
  const shown = requests.find(({ id }) => id === shownId) ?? requests[0];
  const several = requests.length > 1;
  useRinging();

  return (
    // Back and Escape do nothing: neither may decline a ride, or hide one that is ringing.
    <Overlay role="dialog" label="Ride request" onClose={() => {}} style={styles.screen}>
      <View style={styles.bar}>
        <Inline justify="space-between" style={styles.title}>
          <Text variant="header" color="onInk" heading aria-live="assertive">
            {several ? `${requests.length} ride requests` : 'Ride request'}
          </Text>
          <MuteButton />
        </Inline>
      </View>
      {several && <RequestChoices requests={requests} shown={shown} onChoose={setShownId} />}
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
  strip: { ...column, flexGrow: 0 },
  choices: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  // Narrow enough that the next one shows on a small phone.
  choice: { maxWidth: 170 },
});
