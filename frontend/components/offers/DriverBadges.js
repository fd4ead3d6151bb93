import { StyleSheet, View } from 'react-native';
import { space, tones } from '../../theme';
import { spellRating } from '../../utils/rides';
import { Icon, Inline, Text } from '../ui';

export function DriverName({ driver }) {
  return (
    <Inline gap={space.xs}>
      <Text variant="row" numberOfLines={1} style={styles.name}>
        {driver.displayName}
      </Text>
      {driver.verified && (
        <View role="img" aria-label="Verified">
          <Icon name="check-decagram" size={17} color={tones.good.text} />
        </View>
      )}
    </Inline>
  );
}

const Figure = ({ icon, color, children }) => (
  <Inline gap={3}>
    <Icon name={icon} size={15} color={color} />
    <Text variant="meta" color="body" style={styles.figure}>
      {children}
    </Text>
  </Inline>
);

export const DriverFigures = ({ driver }) => (
  <Inline wrap style={styles.figures}>
    <Figure icon="shield-check" color="ink">{`Trust ${driver.trustScore}`}</Figure>
    <Figure icon={driver.ratingCount ? 'star' : 'star-outline'} color="star">
      {spellRating(driver)}
    </Figure>
  </Inline>
);

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  figure: { fontWeight: '600' },
  figures: { rowGap: 0 },
});
