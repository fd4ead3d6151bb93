import { spellDate } from '@ride/common/calendar.js';
import { findVehicle } from '@ride/common/wallet.js';
import { QueryState, Screen } from '../../components/ui';
import { DocumentForm } from '../../components/wallet/DocumentForm';
import { useToast } from '../../context/feedback';
import { useDraft } from '../../hooks/forms/drafts';
import { useOpenListOf, useWallet } from '../../hooks/wallet/documents';
import { findDocument } from '../../utils/wallet';

const SENT = { title: 'Sent for review', body: 'We will notify you of the decision.' };
// A reviewer can decide a document while its sender is still trying again.
const ALREADY_DECIDED = { tone: 'waiting', title: 'This had arrived, and has been reviewed' };

/** Starts blank, from a `type` and `vehicleId`, or from the document that it `renews`. */
export function AddDocumentScreen({ route }) {
  const { renews, type = '', vehicleId = '' } = route.params ?? {};
  const openListOf = useOpenListOf();
  const toast = useToast();
  const { query, wallet } = useWallet();
  const draft = useDraft(`document.${renews ?? type + vehicleId}`);
  const current = findDocument(wallet, renews);

  if ((renews || vehicleId) && !query.data) {
    return (
      <Screen white>
        <QueryState query={query} />
      </Screen>
    );
  }
  if (!draft) return null;

  function finish(document) {
    toast.show(document.status === 'pending' ? SENT : ALREADY_DECIDED);
    openListOf(document);
  }

  const lastDay = current?.status === 'valid' && current.expiryDate;
  return (
    <DocumentForm
      key={draft.name}
      draft={draft}
      preset={{
        type: current?.type ?? type,
        issuer: current?.issuer ?? '',
        vehicleId: findVehicle(wallet, current?.vehicleId ?? vehicleId)?.id ?? '',
      }}
      notice={
        lastDay &&
        `Your current one keeps counting until the end of ${spellDate(lastDay)}, whatever happens to this one.`
      }
      onDone={finish}
    />
  );
}
