import { isVerified } from '#common/accounts.js';
import { presentVerificationEvent } from '../../presenters/documents.js';
import { problem } from '../../errors.js';
import { readPage } from '../../database/paging.js';
import { findRow, getRow, insertRow, pick, updateRow } from '../../database/rows.js';
import { lockActiveCaller, updateUser } from '../work/users.js';
import { queueChecks, recheckPapers } from './checkQueue.js';
import { latestSubmission, openSubmission, submissionsOf } from '../cover/identities.js';
import { keepImage } from '../work/files.js';
import { changeAndRelocate } from './relocation.js';

const OPEN_STATUSES = ['pending', 'in_review'];

const readEvents = ({ db }, userId) =>
  db
    .selectFrom('verificationEvents')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('seq')
    .execute();

export const verificationEventsOf = async (unit, userId) =>
  (await readEvents(unit, userId)).map(presentVerificationEvent);

/**
 * Moves a submission to `event.status`, and records the event. Its locked user follows, but one
 * who is approved stays so unless `userChanges` says otherwise.
 */
export async function recordVerification(
  unit,
  { user, submission, event, submissionChanges, userChanges },
) {
  const { status } = event;
  await updateRow(unit.db, 'verifications', submission.id, { status, ...submissionChanges });
  await insertRow(unit.db, 'verificationEvents', {
    ...event,
    userId: user.id,
    verificationId: submission.id,
    actorId: unit.user?.id,
    createdAt: unit.now,
  });
  const verificationStatus = isVerified(user) ? user.verificationStatus : status;
  return updateUser(unit, user, { verificationStatus, ...userChanges });
}

export async function submitIdentity(unit, { idImage, selfie, ...fields }) {
  const { db, now } = unit;
  const caller = await lockActiveCaller(unit);
  const previous = await latestSubmission(unit, caller.id);
  if (OPEN_STATUSES.includes(previous?.status)) throw problem('verification_open');
  const user = await changeAndRelocate(unit, caller, {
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
  await queueChecks(unit, { id: submission.id, kind: 'identity', ownerId: user.id });
  await recheckPapers(unit, user.id);
  return pick(submission, ['id', 'status']);
}

export const showSubmissionStatus = async ({ db }, { id }) =>
  pick(await findRow(db, 'verifications', id), ['id', 'status']);

const reasonIn = (event) => (event && !OPEN_STATUSES.includes(event.status) ? event.reason : null);

export async function showMyVerification(unit) {
  const { id, identityId, verificationStatus } = await findRow(unit.db, 'users', unit.user.id);
  const submission = await latestSubmission(unit, id);
  const events = await readEvents(unit, id);
  const latestOn = (wanted) => events.findLast(({ verificationId }) => verificationId === wanted);
  return {
    status: verificationStatus,
    reason: reasonIn(identityId ? latestOn(identityId) : events.at(-1)),
    submission: submission
      ? { ...openSubmission(unit, submission), reason: reasonIn(latestOn(submission.id)) }
      : null,
    events: events.map(presentVerificationEvent),
  };
}

export async function listSubmissionsOf(unit, { id, ...page }) {
  await getRow(unit.db, 'users', id, 'user');
  return (await readPage(submissionsOf(unit, id), page)).map((row) => openSubmission(unit, row));
}
