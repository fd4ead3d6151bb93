import { DRIVER_MODES } from '#common/accounts.js';
import { DAY_MS, INVITE_LIFETIME_MS } from '#common/limits.js';
import { inviteExpiry, presentMember, presentMembership } from '../../presenters/fleets.js';
import { notFound, problem } from '../../errors.js';
import { randomText } from '../../adapters/random.js';
import { exists, findRow, insertRow, updateRow } from '../../database/rows.js';
import { enableMode } from '../profile/profile.js';
import { lockActiveCaller, requireVerified } from '../accounts/users.js';
import { deliverCode } from '../codes.js';
import { refreshStanding } from '../drivers/standing.js';
import { notify } from '../notifications.js';
import { membershipsOf } from './members.js';
import { auditMember, findMembership, getOwnFleet, isMember } from '../memberships/records.js';

// No 0, O, 1, I or L, which are mistaken for one another.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 10;

function invitation({ publicUrl }, fleet, code) {
  const link = publicUrl ? `, or open ${new URL(`/join/${code}`, publicUrl)}` : '';
  const text = `${fleet.name} invites you to drive with them on Driver Verification Ride. Enter the code ${code} in the app within ${INVITE_LIFETIME_MS / DAY_MS} days${link}`;
  return { subject: 'Fleet invite code', text, code };
}

/** Puts the outcome in the reply, and in the copy of it that answers a repeated request. */
async function sendInvite(unit, fleet, reply) {
  const stored = JSON.stringify(reply);
  const message = invitation(unit.settings, fleet, reply.inviteCode);
  const failure = await deliverCode(unit, reply.contact, message);
  Object.assign(reply, { sent: !failure, notSentReason: failure?.message ?? null });
  await unit.pool.query('update stored_replies set reply = $1 where user_id = $2 and reply = $3', [
    JSON.stringify(reply),
    unit.user.id,
    stored,
  ]);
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
  return revoked;
}

/** A new invite replaces any open one to the same contact. */
export async function inviteDriver(unit, { id, contact }) {
  const { db, now } = unit;
  const fleet = await getOwnFleet(unit, id);
  requireVerified(await lockActiveCaller(unit));
  const sameContact = { fleetId: id, contact };
  if (
    await exists(
      db
        .selectFrom('fleetMembers')
        .where((eb) => eb.and(sameContact))
        .where(isMember),
    )
  ) {
    throw problem('already_member');
  }

  await revokeOpenInvites(unit, sameContact);
  const inviteCode = randomText(CODE_ALPHABET, CODE_LENGTH);
  const invite = await insertRow(db, 'fleetMembers', {
    ...sameContact,
    inviteCode,
    status: 'invited',
    invitedAt: now,
  });
  await auditMember(unit, { action: 'fleet_invite' }, invite);
  const reply = { ...presentMember(invite), sent: false, notSentReason: null };
  unit.afterCommit(() => sendInvite(unit, fleet, reply));
  return reply;
}

export async function revokeInvite(unit, { id, inviteId }) {
  await getOwnFleet(unit, id);
  const [revoked] = await revokeOpenInvites(unit, { id: inviteId, fleetId: id });
  if (!revoked) throw notFound('open invite');
}

function whyUnusable(invite, driver, now) {
  if (!invite) return 'invite_unknown';
  if (invite.status === 'revoked') return 'invite_revoked';
  if (invite.status !== 'invited') return 'invite_used';
  if (invite.contact !== driver.contact) return 'invite_for_someone_else';
  return inviteExpiry(invite) <= now ? 'invite_expired' : null;
}

export async function acceptInvite(unit, { inviteCode }) {
  const { db, now } = unit;
  const driver = await lockActiveCaller(unit);
  const invite = await db
    .selectFrom('fleetMembers')
    .selectAll()
    .where('inviteCode', '=', inviteCode)
    .forUpdate()
    .executeTakeFirst();
  const obstacle = whyUnusable(invite, driver, now);
  if (obstacle) throw problem(obstacle);
  if (await findMembership(unit, invite.fleetId, driver.id)) throw problem('already_member');

  const member = await updateRow(db, 'fleetMembers', invite.id, {
    status: 'active',
    driverId: driver.id,
    joinedAt: now,
  });
  await auditMember(unit, { action: 'fleet_join', from: 'invited' }, member);
  if (!driver.modes.some((mode) => DRIVER_MODES.includes(mode)))
    await enableMode(unit, driver, 'driver');
  await refreshStanding(unit, driver);

  const fleet = await findRow(db, 'fleets', invite.fleetId);
  await notify(unit, fleet.operatorId, {
    kind: 'fleet',
    title: `${driver.displayName ?? 'A driver'} joined your fleet`,
    body: 'They are now on your roster.',
    data: { memberId: member.id },
    aboutUserId: driver.id,
  });
  return presentMembership(
    await membershipsOf(unit, driver.id).where('id', '=', member.id).executeTakeFirst(),
  );
}
