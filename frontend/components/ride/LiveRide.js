import { isMatched } from '@ride/common/rideSteps.js';
import { useState } from 'react';
import { useToast } from '../../context/feedback';
import { useNow } from '../../hooks/time';
import { openInMaps } from '../../services/handoff';
import { shadows, space } from '../../theme';
import { describePositionAge, describeProgress, nextStopOf } from '../../utils/progress';
import { MapStage } from '../places/MapStage';
import { Chip, IconButton, Inline, Pill, Stack, Text } from '../ui';
import { Countdown } from './Countdown';
import { LiveDetails } from './LiveDetails';
import { NextStep } from './NextStep';
import { SafetySheet } from './SafetySheet';

function Headline({ ride }) {
  const now = useNow();
  const { title, hint } = describeProgress(ride, now);
  return (
    <Stack gap={space.xs}>
      <Text variant="header" heading aria-live="polite">
        {title}
      </Text>
      <Inline>
        <Stack grow>
          <Text color="muted">{hint}</Text>
        </Stack>
        {isMatched(ride) && <Chip {...describePositionAge(ride.driverPosition, now)} />}
      </Inline>
      {ride.status === 'requested' && <Countdown ride={ride} />}
    </Stack>
  );
}

export function LiveRide({ ride }) {
  const toast = useToast();
  const [showingSafety, setShowingSafety] = useState(false);
  const [recentred, setRecentred] = useState(0);
  const { pickup, dropoff, driverPosition: car } = ride;
  const showSafety = () => setShowingSafety(true);

  async function navigate() {
    if (!(await openInMaps(nextStopOf(ride))))
      toast.show({ title: 'No maps app could be opened', tone: 'bad' });
  }

  return (
    <>
      <MapStage
        share={0.62}
        map={{
          pickup,
          dropoff,
          cars: car ? [{ id: 'car', lat: car.lat, lng: car.lng }] : [],
          frame: ride.status === 'accepted' && car ? [pickup, car] : [pickup, dropoff, car],
          frameKey: `${ride.status} ${Boolean(car)} ${recentred}`,
        }}
        corner={
          <Inline>
            {isMatched(ride) && (
              <Pill
                icon="shield-outline"
                label="Safety"
                style={shadows.floating}
                onPress={showSafety}
              />
            )}
            {ride.role === 'driver' && isMatched(ride) && (
              <Pill
                icon="navigation-variant"
                label="Navigate"
                style={shadows.floating}
                onPress={navigate}
              />
            )}
            <IconButton
              icon="crosshairs-gps"
              variant="floating"
              label="Show the whole route"
              onPress={() => setRecentred(recentred + 1)}
            />
          </Inline>
        }
        header={<Headline ride={ride} />}
        footer={<NextStep ride={ride} onSafety={showSafety} />}
      >
        <LiveDetails ride={ride} />
      </MapStage>
      {showingSafety && <SafetySheet ride={ride} onClose={() => setShowingSafety(false)} />}
    </>
  );
}
