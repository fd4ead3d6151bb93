import { useQuery } from '@tanstack/react-query';
import { useContext } from 'react';
import { InViewContext } from '../../context/inView';
import { hasArrived, isMadeFrom } from '../../services/server/documents';
import { newId } from '../../services/server/ids';
import { openDrafts } from '../../services/storage/drafts';
import { isBegun } from '../../utils/documentForm';

const PREFIX = 'document.';

/** Each paper gets a draft of its own, so that adding one never touches another. */
export const newDraftName = () => PREFIX + newId();

/** Discards the drafts that have arrived, and gives those that hold something to send. */
async function sortOutDrafts(documents) {
  const unsent = [];
  for (const draft of await openDrafts(PREFIX)) {
    const { values } = draft.read();
    const document = documents.find((one) => isMadeFrom(one, draft));
    if (document && hasArrived(document, draft)) await draft.discard();
    else if (isBegun(values)) unsent.push({ draft, values, documentId: document?.id });
  }
  return unsent;
}

/**
 * The papers on this phone that the server does not hold whole, as `{draft, values, documentId}`.
 * They are read only while the screen is in view, so never from under an open form.
 */
export function useUnsent({ documents }) {
  const { data: unsent = [], refetch } = useQuery({
    queryKey: ['drafts', documents.map(({ id, fileKeys }) => [id, fileKeys.length])],
    queryFn: () => sortOutDrafts(documents),
    enabled: useContext(InViewContext),
    networkMode: 'always',
    placeholderData: (earlier) => earlier,
    gcTime: 0,
  });
  return { unsent, refetch };
}
