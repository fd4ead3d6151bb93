import { MINUTE_MS } from '@ride/common/limits.js';
import { useUser } from '../../context/session';
import { archiveDocument, recordFor } from '../../services/server/documents';
import { walletAt } from '../../utils/documents';
import { useApiQuery, useWholeList, useWrite } from '../server/api';
import { useNow } from '../screen/time';
import { useUpload } from '../server/uploads';
import { useVehicles } from './vehicles';

// Cover, the online switch and the trust score all follow from documents.
const refreshes = ['/documents', '/me'];

export const useDocuments = () => useWholeList('/documents', { keep: true });

export function useWallet() {
  const query = useDocuments();
  const { timeZone } = useUser();
  const now = new Date(useNow(MINUTE_MS));
  return { query, now, wallet: walletAt(query.data ?? [], now, timeZone) };
}

export const useDocument = (id) => useApiQuery(`/documents/${id}`, { keep: true });

/** The vehicles that a document can name: the user's own, not their fleet's. */
export function useOwnVehicles() {
  const { id } = useUser();
  const { data = [] } = useVehicles();
  return data.filter(({ ownerId }) => ownerId === id);
}

const sendPhotos = (document, files, upload) =>
  document.fileKeys.length ? document : upload(`/documents/${document.id}/files`, { files });

export const useAddDocument = (draft) =>
  useUpload(
    async ({ photos, ...details }, upload) =>
      sendPhotos(await recordFor(details, draft), photos, upload),
    { refreshes },
  );

export const useAddPhotos = (document) =>
  useUpload(({ photos }, upload) => sendPhotos(document, photos, upload), { refreshes });

export const useArchiveDocument = (id) =>
  useWrite((replacedById) => archiveDocument(id, replacedById), { refreshes });
