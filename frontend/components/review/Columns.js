import { Children } from 'react';
import { useWindowDimensions } from 'react-native';
import { space } from '../../theme';
import { Inline, Stack } from '../ui';

const TWO_COLUMNS_FROM = 760;

/** Children one under another on a phone, and two to a row on a wide screen. */
export function Columns({ children }) {
  const width = useWindowDimensions().width < TWO_COLUMNS_FROM ? '100%' : '49.3%';
  return (
    <Inline
      wrap
      gap={0}
      align="flex-start"
      justify="space-between"
      style={{ rowGap: space.gutter }}
    >
      {Children.toArray(children).map((child) => (
        <Stack key={child.key} gap={space.gutter} style={{ width }}>
          {child}
        </Stack>
      ))}
    </Inline>
  );
}
