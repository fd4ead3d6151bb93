import { foldText } from '@ride/common/text.js';
import { csvSeparator } from '../../services/locale/locale';
import { saveDownload } from '../../services/otherApps/download';
import { api } from '../../services/server/api';
import { useSettled } from '../screen/time';
import { useApiQuery, usePagedQuery, useWrite } from '../server/api';
import { useSearchedList } from '../server/search';

export const useUserSearch = (typed) => useSearchedList('/users', typed);

export const useAccount = (userId) => useApiQuery(`/users/${userId}`);

/** `kind` is 'verifications', 'documents', 'vehicles' or 'comments'. */
export const useRecordsOf = (userId, kind) => usePagedQuery(`/users/${userId}/${kind}`);

// Every read is audited, so switching between windows must not repeat it.
export const useRidesOf = (userId) =>
  usePagedQuery(`/users/${userId}/rides`, { refetchOnWindowFocus: false });

export function usePlateSearch(typed) {
  const q = useSettled(typed.trim());
  return usePagedQuery('/plates', { params: { q }, enabled: Boolean(foldText(q)) });
}

export const useDeletionRequests = () => usePagedQuery('/deletion-requests');

export const useAuditEntries = (params) => usePagedQuery('/audit-entries', { params });

/** `step` is 'role', 'suspend', 'reinstate' or 'erase'. */
export const useAccountStep = (userId, step) =>
  useWrite((change) => api.put(`/users/${userId}/${step}`, change), {
    refreshes: ['/users', '/deletion-requests', '/waiting', '/audit-entries', '/me'],
  });

/** Resolves to whether the file was saved. */
export const useDownloadRideRecords = () =>
  useWrite((period) =>
    saveDownload(
      '/ride-records',
      { ...period, separator: csvSeparator() },
      {
        name: `ride-records-${period.from}-to-${period.to}.csv`,
        mimeType: 'text/csv',
      },
    ),
  );
