import { isCalendarDate, spellDate } from '@ride/common/calendar.js';
import { useState } from 'react';
import { colors } from '../../theme';
import { InputBox, Labelled, inputText } from './Input';

// A browser reports an impossible or half-typed date as blank, which would read as "required".
const IMPOSSIBLE = 'impossible';

export function DateInput({ label, value, onChange, onSubmitEditing, error, hint, style }) {
  const [focused, setFocused] = useState(false);
  const report = ({ target }) => onChange(target.validity.badInput ? IMPOSSIBLE : target.value);
  const impossible = value === IMPOSSIBLE;
  return (
    <Labelled
      label={label}
      error={error && impossible ? `${label} must be a real date.` : error}
      // Browsers disagree on whether the day or the month comes first, so say what was understood.
      hint={[isCalendarDate(value) && spellDate(value), hint].filter(Boolean).join('\n')}
      style={style}
    >
      <InputBox focused={focused} invalid={Boolean(error)}>
        <input
          type="date"
          max="2999-12-31"
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={impossible ? '' : (value ?? '')}
          onChange={report}
          // A half-typed date raises no change, and must not pass for an empty field.
          onKeyUp={report}
          onKeyDown={({ key }) => key === 'Enter' && onSubmitEditing?.()}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            report(event);
          }}
          style={value ? input : blank}
        />
      </InputBox>
    </Labelled>
  );
}

const input = {
  ...inputText,
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

const blank = { ...input, color: colors.muted };
