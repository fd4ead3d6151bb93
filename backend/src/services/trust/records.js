import { lapsedTypes } from '#common/cover.js';
import { BASELINE_SCORE, trustScoreOf } from '#common/trustScore.js';
import { prepared } from '../../database/prepared.js';
import { insertRow, pick } from '../../database/rows.js';
import { documentsOf } from '../documents/records.js';

const NO_TALLIES = {
  ridesAccepted: 0,
  ridesCompleted: 0,
  cancellations: 0,
  ratingCount: 0,
  ratingSum: 0,
  lapsedTypeCount: 0,
};

export const TALLIES = Object.keys(NO_TALLIES);

function scoreColumns(tallies, now) {
  const { score, factors } = trustScoreOf(tallies);
  return { score, factors: JSON.stringify(factors), computedAt: now };
}

export const openTrustRecord = ({ db, now }, driverId) =>
  insertRow(db, 'trustScores', { driverId, ...scoreColumns(NO_TALLIES, now) });

const SCORE = ['score', 'computedAt'];
const COLUMNS = [...TALLIES, ...SCORE, 'tagTotals', 'recheckAt', 'remindAt'];

const selectRecord = prepared((db, { driverId }) =>
  db.selectFrom('trustScores').select(COLUMNS).where('driverId', '=', driverId),
);

const updaterOf = (columns) =>
  prepared((db, record) =>
    db
      .updateTable('trustScores')
      .set(pick(record, [...columns, 'factors']))
      .where('driverId', '=', record.driverId),
  );

const updateRecord = updaterOf(COLUMNS);
const updateTallies = updaterOf([...TALLIES, ...SCORE]);

export const readTrustRecord = async (unit, driverId) =>
  (await selectRecord(unit, { driverId }))[0];

/** Applies `changesTo(record)` to a locked driver's tallies, and scores them again. */
export async function updateTrustRecord(unit, driverId, changesTo) {
  const stored = await readTrustRecord(unit, driverId);
  const record = { ...stored, ...changesTo(stored), driverId };
  await updateRecord(unit, { ...record, ...scoreColumns(record, unit.now) });
}

/** The same for a caller that has read the `TALLIES` already, with no wait. Gives what changed. */
export function addToTally(unit, tallies, name) {
  const counted = { ...pick(tallies, TALLIES), [name]: tallies[name] + 1 };
  const changes = { ...counted, ...scoreColumns(counted, unit.now) };
  unit.sendAhead(updateTallies(unit, { ...changes, driverId: tallies.driverId }));
  return changes;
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
