import { reportObstacle } from '@ride/common/reports.js';
import { isMatched } from '@ride/common/rideSteps.js';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Bubble, UnsentBubble } from '../../components/messages/Bubble';
import { Composer } from '../../components/messages/Composer';
import { EmptyState, QueryState, Screen, Text } from '../../components/ui';
import { useUser } from '../../context/session';
import { useMessages, useOutbox, useUnreadMessages } from '../../hooks/rides/messages';
import { useOwnReports } from '../../hooks/rides/reports';
import { useRide } from '../../hooks/rides/rides';
import { serverNow } from '../../services/server/clock';
import { space } from '../../theme';
import { formatClock, formatMoment } from '../../utils/dates';
import { otherPartyOf } from '../../utils/rides';

function DeliveredBubble({ message: { senderId, text, createdAt } }) {
  const mine = senderId === useUser().id;
  const time = formatClock(createdAt);
  return <Bubble mine={mine} text={text} caption={mine ? `Sent ${time}` : time} />;
}

function WhyClosed({ ride }) {
  const reports = useOwnReports(ride.id).data;
  const canReopen =
    reports?.every(({ kind }) => kind !== 'lost_item') &&
    !ride.hasClosingAccount &&
    !reportObstacle(ride, 'lost_item', new Date(serverNow()));
  return (
    <Text color="muted" center>
      {`Messages are open from acceptance until the ride ends.${canReopen ? ' Reporting a lost item reopens them for a day.' : ''}`}
    </Text>
  );
}

function Footer({ ride, onSend }) {
  if (!ride.messagesOpen) return <WhyClosed ride={ride} />;
  return (
    <>
      {!isMatched(ride) && (
        <Text variant="meta" center>
          {`Open for a lost item until ${formatMoment(ride.messagesReopenedUntil)}`}
        </Text>
      )}
      <Composer ride={ride} onSend={onSend} />
    </>
  );
}

function Conversation({ ride }) {
  const navigation = useNavigation();
  const query = useMessages(ride);
  const { unsent, send, discard } = useOutbox(ride);
  const scroller = useRef(null);
  const title = otherPartyOf(ride).displayName;
  const count = (query.data?.length ?? 0) + unsent.length;
  const failures = unsent.filter(({ delayed, refusal }) => delayed || refusal).length;
  useUnreadMessages(ride, { reading: useIsFocused() && isMatched(ride) });

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  useEffect(() => {
    // A frame later, once the new bubble has been laid out.
    const frame = requestAnimationFrame(() => scroller.current?.scrollToEnd());
    return () => cancelAnimationFrame(frame);
  }, [count, failures]);

  // The keyboard shortens the list from the bottom, where the newest messages are.
  useEffect(() => {
    const opening = Keyboard.addListener('keyboardDidShow', () => scroller.current?.scrollToEnd());
    return () => opening.remove();
  }, []);

  return (
    <Screen
      scrollRef={scroller}
      style={styles.thread}
      footer={<Footer ride={ride} onSend={send} />}
    >
      <QueryState query={query}>
        {(messages) =>
          count ? (
            messages.map((message) => <DeliveredBubble key={message.id} message={message} />)
          ) : (
            <EmptyState
              icon="message-outline"
              title="No messages yet"
              hint="Your contact details stay private. Our staff read messages only if the ride is reported."
            />
          )
        }
      </QueryState>
      {unsent.map((message) => (
        <UnsentBubble key={message.id} message={message} onDiscard={() => discard(message)} />
      ))}
    </Screen>
  );
}

export const MessagesScreen = ({ route }) => (
  <QueryState query={useRide(route.params.rideId)}>
    {(ride) => <Conversation ride={ride} />}
  </QueryState>
);

const styles = StyleSheet.create({ thread: { justifyContent: 'flex-end', gap: space.sm } });
