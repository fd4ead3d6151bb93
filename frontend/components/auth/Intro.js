import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon, Stack, Text } from '../ui';

export function Intro({ icon, title, children }) {
  return (
    <Stack gap={space.sm} style={styles.intro}>
      <View style={styles.mark}>
        <Icon name={icon} size={32} color="onInk" />
      </View>
      <Text variant="display" heading>
        {title}
      </Text>
      <Text style={styles.lead}>{children}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  intro: { paddingTop: space.gutter, paddingBottom: space.sm },
  mark: {
    alignSelf: 'flex-start',
    marginBottom: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
  lead: { fontSize: 16, lineHeight: 23 },
});
