import { StyleSheet } from 'react-native';
import { colors, radius, size, space, tones } from '../../theme';
import { describePickup } from '../../utils/places';
import { Icon, Inline, Stack, Text, Touchable } from '../ui';
import { Dot } from './RouteDots';
import { END_PROMPTS } from './TripFields';

const WHY_NOT_HERE = {
  denied: 'Location is off, so tell us where you are.',
  silent: 'Your location could not be found, so tell us where you are.',
};

/** Where the trip starts. Without the phone's position, it is a search field instead. */
export function PickupLine({ planner: { here, chosenPickup, begin } }) {
  const search = () => begin({ end: 'pickup' });

  if (here.problem && !chosenPickup) {
    return (
      <Stack gap={6}>
        <Touchable label={END_PROMPTS.pickup} onPress={search} style={[styles.line, styles.search]}>
          <Dot end="pickup" />
          <Text color="muted" style={styles.words}>
            {END_PROMPTS.pickup}
          </Text>
          <Icon name="magnify" color="muted" />
        </Touchable>
        <Text variant="meta">{WHY_NOT_HERE[here.problem]}</Text>
      </Stack>
    );
  }

  const pickup = describePickup(chosenPickup, here) ?? 'Finding your location…';
  return (
    <Stack gap={6}>
      <Touchable label={`Pickup: ${pickup}`} onPress={search} style={styles.line}>
        <Dot end="pickup" />
        <Inline grow>
          <Text variant="label" numberOfLines={1} style={styles.words}>
            {pickup}
          </Text>
          <Text variant="label" color="link">
            Change
          </Text>
        </Inline>
      </Touchable>
      {here.approximate && !chosenPickup && (
        <Text variant="meta" color={tones.warning.text}>
          Your phone gives only a rough location. Change the pickup so that your driver finds you.
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.canvas,
  },
  search: { minHeight: size.control },
  words: { flex: 1 },
});
