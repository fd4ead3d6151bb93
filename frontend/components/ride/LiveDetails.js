import { canTakeStep, isMatched } from '@ride/common/rideSteps.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useConfirm } from '../../context/feedback';
import { useOpen } from '../../hooks/screen/navigation';
import { useRegion } from '../../hooks/account/region';
import { useRideStep } from '../../hooks/rides/rides';
import { colors, radius, space } from '../../theme';
import { fareOf } from '../../utils/rides';
import { Claim } from '../offers/Claim';
import { RouteDots } from '../places/RouteDots';
import { Banner, Button, Divider, IconButton, Inline, Section, Stack, Text } from '../ui';
import { CancelSheet } from './CancelSheet';
import { CarLine, OtherParty } from './OtherParty';
import { RideTimeline } from './RideTimeline';

const StartPin = ({ pin }) => (
  <Inline style={styles.pin}>
    <Stack grow gap={0}>
      <Text variant="row" color="onInk">
        Start PIN
      </Text>
      <Text variant="meta" color="onInkMuted">
        Tell the driver when you get in
      </Text>
    </Stack>
    <Text variant="hero" color="onInk" testID="start-pin" style={styles.digits}>
      {pin}
    </Text>
  </Inline>
);

function WayOut({ ride }) {
  const confirm = useConfirm();
  const write = useRideStep(ride.id);
  const [cancelling, setCancelling] = useState(false);

  async function endEarly() {
    const agreed = await confirm({
      title: 'End the ride here?',
      message: `It counts as completed, and the fare stays ${fareOf(ride)}.`,
      icon: 'flag-checkered',
      confirmLabel: 'End ride',
      cancelLabel: 'Keep going',
    });
    if (agreed) write.run({ step: 'complete' });
  }

  if (ride.role === 'passenger' && ride.status === 'in_progress') {
    return <Button small variant="grey" label="End ride" write={write} onPress={endEarly} />;
  }
  if (!isMatched(ride) || !canTakeStep('cancel', ride.role, ride.status)) return null;
  return (
    <>
      <Button
        small
        variant="grey"
        label="Cancel ride"
        disabled={write.disabled}
        onPress={() => setCancelling(true)}
      />
      {cancelling && <CancelSheet ride={ride} onClose={() => setCancelling(false)} />}
    </>
  );
}

/** Everything under a live ride's headline. */
export function LiveDetails({ ride }) {
  const open = useOpen();
  const { distance } = useRegion();
  const isPassenger = ride.role === 'passenger';
  const claim = isPassenger && ride.checks && <Claim checks={ride.checks} />;
  const hasLapsed = !ride.driver.verified || !ride.driver.covered;
  const openMessages = () => open('Messages', { rideId: ride.id });

  return (
    <>
      {hasLapsed && claim}
      {ride.pin && ['accepted', 'arrived'].includes(ride.status) && <StartPin pin={ride.pin} />}
      <OtherParty
        ride={ride}
        action={
          isMatched(ride) && (
            <IconButton icon="message-outline" label="Messages" onPress={openMessages} />
          )
        }
      />
      {isPassenger && <CarLine vehicle={ride.vehicle} />}
      {!hasLapsed && claim}
      {ride.note && !isPassenger && (
        <Banner tone="neutral" icon="note-text-outline" message={ride.note} />
      )}
      <RouteDots trip={ride} lines={0} />
      <Inline justify="space-between">
        <Stack grow gap={0}>
          <Text variant="section">{fareOf(ride)}</Text>
          <Text variant="meta">{`${distance(ride.distanceKm)} · ${isPassenger ? 'pay the driver' : 'collect'} at the end`}</Text>
        </Stack>
        <WayOut ride={ride} />
      </Inline>
      {ride.note && isPassenger && <Text color="muted">{`Your note: ${ride.note}`}</Text>}
      <Divider />
      <Section title="Timeline">
        <RideTimeline ride={ride} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  pin: {
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    borderRadius: radius.small,
    backgroundColor: colors.ink,
  },
  digits: { letterSpacing: 4 },
});
