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
  const { title, hint } = describeProgress(ride, useNow());
  return (
    <Stack gap={space.xs}>
      <Text variant="header" heading aria-live="polite">
        {title}
      </Text>
      <Text color="muted">{hint}</Text>
      {ride.status === 'requested' && <Countdown ride={ride} />}
    </Stack>
  );
}

const PositionAge = ({ position }) => (
  <Chip {...describePositionAge(position, useNow())} style={shadows.soft} />
);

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
        share={0.64}
        map={{
          pickup,
          dropoff,
          cars: car ? [{ id: 'car', lat: car.lat, lng: car.lng }] : [],
          frame: ride.status === 'accepted' && car ? [pickup, car] : [pickup, dropoff, car],
          frameKey: `${ride.status} ${Boolean(car)} ${recentred}`,
        }}
        top={
          isMatched(ride) && (
            <Inline
              justify="space-between"
              align="flex-start"
              style={{ pointerEvents: 'box-none' }}
            >
              {car ? (
                <PositionAge position={car} />
              ) : (
                <Chip icon="access-point-off" label="No position yet" />
              )}
              <Pill
                icon="shield-outline"
                label="Safety"
                style={shadows.floating}
                onPress={showSafety}
              />
            </Inline>
          )
        }
        corner={
          <Inline>
            {ride.role === 'driver' && isMatched(ride) && (
              <Pill
                icon="navigation-variant"
                label="Open in maps"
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
