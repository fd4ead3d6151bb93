import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateInput } from './DateInput';
import { OverlayHost } from './Overlay';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('./Icon', () => ({ Icon: () => null }));

const pickerProps = () =>
  (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];

test.each([0, 23])('the day picked at hour %i is the day that is saved', (hour) => {
  const onChange = jest.fn();
  render(<DateInput label="Expiry date" value="2030-06-26" onChange={onChange} />, {
    wrapper: OverlayHost,
  });
  fireEvent.press(screen.getByLabelText('Expiry date: 26 June 2030'));
  expect(pickerProps().value.getDate()).toBe(26);

  act(() => pickerProps().onValueChange({}, new Date(2031, 2, 30, hour, 30)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByLabelText('Done'));
  expect(onChange.mock.calls).toEqual([['2031-03-30']]);
});
