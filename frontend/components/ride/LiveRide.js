import { isMatched } from '@ride/common/rideSteps.js';
import { useWindowDimensions } from 'react-native';
import { useToast } from '../../context/feedback';
import { driverPositionNow } from '../../hooks/rides/rides';
import { openInMaps } from '../../services/otherApps/handoff';
import { shadows } from '../../theme';
import { nextStopOf } from '../../utils/progress';
import { MessageAlert } from '../messages/MessageAlert';
import { MapStage } from '../places/MapStage';
import { IconButton, Inline, Pill } from '../ui';
import { LiveDetails } from './LiveDetails';
import { DriverMarker, Headline } from './LiveProgress';
import { NextStep } from './NextStep';
import { SafetyCheck } from './SafetyCheck';

// Any narrower, and two pills would cover the car.
const ROOM_FOR_WORDS = 360;

function MapButton(props) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= ROOM_FOR_WORDS ? (
    <Pill style={shadows.floating} {...props} />
  ) : (
    <IconButton variant="floating" {...props} />
  );
}

export function LiveRide({ ride, safety }) {
  const toast = useToast();
  const { pickup, dropoff, hasPosition } = ride;
  const car = hasPosition && (() => driverPositionNow(ride.id));

  async function navigate() {
    if (!(await openInMaps(nextStopOf(ride))))
      toast.show({ title: 'No maps app could be opened', tone: 'bad' });
  }

  return (
    <MapStage
      share={0.66}
      map={{
        pickup,
        dropoff,
        movingMark: (Anchor) => <DriverMarker Anchor={Anchor} rideId={ride.id} />,
        frame: ride.status === 'accepted' && car ? [pickup, car] : [pickup, dropoff, car],
        frameKey: `${ride.status} ${hasPosition}`,
      }}
      notice={<MessageAlert ride={ride} />}
      corner={
        isMatched(ride) && (
          <Inline>
            <MapButton icon="shield-outline" label="Safety" onPress={safety.open} />
            {ride.role === 'driver' && (
              <MapButton icon="navigation-variant" label="Navigate" onPress={navigate} />
            )}
          </Inline>
        )
      }
      header={<Headline ride={ride} />}
      footer={<NextStep ride={ride} onSafety={safety.open} />}
    >
      <SafetyCheck safety={safety} />
      <LiveDetails ride={ride} />
    </MapStage>
  );
}
