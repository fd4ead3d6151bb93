import '../../test/phone';
import { show, wait } from '../../test/screens';
import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { getPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';
import { PushWarning } from './PushWarning';

const mockOpen = jest.fn();
jest.mock('../../hooks/screen/navigation', () => ({ useOpen: () => mockOpen }));

test('refused notifications lead to the phone’s settings, and the warning goes once they are allowed', async () => {
  getPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  await show(<PushWarning />);
  fireEvent.press(screen.getByText(/^Allow this app’s notifications/));
  expect(Linking.openSettings).toHaveBeenCalled();

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await wait();
  expect(screen.queryByText(/^Requests ring only/)).toBeNull();
});

test('muted ride updates lead to their switch', async () => {
  await show(<PushWarning />, { mutedTopics: ['rides'] });
  fireEvent.press(screen.getByText(/^You have muted ride updates/));
  expect(mockOpen).toHaveBeenCalledWith('NotificationChoices');
});
