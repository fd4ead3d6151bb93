import { sql } from 'kysely';
import { nextTurningPoint } from '#common/compliance.js';
import { coverIn } from '#common/wallet.js';
import { prepared } from '../../database/prepared.js';
import { pick } from '../../database/rows.js';
import { papersCovering } from '../../presenters/drivers.js';

/**
 * A driver's "standing" is their stored cover in the vehicle that they are using, which searches and
 * rides read in place of the wallet. Gives that row of `standings`, with the types that are `missing`.
 */
export function standingOf(driver, wallet, vehicle) {
  const { runs, limit, missing } = coverIn(wallet, vehicle);
  const brief = (type) => [type, runs[type].map((document) => pick(document, ['id', 'endsAt']))];
  return {
    driverId: driver.id,
    vehicleId: vehicle?.id,
    coveredUntil: limit?.endsAt,
    runs: Object.fromEntries(wallet.requiredTypes.map(brief)),
    recheckAt: nextTurningPoint({ ...wallet, vehicles: wallet.vehicles.concat(vehicle ?? []) }),
    missing,
  };
}

const upsertStandings = prepared(
  (db, { rows, requiredTypes }) => sql`
    insert into standings (driver_id, vehicle_id, covered_until, runs, recheck_at, required_types)
    select *, ${requiredTypes}::text[] from json_to_recordset(${rows}::text::json) as given (
      "driverId" uuid, "vehicleId" uuid, "coveredUntil" timestamptz, runs json, "recheckAt" timestamptz)
    on conflict (driver_id) do update set vehicle_id = excluded.vehicle_id,
      covered_until = excluded.covered_until, runs = excluded.runs, recheck_at = excluded.recheck_at,
      required_types = excluded.required_types`,
);

export const saveStandings = (unit, standings) =>
  upsertStandings(unit, {
    rows: JSON.stringify(standings),
    requiredTypes: unit.settings.requiredDocuments,
  });

const upsertReminderTimes = prepared(
  (db, { rows }) => sql`
    insert into reminder_times (owner_id, due_at)
    select * from json_to_recordset(${rows}::text::json) as given ("ownerId" uuid, "dueAt" timestamptz)
    on conflict (owner_id) do update set due_at = excluded.due_at`,
);

/** Takes `{ownerId, dueAt}` for each wallet. With no `dueAt`, it has nothing left to remind of. */
export const saveReminderTimes = (unit, times) =>
  upsertReminderTimes(unit, { rows: JSON.stringify(times) });

/** For a query that joins `standings`: what presentChecks and recordCover read. */
export const coverColumns = (now) => [
  sql`coalesce(standings.covered_until > ${now}, false)`.as('covered'),
  'standings.runs as coverRuns',
  sql`${now}::timestamptz`.as('coverJudgedAt'),
];

const insertRideCover = prepared(
  (db, { rideId, driverId, documentIds, atStart }) => sql`
    insert into ride_covers (ride_id, identity_id, document_ids, at_start)
    select ${rideId}, identity_id, ${documentIds}, ${atStart} from users where id = ${driverId}`,
);

/** For a query from `rides`: what recordCover reads besides `coverColumns`. */
export const ACCEPTED_PAPERS = sql`(
  select document_ids from ride_covers where ride_id = rides.id and not at_start)`.as(
  'acceptedPaperIds',
);

/**
 * Keeps, for good, which identity and papers cover a ride that is being accepted. For one that is
 * being started, it keeps any papers that have taken over since.
 */
export async function recordCover(unit, ride) {
  const documentIds = papersCovering(ride)
    .map(([, paper]) => paper.id)
    .filter((id) => !ride.acceptedPaperIds?.includes(id));
  if (!documentIds.length) return;
  const atStart = ride.status !== 'requested';
  await insertRideCover(unit, { rideId: ride.id, driverId: ride.driverId, documentIds, atStart });
}
