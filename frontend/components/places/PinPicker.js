import { pointParam } from '@ride/common/geo.js';
import { useState } from 'react';
import { useFirst } from '../../hooks/places/first';
import { useLikelyArea, usePlaceAt } from '../../hooks/places/places';
import { space } from '../../theme';
import { describePlace } from '../../utils/places';
import { Banner, Button, IconCircle, Inline, Stack, Text } from '../ui';
import { MapStage } from './MapStage';

const HOW = 'Drag the map to move the pin.';

/** Always two lines: a sheet that changed height would move the map under the finger. */
const Spot = ({ title, subtitle }) => (
  <Inline gap={space.md} aria-live="polite">
    <IconCircle name="map-marker" />
    <Stack grow gap={2}>
      <Text variant="row" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="meta" numberOfLines={1}>
        {subtitle || 'Under the pin'}
      </Text>
    </Stack>
  </Inline>
);

/**
 * A pin that stays put while the map moves under it. It starts on `start`, if there is one.
 * `notFound` is what search could not find there.
 */
export function PinPicker({ start: offered, notFound, tone, confirmLabel, onChoose }) {
  // The phone may move on, but the pin stays where it is shown.
  const start = useFirst(offered);
  const area = useLikelyArea(!start);
  const frame = start ? [start] : area;
  const frameKey = pointParam(frame[0]);
  const [move, setMove] = useState(null);
  const moved = move?.frameKey === frameKey ? move : null;
  const { place, ready } = usePlaceAt(moved ? moved.point : start);
  // A place that was chosen by name keeps that name until the pin leaves it.
  const pinned = !moved && start?.addressText ? start : place;
  const unchosen = moved
    ? { title: 'Zoom in to set the pin', subtitle: 'The map is too far out to show one spot' }
    : { title: 'No spot chosen yet', subtitle: 'Move the map first' };
  const waiting = pinned ? { title: 'Finding the address…' } : unchosen;

  return (
    <MapStage
      map={{
        frame,
        frameKey,
        pinTone: tone,
        onCentreChange: (point, isClose) => setMove({ point: isClose ? point : null, frameKey }),
      }}
      footer={
        <Button
          label={confirmLabel}
          disabled={!pinned}
          loading={!ready}
          onPress={() => onChoose(pinned)}
        />
      }
    >
      {notFound ? (
        <Banner tone="warning" message={`“${notFound}” was not found. ${HOW}`} />
      ) : (
        <Text color="muted">{HOW}</Text>
      )}
      <Spot {...(ready && pinned ? describePlace(pinned) : waiting)} />
    </MapStage>
  );
}
