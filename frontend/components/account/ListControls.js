import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Inline, SearchInput, Stack } from '../ui';

/** What narrows a list, fixed above it: a `search` box with a `button` beside it, and pills. */
export function ListControls({ search, button, children }) {
  return (
    <Stack gap={space.sm} style={styles.controls}>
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
