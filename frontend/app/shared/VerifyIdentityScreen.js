import { IdentityForm } from '../../components/identity/IdentityForm';
import { QueryState, Screen } from '../../components/ui';
import { useUser } from '../../context/session';
import { useDraft } from '../../hooks/forms/drafts';
import { useVerification } from '../../hooks/wallet/identity';

export function VerifyIdentityScreen({ navigation }) {
  const user = useUser();
  const verification = useVerification();
  const draft = useDraft('identity');

  if (!verification.data) {
    return (
      <Screen white>
        <QueryState query={verification} />
      </Screen>
    );
  }

  // After a rejection the details are usually right, and only the photos need taking again.
  const {
    legalName = '',
    dateOfBirth = '',
    countryCode = user.countryCode,
  } = verification.data.submission ?? {};
  return (
    draft && (
      <IdentityForm
        draft={draft}
        details={{ legalName, dateOfBirth, countryCode }}
        onDone={() => navigation.popTo('Identity')}
      />
    )
  );
}
