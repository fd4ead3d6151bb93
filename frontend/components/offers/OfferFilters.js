import { useState } from 'react';
import { space } from '../../theme';
import { Inline, OptionSheet, Pill } from '../ui';

const ORDERS = [
  { value: 'nearest', label: 'Nearest' },
  { value: 'cheapest', label: 'Cheapest' },
  { value: 'score', label: 'Highest score' },
];

const SEATS = [1, 2, 3, 4, 5, 6, 7, 8].map((value) => ({
  value,
  label: value === 1 ? 'Any seats' : `${value}+ seats`,
}));

const FILTERS = [
  { name: 'order', title: 'Sort by', options: ORDERS },
  { name: 'seats', title: 'Seats', options: SEATS },
];

function Filter({ title, options, value, onChange }) {
  const [open, setOpen] = useState(false);
  const { label } = options.find((option) => option.value === value);
  return (
    <>
      <Pill
        menu
        selected={value !== options[0].value}
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        visible={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export const OfferFilters = ({ choices, onChange }) => (
  <Inline wrap gap={space.sm}>
    {FILTERS.map(({ name, ...filter }) => (
      <Filter
        key={name}
        {...filter}
        value={choices[name]}
        onChange={(value) => onChange({ [name]: value })}
      />
    ))}
  </Inline>
);
