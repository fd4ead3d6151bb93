import { useState } from 'react';
import { CodeStep } from '../../components/auth/CodeStep';
import { ContactStep } from '../../components/auth/ContactStep';

export function SignInScreen() {
  const [contact, setContact] = useState(null);
  const [codeSent, setCodeSent] = useState(false);

  function askForCode(sentTo) {
    setContact(sentTo);
    setCodeSent(true);
  }

  return codeSent ? (
    <CodeStep contact={contact} onBack={() => setCodeSent(false)} />
  ) : (
    <ContactStep earlier={contact} onSent={askForCode} />
  );
}
