import { isActive } from '@ride/common/accounts.js';
import { MINUTE_MS } from '@ride/common/limits.js';
import { isLowRating } from '@ride/common/rating.js';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../context/session';
import { useOpen } from '../../hooks/screen/navigation';
import { useRegion } from '../../hooks/account/region';
import { useMessages } from '../../hooks/rides/messages';
import { useNow } from '../../hooks/screen/time';
import { useRepeatTrip } from '../../hooks/rides/trip';
import { colors, radius } from '../../theme';
import { formatMoment } from '../../utils/dates';
import {
  describeRideEvent,
  endedJustNow,
  fareOf,
  lastEventOf,
  spellPaymentDue,
  statusChipOf,
  wasLetDown,
} from '../../utils/rides';
import { RideMap } from '../map/RideMap';
import { MessageAlert } from '../messages/MessageAlert';
import { RouteDots } from '../places/RouteDots';
import { OwnReports } from '../reports/OwnReports';
import { Banner, Button, Card, Chip, IconButton, Inline, Screen, Section, Text } from '../ui';
import { NextDriver } from './NextDriver';
import { CarLine, OtherParty } from './OtherParty';
import { RatingCard } from './RatingCard';
import { RideHelp } from './RideHelp';
import { RideTimeline } from './RideTimeline';
import { SafetyCheck } from './SafetyCheck';

/** The fare. While it is `due`, this says who is to hand it over. */
function FareBar({ ride, due }) {
  const { distance } = useRegion();
  const payee = ride.role === 'passenger' ? 'the driver' : 'you';
  return (
    <Card style={styles.fare}>
      <Text variant="hero" color="onInk" heading>
        {due ? spellPaymentDue(ride) : `Fare ${fareOf(ride)}`}
      </Text>
      <Text variant="meta" color="onInkMuted">
        {`For ${distance(ride.distanceKm)}, payable directly to ${payee}. The app takes no payment.`}
      </Text>
    </Card>
  );
}

function Outcome({ ride }) {
  const { title, detail, icon } = describeRideEvent(ride, lastEventOf(ride));
  const owed = ride.role === 'passenger' ? 'There is nothing to pay.' : 'No fare is due.';
  const message = detail ? `${detail.replace(/[^.!?]$/u, '$&.')} ${owed}` : owed;
  return <Banner tone={statusChipOf(ride).tone} icon={icon} title={title} message={message} />;
}

function RouteCard({ ride }) {
  const { pickup, dropoff } = ride;
  return (
    <Card>
      {pickup.lat !== null && (
        <View style={styles.map}>
          <RideMap pickup={pickup} dropoff={dropoff} frame={[pickup, dropoff]} />
        </View>
      )}
      <RouteDots trip={ride} lines={0} />
      {ride.note && <Text color="muted">{`Note: ${ride.note}`}</Text>}
    </Card>
  );
}

export function EndedRide({ ride, safety }) {
  const open = useOpen();
  const repeatTrip = useRepeatTrip();
  const hasMessages = useMessages(ride).data?.length > 0;
  const openMessages = () => open('Messages', { rideId: ride.id });
  const canRepeat = isActive(useUser()) && ride.pickup.lat !== null;
  const isFresh = endedJustNow(ride, useNow(MINUTE_MS));
  const isPassenger = ride.role === 'passenger';
  const completed = ride.status === 'completed';
  const needsDriver = canRepeat && isFresh && wasLetDown(ride);

  function bookAgain() {
    const { pickup, dropoff, driver } = ride;
    const sameDriver =
      completed && !ride.blocked && !driver.gone && !(ride.rating && isLowRating(ride.rating));
    // A note belongs to a journey that is still to be made.
    const note = completed ? undefined : ride.note;
    repeatTrip({ pickup, dropoff, note }, sameDriver ? driver : undefined);
  }

  const footer = isPassenger
    ? canRepeat && !needsDriver && <Button icon="repeat" label="Book again" onPress={bookAgain} />
    : isFresh && <Button label="Back to driving" onPress={() => open('Drive')} />;

  return (
    <Screen footer={footer}>
      <SafetyCheck safety={safety} />
      {completed ? <FareBar ride={ride} due={isFresh} /> : <Outcome ride={ride} />}
      <MessageAlert ride={ride} />
      {needsDriver && <NextDriver ride={ride} />}
      <Card>
        <Inline justify="space-between">
          <Chip {...statusChipOf(ride)} />
          <Text variant="meta">{formatMoment(ride.createdAt)}</Text>
        </Inline>
        <OtherParty
          ride={ride}
          action={
            hasMessages && (
              <IconButton icon="message-outline" label="Messages" onPress={openMessages} />
            )
          }
        />
        <CarLine vehicle={ride.vehicle} />
      </Card>
      {ride.messagesOpen && (
        <Banner
          icon="bag-personal-outline"
          message="Messages are open again for a lost item."
          onPress={openMessages}
        />
      )}
      {completed && isPassenger && <RatingCard ride={ride} safety={safety} />}
      <OwnReports rideId={ride.id} />
      <RideHelp ride={ride} />
      <Section title="Route">
        <RouteCard ride={ride} />
      </Section>
      <Section title="Timeline">
        <Card>
          <RideTimeline ride={ride} />
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fare: { gap: 2, backgroundColor: colors.ink, borderColor: colors.ink },
  // A picture of the route: a finger on it should scroll the page.
  map: { height: 170, borderRadius: radius.inset, overflow: 'hidden', pointerEvents: 'none' },
});
