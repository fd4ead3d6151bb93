import { canSubmitIdentity, isVerified } from '#common/accounts.js';
import { presentVerificationEvent } from '../../presenters/documents.js';
import { problem } from '../../errors.js';
import { insertRow, pick, updateRow } from '../../database/rows.js';
import { applyProfileChanges } from '../profile/profile.js';
import { lockActiveCaller, updateUser } from '../accounts/users.js';
import { keepImage } from '../files.js';

const NO_FIELDS = { legalName: null, dateOfBirth: null, countryCode: null };

/** A submission with its personal fields decrypted. */
export const openSubmission = ({ vault }, submission) => ({
  ...pick(submission, ['id', 'status', 'idImageKey', 'selfieKey', 'createdAt']),
  ...(submission.sealedFields ? JSON.parse(vault.open(submission.sealedFields)) : NO_FIELDS),
});

export const latestSubmission = ({ db }, userId) =>
  db
    .selectFrom('verifications')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();

export const verificationEventsOf = async ({ db }, userId) =>
  (
    await db
      .selectFrom('verificationEvents')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('seq')
      .execute()
  ).map(presentVerificationEvent);

/** Moves a submission and its locked user to `event.status`, and records the event. */
export async function recordVerification(unit, { user, submission, event, userChanges }) {
  await updateRow(unit.db, 'verifications', submission.id, { status: event.status });
  await insertRow(unit.db, 'verificationEvents', {
    ...event,
    userId: user.id,
    verificationId: submission.id,
    actorId: unit.user?.id,
    createdAt: unit.now,
  });
  return updateUser(unit, user, { verificationStatus: event.status, ...userChanges });
}

export async function submitIdentity(unit, { idImage, selfie, ...fields }) {
  const { db, now } = unit;
  const caller = await lockActiveCaller(unit);
  if (!canSubmitIdentity(caller))
    throw problem(isVerified(caller) ? 'already_verified' : 'verification_open');
  const user = await applyProfileChanges(unit, caller, {
    countryCode: caller.countryCode ?? fields.countryCode,
  });

  const submission = await insertRow(db, 'verifications', {
    userId: user.id,
    status: 'pending',
    sealedFields: unit.vault.seal(JSON.stringify(fields)),
    idImageKey: await keepImage(unit, idImage[0]),
    selfieKey: await keepImage(unit, selfie[0]),
    createdAt: now,
  });
  await recordVerification(unit, {
    user,
    submission,
    event: { kind: 'submitted', status: 'pending' },
  });
  await insertRow(db, 'reviewItems', {
    id: submission.id,
    kind: 'identity',
    ownerId: user.id,
    ready: false,
    createdAt: now,
  });
  unit.afterCommit(() => void unit.jobs.run('partner'));
  return pick(submission, ['id', 'status']);
}

export async function showMyVerification(unit) {
  const submission = await latestSubmission(unit, unit.user.id);
  const events = await verificationEventsOf(unit, unit.user.id);
  const latest = events.at(-1);
  return {
    status: latest?.status ?? 'none',
    reason: latest?.kind === 'decision' ? latest.reason : null,
    submission: submission ? openSubmission(unit, submission) : null,
    events,
  };
}
