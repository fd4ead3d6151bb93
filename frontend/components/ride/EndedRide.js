import { MINUTE_MS } from '@ride/common/limits.js';
import { StyleSheet, View } from 'react-native';
import { useOpen } from '../../hooks/screen/navigation';
import { useRegion } from '../../hooks/account/region';
import { useCurrentRide, useMessages } from '../../hooks/rides/rides';
import { useNow } from '../../hooks/screen/time';
import { useRepeatTrip } from '../../hooks/rides/trip';
import { colors, radius } from '../../theme';
import { formatMoment } from '../../utils/dates';
import {
  describeRideEvent,
  endedJustNow,
  fareOf,
  lastEventOf,
  statusChipOf,
  wasLetDown,
} from '../../utils/rides';
import { LabelledMap } from '../places/LabelledMap';
import { RouteDots } from '../places/RouteDots';
import {
  Banner,
  Button,
  Card,
  Chip,
  IconButton,
  Inline,
  Screen,
  Section,
  Stack,
  Text,
} from '../ui';
import { NextDriver } from './NextDriver';
import { CarLine, OtherParty } from './OtherParty';
import { RatingCard } from './RatingCard';
import { RideTimeline } from './RideTimeline';

function FareBar({ ride }) {
  const { distance } = useRegion();
  const payment =
    ride.role === 'passenger' ? 'Paid directly to the driver' : 'Collected from the passenger';
  return (
    <Card style={styles.fare}>
      <Inline>
        <Stack grow gap={2}>
          <Text variant="row" color="onInk">{`Fare for ${distance(ride.distanceKm)}`}</Text>
          <Text variant="meta" color="onInkMuted">
            {payment}
          </Text>
        </Stack>
        <Text variant="hero" color="onInk">
          {fareOf(ride)}
        </Text>
      </Inline>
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
          <LabelledMap pickup={pickup} dropoff={dropoff} frame={[pickup, dropoff]} />
        </View>
      )}
      <RouteDots trip={ride} lines={0} />
      {ride.note && <Text color="muted">{`Note: ${ride.note}`}</Text>}
    </Card>
  );
}

export function EndedRide({ ride, onRefresh }) {
  const open = useOpen();
  const repeatTrip = useRepeatTrip();
  const currentRide = useCurrentRide();
  const hasMessages = useMessages(ride.id).data?.length > 0;
  const isFresh = endedJustNow(ride, useNow(MINUTE_MS));
  const isPassenger = ride.role === 'passenger';
  const completed = ride.status === 'completed';
  const needsDriver = isFresh && wasLetDown(ride) && (currentRide?.id ?? ride.id) === ride.id;

  const bookAgain = () => repeatTrip(ride, completed && !ride.blocked ? ride.driver : undefined);
  const footer = isPassenger
    ? !needsDriver && <Button icon="repeat" label="Book again" onPress={bookAgain} />
    : isFresh && <Button label="Back to driving" onPress={() => open('Drive')} />;

  return (
    <Screen footer={footer} onRefresh={onRefresh}>
      {!completed && <Outcome ride={ride} />}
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
              <IconButton
                icon="message-outline"
                label="Messages"
                onPress={() => open('Messages', { rideId: ride.id })}
              />
            )
          }
        />
        <CarLine vehicle={ride.vehicle} />
      </Card>
      {completed && <FareBar ride={ride} />}
      {completed && isPassenger && <RatingCard ride={ride} />}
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
  fare: { backgroundColor: colors.ink, borderColor: colors.ink },
  // A picture of the route: a finger on it should scroll the page.
  map: { height: 170, borderRadius: radius.inset, overflow: 'hidden', pointerEvents: 'none' },
});
