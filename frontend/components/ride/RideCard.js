import { useOpen } from '../../hooks/screen/navigation';
import { space } from '../../theme';
import { formatMoment } from '../../utils/dates';
import { awaitsRating, fareOf, otherPartyOf, statusChipOf } from '../../utils/rides';
import { RouteDots } from '../places/RouteDots';
import { Avatar, Card, Chip, Inline, Stack, Tag, Text } from '../ui';

/** A ride in a list or floating over the map. It opens the ride. */
export function RideCard({ ride, ...look }) {
  const open = useOpen();
  const { displayName } = otherPartyOf(ride);
  return (
    <Card onPress={() => open('Ride', { rideId: ride.id })} {...look}>
      <Inline gap={space.md}>
        <Avatar name={displayName} size={40} />
        <Stack grow gap={2}>
          <Text variant="row" numberOfLines={1}>
            {displayName}
          </Text>
          <Text variant="meta">{formatMoment(ride.createdAt)}</Text>
        </Stack>
        <Chip {...statusChipOf(ride)} />
      </Inline>
      <Inline gap={space.md} align="flex-end">
        <Stack grow>
          <RouteDots trip={ride} />
        </Stack>
        <Text
          variant="section"
          color={['cancelled', 'declined'].includes(ride.status) ? 'muted' : 'ink'}
        >
          {fareOf(ride)}
        </Text>
      </Inline>
      {awaitsRating(ride) && (
        <Inline>
          <Tag icon="star-outline" tone="warning" label="Not rated yet" />
        </Inline>
      )}
    </Card>
  );
}
