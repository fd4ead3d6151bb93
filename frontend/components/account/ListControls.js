import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { SearchInput, Stack } from '../ui';

/** What narrows a list, fixed above it: a `search` box, and a row of pills as children. */
export function ListControls({ search, children }) {
  return (
    <Stack gap={space.sm} style={styles.controls}>
      {search && <SearchInput {...search} style={styles.search} />}
      {children && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.pills}
        >
          {children}
        </ScrollView>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: space.md, paddingBottom: space.xs },
  search: { paddingHorizontal: space.gutter },
  pills: { gap: space.sm, paddingHorizontal: space.gutter },
});
