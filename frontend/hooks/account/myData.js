import { setUser } from '../../context/session';
import { api } from '../../services/server/api';
import { saveDownload } from '../../services/otherApps/download';
import { useWrite } from '../server/api';
import { useToday } from '../screen/time';

/** Resolves to whether the file was saved. */
export function useDownloadMyData() {
  const file = { name: `my-data-${useToday()}.json`, mimeType: 'application/json' };
  return useWrite(() => saveDownload('/me/export', {}, file), { whileInactive: true });
}

export const useRequestDeletion = () =>
  useWrite(() => api.post('/me/deletion-request'), {
    onSuccess: setUser,
    refreshes: ['/'],
    whileInactive: true,
  });
