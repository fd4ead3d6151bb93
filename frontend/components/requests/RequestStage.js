import { travelMinutes } from '@ride/common/geo.js';
import { useOnline } from '../../context/connectivity';
import { useRegion } from '../../hooks/account/region';
import { space } from '../../theme';
import { fareOf, spellMinutes } from '../../utils/rides';
import { MapStage } from '../places/MapStage';
import { RouteDots } from '../places/RouteDots';
import { Countdown } from '../ride/Countdown';
import { OtherParty } from '../ride/OtherParty';
import { Banner, Inline, Stack, Tag, Text } from '../ui';
import { AnswerButtons } from './AnswerButtons';

function Summary({ ride }) {
  const { distance } = useRegion();
  const time = (km) => spellMinutes(travelMinutes(km));
  const { pickupKm, distanceKm } = ride;
  return (
    <Stack gap={space.sm}>
      <OtherParty ride={ride} action={<Text variant="display">{fareOf(ride)}</Text>} />
      <Inline wrap gap={6}>
        {pickupKm !== null && (
          <Tag
            icon="map-marker-distance"
            label={`Pickup ${distance(pickupKm)} away, about ${time(pickupKm)}`}
          />
        )}
        <Tag icon="routes" label={`Trip ${distance(distanceKm)}, about ${time(distanceKm)}`} />
      </Inline>
    </Stack>
  );
}

/** One request, with all that a driver needs to answer it. `me` is where they are. */
export function RequestStage({ ride, me }) {
  const online = useOnline();
  const { pickup, dropoff } = ride;
  return (
    <MapStage
      share={0.66}
      map={{ pickup, dropoff, me, frame: [pickup, dropoff, me], frameKey: `${ride.id} ${!me}` }}
      header={<Summary ride={ride} />}
      footer={
        <>
          {!online && <Banner tone="warning" message="You need a connection to answer." />}
          <Countdown ride={ride} />
          <AnswerButtons key={ride.id} ride={ride} />
        </>
      }
    >
      <RouteDots trip={ride} lines={2} />
      {ride.note && <Banner tone="neutral" icon="note-text-outline" message={ride.note} />}
    </MapStage>
  );
}
