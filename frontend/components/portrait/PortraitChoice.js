import { useUser } from '../../context/session';
import { useShowPortrait } from '../../hooks/rides/portrait';
import { space } from '../../theme';
import { Button, Card, IconCircle, Inline, Stack, Text } from '../ui';
import { SwitchRow } from '../ui/SwitchRow';

const WHO_SEES_IT =
  'Only your passenger sees a small copy of your approved selfie, from when you accept until the ride ends.';

/** Asks until it is answered, and then never again for the same selfie. */
export function PortraitQuestion() {
  const write = useShowPortrait();
  if (useUser().portraitAsked) return null;
  const answer = (show) => ({
    disabled: write.disabled,
    loading: write.pending && write.input === show,
    onPress: () => write.run(show),
  });
  return (
    <Card large>
      <Inline gap={space.md}>
        <IconCircle name="account-box-outline" tone="waiting" />
        <Stack grow>
          <Text variant="section" heading>
            Let passengers check your face?
          </Text>
        </Stack>
      </Inline>
      <Text>{`${WHO_SEES_IT} The app does not keep it on their phone. You can change this under Account.`}</Text>
      <Inline align="stretch">
        <Button small variant="grey" label="No thanks" {...answer(false)} />
        <Button small grow label="Show my photo" {...answer(true)} />
      </Inline>
    </Card>
  );
}

export function PortraitSwitch() {
  const user = useUser();
  const write = useShowPortrait();
  const verified = user.verificationStatus === 'approved';
  return (
    <SwitchRow
      icon="account-box-outline"
      title="Show my photo"
      subtitle={verified ? WHO_SEES_IT : 'You can choose this once your identity is approved.'}
      value={user.showsPortrait}
      disabled={write.disabled || !verified}
      onChange={(show) => write.run(show)}
    />
  );
}
