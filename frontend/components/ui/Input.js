import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { onEnter } from './keys';
import { Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const inputText = { fontSize: 16, color: colors.ink };

/** A label above a control, and its error or hint beneath. */
export function Labelled({ label, error, hint, children, style }) {
  return (
    <Stack gap={6} style={style}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error || hint) && (
        <Text
          variant="meta"
          role={error ? 'alert' : undefined}
          color={error ? 'danger' : 'muted'}
          style={styles.note}
        >
          {error ?? hint}
        </Text>
      )}
    </Stack>
  );
}

/** The outline that every kind of input shares. With `onPress` it is a button. */
export function InputBox({ focused, invalid, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={[styles.box, focused && styles.focused, invalid && styles.invalid]} {...props} />
  );
}

/** An input that opens a picker, showing what was picked. */
export function PickerBox({ label, text, placeholder, icon = 'chevron-down', ...props }) {
  return (
    <InputBox label={`${label}: ${text ?? 'not chosen'}`} {...props}>
      <Text color={text ? 'ink' : 'muted'} style={styles.picked}>
        {text ?? placeholder}
      </Text>
      <Icon name={icon} color="muted" />
    </InputBox>
  );
}

/**
 * A text field. Other props go to the TextInput.
 * - label: above it; error, hint: beneath it, the error in place of the hint
 * - icon, prefix, suffix: inside the box. The last two are words or elements
 * - style: of the whole; inputStyle: of the text
 */
export function Input({ label, error, hint, icon, prefix, suffix, style, inputStyle, ...props }) {
  const [focused, setFocused] = useState(false);
  const word = (part) => (typeof part === 'string' ? <Text color="muted">{part}</Text> : part);
  return (
    <Labelled label={label} error={error} hint={hint} style={style}>
      <InputBox focused={focused} invalid={Boolean(error)}>
        {icon && <Icon name={icon} color="muted" />}
        {word(prefix)}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          cursorColor={colors.ink}
          // A multiline field grows instead. If it scrolled, iOS would leave it under the keyboard.
          scrollEnabled={false}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
          style={[styles.text, props.multiline && styles.multiline, inputStyle]}
        />
        {word(suffix)}
      </InputBox>
    </Labelled>
  );
}

/** A search field with a Clear button. `label` is also its placeholder, and Enter calls `onSubmit`. */
export function SearchInput({ label, value, onChange, onSubmit, ...props }) {
  const clear = () => onChange('');
  return (
    <Input
      icon="magnify"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...onEnter(onSubmit)}
      suffix={
        value ? <IconButton icon="close" variant="plain" label="Clear" onPress={clear} /> : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.card,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.ink, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
  // The box shows the focus, so the browser's own ring would be a second one.
  text: {
    ...inputText,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, paddingVertical: space.card, textAlignVertical: 'top' },
  picked: { flex: 1, fontSize: inputText.fontSize, paddingVertical: space.sm },
  note: { fontSize: 13, lineHeight: 18 },
});
