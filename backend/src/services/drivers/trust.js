import { lapsedTypes } from '#common/cover.js';
import { BASELINE_SCORE, trustScoreOf } from '#common/trustScore.js';
import { insertRow } from '../../utils/rows.js';
import { documentsOf } from '../documents/records.js';

const NO_TALLIES = {
  ridesAccepted: 0,
  ridesCompleted: 0,
  cancellations: 0,
  ratingCount: 0,
  ratingSum: 0,
  lapsedTypeCount: 0,
};

function scoreColumns(tallies, now) {
  const { score, factors } = trustScoreOf(tallies);
  return { score, factors: JSON.stringify(factors), computedAt: now };
}

export const openTrustRecord = ({ db, now }, driverId) =>
  insertRow(db, 'trustScores', { driverId, ...scoreColumns(NO_TALLIES, now) });

export const readTrustRecord = ({ db }, driverId) =>
  db.selectFrom('trustScores').selectAll().where('driverId', '=', driverId).executeTakeFirst();

/** Applies `changesTo(record)` to a locked driver's tallies, and scores them again. */
export async function updateTrustRecord(unit, driverId, changesTo) {
  const record = await readTrustRecord(unit, driverId);
  const changes = changesTo(record);
  await unit.db
    .updateTable('trustScores')
    .set({ ...changes, ...scoreColumns({ ...record, ...changes }, unit.now) })
    .where('driverId', '=', driverId)
    .execute();
}

export async function showMyTrustScore(unit) {
  const { user, now } = unit;
  const record = await readTrustRecord(unit, user.id);
  const lapsedTypeCount = lapsedTypes(await documentsOf(unit, user.id), now).length;
  return {
    driverId: user.id,
    baseline: BASELINE_SCORE,
    ...trustScoreOf({ ...record, lapsedTypeCount }),
    computedAt: record.computedAt,
  };
}
