import { hasPortrait } from '../../presenters/rides.js';
import { presentUser } from '../../presenters/users.js';
import { notFound, problem } from '../../errors.js';
import { makePortrait, PORTRAIT_TYPE } from '../../adapters/portrait.js';
import { findRow } from '../../database/rows.js';
import { lockActiveCaller, requireVerified } from '../accounts/users.js';
import { readRide, requireParticipant } from '../rides/records.js';
import { showCurrentRide } from '../rides/notices.js';
import { transact } from '../unit.js';
import { applyProfileChanges } from './profile.js';

const deletePortrait = ({ db }, userId) =>
  db.deleteFrom('portraits').where('userId', '=', userId).execute();

/** The driver agreed to show one selfie, so any approval or revocation calls for a new choice. */
export async function withdrawPortrait(unit, userId) {
  await deletePortrait(unit, userId);
  await unit.db
    .updateTable('users')
    .set({ showsPortrait: null })
    .where('id', '=', userId)
    .execute();
}

async function portraitOf({ db, fileStore, vault }, user) {
  requireVerified(user);
  const { selfieKey } = await findRow(db, 'verifications', user.identityId);
  const selfie = await fileStore.read(selfieKey);
  if (!selfie) throw notFound('selfie');
  return vault.seal(await makePortrait(selfie));
}

/** The copy is made before the transaction, so that a slow store holds no locks. */
export async function choosePortrait(request, { show }) {
  const asked = await findRow(request.db, 'users', request.user.id);
  const sealedImage = show && (await portraitOf(request, asked));

  return transact(request, request.user, async (unit) => {
    const user = await lockActiveCaller(unit);
    if (show && user.identityId !== asked.identityId) throw problem('identity_required');
    await deletePortrait(unit, user.id);
    if (show)
      await unit.db.insertInto('portraits').values({ userId: user.id, sealedImage }).execute();
    const changed = await applyProfileChanges(unit, user, { showsPortrait: show });
    await showCurrentRide(unit, user.id);
    return presentUser(changed);
  });
}

export async function openPortrait(unit, { id }) {
  const { db, user, vault } = unit;
  const ride = requireParticipant(await readRide(unit, id), user);
  const portrait =
    ride.passengerId === user.id &&
    hasPortrait(ride) &&
    (await db
      .selectFrom('portraits')
      .selectAll()
      .where('userId', '=', ride.driverId)
      .executeTakeFirst());
  if (!portrait) throw notFound('portrait');
  return { contentType: PORTRAIT_TYPE, bytes: vault.open(portrait.sealedImage) };
}
