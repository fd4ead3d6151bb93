export const MODES = ['passenger', 'driver', 'owner_driver', 'fleet_operator'];
export const DRIVER_MODES = ['driver', 'owner_driver'];
export const STAFF_ROLES = ['none', 'reviewer', 'admin'];
export const OUTCOMES = ['approved', 'rejected'];

export const AUDIT_ACTIONS = [
  'role_change',
  'suspend',
  'reinstate',
  'decision',
  'archive',
  'fleet_invite',
  'fleet_invite_revoke',
  'fleet_join',
  'fleet_leave',
  'deletion_request',
  'erasure',
  'sign_up',
  'profile_change',
  'file_view',
];

export const isActive = (user) => user.status === 'active';
export const isVerified = (user) => user.verificationStatus === 'approved';

// Staff rights lapse while an account is suspended or waiting for deletion.
export const isStaff = (user) => isActive(user) && user.staffRole !== 'none';
export const isAdmin = (user) => isActive(user) && user.staffRole === 'admin';

export const canSubmitIdentity = (user) => ['none', 'rejected'].includes(user.verificationStatus);

/** The name that passengers see: first name and last initial. */
export function shortenLegalName(legalName) {
  const [first, ...rest] = legalName.split(' ');
  const initial = rest
    .join(' ')
    .replace(/,? (jr|sr|ii|iii|iv)\.?$/i, '')
    .split(' ')
    .at(-1)
    .match(/\p{L}/u);
  return initial ? `${first} ${initial[0].toUpperCase()}.` : first;
}
