import { useState } from 'react';
import { PhoneField, Segments, TextField } from '../ui';

const WAYS = [
  { value: 'email', label: 'E-mail' },
  { value: 'phone', label: 'Phone' },
];

/** Binds `contact` as an e-mail address or a phone number. Only `ownContact` is auto-filled. */
export function ContactField({ form, label, ownContact, ...field }) {
  const [way, setWay] = useState(() => {
    const given = form.getValues('contact');
    return given && !given.includes('@') ? 'phone' : 'email';
  });
  const [otherText, setOtherText] = useState('');

  function switchWay(next) {
    if (next === way) return;
    setWay(next);
    setOtherText(form.getValues('contact'));
    form.reset({ ...form.getValues(), contact: otherText });
  }

  const shared = { form, enterKeyHint: 'send', onSubmitEditing: form.submit, ...field };
  return (
    <>
      <Segments label={label} options={WAYS} value={way} onChange={switchWay} />
      {way === 'email' ? (
        <TextField
          {...shared}
          name="contact"
          label="E-mail address"
          inputMode="email"
          autoComplete={ownContact ? 'email' : 'off'}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <PhoneField {...shared} autoComplete={ownContact ? 'tel' : 'off'} />
      )}
    </>
  );
}
