import { countOf } from '@ride/common/text.js';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { describeCar, fareOf } from '../../utils/rides';
import { Avatar, Card, Icon, Inline, Stack, Tag, Text } from '../ui';
import { DriverFigures, DriverName } from './DriverBadges';

/** A driver's offer for one trip. With `onPress` it is one of a set of choices. */
export function OfferCard({ offer, selected, onPress }) {
  const { driver, vehicle } = offer;
  return (
    <Card
      outlined
      selected={selected}
      style={styles.card}
      {...(onPress && { onPress, role: 'radio', 'aria-checked': selected })}
    >
      <Inline gap={space.md}>
        <View>
          <Avatar name={driver.displayName} />
          {selected && (
            <View style={styles.tick}>
              <Icon name="check" size={12} color="onInk" />
            </View>
          )}
        </View>
        <Stack grow gap={3}>
          <DriverName driver={driver} />
          <DriverFigures driver={driver} />
        </Stack>
        <Stack align="flex-end" gap={2}>
          <Text variant="section">{fareOf(offer)}</Text>
          <Text variant="meta">{`about ${offer.etaMinutes} min`}</Text>
        </Stack>
      </Inline>
      <Inline wrap gap={6}>
        {offer.letDown && <Tag icon="account-cancel" tone="ended" label={offer.letDown} />}
        {offer.trusted && <Tag icon="heart" tone="done" label="Trusted" />}
        <Tag icon="car-side" label={describeCar(vehicle)} />
        <Tag icon="seat-passenger" label={countOf(vehicle.seats, 'seat')} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: space.md },
  tick: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.ink,
  },
});
