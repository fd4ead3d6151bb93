import { setUser } from '../../context/session';
import { api } from '../../services/server/api';
import { saveJsonFile } from '../../services/otherApps/jsonFile';
import { useWrite } from '../server/api';
import { useToday } from '../screen/time';

/** Resolves to whether the file was saved. */
export function useDownloadMyData() {
  const today = useToday();
  return useWrite(async () =>
    saveJsonFile(`my-data-${today}.json`, JSON.stringify(await api.get('/me/export'), null, 2)),
  );
}

export const useRequestDeletion = () =>
  useWrite(() => api.post('/me/deletion-request'), { onSuccess: setUser, refreshes: ['/'] });
