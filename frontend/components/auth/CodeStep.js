import { isEmail } from '@ride/common/contact.js';
import { CODE_DIGITS, CODE_LIFETIME_MS, MINUTE_MS } from '@ride/common/limits.js';
import { codeFormSchema } from '@ride/common/schemas/account.js';
import { compactCode } from '@ride/common/text.js';
import { StyleSheet } from 'react-native';
import { useToast } from '../../context/feedback';
import { useRequestCode, useVerifyCode } from '../../hooks/account/account';
import { useApiForm } from '../../hooks/forms/forms';
import { useConfig } from '../../hooks/server/config';
import { formatContact } from '../../utils/contact';
import { Banner, Button, Inline, Screen, SubmitBar, TextField } from '../ui';
import { Intro } from './Intro';

export function CodeStep({ contact, onBack, onUseMail }) {
  const { signInByMail } = useConfig();
  const toast = useToast();
  const resend = useRequestCode();
  const form = useApiForm({
    schema: codeFormSchema,
    defaultValues: { contact, code: '' },
    write: useVerifyCode(),
  });

  const submitWhenWhole = (code) => compactCode(code).length === CODE_DIGITS && form.submit();

  const sendAgain = () =>
    resend.run({ contact }, () => {
      form.reset();
      toast.show({ title: 'A new code is on its way' });
    });

  return (
    <Screen white footer={<SubmitBar form={form} label="Sign in" />}>
      <Intro icon={isEmail(contact) ? 'email' : 'message-text'} title="Enter your code">
        {`We sent it to ${formatContact(contact)}. It works for ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`}
      </Intro>
      <TextField
        form={form}
        name="code"
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.code}
        onChanged={submitWhenWhole}
        onSubmitEditing={form.submit}
      />
      <Inline wrap>
        <Button small variant="grey" label="Send a new code" write={resend} onPress={sendAgain} />
        <Button
          small
          variant="plain"
          label={isEmail(contact) ? 'Change e-mail' : 'Change number'}
          onPress={onBack}
        />
      </Inline>
      {!isEmail(contact) && signInByMail && (
        <Banner
          icon="email-outline"
          title="No text? Use e-mail instead"
          message="Texts do not reach every number."
          onPress={onUseMail}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 26, fontWeight: '800', letterSpacing: 10, textAlign: 'center' },
});
