import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { spellDate } from '@ride/common/calendar.js';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from './Button';
import { Labelled, PickerBox } from './Input';
import { Sheet } from './Sheet';

// The pickers deal in instants. Noon keeps the calendar date whole across clock changes.
const toInstant = (date) => DateTime.fromISO(date).set({ hour: 12 }).toJSDate();
const toDate = (instant) => DateTime.fromJSDate(instant).toISODate();

/** A calendar date as YYYY-MM-DD. `startAt` is where the picker opens while it is empty. */
export function DateInput({ label, value, onChange, startAt, error, hint, style }) {
  const [turning, setTurning] = useState(null);

  function open() {
    const date = value || startAt || toDate(new Date());
    if (Platform.OS === 'ios') return setTurning(date);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toInstant(date),
      // These dates are mostly years away.
      startOnYearSelection: true,
      onValueChange: (_event, instant) => onChange(toDate(instant)),
    });
  }

  function finish() {
    onChange(turning);
    setTurning(null);
  }

  return (
    <Labelled label={label} error={error} hint={hint} style={style}>
      <PickerBox
        label={label}
        text={value ? spellDate(value) : undefined}
        placeholder="Choose a date"
        icon="calendar-blank-outline"
        invalid={Boolean(error)}
        onPress={open}
      />
      {turning && (
        <Sheet
          visible
          title={label}
          onClose={() => setTurning(null)}
          footer={<Button label="Done" onPress={finish} />}
        >
          <DateTimePicker
            mode="date"
            display="spinner"
            themeVariant="light"
            value={toInstant(turning)}
            onValueChange={(_event, instant) => setTurning(toDate(instant))}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </Labelled>
  );
}
