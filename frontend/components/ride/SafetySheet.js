import { regionOfCurrency } from '@ride/common/countries.js';
import { useToast } from '../../context/feedback';
import { useDriverPosition } from '../../hooks/rides/rides';
import { serverNow } from '../../services/server/clock';
import { dial, shareText } from '../../services/otherApps/handoff';
import { describeTrip } from '../../utils/progress';
import { Button, Card, Sheet, Text } from '../ui';

export function SafetySheet({ ride, onClose }) {
  const toast = useToast();
  const { emergencyNumber } = regionOfCurrency(ride.currency);
  const driverPosition = useDriverPosition(ride.id);
  const trip = describeTrip({ ...ride, driverPosition }, serverNow());

  const share = () =>
    shareText(trip).then((outcome) => {
      if (outcome === 'copied')
        toast.show({ title: 'Trip details copied', body: 'Paste them into any message.' });
    }, toast.error);

  async function call() {
    if (!(await dial(emergencyNumber)))
      toast.show({ title: `Dial ${emergencyNumber} from any phone`, tone: 'bad' });
  }

  return (
    <Sheet
      visible
      title="Safety"
      onClose={onClose}
      footer={
        <>
          <Button icon="share-variant-outline" label="Share trip" onPress={share} />
          <Button
            icon="phone"
            variant="destructive"
            label={`Emergency: call ${emergencyNumber}`}
            onPress={call}
          />
        </>
      }
    >
      <Text>Send this to someone you know, or read it out if you call for help.</Text>
      <Card outlined>
        <Text variant="label" selectable>
          {trip}
        </Text>
      </Card>
    </Sheet>
  );
}
