import { setUser } from '../context/session';
import { api } from '../services/api';
import { saveJsonFile } from '../services/jsonFile';
import { useWrite } from './api';
import { useToday } from './time';

/** Resolves to whether the file was saved. */
export function useDownloadMyData() {
  const today = useToday();
  return useWrite(async () =>
    saveJsonFile(`my-data-${today}.json`, JSON.stringify(await api.get('/me/export'), null, 2)),
  );
}

export const useRequestDeletion = () =>
  useWrite(() => api.post('/me/deletion-request'), { onSuccess: setUser, refreshes: ['/'] });
