import { formatContact } from './contact';

export const ROLE_LABELS = { none: 'Not staff', reviewer: 'Reviewer', admin: 'Admin' };

const ACCOUNT_STATES = {
  active: { label: 'Active', icon: 'account-check', tone: 'good' },
  suspended: { label: 'Suspended', icon: 'account-lock', tone: 'bad' },
  deletion_requested: { label: 'Deletion requested', icon: 'delete-clock', tone: 'ended' },
  erased: { label: 'Erased', icon: 'account-off' },
};

export const accountStateOf = ({ status, erasedAt }) =>
  ACCOUNT_STATES[erasedAt ? 'erased' : status];

/**
 * What staff call an account. Anyone can edit their profile name, so the verified one comes first.
 * A new account has neither, and only admins are given its contact.
 */
export function accountName({ verifiedName, displayName, authId, erasedAt }) {
  if (erasedAt) return 'Erased account';
  return verifiedName ?? displayName ?? (authId ? formatContact(authId) : 'Unnamed account');
}

/** What tells two accounts of one name apart, in an admin's lists. */
export const accountDetail = ({ id, displayName, authId, erasedAt }) =>
  erasedAt ? id : displayName && formatContact(authId);
