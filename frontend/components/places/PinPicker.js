import { useState } from 'react';
import { useUser } from '../../context/session';
import { usePlaceAt } from '../../hooks/places/places';
import { overviewOf } from '../../utils/overviews';
import { Button, Row, Text } from '../ui';
import { MapStage } from './MapStage';

/** A pin that stays put while the map moves under it. It starts on `start`, if there is one. */
export function PinPicker({ start, tone, confirmLabel, onChoose }) {
  const { countryCode } = useUser();
  const [moved, setMoved] = useState(null);
  const { place, ready } = usePlaceAt(moved ?? start);
  // A place that was chosen by name keeps that name until the pin leaves it.
  const pinned = !moved && start?.addressText ? start : place;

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
      <Text color="muted">Drag the map to move the pin.</Text>
      <Row
        icon="map-marker"
        title={
          (ready && pinned?.addressText) || (pinned ? 'Finding the address…' : 'No spot chosen yet')
        }
      />
    </MapStage>
  );
}
