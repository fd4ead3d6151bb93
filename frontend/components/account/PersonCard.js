import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Avatar, Chip, Inline, Row, RowGroup } from '../ui';

/** Chips under a row's words. `chips` holds each one's props, or something false to skip it. */
export function ChipLine({ chips = [] }) {
  const shown = chips.filter(Boolean);
  return (
    shown.length > 0 && (
      <Inline wrap gap={space.xs} style={styles.chips}>
        {shown.map((chip) => (
          <Chip key={chip.label} {...chip} />
        ))}
      </Inline>
    )
  );
}

/** Someone in a list. `icon` stands in for the avatar. */
export const PersonCard = ({ name, detail, chips, icon, onPress }) => (
  <RowGroup>
    <Row
      {...(icon ? { icon } : { left: <Avatar name={name} size={40} /> })}
      title={name}
      subtitle={detail}
      onPress={onPress}
    >
      <ChipLine chips={chips} />
    </Row>
  </RowGroup>
);

const styles = StyleSheet.create({ chips: { marginTop: space.xs } });
