import { api } from '../../services/server/api';
import { refresh, useApiQuery, useWholeList, useWrite } from '../server/api';
import { useSearchedList } from '../server/search';
import { useStored } from '../screen/stored';

const OPERATOR = { refreshes: ['/fleets'] };
const DRIVER = { refreshes: ['/me', '/vehicles'] };

/** The operator's fleets, and the one that they are working on. */
export function useOwnFleets() {
  const query = useWholeList('/fleets', { keep: true });
  const [chosenId, choose] = useStored('fleet');
  const fleets = query.data ?? [];
  return { query, fleets, fleet: fleets.find(({ id }) => id === chosenId) ?? fleets[0], choose };
}

export const useCreateFleet = () =>
  useWrite((fleet, options) => api.post('/fleets', fleet, options), {
    onSuccess: () => refresh('/fleets'),
  });

export const useRoster = (fleetId, typed, compliance) =>
  useSearchedList(`/fleets/${fleetId}/roster`, typed, { params: { compliance }, keep: true });

export const useCompliance = (fleetId) =>
  useApiQuery(`/fleets/${fleetId}/compliance`, { keep: true });

export const useInviteDriver = (fleetId) =>
  useWrite((driver, options) => api.post(`/fleets/${fleetId}/invites`, driver, options), OPERATOR);

export const useRevokeInvite = ({ id, fleetId }) =>
  useWrite(() => api.delete(`/fleets/${fleetId}/invites/${id}`), OPERATOR);

/** `step` is 'suspend' or 'reinstate'. */
export const useMemberStep = ({ fleetId, driverId }, step) =>
  useWrite((why) => api.put(`/fleets/${fleetId}/members/${driverId}/${step}`, why), OPERATOR);

export const useMemberships = () => useWholeList('/me/fleets', { keep: true });

// Whatever is wrong with an invite is shown beside its code.
function blameCode(error) {
  if (/^invite_|^already_member$/.test(error.code)) error.fields = { inviteCode: error.message };
  throw error;
}

export const useJoinFleet = () =>
  useWrite(
    (invite, options) => api.post('/fleet-invites/accept', invite, options).catch(blameCode),
    // Joining can add the driver mode, which must be known before the app moves to it.
    { onSuccess: () => refresh(...DRIVER.refreshes) },
  );

export const useLeaveFleet = (fleetId) =>
  useWrite(() => api.delete(`/me/fleets/${fleetId}`), DRIVER);
