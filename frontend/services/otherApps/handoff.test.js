import { Linking, Platform, Share } from 'react-native';
import { dial, openInMaps, shareText, writeEmail } from './handoff';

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

test('an e-mail address stays text in its link, and a phone with no mail app says so', async () => {
  expect(await writeEmail('help?bcc=x@example.com')).toBe(true);
  expect(openURL).toHaveBeenLastCalledWith('mailto:help%3Fbcc%3Dx@example.com');
  openURL.mockRejectedValue(new Error('No mail app'));
  expect(await writeEmail('help@example.com')).toBe(false);
});

test('a share sheet that cannot open is a failure, not a share', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));
  await expect(shareText('My trip')).rejects.toThrow('share dialog');
});

test.each([
  [Share.sharedAction, 'shared'],
  [Share.dismissedAction, 'dismissed'],
])('the share sheet ending in %s is %s', async (action, outcome) => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action });
  expect(await shareText('My trip')).toBe(outcome);
  expect(share).toHaveBeenCalledWith({ message: 'My trip' });
});
