import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { IconButton, Inline, Text, Touchable } from '../ui';
import { inputText } from '../ui/Input';
import { onEnter } from '../ui/keys';
import { Dot, END_LABELS } from './RouteDots';

export const END_PROMPTS = { pickup: 'Search for a pickup', dropoff: 'Search for a destination' };

function EndField({ end, active, shown, typed, onType, onSubmit, onActivate }) {
  return (
    <Inline gap={space.md} style={styles.line}>
      <Dot end={end} />
      {active ? (
        <TextInput
          autoFocus
          aria-label={END_PROMPTS[end]}
          placeholder={END_PROMPTS[end]}
          placeholderTextColor={colors.muted}
          cursorColor={colors.ink}
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={200}
          value={typed}
          onChangeText={onType}
          {...onEnter(onSubmit)}
          style={[styles.field, styles.input]}
        />
      ) : (
        <Touchable
          label={`${END_LABELS[end]}: ${shown ?? 'not chosen'}`}
          onPress={onActivate}
          style={styles.field}
        >
          <Text numberOfLines={1} color={shown ? 'ink' : 'muted'} style={styles.shown}>
            {shown ?? END_PROMPTS[end]}
          </Text>
        </Touchable>
      )}
      {active && typed ? (
        <IconButton icon="close" variant="plain" label="Clear" onPress={() => onType('')} />
      ) : null}
    </Inline>
  );
}

/** Both ends of a trip in one card. The `active` one is a search field. */
export function TripFields({ active, shown, onActivate, ...typing }) {
  const field = (end) => (
    <EndField
      end={end}
      active={end === active}
      shown={shown[end]}
      onActivate={() => onActivate(end)}
      {...typing}
    />
  );
  return (
    <View style={styles.card}>
      {field('pickup')}
      <View style={styles.rule} />
      {field('dropoff')}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.canvas },
  line: { paddingLeft: space.gutter, paddingRight: space.xs },
  rule: { height: 1, marginLeft: 38, backgroundColor: colors.border },
  field: { flex: 1, minWidth: 0, minHeight: size.control, justifyContent: 'center' },
  input: { ...inputText, outlineStyle: 'solid', outlineWidth: 0 },
  shown: { fontSize: inputText.fontSize },
});
