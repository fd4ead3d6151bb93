import { UUID } from '@ride/common/schemas/fields.js';

export const ACTION_LOOKS = {
  role_change: { label: 'Role change', icon: 'shield-account-outline' },
  contact_change: { label: 'Contact changed', icon: 'account-switch-outline' },
  suspend: { label: 'Suspension', icon: 'account-lock-outline', tone: 'bad' },
  reinstate: { label: 'Reinstatement', icon: 'account-check-outline', tone: 'good' },
  decision: { label: 'Review decision', icon: 'gavel' },
  revoke: { label: 'Approval revoked', icon: 'shield-remove', tone: 'bad' },
  set_offline: { label: 'Set offline', icon: 'power' },
  ride_records_export: { label: 'Ride records exported', icon: 'file-table-outline' },
  archive: { label: 'Document archived', icon: 'archive-outline' },
  fleet_invite: { label: 'Fleet invite', icon: 'email-outline' },
  fleet_invite_revoke: { label: 'Invite revoked', icon: 'email-remove-outline' },
  fleet_join: { label: 'Joined a fleet', icon: 'account-plus-outline' },
  fleet_leave: { label: 'Left a fleet', icon: 'account-minus-outline' },
  fleet_remove: { label: 'Removed from a fleet', icon: 'account-remove-outline', tone: 'ended' },
  report_view: { label: 'Report opened', icon: 'flag-outline' },
  report_close: { label: 'Report closed', icon: 'flag-checkered' },
  rides_view: { label: 'Rides opened', icon: 'history' },
  deletion_request: { label: 'Deletion request', icon: 'delete-clock-outline', tone: 'ended' },
  erasure: { label: 'Erasure', icon: 'account-off-outline', tone: 'ended' },
  sign_up: { label: 'Sign-up', icon: 'account-outline' },
  profile_change: { label: 'Profile change', icon: 'account-edit-outline' },
  file_view: { label: 'File opened', icon: 'eye-outline' },
};

const TARGET_KINDS = {
  user: 'Account',
  verification: 'Identity',
  document: 'Document',
  file: 'File',
  fleet_member: 'Fleet member',
  fleet_invite: 'Invite',
  report: 'Report',
};

const shortId = (id) => id.slice(0, 8);

// An erased person leaves only an id.
const nameOrId = (name, id) => name ?? `Erased ${shortId(id)}`;

export const actorOf = ({ actorId, actorName }) =>
  actorId ? nameOrId(actorName, actorId) : 'The server';

export function targetOf({ targetType, targetId, subjectId, subjectName }) {
  const kind = TARGET_KINDS[targetType];
  return subjectId
    ? `${nameOrId(subjectName, subjectId)} (${kind.toLowerCase()})`
    : `${kind} ${shortId(targetId)}`;
}

function spell(value) {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (Array.isArray(value)) return value.map(spell).join(', ');
  if (UUID.test(value)) return shortId(value);
  return String(value)
    .replace(/_|(?=[A-Z])/g, ' ')
    .toLowerCase();
}

/** An entry's `before` or `after` as lines such as "staff role: admin". */
export const describeState = (state) =>
  Object.entries(state ?? {})
    .filter(([, value]) => value !== null)
    .map(([field, value]) => `${spell(field)}: ${spell(value)}`)
    .join('\n') || 'nothing';
