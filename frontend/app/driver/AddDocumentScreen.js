import { spellDate } from '@ride/common/calendar.js';
import { QueryState, Screen } from '../../components/ui';
import { DocumentForm } from '../../components/wallet/DocumentForm';
import { useToast } from '../../context/feedback';
import { useWallet } from '../../hooks/wallet/documents';
import { useDraft } from '../../hooks/forms/drafts';
import { useOpen } from '../../hooks/screen/navigation';

/** Starts blank, from a `type` and `vehicleId`, or from the document that it `renews`. */
export function AddDocumentScreen({ route }) {
  const { renews, type = '', vehicleId = '' } = route.params ?? {};
  const open = useOpen();
  const toast = useToast();
  const { query, wallet } = useWallet();
  const draft = useDraft(`document.${renews ?? type + vehicleId}`);
  const earlier = wallet.find(({ id }) => id === renews);

  if (renews && !query.data) {
    return (
      <Screen white>
        <QueryState query={query} />
      </Screen>
    );
  }
  if (!draft) return null;

  function finish() {
    toast.show({ title: 'Sent for review', body: 'We will notify you of the decision.' });
    open('Wallet');
  }

  return (
    <DocumentForm
      key={draft.name}
      draft={draft}
      preset={
        earlier
          ? { type: earlier.type, issuer: earlier.issuer, vehicleId: earlier.vehicleId ?? '' }
          : { type, vehicleId }
      }
      notice={
        earlier?.status === 'valid' &&
        `Your current one keeps counting until the end of ${spellDate(earlier.expiryDate)}, whatever happens to this one.`
      }
      onDone={finish}
    />
  );
}
