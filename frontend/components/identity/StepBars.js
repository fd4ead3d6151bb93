import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { Button, Inline, Stack, Text } from '../ui';

export function StepBars({ step, count, onPrevious }) {
  return (
    <Stack gap={0} style={styles.top}>
      <Inline justify="space-between" style={styles.words}>
        <Text variant="eyebrow">{`Step ${step + 1} of ${count}`}</Text>
        {step > 0 && (
          <Button
            small
            variant="plain"
            label="Previous step"
            onPress={onPrevious}
            style={styles.previous}
          />
        )}
      </Inline>
      <Inline gap={space.xs}>
        {Array.from({ length: count }, (_bar, index) => (
          <View key={index} style={[styles.bar, index <= step && styles.reached]} />
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  top: { marginTop: -space.md },
  words: { minHeight: size.touch },
  previous: { paddingHorizontal: 0 },
  bar: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.ink },
});
