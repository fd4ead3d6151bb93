import { lapsedTypes } from '#common/cover.js';
import { BASELINE_SCORE, trustScoreOf } from '#common/trustScore.js';
import { prepared } from '../../utils/prepared.js';
import { insertRow, pick } from '../../utils/rows.js';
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

const COLUMNS = [
  ...Object.keys(NO_TALLIES),
  'tagTotals',
  'recheckAt',
  'remindAt',
  'score',
  'computedAt',
];

const selectRecord = prepared((db, { driverId }) =>
  db.selectFrom('trustScores').select(COLUMNS).where('driverId', '=', driverId),
);

const updateRecord = prepared((db, record) =>
  db
    .updateTable('trustScores')
    .set(pick(record, [...COLUMNS, 'factors']))
    .where('driverId', '=', record.driverId),
);

export const readTrustRecord = async (unit, driverId) =>
  (await selectRecord(unit, { driverId }))[0];

/** Applies `changesTo(record)` to a locked driver's tallies, scores them again and gives the score. */
export async function updateTrustRecord(unit, driverId, changesTo) {
  const stored = await readTrustRecord(unit, driverId);
  const record = { ...stored, ...changesTo(stored), driverId };
  Object.assign(record, scoreColumns(record, unit.now));
  await updateRecord(unit, record);
  return record.score;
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
