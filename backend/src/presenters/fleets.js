import { later } from '#common/calendar.js';
import { INVITE_LIFETIME_MS } from '#common/limits.js';
import { pick } from '../database/rows.js';

export const inviteExpiry = (member) => later(member.invitedAt, INVITE_LIFETIME_MS);

export const presentFleet = (fleet) => pick(fleet, ['id', 'operatorId', 'name', 'createdAt']);

const membershipFields = (member) =>
  pick(member, [
    'id',
    'fleetId',
    'driverId',
    'status',
    'compliance',
    'complianceCause',
    'suspensionReason',
    'invitedAt',
    'joinedAt',
  ]);

/** A roster row as its operator sees it: a member, past or present, or an invite. */
export const presentMember = (member) => ({
  ...membershipFields(member),
  // The row follows its driver to a new contact, which a fleet that they have left must not learn.
  contact: ['left', 'removed'].includes(member.status) ? null : member.contact,
  displayName: member.displayName ?? null,
  inviteCode: member.status === 'invited' ? member.inviteCode : null,
  expiresAt: member.status === 'invited' ? inviteExpiry(member) : null,
});

/** The same row as its driver sees it. */
export const presentMembership = (member) => ({
  ...membershipFields(member),
  fleetName: member.fleetName,
});
