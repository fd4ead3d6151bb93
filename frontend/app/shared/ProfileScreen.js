import { DRIVER_MODES } from '@ride/common/accounts.js';
import { profileSchema } from '@ride/common/schemas/account.js';
import { useFormState } from 'react-hook-form';
import { SupportRow } from '../../components/account/SupportRow';
import {
  CountryField,
  Fact,
  RowGroup,
  Screen,
  SubmitBar,
  Text,
  TextField,
} from '../../components/ui';
import { useToast } from '../../context/feedback';
import { useUser } from '../../context/session';
import { useSaveProfile } from '../../hooks/account/account';
import { useApiForm } from '../../hooks/forms/forms';
import { useLeaveGuard } from '../../hooks/forms/leaveGuard';
import { useConfig } from '../../hooks/server/config';
import { formatContact } from '../../utils/contact';

export function ProfileScreen() {
  const user = useUser();
  const toast = useToast();
  const { supportContact } = useConfig();
  const form = useApiForm({
    schema: profileSchema,
    defaultValues: { displayName: user.displayName, countryCode: user.countryCode },
    write: useSaveProfile(),
    onDone(_user, saved) {
      form.reset(saved);
      toast.show({ title: 'Profile saved' });
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  useLeaveGuard(isDirty);
  const drives = user.modes.some((mode) => DRIVER_MODES.includes(mode));

  return (
    <Screen white footer={<SubmitBar form={form} label="Save" disabled={!isDirty} />}>
      <TextField
        form={form}
        name="displayName"
        label="Your name"
        hint="Drivers see this when you book."
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <CountryField
        form={form}
        hint={`Sets your currency and units of distance.${drives ? ' Changing it sets you offline, and a new currency clears your fares.' : ''}`}
      />
      <RowGroup outlined>
        <Fact label="Signed in as" value={formatContact(user.authId)} />
        {user.publicName && <Fact label="Passengers see" value={user.publicName} />}
        <Fact label="Time zone" value={user.timeZone.replaceAll('_', ' ')} />
      </RowGroup>
      <Text color="muted">
        {`New phone number or e-mail address? Ask ${supportContact ? 'support' : 'an admin of this service'} to move your account to it. You keep everything.`}
      </Text>
      <SupportRow outlined />
    </Screen>
  );
}
