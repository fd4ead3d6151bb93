import { CODE_DIGITS } from '@ride/common/limits.js';
import { contactSchema } from '@ride/common/schemas/account.js';
import { useSession } from '../../context/session';
import { useRequestCode } from '../../hooks/account/account';
import { useApiForm } from '../../hooks/forms/forms';
import { deviceCountry } from '../../services/locale/locale';
import { ContactField } from '../account/ContactField';
import { Banner, Screen, SubmitBar } from '../ui';
import { DemoPersonas } from './DemoPersonas';
import { Intro } from './Intro';

export function ContactStep({ earlier, onSent }) {
  const { endedByServer } = useSession();
  const form = useApiForm({
    schema: contactSchema,
    defaultValues: earlier ?? { contact: '', countryCode: deviceCountry() },
    write: useRequestCode(),
    onDone: (_reply, sent) => onSent(sent),
  });
  return (
    <Screen white footer={<SubmitBar form={form} label="Send code" />}>
      <Intro icon="shield-check" title="Know who is driving">
        Every driver you can book has a checked identity, and a licence and insurance that are
        current today.
      </Intro>
      {endedByServer && <Banner message="You were signed out. Sign in again to carry on." />}
      <DemoPersonas />
      <ContactField
        form={form}
        label="Sign in with"
        ownContact
        hint={`We will send a ${CODE_DIGITS}-digit code. New here? That creates your account.`}
      />
    </Screen>
  );
}
