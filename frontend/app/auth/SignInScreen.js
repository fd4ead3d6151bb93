import { useState } from 'react';
import { CodeStep } from '../../components/auth/CodeStep';
import { ContactStep } from '../../components/auth/ContactStep';

export function SignInScreen() {
  const [{ sentTo, codeSent }, setStep] = useState({});
  return codeSent ? (
    <CodeStep
      contact={sentTo.contact}
      onBack={() => setStep({ sentTo })}
      onUseMail={() => setStep({})}
    />
  ) : (
    <ContactStep earlier={sentTo} onSent={(sent) => setStep({ sentTo: sent, codeSent: true })} />
  );
}
