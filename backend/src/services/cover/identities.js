import { findRow, isAnyOf, pick } from '../../database/rows.js';

const NO_FIELDS = { legalName: null, dateOfBirth: null, countryCode: null };
const PLAIN_FIELDS = [
  'id',
  'status',
  'idImageKey',
  'selfieKey',
  'approvedAt',
  'revokedAt',
  'createdAt',
];

/** A submission with its personal fields decrypted. */
export const openSubmission = ({ vault }, submission) => ({
  ...pick(submission, PLAIN_FIELDS),
  ...(submission.sealedFields ? JSON.parse(vault.open(submission.sealedFields)) : NO_FIELDS),
});

export const submissionsOf = ({ db }, userId) =>
  db.selectFrom('verifications').selectAll().where('userId', '=', userId);

const newestOf = (query) => query.orderBy('seq', 'desc').limit(1).executeTakeFirst();

export const latestSubmission = (unit, userId) => newestOf(submissionsOf(unit, userId));

/** The last submission to be approved before this one, even if that has been revoked since. */
export const approvalBefore = (unit, { userId, seq }) =>
  newestOf(submissionsOf(unit, userId).where('seq', '<', seq).where('approvedAt', 'is not', null));

/** The submission that counts, opened, or null. */
export const approvedIdentityOf = async (unit, { identityId }) =>
  identityId && openSubmission(unit, await findRow(unit.db, 'verifications', identityId));

/** The legal name of each of these users who is verified, by their id. */
export function legalNamesOf(unit, users) {
  const verifiedIds = [...users].filter(({ identityId }) => identityId).map(({ id }) => id);
  return verifiedNamesOf(unit, verifiedIds);
}

/**
 * The name that staff know each of these people by, by id: the last that a reviewer approved, even
 * if that has been revoked since. Unlike a profile name, its owner cannot edit it.
 */
export async function verifiedNamesOf(unit, userIds) {
  const approved = await unit.db
    .selectFrom('verifications')
    .select(['userId', 'sealedFields'])
    .where(isAnyOf('userId', userIds))
    .where('approvedAt', 'is not', null)
    .orderBy('seq')
    .execute();
  return new Map(approved.map((row) => [row.userId, openSubmission(unit, row).legalName]));
}

/** Gives each of these people, who have an `id`, their `verifiedName` or null. */
export async function addVerifiedNames(unit, people) {
  const ids = people.map(({ id }) => id);
  const names = await verifiedNamesOf(unit, ids);
  for (const person of people) person.verifiedName = names.get(person.id) ?? null;
}
