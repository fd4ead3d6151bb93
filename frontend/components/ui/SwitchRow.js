import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors } from '../../theme';
import { Row } from './Row';

/** The whole row is the switch, which gives it a thumb-sized target and one label. */
export function SwitchRow({ value, onChange, disabled, ...row }) {
  return (
    <Row
      role="switch"
      label={row.title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      right={
        <View aria-hidden inert style={styles.switch}>
          <Switch value={value} disabled={disabled} color={colors.ink} />
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({ switch: { pointerEvents: 'none' } });
