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

const SCORE = ['score', 'computedAt'];
const COLUMNS = [...TALLIES, ...SCORE, 'tagTotals'];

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

/** The same for a caller that has read the `TALLIES` already. Gives what changed. */
export async function addToTally(unit, tallies, name) {
  const counted = { ...pick(tallies, TALLIES), [name]: tallies[name] + 1 };
  const changes = { ...counted, ...scoreColumns(counted, unit.now) };
  await updateTallies(unit, { ...changes, driverId: tallies.driverId });
  return changes;
}

const selectTallies = prepared((db, { ids }) =>
  db
    .selectFrom('trustScores')
    .select(['driverId', ...TALLIES])
    .where(isAnyOf('driverId', ids)),
);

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
  const changed = (await selectTallies(unit, { ids })).flatMap(({ driverId, ...tallies }) => {
    const lapsedTypeCount = counts.get(driverId);
    if (lapsedTypeCount === tallies.lapsedTypeCount) return [];
    return {
      driverId,
      lapsedTypeCount,
      ...scoreColumns({ ...tallies, lapsedTypeCount }, unit.now),
    };
  });
  if (changed.length) await updateLapsed(unit, { ids, rows: JSON.stringify(changed) });
}
