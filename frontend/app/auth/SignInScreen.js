import { useState } from 'react';
import { CodeStep } from '../../components/auth/CodeStep';
import { ContactStep } from '../../components/auth/ContactStep';

export function SignInScreen() {
  const [{ typed, codeSent }, setStep] = useState({});
  return codeSent ? (
    <CodeStep typed={typed} onBack={() => setStep({ typed })} onUseMail={() => setStep({})} />
  ) : (
    <ContactStep earlier={typed} onSent={(sentTo) => setStep({ typed: sentTo, codeSent: true })} />
  );
}
