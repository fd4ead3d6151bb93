import { useState } from 'react';
import { ContactStep } from '../../components/auth/ContactStep';
import { QueryState } from '../../components/ui';

/** `later` is a query for the code behind the first screen, which holds the second step. */
export function SignInScreen({ later }) {
  const [typed, setTyped] = useState();
  const [codeSent, setCodeSent] = useState(false);

  function askForCode(sentTo) {
    setTyped(sentTo);
    setCodeSent(true);
    if (!later.data) later.refetch();
  }

  if (!codeSent) return <ContactStep earlier={typed} onSent={askForCode} />;
  return (
    <QueryState query={later}>
      {({ CodeStep }) => <CodeStep typed={typed} onBack={() => setCodeSent(false)} />}
    </QueryState>
  );
}
