import { spellDate } from '@ride/common/calendar.js';
import { findVehicle } from '@ride/common/wallet.js';
import { useEffect } from 'react';
import { QueryState, Screen } from '../../components/ui';
import { DocumentForm } from '../../components/wallet/DocumentForm';
import { useToast } from '../../context/feedback';
import { useDraft } from '../../hooks/forms/drafts';
import { useOpenListOf, useWallet } from '../../hooks/wallet/documents';
import { newDraftName } from '../../hooks/wallet/unsent';
import { fleetChoice, isBegun, presetFrom } from '../../utils/documentForm';
import { findDocument } from '../../utils/wallet';

const SENT = { title: 'Sent for review', body: 'We will notify you of the decision.' };
// A reviewer can decide a document while its sender is still trying again.
const ALREADY_DECIDED = { tone: 'waiting', title: 'This had arrived, and has been reviewed' };

function noticeAbout({ state, expiryDate, refusalReason }) {
  if (refusalReason) return `The last one was refused: ${refusalReason}`;
  if (!['valid', 'expiring'].includes(state) || !expiryDate) return null;
  return `Your current one keeps counting until the end of ${spellDate(expiryDate)}, whatever happens to this one.`;
}

/**
 * Starts blank, from a `type` with a `vehicleId` or `fleetId`, or from the document that it
 * `renews`. Or it resumes a `draft`, which `send` sends at once.
 */
export function AddDocumentScreen({ navigation, route }) {
  const { draft: name, send, renews, type = '', vehicleId, fleetId } = route.params ?? {};
  const openListOf = useOpenListOf();
  const toast = useToast();
  const { query, wallet } = useWallet();
  const draft = useDraft(name);
  const current = findDocument(wallet, renews);

  // The route names the draft, so that a reload or a return from the camera finds it again.
  useEffect(() => {
    if (!name) navigation.setParams({ draft: newDraftName() });
    else if (draft && send) navigation.setParams({ send: undefined });
  }, [name, draft, send, navigation]);

  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        () => isBegun(draft?.read().values) || draft?.discard(),
      ),
    [draft, navigation],
  );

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

  const car = fleetId ? fleetChoice(fleetId) : findVehicle(wallet, vehicleId)?.id;
  return (
    <DocumentForm
      key={draft.name}
      draft={draft}
      wallet={wallet}
      renewed={current}
      preset={current ? presetFrom(wallet, current) : { type, vehicleId: car ?? '' }}
      notice={current && noticeAbout(current)}
      sendsAtOnce={Boolean(send)}
      onDone={finish}
    />
  );
}
