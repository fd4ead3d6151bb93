import { isMatched } from '@ride/common/rideSteps.js';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Composer } from '../../components/ride/Composer';
import { EmptyState, QueryState, Screen, Text } from '../../components/ui';
import { useUser } from '../../context/session';
import { useMessages, useRide } from '../../hooks/rides/rides';
import { colors, radius, space } from '../../theme';
import { formatClock } from '../../utils/dates';
import { otherPartyOf } from '../../utils/rides';

function Bubble({ message }) {
  const mine = message.senderId === useUser().id;
  return (
    <View style={[styles.bubble, mine && styles.mine]}>
      <Text color={mine ? 'onInk' : 'ink'} selectable>
        {message.text}
      </Text>
      <Text variant="meta" color={mine ? 'onInkMuted' : 'muted'}>
        {formatClock(message.createdAt)}
      </Text>
    </View>
  );
}

export function MessagesScreen({ navigation, route }) {
  const ride = useRide(route.params.rideId).data;
  const query = useMessages(route.params.rideId);
  const scroller = useRef(null);
  const title = ride && otherPartyOf(ride).displayName;
  const count = query.data?.length;

  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  useEffect(() => {
    // A frame later, once the new bubble has been laid out.
    const frame = requestAnimationFrame(() => scroller.current?.scrollToEnd());
    return () => cancelAnimationFrame(frame);
  }, [count]);

  const closed = (
    <Text color="muted" center>
      Messages are open from acceptance until the ride ends.
    </Text>
  );
  return (
    <Screen
      scrollRef={scroller}
      style={styles.thread}
      footer={ride && (isMatched(ride) ? <Composer ride={ride} /> : closed)}
    >
      <QueryState query={query}>
        {(messages) =>
          messages.length ? (
            messages.map((message) => <Bubble key={message.id} message={message} />)
          ) : (
            <EmptyState
              icon="message-outline"
              title="No messages yet"
              hint="Only the two of you can read these, and your contact details stay private."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thread: { justifyContent: 'flex-end', gap: space.sm },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '82%',
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.ink },
});
