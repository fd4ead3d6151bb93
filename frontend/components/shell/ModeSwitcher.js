import { useNavigation } from '@react-navigation/native';
import { MODES, canSubmitIdentity } from '@ride/common/accounts.js';
import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useMode } from '../../context/mode';
import { useAddMode } from '../../hooks/account/account';
import { colors, radius, size, space } from '../../theme';
import { MODE_DETAILS } from '../../utils/modes';
import { ChoiceRow, Icon, Row, Section, Sheet, Text, Touchable } from '../ui';

// Below this width, or with large text, the word would squeeze out the screen's title.
const ROOM_FOR_WORD = 360;

function rowOf(mode) {
  const { icon, label, hint } = MODE_DETAILS[mode];
  return { icon, title: label, subtitle: hint };
}

export function ModeSwitcher() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { mode, modes, setMode } = useMode();
  const addMode = useAddMode();
  const [open, setOpen] = useState(false);
  const { icon, label, short = label } = MODE_DETAILS[mode];
  const addable = MODES.filter((name) => !modes.includes(name));

  function enter(next, screensAbove = []) {
    setOpen(false);
    if (next === mode) return;
    setMode(next);
    const routes = ['Tabs', ...screensAbove].map((name) => ({ name }));
    navigation.getParent().reset({ index: routes.length - 1, routes });
  }

  const add = (next) =>
    addMode.run(next, (user) => enter(next, canSubmitIdentity(user) ? ['Identity'] : []));

  return (
    <>
      <Touchable label={`Mode: ${label}`} onPress={() => setOpen(true)} style={styles.pill}>
        <Icon name={icon} size={18} />
        {width / fontScale >= ROOM_FOR_WORD && <Text variant="label">{short}</Text>}
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
      <Sheet title="Switch mode" visible={open} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label="Your modes">
          {modes.map((name) => (
            <ChoiceRow
              key={name}
              {...rowOf(name)}
              tone={name === mode ? 'ink' : 'neutral'}
              selected={name === mode}
              onPress={() => enter(name)}
            />
          ))}
        </View>
        {addable.length > 0 && (
          <Section title="Add a mode">
            <View>
              {addable.map((name) => (
                <Row
                  key={name}
                  {...rowOf(name)}
                  label={`Add ${MODE_DETAILS[name].label} mode`}
                  right={<Icon name="plus" size={24} color={addMode.disabled ? 'faint' : 'ink'} />}
                  disabled={addMode.disabled}
                  onPress={() => add(name)}
                />
              ))}
            </View>
          </Section>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
});
