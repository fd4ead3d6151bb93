import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { size, space, tones } from '../../theme';
import { spellLapsed, spellPassed } from '../../utils/claim';
import { Banner, Icon, Text, Touchable } from '../ui';

/** Says that the driver and car pass every check, with the list a tap away, or names those that lapsed. */
export function Claim({ checks }) {
  const [listed, setListed] = useState(false);
  const passed = spellPassed(checks);
  const lapsed = spellLapsed(checks);
  if (lapsed) {
    return (
      <Banner
        tone="bad"
        icon="shield-alert"
        title={`No longer current: ${lapsed}`}
        message={`${passed && `Still current: ${passed}. `}You can end the ride at any time.`}
      />
    );
  }
  const { text } = tones.good;
  return (
    <Touchable
      repeatable
      aria-expanded={listed}
      onPress={() => setListed(!listed)}
      style={styles.claim}
    >
      <Icon name="shield-check" size={18} color={text} />
      <Text variant="label" color={text} style={styles.words}>
        {listed ? `Checked and current for this car: ${passed}` : 'Verified and insured'}
      </Text>
      <Icon name={listed ? 'chevron-up' : 'chevron-down'} size={18} color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  claim: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -space.sm,
    paddingVertical: space.sm,
  },
  words: { flexShrink: 1 },
});
