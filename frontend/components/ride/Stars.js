import { MAX_STARS } from '@ride/common/rating.js';
import { countOf } from '@ride/common/text.js';
import { StyleSheet } from 'react-native';
import { size } from '../../theme';
import { Icon, Inline, Touchable } from '../ui';

const STARS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

const Star = ({ lit, ...props }) => (
  <Icon name={lit ? 'star' : 'star-outline'} color={lit ? 'star' : 'muted'} {...props} />
);

export const Stars = ({ value }) => (
  <Inline gap={2} role="img" aria-label={countOf(value, 'star')}>
    {STARS.map((stars) => (
      <Star key={stars} lit={stars <= value} size={22} />
    ))}
  </Inline>
);

export const StarPicker = ({ value, onChange }) => (
  <Inline role="radiogroup" aria-label="Rating" justify="center" gap={4}>
    {STARS.map((stars) => (
      <Touchable
        key={stars}
        role="radio"
        aria-checked={stars === value}
        label={countOf(stars, 'star')}
        onPress={() => onChange(stars)}
        style={styles.target}
      >
        <Star lit={stars <= value} size={size.touch} />
      </Touchable>
    ))}
  </Inline>
);

const styles = StyleSheet.create({ target: { padding: 3 } });
