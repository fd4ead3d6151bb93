import { Linking, Platform, Share } from 'react-native';
import { dial, openInMaps, shareText } from './handoff';

const openURL = jest.spyOn(Linking, 'openURL');

beforeEach(() => openURL.mockResolvedValue());

test("an address stays text in the link to the phone's maps app", async () => {
  await openInMaps({ lat: 51.5, lng: 1e-7, addressText: 'Café (rear) &daddr=x #2' });
  const label = 'Caf%C3%A9%20%28rear%29%20%26daddr%3Dx%20%232';
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.OS === 'ios'
      ? `maps://?ll=51.500000,0.000000&q=${label}`
      : `geo:51.500000,0.000000?q=51.500000,0.000000(${label})`,
  );
});

test('dials, and says when the device cannot', async () => {
  expect(await dial('999')).toBe(true);
  expect(openURL).toHaveBeenLastCalledWith('tel:999');
  openURL.mockRejectedValue(new Error('No dialler'));
  expect(await dial('999')).toBe(false);
});

test.each([
  [Share.sharedAction, 'shared'],
  [Share.dismissedAction, 'dismissed'],
])('the share sheet ending in %s is %s', async (action, outcome) => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action });
  expect(await shareText('My trip')).toBe(outcome);
  expect(share).toHaveBeenCalledWith({ message: 'My trip' });
});
