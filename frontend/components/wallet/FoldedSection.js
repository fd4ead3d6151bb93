import { useState } from 'react';
import { Button, RowGroup, Section } from '../ui';

const ROWS_PER_TAP = 20;

/** The `first` few of a list that a fleet can make long. Draws nothing for an empty one. */
export function FoldedSection({ title, items, first, renderRow }) {
  const [count, setCount] = useState(first);
  if (!items.length) return null;
  return (
    <Section title={title}>
      <RowGroup>{items.slice(0, count).map(renderRow)}</RowGroup>
      {items.length > count && (
        <Button
          small
          variant="plain"
          label={`Show more (${items.length - count})`}
          onPress={() => setCount(count + ROWS_PER_TAP)}
        />
      )}
    </Section>
  );
}
