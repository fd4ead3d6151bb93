import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { BlurHint } from '../photos/BlurHint';
import { Icon, IconCircle, Inline, Loading, Stack, Text } from '../ui';

export function StepTitle({ icon, title, hint }) {
  return (
    <Stack align="center" gap={space.xs}>
      <IconCircle name={icon} size={64} style={styles.icon} />
      <Text variant="hero" heading center>
        {title}
      </Text>
      <Text color="muted" center>
        {hint}
      </Text>
    </Stack>
  );
}

/** Where the photo will appear, over numbered tips for taking it. */
export function CaptureGuide({ guide, photo, busy }) {
  return (
    <>
      <View style={[styles.frame, guide.frame, photo && styles.filled]}>
        {busy ? (
          <Loading label="Preparing the photo" />
        ) : photo ? (
          <Image
            source={photo.uri}
            accessibilityLabel={guide.label}
            cachePolicy="none"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name={guide.outline} size={96} color="faint" />
        )}
      </View>
      {photo && !busy && <BlurHint photo={photo} />}
      <Stack gap={space.sm} style={styles.tips}>
        {guide.tips.map((tip, index) => (
          <Inline key={tip} align="flex-start">
            <Text variant="label">{`${index + 1}.`}</Text>
            <Text style={styles.tip}>{tip}</Text>
          </Inline>
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  icon: { marginBottom: space.xs },
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.faint,
    backgroundColor: colors.field,
  },
  filled: { borderStyle: 'solid', borderColor: colors.border },
  tips: { padding: space.card, borderRadius: radius.card, backgroundColor: colors.canvas },
  tip: { flex: 1 },
});
