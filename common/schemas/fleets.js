import { COMPLIANCE_STATES } from '../compliance.js';
import { choice, code, form, line, pageFields } from './fields.js';

export const fleetSchema = form({ name: line('Fleet name', 80).required() });

export const INVITE_CODE_LENGTH = 10;

export const inviteCodeSchema = form({ inviteCode: code('Invite code').required() });

export const rosterQuery = form({
  ...pageFields,
  q: line('Search', 100),
  compliance: choice('Compliance', COMPLIANCE_STATES),
});
