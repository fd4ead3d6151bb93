import { contactSchema } from '#common/schemas/account.js';
import { pageQuery, reasonSchema } from '#common/schemas/fields.js';
import { fleetSchema, inviteCodeSchema, rosterQuery } from '#common/schemas/fleets.js';
import { FLEETS, INVITE_CODES, INVITE_PREVIEWS, INVITES } from '../services/work/allowances.js';
import { createFleet, listFleets, renameFleet, showFleet } from '../services/fleets/fleets.js';
import {
  acceptInvite,
  inviteDriver,
  previewInvite,
  revokeInvite,
  showInvite,
} from '../services/fleets/invites.js';
import {
  leaveFleet,
  listMyMemberships,
  reinstateMember,
  removeMember,
  showMember,
  showMembership,
  suspendMember,
} from '../services/fleets/members.js';
import { showCompliance } from '../services/fleets/overview.js';
import { listRoster } from '../services/fleets/roster.js';
import { get, patch, post, put, remove } from './route.js';

const MEMBER_STEP = { body: reasonSchema, onRepeat: showMember };

export const fleetRoutes = [
  get('/fleets', { query: pageQuery }, listFleets),
  post(
    '/fleets',
    { body: fleetSchema, creates: true, limits: [FLEETS], onRepeat: showFleet },
    createFleet,
  ),
  patch('/fleets/:id', { body: fleetSchema, onRepeat: showFleet }, renameFleet),
  post(
    '/fleets/:id/invites',
    { body: contactSchema, limits: [INVITES], creates: true, onRepeat: showInvite },
    inviteDriver,
  ),
  remove('/fleets/:id/invites/:inviteId', {}, revokeInvite),
  post(
    '/fleet-invites/accept',
    { body: inviteCodeSchema, limits: [INVITE_CODES], creates: true, onRepeat: showMembership },
    acceptInvite,
  ),
  get(
    '/fleet-invites/preview',
    { query: inviteCodeSchema, limits: [INVITE_PREVIEWS] },
    previewInvite,
  ),
  get('/fleets/:id/roster', { query: rosterQuery }, listRoster),
  get('/fleets/:id/compliance', {}, showCompliance),
  put('/fleets/:id/members/:driverId/suspend', MEMBER_STEP, suspendMember),
  put('/fleets/:id/members/:driverId/reinstate', MEMBER_STEP, reinstateMember),
  put('/fleets/:id/members/:driverId/remove', MEMBER_STEP, removeMember),
  get('/me/fleets', { query: pageQuery }, listMyMemberships),
  remove('/me/fleets/:id', { access: 'signedIn' }, leaveFleet),
];
