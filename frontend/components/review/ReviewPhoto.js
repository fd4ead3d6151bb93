import { useState } from 'react';
import { space } from '../../theme';
import { StoredImage } from '../photos/StoredImages';
import { Button, Inline, Stack, Text } from '../ui';

const CARD_SHAPE = 3 / 2;
const SHAPES = { tallest: 0.6, widest: 2 };

/** A photo at its column's full width, which can be turned. A `face` keeps the shape of a card. */
export function ReviewPhoto({ fileKey, label, face }) {
  const [turns, setTurns] = useState(0);
  const [ownShape, setOwnShape] = useState(CARD_SHAPE);
  const shape = Math.min(Math.max(ownShape ** (turns % 2 ? -1 : 1), SHAPES.tallest), SHAPES.widest);
  return (
    <Stack gap={0}>
      <Inline justify="space-between" style={{ paddingLeft: space.xs, marginTop: -space.card }}>
        <Text variant="eyebrow" heading>
          {label}
        </Text>
        <Button
          small
          repeatable
          variant="plain"
          icon="rotate-right"
          label="Turn"
          accessibilityLabel={`Turn ${label}`}
          onPress={() => setTurns(turns + 1)}
        />
      </Inline>
      <StoredImage
        fileKey={fileKey}
        label={label}
        turns={turns}
        aspectRatio={face ? CARD_SHAPE : shape}
        onLoad={({ source }) => setOwnShape(source.width / source.height)}
      />
    </Stack>
  );
}
