import { sql } from 'kysely';
import { trustScoreOf } from '#common/trustScore.js';
import { prepared } from '../../database/prepared.js';
import { insertRow, isAnyOf, pick } from '../../database/rows.js';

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

/** The columns that `changeTallies` must be given. */
export const TRUST_COLUMNS = [...TALLIES, 'tagTotals'];

const COLUMNS = [...TRUST_COLUMNS, 'score', 'computedAt'];

const selectRecords = prepared((db, { ids }) =>
  db
    .selectFrom('trustScores')
    .select(['driverId', ...COLUMNS])
    .where(isAnyOf('driverId', ids)),
);

export const readTrustRecord = async (unit, driverId) =>
  (await selectRecords(unit, { ids: [driverId] }))[0];

const updateRecord = prepared((db, record) =>
  db
    .updateTable('trustScores')
    .set(pick(record, [...COLUMNS, 'factors']))
    .where('driverId', '=', record.driverId),
);

/** Changes a locked driver's tallies, as just read, and scores them again. Gives the new values. */
export async function changeTallies(unit, stored, changes) {
  const tallies = { ...pick(stored, TRUST_COLUMNS), ...changes };
  const record = { ...tallies, ...scoreColumns(tallies, unit.now) };
  await updateRecord(unit, { ...record, driverId: stored.driverId });
  return record;
}

const updateLapsed = prepared(
  (db, { ids, rows }) => sql`
    update trust_scores set lapsed_type_count = "lapsedTypeCount", score = given.score,
      factors = given.factors::jsonb, computed_at = "computedAt"
    from json_to_recordset(${rows}::text::json) as given (
      "driverId" uuid, "lapsedTypeCount" integer, score integer, factors text, "computedAt" timestamptz)
    where driver_id = "driverId" and driver_id = any(${ids}::uuid[])`,
);

/** Takes each locked driver's number of lapsed types, by id, and scores again where it changed. */
export async function saveLapsedCounts(unit, counts) {
  const ids = [...counts.keys()];
  const changed = (await selectRecords(unit, { ids }))
    .filter(({ driverId, lapsedTypeCount }) => lapsedTypeCount !== counts.get(driverId))
    .map((stored) => ({ ...stored, lapsedTypeCount: counts.get(stored.driverId) }))
    .map((record) => ({ ...record, ...scoreColumns(record, unit.now) }));
  if (changed.length) await updateLapsed(unit, { ids, rows: JSON.stringify(changed) });
}
