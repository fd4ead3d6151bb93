// The only parts of a live ride that follow the car, so a new position redraws nothing else.
import { isMatched } from '@ride/common/rideSteps.js';
import { useRegion } from '../../hooks/account/region';
import { useDriverPosition } from '../../hooks/rides/rides';
import { useNow } from '../../hooks/screen/time';
import { space } from '../../theme';
import { describePositionAge, describeProgress } from '../../utils/progress';
import { Car } from '../map/Marks';
import { Chip, Inline, Stack, Text } from '../ui';
import { Countdown } from './Countdown';

export function DriverMarker({ Anchor, rideId }) {
  const position = useDriverPosition(rideId);
  return position && <Car Anchor={Anchor} car={position} />;
}

export function Headline({ ride }) {
  const now = useNow();
  const { distance } = useRegion();
  const driverPosition = useDriverPosition(ride.id);
  const { title, hint } = describeProgress({ ...ride, driverPosition }, now, distance);
  return (
    <Stack gap={space.xs}>
      <Text variant="header" numberOfLines={2} heading aria-live="polite">
        {title}
      </Text>
      <Inline testID="estimate">
        <Stack grow>
          <Text color="muted">{hint}</Text>
        </Stack>
        {isMatched(ride) && <Chip {...describePositionAge(driverPosition, now)} />}
      </Inline>
      {ride.status === 'requested' && <Countdown ride={ride} />}
    </Stack>
  );
}
