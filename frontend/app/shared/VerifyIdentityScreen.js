import { IdentityForm } from '../../components/identity/IdentityForm';
import { QueryState } from '../../components/ui';
import { useDraft } from '../../hooks/forms/drafts';
import { useVerification } from '../../hooks/wallet/identity';

export function VerifyIdentityScreen({ navigation }) {
  const draft = useDraft('identity');
  const finish = () => navigation.popTo('Identity');
  return (
    <QueryState query={useVerification()}>
      {({ submission }) =>
        draft && <IdentityForm draft={draft} earlier={submission} onDone={finish} />
      }
    </QueryState>
  );
}
