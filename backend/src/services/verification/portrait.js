import { hasPortrait } from '../../presenters/rides.js';
import { presentUser } from '../../presenters/users.js';
import { notFound, problem } from '../../errors.js';
import { makePortrait } from '../../adapters/portrait.js';
import { findRow } from '../../database/rows.js';
import { changeUser, lockActiveCaller, requireVerified } from '../work/users.js';
import { readRide, requireParticipant } from '../rides/records.js';
import { showCurrentRide } from '../rides/notices.js';
import { transact } from '../work/unit.js';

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
    const changed = await changeUser(unit, user, { showsPortrait: show });
    await showCurrentRide(unit, user.id);
    return presentUser(changed);
  });
}

export async function readPortrait({ db, vault }, userId) {
  const portrait = await db
    .selectFrom('portraits')
    .select('sealedImage')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return portrait && vault.open(portrait.sealedImage);
}

export async function openPortrait(unit, { id }) {
  const ride = requireParticipant(await readRide(unit, id), unit.user);
  const shown = ride.passengerId === unit.user.id && hasPortrait(ride);
  const bytes = shown && (await readPortrait(unit, ride.driverId));
  if (!bytes) throw notFound('portrait');
  return bytes;
}
