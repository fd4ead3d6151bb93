import { profileSchema } from '@ride/common/schemas/account.js';
import { Intro } from '../../components/auth/Intro';
import { Button, CountryField, Screen, SubmitBar, TextField } from '../../components/ui';
import { useSession, useUser } from '../../context/session';
import { useSaveProfile } from '../../hooks/account/account';
import { useApiForm } from '../../hooks/forms/forms';
import { guessCountry } from '../../services/locale/locale';

export function WelcomeScreen() {
  const user = useUser();
  const { signOut } = useSession();
  const form = useApiForm({
    schema: profileSchema,
    defaultValues: { displayName: user.displayName ?? '', countryCode: guessCountry(user.authId) },
    write: useSaveProfile(),
  });

  return (
    <Screen white footer={<SubmitBar form={form} label="Continue" />}>
      <Intro icon="hand-wave" title="Welcome">
        One account serves you as a passenger, a driver or a fleet operator.
      </Intro>
      <TextField
        form={form}
        name="displayName"
        label="Your name"
        hint="Drivers see this when you book."
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <CountryField form={form} hint="Sets your currency and units of distance." />
      <Button small variant="plain" label="Use another account" onPress={signOut} />
    </Screen>
  );
}
