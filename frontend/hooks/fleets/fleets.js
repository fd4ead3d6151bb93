import { INVITE_CODE_LENGTH } from '@ride/common/schemas/fleets.js';
import { compactCode } from '@ride/common/text.js';
import { api } from '../../services/server/api';
import { refresh, useApiQuery, useWholeList, useWrite } from '../server/api';
import { useSearchedList } from '../server/search';
import { useStored } from '../screen/stored';

const OPERATOR = { refreshes: ['/fleets', '/vehicles'] };
const DRIVER = { refreshes: ['/me', '/vehicles'] };

export const useChosenFleetId = () => useStored('fleet');

/** The operator's fleets, and the one that they are working on. */
export function useOwnFleets(options) {
  const query = useWholeList('/fleets', { keep: true, ...options });
  const [chosenId, choose] = useChosenFleetId();
  const fleets = query.data ?? [];
  return { query, fleets, fleet: fleets.find(({ id }) => id === chosenId) ?? fleets[0], choose };
}

export const useCreateFleet = () =>
  useWrite((fleet) => api.post('/fleets', fleet), {
    onSuccess: () => refresh('/fleets'),
  });

export const useRenameFleet = (id) =>
  useWrite((fleet) => api.patch(`/fleets/${id}`, fleet), OPERATOR);

export const useRoster = (fleetId, typed, compliance) =>
  useSearchedList(`/fleets/${fleetId}/roster`, typed, { params: { compliance }, keep: true });

export const useCompliance = (fleetId) =>
  useApiQuery(`/fleets/${fleetId}/compliance`, { keep: true });

export const useInviteDriver = (fleetId) =>
  useWrite((driver) => api.post(`/fleets/${fleetId}/invites`, driver), OPERATOR);

export const useRevokeInvite = ({ id, fleetId }) =>
  useWrite(() => api.delete(`/fleets/${fleetId}/invites/${id}`), OPERATOR);

/** `step` is 'suspend', 'reinstate' or 'remove'. */
export const useMemberStep = ({ fleetId, driverId }, step) =>
  useWrite((why) => api.put(`/fleets/${fleetId}/members/${driverId}/${step}`, why), OPERATOR);

export const useMemberships = () => useWholeList('/me/fleets', { keep: true });

/** Whose invite a code is. Looks are limited, so each whole code is looked up once. */
export function useInvitePreview(typed) {
  const inviteCode = compactCode(typed);
  return useApiQuery('/fleet-invites/preview', {
    params: { inviteCode },
    enabled: inviteCode.length === INVITE_CODE_LENGTH,
    staleTime: 'static',
    gcTime: 0,
  });
}

// Whatever is wrong with an invite is shown beside its code.
function blameCode(error) {
  if (/^invite_|^already_member$/.test(error.code)) error.fields = { inviteCode: error.message };
  throw error;
}

export const useJoinFleet = () =>
  useWrite(
    (invite) => api.post('/fleet-invites/accept', invite).catch(blameCode),
    // Joining can add the driver mode, which must be known before the app moves to it.
    { onSuccess: () => refresh(...DRIVER.refreshes) },
  );

export const useLeaveFleet = (fleetId) =>
  useWrite(() => api.delete(`/me/fleets/${fleetId}`), { ...DRIVER, whileInactive: true });
