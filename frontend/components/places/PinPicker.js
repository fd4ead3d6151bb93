import { useState } from 'react';
import { useUser } from '../../context/session';
import { useFirst } from '../../hooks/places/first';
import { usePlaceAt } from '../../hooks/places/places';
import { space } from '../../theme';
import { overviewOf } from '../../utils/overviews';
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
  const { countryCode } = useUser();
  // The phone may move on, but the pin stays where it is shown.
  const start = useFirst(offered);
  const [moved, setMoved] = useState(null);
  const { place, ready } = usePlaceAt(moved ?? start);
  // A place that was chosen by name keeps that name until the pin leaves it.
  const pinned = !moved && start?.addressText ? start : place;
  const waiting = { title: pinned ? 'Finding the address…' : 'No spot chosen yet' };

  return (
    <MapStage
      map={{
        frame: start ? [start] : overviewOf(countryCode),
        frameKey: Boolean(start),
        pinTone: tone,
        onCentreChange: setMoved,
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
