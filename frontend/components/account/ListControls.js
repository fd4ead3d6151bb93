import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Inline, SearchInput, Segments, Stack } from '../ui';

/** Fixed above a list to narrow it: `segments`, a `search` box with a `button`, or pills. */
export function ListControls({ segments, search, button, children }) {
  return (
    <Stack gap={space.sm} style={styles.controls}>
      {segments && <Segments {...segments} />}
      {search && (
        <Inline>
          <SearchInput {...search} style={styles.search} />
          {button}
        </Inline>
      )}
      {children && <Inline wrap>{children}</Inline>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: space.md, paddingBottom: space.xs, paddingHorizontal: space.gutter },
  search: { flex: 1 },
});
