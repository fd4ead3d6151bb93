import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { InViewContext } from '../../context/inView';
import { Banner } from './Banner';
import { Input } from './Input';
import { Overlay, OverlayHost } from './Overlay';
import { Text } from './Text';

jest.mock('./Icon', () => ({ Icon: () => null }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

const announced = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words);

test('a screen reader hears a form’s errors as they appear, and not its hints', () => {
  const form = (error, failure) => (
    <>
      <Input label="Plate" hint="As on the car." error={error} />
      <Banner tone={failure ? 'bad' : 'neutral'} message={failure ?? 'Nothing is sent yet.'} />
    </>
  );
  render(form());
  screen.rerender(form('Plate is required.'));
  screen.rerender(form('Plate is required.', 'It was not saved.'));
  expect(announced()).toEqual(['Plate is required.', 'It was not saved.']);
});

test('a screen that another covers says nothing', () => {
  render(
    <InViewContext value={false}>
      <Banner tone="bad" message="It was not saved." />
    </InViewContext>,
  );
  expect(announced()).toEqual([]);
});

test('a screen reader reaches only the topmost overlay', () => {
  const layers = (...names) => (
    <OverlayHost>
      <Text>Screen</Text>
      {names.map((name) => (
        <Overlay key={name} label={name} onClose={() => {}}>
          <Text>{name}</Text>
        </Overlay>
      ))}
    </OverlayHost>
  );
  const reachable = () => ['Screen', 'Sheet', 'Request'].filter((name) => screen.queryByText(name));
  render(layers('Sheet'));
  screen.rerender(layers('Sheet', 'Request'));
  expect(reachable()).toEqual(['Request']);
  screen.rerender(layers('Sheet'));
  expect(reachable()).toEqual(['Sheet']);
  screen.rerender(layers());
  expect(reachable()).toEqual(['Screen']);
});

test('a field of several lines does not scroll by itself, so that iOS scrolls its form', () => {
  render(<Input label="What happened" multiline />);
  expect(screen.getByLabelText('What happened')).toHaveProp('scrollEnabled', false);
});
