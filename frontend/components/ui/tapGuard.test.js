import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { OverlayHost } from './Overlay';
import { GUARD_MS, TapShield } from './TapShield';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('./Glyph', () => ({ Glyph: () => null }));
jest.useFakeTimers();

const FINGER = { nativeEvent: { pageX: 200, pageY: 700 } };

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const touch = (label) => fireEvent(screen.getByLabelText(label), 'pressIn', FINGER);
const lift = (label) => fireEvent.press(screen.getByLabelText(label), FINGER);
function tap(label) {
  touch(label);
  lift(label);
}

const onPress = jest.fn();
const Phone = ({ children }) => (
  <>
    <OverlayHost>{children}</OverlayHost>
    <TapShield />
  </>
);
function showSettled(element) {
  render(element, { wrapper: Phone });
  wait(GUARD_MS);
}

beforeEach(() => {
  wait(GUARD_MS);
  onPress.mockClear();
});

test('a control that appears unasked ignores a finger for a moment, but never a screen reader', () => {
  render(<Button label="Accept" onPress={onPress} />);
  wait(GUARD_MS - 1);
  tap('Accept');
  expect(onPress).not.toHaveBeenCalled();
  fireEvent.press(screen.getByLabelText('Accept'), { nativeEvent: {} });
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a finger that was down when the meaning changed does nothing, however long it stays', () => {
  showSettled(<Button label="Accept" meaning="first" onPress={onPress} />);
  touch('Accept');
  screen.rerender(<Button label="Accept" meaning="second" onPress={onPress} />);
  wait(3 * GUARD_MS);
  lift('Accept');
  expect(onPress).not.toHaveBeenCalled();
  tap('Accept');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  [false, 1],
  [true, 2],
])('with repeatable %s, two quick taps act %i times', (repeatable, times) => {
  showSettled(<Button label="Go" repeatable={repeatable} onPress={onPress} />);
  tap('Go');
  wait(150);
  tap('Go');
  expect(onPress).toHaveBeenCalledTimes(times);
});

test('a second tap is judged by when it was made, not by when a busy phone hands it over', () => {
  showSettled(<Button label="Go" onPress={onPress} />);
  const counts = [1000, 1350, 1500].map((timestamp) => {
    fireEvent.press(screen.getByLabelText('Go'), {
      nativeEvent: { ...FINGER.nativeEvent, timestamp },
    });
    wait(2 * GUARD_MS);
    return onPress.mock.calls.length;
  });
  expect(counts).toEqual([1, 1, 2]);
});

test('what a tap brings up works at once, except under the finger', () => {
  showSettled(<Button label="Choose" />);
  tap('Choose');
  wait(300);
  screen.rerender(<Button label="Book" onPress={onPress} />);
  wait(GUARD_MS - 1);
  expect(screen.getByTestId('tap-shield')).toHaveStyle({ left: 164, top: 664, width: 72 });
  tap('Book');
  expect(onPress).toHaveBeenCalledTimes(1);
  wait(GUARD_MS);
  expect(screen.queryByTestId('tap-shield')).toBeNull();
});

test('an open question keeps the action that it was opened with', () => {
  const ask = (verb) => (
    <Dialog visible title={`${verb} Dana?`} confirmLabel={verb} onConfirm={() => onPress(verb)} />
  );
  showSettled(ask('Suspend'));
  screen.rerender(ask('Reinstate'));
  tap('Suspend');
  expect(onPress.mock.calls).toEqual([['Suspend']]);
});
