import { shortenLegalName } from '#common/accounts.js';
import { foldText } from '#common/text.js';
import { recheckPapers } from './checkQueue.js';
import { approvalBefore, openSubmission, submissionsOf } from '../cover/identities.js';
import { returnToReview } from './documentVerdicts.js';
import { refreshStanding } from '../driving/coverChanges.js';
import { notify } from '../notices/notifications.js';
import { hashWordsOf } from './nameSearch.js';
import { withdrawPortrait } from './portrait.js';
import { recordVerification, verificationEventsOf } from './identitySubmissions.js';

const announce = (unit, user, verb, reason) =>
  notify(unit, user.id, {
    kind: 'identity_decision',
    title: `Identity ${verb}`,
    subject: `Identity ${verb}`,
    body: reason,
  });

async function hasClaimedSeveralIdentities(unit, userId) {
  const claims = (await submissionsOf(unit, userId).execute())
    .map((row) => openSubmission(unit, row))
    .map(({ legalName, dateOfBirth }) => `${dateOfBirth} ${foldText(legalName)}`);
  return new Set(claims).size > 1;
}

/** Whether the papers that were approved for an earlier identity may not be this person's. */
async function castsDoubt(unit, submission, { dateOfBirth }) {
  const { userId } = submission;
  const earlier = await approvalBefore(unit, submission);
  // Until a first approval, papers are compared with whichever name was last submitted.
  if (!earlier) return hasClaimedSeveralIdentities(unit, userId);
  const events = await verificationEventsOf(unit, userId);
  const last = events.findLast(
    ({ kind, status }) => kind === 'revocation' || status === 'approved',
  );
  return last.kind === 'revocation' || openSubmission(unit, earlier).dateOfBirth !== dateOfBirth;
}

async function approve(unit, submission, user, event) {
  const identity = openSubmission(unit, submission);
  const doubtful = await castsDoubt(unit, submission, identity);
  const verified = await recordVerification(unit, {
    user,
    submission,
    event,
    submissionChanges: { approvedAt: unit.now, nameHashes: hashWordsOf(unit, identity.legalName) },
    userChanges: { identityId: submission.id, publicName: shortenLegalName(identity.legalName) },
  });
  await withdrawPortrait(unit, user.id);
  if (doubtful) await returnToReview(unit, verified);
  await refreshStanding(unit, verified);
  await recheckPapers(unit, user.id);
}

/** Gives the submission's new status. */
export async function decideIdentity(unit, submission, user, { outcome, reason }) {
  const event = { kind: 'decision', status: outcome, reason };
  if (outcome === 'approved') await approve(unit, submission, user, event);
  else await recordVerification(unit, { user, submission, event });
  await unit.db.deleteFrom('reviewItems').where('id', '=', submission.id).execute();
  await announce(unit, user, outcome, reason);
  return outcome;
}

/** Only the latest approval counts, so revoking it revives none, and an older one changes little. */
export async function revokeIdentity(unit, submission, user, { reason }) {
  const status = 'rejected';
  const counted = user.identityId === submission.id;
  const changed = await recordVerification(unit, {
    user,
    submission,
    event: { kind: 'revocation', status, reason },
    submissionChanges: { revokedAt: unit.now },
    userChanges: counted
      ? { identityId: null, verificationStatus: status }
      : { verificationStatus: user.verificationStatus },
  });
  if (user.erasedAt) return status;
  await withdrawPortrait(unit, user.id);
  await refreshStanding(unit, changed);
  await announce(unit, user, counted ? 'revoked' : 'from an earlier submission revoked', reason);
  return status;
}
