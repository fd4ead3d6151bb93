import { isMatched } from '@ride/common/rideSteps.js';
import { useState } from 'react';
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
import { SafetySheet } from './SafetySheet';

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

export function LiveRide({ ride }) {
  const toast = useToast();
  const [showingSafety, setShowingSafety] = useState(false);
  const { pickup, dropoff, hasPosition } = ride;
  const car = hasPosition && (() => driverPositionNow(ride.id));
  const showSafety = () => setShowingSafety(true);

  async function navigate() {
    if (!(await openInMaps(nextStopOf(ride))))
      toast.show({ title: 'No maps app could be opened', tone: 'bad' });
  }

  return (
    <>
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
              <MapButton icon="shield-outline" label="Safety" onPress={showSafety} />
              {ride.role === 'driver' && (
                <MapButton icon="navigation-variant" label="Navigate" onPress={navigate} />
              )}
            </Inline>
          )
        }
        header={<Headline ride={ride} />}
        footer={<NextStep ride={ride} onSafety={showSafety} />}
      >
        <SafetyCheck ride={ride} />
        <LiveDetails ride={ride} />
      </MapStage>
      {showingSafety && <SafetySheet ride={ride} onClose={() => setShowingSafety(false)} />}
    </>
  );
}
