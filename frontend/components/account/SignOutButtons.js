import { useConfirm } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useSignOutOthers } from '../../hooks/account/account';
import { useCurrentRide } from '../../hooks/rides/rides';
import { useOpen } from '../../hooks/screen/navigation';
import { space } from '../../theme';
import { Button, Stack } from '../ui';
import { ConfirmButton } from './ConfirmButton';

const QUESTION = { icon: 'logout', confirmLabel: 'Sign out', destructive: true };

export function SignOutButtons() {
  const { signOut } = useSession();
  const signOutOthers = useSignOutOthers();
  const confirm = useConfirm();
  const open = useOpen();
  const ride = useCurrentRide();

  async function sendBackToRide() {
    const agreed = await confirm({
      icon: 'car',
      title: 'Finish your ride first',
      message: `${ride.passenger.displayName} is relying on you. Complete or cancel the ride, and then sign out.`,
      confirmLabel: 'Go to the ride',
    });
    if (agreed) open('Ride', { rideId: ride.id });
  }

  async function askAboutThisOne() {
    if (ride?.role === 'driver') return sendBackToRide();
    const agreed = await confirm({
      ...QUESTION,
      title: 'Sign out?',
      message:
        'Saved records and drafts are removed from this device, and a driver is set offline. Your account keeps the rest.',
    });
    if (agreed) signOut();
  }

  return (
    <Stack gap={space.sm}>
      <ConfirmButton
        variant="secondary"
        icon="cellphone-remove"
        label="Sign out other devices"
        write={signOutOthers}
        question={{
          ...QUESTION,
          title: 'Sign out other devices?',
          message: 'Every other phone and browser loses access at once. You stay signed in here.',
        }}
        done="Other devices are signed out"
      />
      <Button variant="destructive" icon="logout" label="Sign out" onPress={askAboutThisOne} />
    </Stack>
  );
}
