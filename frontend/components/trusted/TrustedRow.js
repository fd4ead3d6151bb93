import { countOf } from '@ride/common/text.js';
import { useOpen } from '../../hooks/screen/navigation';
import { useRegion } from '../../hooks/account/region';
import { tones } from '../../theme';
import { Avatar, Button, Icon, Inline, Row, Text } from '../ui';

function availabilityOf({ driver, offer }, pickup, distance) {
  if (!driver.verified)
    return { tone: 'bad', icon: 'alert-circle', words: 'Cannot take rides now' };
  if (!driver.covered) return { tone: 'bad', icon: 'alert-circle', words: 'Documents not current' };
  if (!offer) {
    const words = pickup ? 'Not available near you now' : 'Set a pickup to see if they are near';
    return { tone: 'neutral', icon: 'clock-outline', words };
  }
  const words = `Available, ${distance(offer.pickupKm)} away`;
  return { tone: 'good', icon: 'check-circle', words };
}

export const BookButton = ({ driver, onPress }) => (
  <Button small label="Book" accessibilityLabel={`Book ${driver.displayName}`} onPress={onPress} />
);

/** A trusted driver, and whether they can come now. */
export function TrustedRow({ row, pickup, action }) {
  const open = useOpen();
  const { driver, ridesTogether } = row;
  const { tone, icon, words } = availabilityOf(row, pickup, useRegion().distance);
  return (
    <Row
      left={<Avatar name={driver.displayName} />}
      title={driver.displayName}
      subtitle={`${countOf(ridesTogether, 'ride')} together`}
      onPress={() => open('Driver', { driverId: driver.id })}
      action={action}
    >
      <Inline gap={4}>
        <Icon name={icon} size={14} color={tones[tone].text} />
        <Text variant="meta" color={tones[tone].text} style={{ flex: 1 }}>
          {words}
        </Text>
      </Inline>
    </Row>
  );
}
