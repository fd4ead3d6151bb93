import { StyleSheet, View } from 'react-native';
import { colors, column, shadows, space } from '../../theme';
import { IconButton, Inline, Text } from '../ui';
import { useShowing } from './Feedback';

export function Header({ title, onBack, children }) {
  const isUnderToast = useShowing('toast').length > 0;
  return (
    <View style={styles.bar}>
      <Inline style={[styles.content, onBack && styles.withBack]}>
        {onBack && <IconButton icon="arrow-left" variant="plain" label="Back" onPress={onBack} />}
        <Text
          variant="header"
          heading
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.title, isUnderToast && styles.unseen]}
        >
          {title}
        </Text>
        {children}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...shadows.soft, zIndex: 1, backgroundColor: colors.card },
  content: { ...column, minHeight: 60, paddingHorizontal: space.gutter },
  withBack: { gap: space.xs, paddingLeft: space.xs },
  title: { flex: 1 },
  unseen: { opacity: 0 },
});
