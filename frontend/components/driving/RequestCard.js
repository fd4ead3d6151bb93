import { travelMinutes } from '@ride/common/geo.js';
import { StyleSheet } from 'react-native';
import { useRegion } from '../../hooks/account/region';
import { radius, space, tones } from '../../theme';
import { fareOf, spellMinutes } from '../../utils/rides';
import { RouteDots } from '../places/RouteDots';
import { AnswerButtons } from '../ride/AnswerButtons';
import { Countdown } from '../ride/Countdown';
import { OtherParty } from '../ride/OtherParty';
import { Banner, Card, Inline, Tag, Text } from '../ui';

export function RequestCard({ ride }) {
  const { distance } = useRegion();
  return (
    <Card large selected role="group" aria-label={`Request from ${ride.passenger.displayName}`}>
      <OtherParty
        ride={ride}
        action={
          <Text variant="section" color={tones.done.text} style={styles.fare}>
            {fareOf(ride)}
          </Text>
        }
      />
      <RouteDots trip={ride} lines={2} />
      <Inline wrap gap={6}>
        {ride.pickupKm !== null && (
          <Tag icon="map-marker-distance" label={`Pickup ${distance(ride.pickupKm)} away`} />
        )}
        <Tag
          icon="routes"
          label={`Trip ${distance(ride.distanceKm)}, about ${spellMinutes(travelMinutes(ride.distanceKm))}`}
        />
      </Inline>
      {ride.note && <Banner tone="neutral" icon="note-text-outline" message={ride.note} />}
      <Countdown ride={ride} />
      <AnswerButtons ride={ride} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fare: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.small,
    overflow: 'hidden',
    backgroundColor: tones.done.fill,
  },
});
