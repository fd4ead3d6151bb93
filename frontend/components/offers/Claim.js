import { StyleSheet } from 'react-native';
import { tones } from '../../theme';
import { spellLapsed, spellPassed } from '../../utils/claim';
import { Banner, Icon, Inline, Text } from '../ui';

/** Exactly what holds for a driver in one car, and what no longer does. */
export function Claim({ checks }) {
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
  return (
    <Inline gap={6} align="flex-start">
      <Icon name="shield-check" size={16} color={tones.good.text} />
      <Text variant="meta" color={tones.good.text} style={styles.words}>
        {`Checked and current for this car: ${passed}`}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, fontWeight: '700' } });
