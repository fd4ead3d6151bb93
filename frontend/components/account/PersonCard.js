import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Avatar, Chip, Inline, Row, RowGroup } from '../ui';

/** Someone in a list. `chips` holds each Chip's props, and `icon` stands in for the avatar. */
export function PersonCard({ name, detail, chips = [], icon, onPress }) {
  const shown = chips.filter(Boolean);
  return (
    <RowGroup>
      <Row
        {...(icon ? { icon } : { left: <Avatar name={name} size={40} /> })}
        title={name}
        subtitle={detail}
        onPress={onPress}
      >
        {shown.length > 0 && (
          <Inline wrap gap={space.xs} style={styles.chips}>
            {shown.map((chip) => (
              <Chip key={chip.label} {...chip} />
            ))}
          </Inline>
        )}
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ chips: { marginTop: space.xs } });
