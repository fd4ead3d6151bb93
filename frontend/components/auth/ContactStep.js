import { isEmail } from '@ride/common/contact.js';
import { CODE_DIGITS } from '@ride/common/limits.js';
import { contactSchema } from '@ride/common/schemas/account.js';
import { useState } from 'react';
import { useSession } from '../../context/session';
import { useRequestCode } from '../../hooks/account';
import { useApiForm } from '../../hooks/forms';
import { guessCountry } from '../../services/locale';
import { Banner, FormError, PhoneField, Screen, Segments, SubmitButton, TextField } from '../ui';
import { DemoPersonas } from './DemoPersonas';
import { Intro } from './Intro';

const WAYS = [
  { value: 'email', label: 'E-mail' },
  { value: 'phone', label: 'Phone' },
];

export function ContactStep({ earlier, onSent }) {
  const { endedByServer } = useSession();
  const [way, setWay] = useState(earlier && !isEmail(earlier) ? 'phone' : 'email');
  const [otherText, setOtherText] = useState('');
  const form = useApiForm({
    schema: contactSchema,
    defaultValues: { contact: earlier ?? '', countryCode: guessCountry(earlier ?? '') },
    write: useRequestCode(),
    onDone: (_reply, { contact }) => onSent(contact),
  });

  function switchWay(next) {
    if (next === way) return;
    setWay(next);
    setOtherText(form.getValues('contact'));
    form.reset({ ...form.getValues(), contact: otherText });
  }

  const field = {
    form,
    hint: `We will send a ${CODE_DIGITS}-digit code. New here? That creates your account.`,
    enterKeyHint: 'send',
    onSubmitEditing: form.submit,
  };

  return (
    <Screen white footer={<SubmitButton form={form} label="Send code" />}>
      <Intro icon="shield-check" title="Know who is driving">
        Every driver here has a checked identity, and a licence and insurance that are current
        today.
      </Intro>
      {endedByServer && <Banner message="You were signed out. Sign in again to carry on." />}
      <DemoPersonas />
      <Segments label="Sign in with" options={WAYS} value={way} onChange={switchWay} />
      {way === 'email' ? (
        <TextField
          {...field}
          name="contact"
          label="E-mail address"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <PhoneField {...field} autoComplete="tel" />
      )}
      <FormError form={form} />
    </Screen>
  );
}
