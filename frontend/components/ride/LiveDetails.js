import { firstNameOf } from '@ride/common/accounts.js';
import { isMatched } from '@ride/common/rideSteps.js';
import { useState } from 'react';
import { useConfirm } from '../../context/feedback';
import { useOpen } from '../../hooks/screen/navigation';
import { useRegion } from '../../hooks/account/region';
import { useRideStep } from '../../hooks/rides/rides';
import { lineOf } from '../../utils/places';
import { nextStopOf } from '../../utils/progress';
import { fareOf } from '../../utils/rides';
import { Claim } from '../offers/Claim';
import { RouteDots } from '../places/RouteDots';
import { Banner, Button, Divider, IconButton, Inline, Section, Stack, Text } from '../ui';
import { CancelSheet } from './CancelSheet';
import { CarLine, OtherParty } from './OtherParty';
import { RideTimeline } from './RideTimeline';
import { UnsafeDialog } from './UnsafeDialog';

function WayOut({ ride }) {
  const confirm = useConfirm();
  const write = useRideStep(ride.id);
  const [askedWith, setAskedWith] = useState(null);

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
  if (!isMatched(ride)) return null;
  const [label, Question] =
    ride.status === 'in_progress' ? ['Felt unsafe', UnsafeDialog] : ['Cancel ride', CancelSheet];
  return (
    <>
      <Button
        small
        variant="grey"
        label={label}
        disabled={write.disabled}
        onPress={() => setAskedWith(label)}
      />
      {askedWith === label && <Question ride={ride} onClose={() => setAskedWith(null)} />}
    </>
  );
}

/** Whom a passenger looks for: the face, the car and its plate. */
function TheDriver({ ride, action }) {
  const claim = ride.checks && <Claim checks={ride.checks} />;
  const hasLapsed = !ride.driver.verified || !ride.driver.covered;
  const needsPin = ['accepted', 'arrived'].includes(ride.status);
  return (
    <>
      {hasLapsed && claim}
      <OtherParty ride={ride} action={action} />
      <CarLine vehicle={ride.vehicle} pin={needsPin ? ride.pin : null} />
      {!hasLapsed && claim}
    </>
  );
}

/** Where a driver goes next, and for whom. */
const TheStop = ({ ride, action }) => (
  <>
    <Inline>
      <Stack grow gap={0}>
        <Text variant="meta">
          {`${ride.status === 'in_progress' ? 'Drop off' : 'Pick up'} ${firstNameOf(ride.passenger)} at`}
        </Text>
        <Text variant="row">{lineOf(nextStopOf(ride))}</Text>
      </Stack>
      {action}
    </Inline>
    {ride.note && <Banner tone="neutral" icon="note-text-outline" message={ride.note} />}
  </>
);

/** Everything under a live ride's headline. What is needed at the kerb comes first. */
export function LiveDetails({ ride }) {
  const open = useOpen();
  const { distance } = useRegion();
  const isPassenger = ride.role === 'passenger';
  const AtTheKerb = isPassenger ? TheDriver : TheStop;
  const openMessages = () => open('Messages', { rideId: ride.id });

  return (
    <>
      <AtTheKerb
        ride={ride}
        action={
          isMatched(ride) && (
            <IconButton icon="message-outline" label="Messages" onPress={openMessages} />
          )
        }
      />
      <Inline justify="space-between">
        <Stack grow gap={0}>
          <Text variant="section">{fareOf(ride)}</Text>
          <Text variant="meta">{`${distance(ride.distanceKm)} · ${isPassenger ? 'pay the driver' : 'collect'} at the end`}</Text>
        </Stack>
        <WayOut ride={ride} />
      </Inline>
      <RouteDots trip={ride} lines={0} />
      {ride.note && isPassenger && <Text color="muted">{`Your note: ${ride.note}`}</Text>}
      <Divider />
      <Section title="Timeline">
        <RideTimeline ride={ride} />
      </Section>
    </>
  );
}
