import { AUDIT_ACTIONS, OUTCOMES, STAFF_ROLES } from '../accounts.js';
import { choice, contact, flag, form, id, line, pageFields, reasonSchema } from './fields.js';
import { idOrShortId } from './ids.js';

export const decisionSchema = reasonSchema.shape({
  outcome: choice('Outcome', OUTCOMES).required(),
  confirm: flag('Confirm'),
});

export const roleSchema = reasonSchema.shape({ staffRole: choice('Role', STAFF_ROLES).required() });

export const contactMoveSchema = reasonSchema.shape({ contact: contact() });

export const usersQuery = form({ ...pageFields, q: line('Search', 254) });

export const reportsQuery = form({
  ...pageFields,
  status: choice('Status', ['open', 'closed']),
  userId: id('User'),
});

export const auditQuery = form({
  ...pageFields,
  actorId: idOrShortId('Actor'),
  targetId: idOrShortId('Target'),
  subjectId: idOrShortId('Subject'),
  action: choice('Action', AUDIT_ACTIONS),
});
