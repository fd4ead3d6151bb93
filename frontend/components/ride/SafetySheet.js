import { isMatched } from '@ride/common/rideSteps.js';
import { useToast } from '../../context/feedback';
import { useDriverPosition } from '../../hooks/rides/rides';
import { useFollowLink, useShareTrip } from '../../hooks/rides/sharing';
import { useOpen } from '../../hooks/screen/navigation';
import { dial } from '../../services/otherApps/handoff';
import { serverNow } from '../../services/server/clock';
import { describeTrip } from '../../utils/progress';
import { SupportRow } from '../account/SupportRow';
import { OwnReports } from '../reports/OwnReports';
import { Button, Card, Row, RowGroup, Sheet, Text } from '../ui';

export function SafetySheet({ ride, onClose }) {
  const open = useOpen();
  const toast = useToast();
  const share = useShareTrip();
  const { emergencyNumber } = ride;
  const driverPosition = useDriverPosition(ride.id);
  const trip = describeTrip({ ...ride, driverPosition }, serverNow());

  const link = useFollowLink(ride.id);
  const offersLink = ride.role === 'passenger' && isMatched(ride);

  // With no signal the words still go, by text message for instance.
  async function shareTrip() {
    const made = offersLink && !link.disabled && (await link.attempt('post').catch(toast.error));
    share(made?.url ? `${trip}\nFollow the ride: ${made.url}` : trip);
  }

  async function call() {
    if (!(await dial(emergencyNumber)))
      toast.show({ title: `Dial ${emergencyNumber} from any phone`, tone: 'bad' });
  }

  function report() {
    onClose();
    open('RideReport', { rideId: ride.id });
  }

  return (
    <Sheet
      visible
      title="Safety"
      onClose={onClose}
      footer={
        <Button
          icon="phone"
          variant="destructive"
          label={`Emergency: call ${emergencyNumber}`}
          onPress={call}
        />
      }
    >
      <RowGroup outlined>
        <Row
          icon="share-variant-outline"
          title="Share trip"
          subtitle={offersLink && 'With a link that follows the car. The driver is not told.'}
          disabled={link.pending}
          onPress={shareTrip}
        />
        {offersLink && ride.hasFollowLink && (
          <Row
            icon="link-off"
            title="Stop sharing"
            subtitle="The link stops working for everyone."
            right={null}
            disabled={link.disabled}
            onPress={() => link.run('delete')}
          />
        )}
        <Row icon="flag-outline" title="Report a problem" onPress={report} />
      </RowGroup>
      <Card outlined>
        <Text variant="meta">This is what you share. Read it out if you call for help.</Text>
        <Text variant="label" selectable>
          {trip}
        </Text>
      </Card>
      <SupportRow outlined />
      <OwnReports rideId={ride.id} outlined />
    </Sheet>
  );
}
