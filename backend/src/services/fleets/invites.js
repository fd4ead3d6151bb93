import { DRIVER_MODES, isActive } from '#common/accounts.js';
import { DAY_MS, INVITE_LIFETIME_MS } from '#common/limits.js';
import { SERVICE_NAME } from '#common/notifications.js';
import { INVITE_CODE_LENGTH } from '#common/schemas/fleets.js';
import { inviteExpiry, presentMember } from '../../presenters/fleets.js';
import { notFound, problem } from '../../errors.js';
import { randomText } from '../../adapters/random.js';
import { exists, findRow, insertRow, pick, updateRow } from '../../database/rows.js';
import {
  enableMode,
  lockActiveCaller,
  lockUsers,
  requireActive,
  requireVerified,
} from '../work/users.js';
import { deliverCode } from '../notices/codes.js';
import { notify } from '../notices/notifications.js';
import { goesByGateway, holdBackText } from '../notices/textCeilings.js';
import { refreshStanding } from '../driving/coverChanges.js';
import { tellOperator } from '../cover/operatorNotices.js';
import { readRosterRow, showMembership } from './members.js';
import { auditMember, findMembership, getOwnFleet } from '../cover/memberships.js';

// No 0, O, 1, I or L, which are mistaken for one another.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

function invitation({ publicUrl }, fleet, code) {
  const link = publicUrl ? `, or open ${new URL(`/join/${code}`, publicUrl)}` : '';
  const text = `${fleet.name} invites you to drive with them on ${SERVICE_NAME}. Enter the code ${code} in the app within ${INVITE_LIFETIME_MS / DAY_MS} days${link}`;
  return { subject: 'Fleet invite code', text, code };
}

export async function showInvite(unit, { id }) {
  const { notSentReason, ...invite } = await readRosterRow(unit, id);
  return { ...presentMember(invite), sent: !notSentReason, notSentReason };
}

async function revokeOpenInvites(unit, match) {
  const revoked = await unit.db
    .updateTable('fleetMembers')
    .set({ status: 'revoked' })
    .where((eb) => eb.and({ ...match, status: 'invited' }))
    .returningAll()
    .execute();
  for (const invite of revoked)
    await auditMember(unit, { action: 'fleet_invite_revoke', from: 'invited' }, invite);
}

/** A new invite replaces any open one to the same contact. */
export async function inviteDriver(unit, { id, contact }) {
  const { db, now } = unit;
  const fleet = await getOwnFleet(unit, id);
  requireVerified(await lockActiveCaller(unit));
  const sameContact = { fleetId: id, contact };
  if (await findMembership(unit, sameContact)) throw problem('already_member');
  await revokeOpenInvites(unit, sameContact);
  const inviteCode = randomText(CODE_ALPHABET, INVITE_CODE_LENGTH);
  const heldBack = goesByGateway(unit, contact) ? await holdBackText(unit, contact) : null;
  const invite = await insertRow(db, 'fleetMembers', {
    ...sameContact,
    inviteCode,
    status: 'invited',
    invitedAt: now,
    notSentReason: heldBack ?? problem('code_not_sent').message,
  });
  const invitee = await db
    .selectFrom('users')
    .select('id')
    .where('contact', '=', contact)
    .executeTakeFirst();
  await auditMember(unit, { action: 'fleet_invite', inviteeId: invitee?.id }, invite);
  if (invitee) {
    await notify(unit, invitee.id, {
      kind: 'fleet_invite',
      title: `${fleet.name} invites you to drive with them`,
      body: `You can accept within ${INVITE_LIFETIME_MS / DAY_MS} days.`,
      data: { inviteCode },
      aboutUserId: fleet.operatorId,
    });
  }
  const reply = await showInvite(unit, invite);
  if (heldBack) return reply;
  unit.afterCommit(async () => {
    const failure = await deliverCode(unit, contact, invitation(unit.settings, fleet, inviteCode));
    const notSentReason = failure?.message ?? null;
    Object.assign(reply, { sent: !failure, notSentReason });
    const update = 'update fleet_members set not_sent_reason = $1 where id = $2';
    await unit.pool.query(update, [notSentReason, invite.id]);
  });
  return reply;
}

export async function revokeInvite(unit, { id, inviteId }) {
  await getOwnFleet(unit, id);
  const invite = { id: inviteId, fleetId: id };
  await revokeOpenInvites(unit, invite);
  const revoked = unit.db
    .selectFrom('fleetMembers')
    .where((eb) => eb.and({ ...invite, status: 'revoked' }));
  if (!(await exists(revoked))) throw notFound('open invite');
}

const inviteWithCode = ({ db }, inviteCode) =>
  db
    .selectFrom('fleetMembers')
    .innerJoin('fleets', 'fleets.id', 'fleetId')
    .selectAll('fleetMembers')
    .select(['operatorId', 'name as fleetName'])
    .where('inviteCode', '=', inviteCode);

const getInvite = (query) => query.executeTakeFirstOrThrow(() => problem('invite_unknown'));

function requireUsable(invite, driver, operator, now) {
  if (invite.status === 'revoked') throw problem('invite_revoked');
  if (invite.status !== 'invited') throw problem('invite_used');
  if (invite.contact !== driver.contact) throw problem('invite_for_someone_else');
  if (inviteExpiry(invite) <= now) throw problem('invite_expired');
  if (!isActive(operator)) throw problem('invite_unavailable');
}

export async function previewInvite(unit, { inviteCode }) {
  const { db, user, now } = unit;
  const invite = await getInvite(inviteWithCode(unit, inviteCode));
  const driver = await findRow(db, 'users', user.id);
  requireUsable(invite, driver, await findRow(db, 'users', invite.operatorId), now);
  return { ...pick(invite, ['fleetId', 'fleetName']), expiresAt: inviteExpiry(invite) };
}

export async function acceptInvite(unit, { inviteCode }) {
  const { operatorId } = await getInvite(inviteWithCode(unit, inviteCode));
  // The operator too, so that joining cannot cross their suspension or a change to their papers.
  const [driver, operator] = await lockUsers(unit, [unit.user.id, operatorId]);
  const { db, now } = unit;
  requireActive(driver);
  const invite = await getInvite(inviteWithCode(unit, inviteCode).forUpdate('fleetMembers'));
  requireUsable(invite, driver, operator, now);
  const pair = { fleetId: invite.fleetId, driverId: driver.id };
  if (await findMembership(unit, pair)) throw problem('already_member');

  // By inviting them back, the fleet lifts any earlier suspension or removal.
  await db
    .updateTable('fleetMembers')
    .set({ suspensionReason: null })
    .where((eb) => eb.and(pair))
    .execute();
  const member = await updateRow(db, 'fleetMembers', invite.id, {
    status: 'active',
    driverId: driver.id,
    joinedAt: now,
  });
  await auditMember(unit, { action: 'fleet_join', from: 'invited' }, member);
  if (!driver.modes.some((mode) => DRIVER_MODES.includes(mode)))
    await enableMode(unit, driver, 'driver');
  await refreshStanding(unit, driver);

  await tellOperator(unit, { member, driver }, 'joined your fleet', 'They are now on your roster.');
  return showMembership(unit, member);
}
