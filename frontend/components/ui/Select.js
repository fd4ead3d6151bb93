import { foldText } from '@ride/common/text.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Labelled, PickerBox, SearchInput } from './Input';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SEARCH_FROM = 16;

/** One of several rows, of which one is chosen. */
export function ChoiceRow({ selected, ...row }) {
  const mark = selected ? 'check-circle' : 'circle-outline';
  return (
    <Row
      role="radio"
      aria-checked={selected}
      right={<Icon name={mark} size={24} color={selected ? 'ink' : 'faint'} />}
      {...row}
    />
  );
}

/** `options` is `[{value, label, hint, icon, keywords}]`. A long list gets a search field. */
export function OptionSheet({ title, options, value, onChange, visible, onClose }) {
  const [search, setSearch] = useState('');
  const searchable = options.length >= SEARCH_FROM;
  const matches = options.filter(({ label, hint = '', keywords = '' }) =>
    foldText(`${label} ${hint} ${keywords}`).includes(foldText(search)),
  );
  function close() {
    setSearch('');
    onClose();
  }
  function pick(option) {
    onChange(option.value);
    close();
  }

  return (
    <Sheet
      title={title}
      visible={visible}
      onClose={close}
      tall={searchable}
      header={
        searchable && (
          <SearchInput
            label="Search"
            value={search}
            onChange={setSearch}
            onSubmit={() => search && matches[0] && pick(matches[0])}
          />
        )
      }
    >
      <View role="radiogroup" aria-label={title}>
        {matches.map((option) => (
          <ChoiceRow
            key={option.value ?? 'none'}
            icon={option.icon}
            title={option.label}
            subtitle={option.hint}
            selected={option.value === value}
            onPress={() => pick(option)}
          />
        ))}
      </View>
      {!matches.length && <Text color="muted">Nothing matches. Try fewer letters.</Text>}
    </Sheet>
  );
}

/** A field that opens an OptionSheet, whose `options`, `value` and `onChange` it takes. */
export function Select({ label, error, hint, placeholder = 'Choose', style, ...choice }) {
  const [open, setOpen] = useState(false);
  return (
    <Labelled label={label} error={error} hint={hint} style={style}>
      <PickerBox
        label={label}
        text={choice.options.find((option) => option.value === choice.value)?.label}
        placeholder={placeholder}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <OptionSheet title={label} visible={open} onClose={() => setOpen(false)} {...choice} />
    </Labelled>
  );
}
