import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { Pill } from './Chip';
import { Dialog } from './Dialog';
import { OverlayHost } from './Overlay';
import { DOUBLE_TAP_MS } from './tapGuard';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('./Glyph', () => ({ Glyph: () => null }));

let now = 0;
function tap(label, { after, pageY = 700 }) {
  now += after;
  const nativeEvent = { pageX: 200, pageY, timestamp: now };
  fireEvent.press(screen.getByLabelText(label), { nativeEvent });
}

const onPress = jest.fn();
const LATER = { after: DOUBLE_TAP_MS };

beforeEach(() => onPress.mockClear());

test.each([
  ['a quick tap on the same spot misses', { after: DOUBLE_TAP_MS - 1 }, 0],
  ['a quick tap elsewhere reaches', { after: 1, pageY: 656 }, 1],
  ['a later tap on the same spot reaches', LATER, 1],
])('%s the control that replaced the first', (_name, second, times) => {
  render(<Pill label="Choose" />, { wrapper: OverlayHost });
  tap('Choose', LATER);
  screen.rerender(<Button label="Book" onPress={onPress} />);
  tap('Book', second);
  expect(onPress).toHaveBeenCalledTimes(times);
});

test.each([
  [false, 1],
  [true, 2],
])('with repeatable %s, two quick taps act %i times', (repeatable, times) => {
  render(<Button label="Go" repeatable={repeatable} onPress={onPress} />);
  tap('Go', LATER);
  tap('Go', { after: 150 });
  expect(onPress).toHaveBeenCalledTimes(times);
});

test('a screen reader is never ignored', () => {
  render(<Button label="Go" onPress={onPress} />);
  tap('Go', LATER);
  fireEvent.press(screen.getByLabelText('Go'), { nativeEvent: { timestamp: now } });
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('an open question keeps the action that it was opened with', () => {
  const ask = (verb) => (
    <Dialog visible title={`${verb} Dana?`} confirmLabel={verb} onConfirm={() => onPress(verb)} />
  );
  render(ask('Suspend'), { wrapper: OverlayHost });
  screen.rerender(ask('Reinstate'));
  tap('Suspend', LATER);
  expect(onPress.mock.calls).toEqual([['Suspend']]);
});
