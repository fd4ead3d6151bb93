import { sql } from 'kysely';
import { endOfDate, startOfDate } from '#common/calendar.js';
import { prepared } from '../../database/prepared.js';
import { isAnyOf } from '../../database/rows.js';
import { auditUser } from '../work/users.js';
import { openSubmission, verifiedNamesOf } from '../cover/identities.js';

const RIDES_AT_ONCE = 250;
const MOST_RECORDS_KEPT = 100_000;

// Where a comma marks decimals, a spreadsheet expects semicolons between cells.
const DIALECTS = {
  comma: { delimiter: ',', decimalMark: '.', needsQuotes: /["\r\n\t;,]/ },
  semicolon: { delimiter: ';', decimalMark: ',', needsQuotes: /["\r\n\t;]/ },
};

// A spreadsheet would run a cell that starts with one of these as a formula.
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

// A month has millions of cells. With csv-stringify, its export held the main thread 20% to 50% longer.
function asCell(value, { needsQuotes }) {
  if (!value) return '';
  const text = FORMULA.test(value) ? `'${value}` : value;
  return needsQuotes.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

// A spreadsheet reads this form as a time, which it does not do with a "T" or a zone.
const utcText = (column) =>
  sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD HH24:MI:SS')`.as(column);

const RIDE_TIMES = sql.join(['createdAt', 'acceptedAt', 'startedAt', 'endedAt'].map(utcText));

function coverStateOf({ documentIds, acceptedAt }) {
  if (documentIds) return 'recorded';
  return acceptedAt ? 'not recorded' : 'never accepted';
}

const ofIdentity = (field) => (ride, known) => known.get(ride.identityId)?.[field];

const RIDE_COLUMNS = {
  ride_id: (ride) => ride.id,
  requested_at_utc: (ride) => ride.createdAt,
  accepted_at_utc: (ride) => ride.acceptedAt,
  started_at_utc: (ride) => ride.startedAt,
  ended_at_utc: (ride) => ride.endedAt,
  status: (ride) => ride.status,
  driver_id: (ride) => ride.driverId,
  verified_name: ofIdentity('legalName'),
  plate: (ride) => ride.plate,
  pickup: (ride) => ride.pickup,
  dropoff: (ride) => ride.dropoff,
  fare: (ride, known, { decimalMark }) => ride.fareEstimate.replace('.', decimalMark),
  currency: (ride) => ride.currency,
  cover: coverStateOf,
  identity_id: ofIdentity('id'),
  identity_approved_at_utc: ofIdentity('approvedAt'),
  identity_revoked_at_utc: ofIdentity('revokedAt'),
};

const PASSENGER_COLUMNS = {
  passenger_id: (ride) => ride.passengerId,
  passenger_name: (ride, known) => known.get(ride.passengerId) ?? ride.passengerName,
};

const DOCUMENT_COLUMNS = {
  type: 'type',
  id: 'id',
  number: 'numberMasked',
  expiry: 'expiryDate',
  approved_at_utc: 'approvedAt',
  revoked_at_utc: 'revokedAt',
};

/** A set of columns for each of `count` papers in the ride's list `field`. */
const paperColumns = (prefix, field, count) =>
  [...Array(count).keys()].flatMap((slot) =>
    Object.entries(DOCUMENT_COLUMNS).map(([name, source]) => [
      `${prefix}_${slot + 1}_${name}`,
      (ride, known) => known.get(ride[field]?.[slot])?.[source],
    ]),
  );

// A ride with no record of its cover names the identity that had been approved by then.
const selectRides = prepared(
  (db, { exactTime, seq, end }) => sql`
  select ride.id, ride.seq, ride.created_at::text as exact_time, ride.status,
    ride.driver_id, fare_estimate, currency, passenger_id,
    (select display_name from users where id = passenger_id) as passenger_name,
    pickup ->> 'addressText' as pickup, dropoff ->> 'addressText' as dropoff,
    (select plate from vehicles where id = ride.vehicle_id
      and (select erased_at from users where id = ride.driver_id) is null) as plate,
    coalesce(cover.identity_id, (
      select id from verifications where user_id = ride.driver_id and approved_at <= ride.created_at
      order by seq desc limit 1)) as identity_id,
    to_json(cover.document_ids) as document_ids, ${RIDE_TIMES},
    (select to_json(document_ids) from ride_covers where ride_id = ride.id and at_start) as start_document_ids
  from (
    select * from rides
    where (created_at, seq) > (${exactTime}::text::timestamptz, ${seq}) and created_at < ${end}
    order by created_at, seq limit ${sql.lit(RIDES_AT_ONCE)}) ride
  left join lateral (
    select * from ride_covers where ride_id = ride.id and not at_start offset 0) cover on true,
  lateral (
    select min(created_at) filter (where status = 'accepted') as accepted_at,
      min(created_at) filter (where status = 'in_progress') as started_at,
      min(created_at) filter (where status in ('completed', 'cancelled', 'declined')) as ended_at
    from ride_events where ride_id = ride.id) times
  order by ride.created_at, ride.seq`,
);

/** Documents or submissions, with these columns and the times of approval and revocation. */
const readApproved = ({ db }, table, columns, ids) =>
  db
    .selectFrom(table)
    .select(['id', ...columns, utcText('approvedAt'), utcText('revokedAt')])
    .where(isAnyOf('id', ids))
    .execute();

/** Reads into `known` those records of these rides that it lacks. Most were on earlier rides too. */
async function learnRecords(unit, rides, known) {
  if (known.size > MOST_RECORDS_KEPT) known.clear();
  const newIdsIn = (...fields) =>
    fields
      .flatMap((field) => rides.flatMap((ride) => ride[field]))
      .filter((id) => id && !known.has(id));
  const paperIds = newIdsIn('documentIds', 'startDocumentIds');
  const shown = ['type', 'numberMasked', 'expiryDate'];
  const papers = await readApproved(unit, 'documents', shown, paperIds);
  for (const paper of papers) known.set(paper.id, paper);

  const identityIds = newIdsIn('identityId');
  const identities = await readApproved(unit, 'verifications', ['sealedFields'], identityIds);
  for (const row of identities) known.set(row.id, openSubmission(unit, row));

  const passengerIds = newIdsIn('passengerId');
  const names = await verifiedNamesOf(unit, passengerIds);
  for (const id of passengerIds) known.set(id, names.get(id));
}

/** Holds one batch of rides at a time, and no connection while the reader catches up. */
async function* linesOf(unit, start, end, columns, dialect) {
  const lineOf = (cells) => `${cells.join(dialect.delimiter)}\r\n`;
  const known = new Map();
  const cellsOf = (ride) =>
    columns.map(([, valueOf]) => asCell(valueOf(ride, known, dialect), dialect));
  // The first character tells a spreadsheet that the file is in UTF-8.
  yield `\ufeff${lineOf(columns.map(([name]) => name))}`;
  for (let last = { exactTime: start.toISOString(), seq: 0 }; last;) {
    const rows = await selectRides(unit, { ...last, end });
    await learnRecords(unit, rows, known);
    yield rows.map(cellsOf).map(lineOf).join('');
    last = rows[RIDES_AT_ONCE - 1];
  }
}

async function mostPapers({ db }, atStart) {
  const { most } = await db
    .selectFrom('rideCovers')
    .select(sql`max(cardinality(document_ids))`.as('most'))
    .where('atStart', '=', atStart)
    .executeTakeFirst();
  return most ?? 0;
}

/** The rides requested between two dates in the caller's zone, oldest first, as pieces of CSV. */
export async function exportRideRecords(unit, { from, to, separator = 'comma' }) {
  const { user, settings } = unit;
  await auditUser(unit, user, { action: 'ride_records_export', after: { from, to } });
  const paperCount = Math.max(await mostPapers(unit, false), settings.requiredDocuments.length);
  const columns = [
    ...Object.entries(RIDE_COLUMNS),
    ...paperColumns('document', 'documentIds', paperCount),
    ...Object.entries(PASSENGER_COLUMNS),
    ...paperColumns('start_document', 'startDocumentIds', await mostPapers(unit, true)),
  ];
  const [start, end] = [startOfDate(from, user.timeZone), endOfDate(to, user.timeZone)];
  return linesOf(unit, start, end, columns, DIALECTS[separator]);
}
