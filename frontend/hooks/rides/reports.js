import { useToast } from '../../context/feedback';
import { api } from '../../services/server/api';
import { setCached, useApiQuery, usePagedQuery, useWholeList, useWrite } from '../server/api';

export const useOwnReports = (rideId) => useWholeList(`/rides/${rideId}/reports`);

export function useReportRide(rideId) {
  const toast = useToast();
  return useWrite((report) => api.post(`/rides/${rideId}/reports`, report), {
    whileInactive: true,
    refreshes: [`/rides/${rideId}`],
    onSuccess: ({ receipt }) =>
      toast.show({
        title: 'Report sent',
        ...(receipt && { tone: 'warning' }),
        body: receipt ?? 'We will answer on the ride and in your inbox.',
      }),
  });
}

export const useReports = (options) => usePagedQuery('/reports', options);

// Every read is an audit entry, so coming back to the app does not repeat it.
export const useReport = (id) => useApiQuery(`/reports/${id}`, { refetchOnWindowFocus: false });

export const useCloseReport = (id) =>
  useWrite((answer) => api.put(`/reports/${id}/close`, answer), {
    refreshes: ['/waiting'],
    onSuccess: (closed) => setCached(`/reports/${id}`, (report) => ({ ...report, ...closed })),
  });
