// The only parts of a live ride that follow the car, so a new position redraws nothing else.
import { isMatched } from '@ride/common/rideSteps.js';
import { useDriverPosition } from '../../hooks/rides/rides';
import { useNow } from '../../hooks/screen/time';
import { describePositionAge, describeProgress } from '../../utils/progress';
import { Car } from '../map/Marks';
import { Chip, Inline, Stack, Text } from '../ui';

export function DriverMarker({ Anchor, rideId }) {
  const position = useDriverPosition(rideId);
  return position && <Car Anchor={Anchor} car={position} />;
}

export function Estimate({ ride }) {
  const now = useNow();
  const driverPosition = useDriverPosition(ride.id);
  return (
    <Inline testID="estimate">
      <Stack grow>
        <Text color="muted">{describeProgress({ ...ride, driverPosition }, now).hint}</Text>
      </Stack>
      {isMatched(ride) && <Chip {...describePositionAge(driverPosition, now)} />}
    </Inline>
  );
}
