import { CODE_DIGITS } from '@ride/common/limits.js';
import { useState } from 'react';
import { useSession } from '../../context/session';
import { useRequestCode } from '../../hooks/account/account';
import { deviceCountry } from '../../services/locale/locale';
import { ContactInput } from '../account/ContactInput';
import { Banner, Button, Screen } from '../ui';
import { DemoPersonas } from './DemoPersonas';
import { Intro } from './Intro';

export function ContactStep({ earlier, onSent }) {
  const { endedByServer } = useSession();
  const [typed, setTyped] = useState(
    () => earlier ?? { contact: '', countryCode: deviceCountry() },
  );
  const [refusal, setRefusal] = useState();
  const request = useRequestCode();
  const fieldError = refusal?.fields?.contact;

  function submit() {
    if (request.disabled) return;
    setRefusal();
    request.attempt(typed).then(() => onSent(typed), setRefusal);
  }

  function change(values) {
    setTyped(values);
    setRefusal();
  }

  const footer = (
    <>
      {refusal && !fieldError && <Banner tone="bad" message={refusal.message} />}
      <Button label="Send code" write={request} onPress={submit} />
    </>
  );
  return (
    <Screen white footer={footer}>
      <Intro icon="shield-check" title="Know who is driving">
        Every driver here has a checked identity, and a licence and insurance that are current
        today.
      </Intro>
      {endedByServer && <Banner message="You were signed out. Sign in again to carry on." />}
      <DemoPersonas />
      <ContactInput
        value={typed}
        onChange={change}
        error={fieldError}
        onSubmit={submit}
        label="Sign in with"
        ownContact
        hint={`We will send a ${CODE_DIGITS}-digit code. New here? That creates your account.`}
      />
    </Screen>
  );
}
