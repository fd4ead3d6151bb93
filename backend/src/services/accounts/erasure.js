import { sql } from 'kysely';
import { blanksFor } from '../../presenters/rideFields.js';
import { presentUser } from '../../presenters/users.js';
import { problem } from '../../errors.js';
import { exists } from '../../database/rows.js';
import { eraseOperatorReasons } from '../work/audit.js';
import { eraseChecks } from '../verification/checkQueue.js';
import { documentsOf } from '../cover/papers.js';
import { changeStatus } from '../verification/documentEvents.js';
import { refreshAfterChanges } from '../driving/coverChanges.js';
import { removeFiles } from '../work/files.js';
import { closeFleetsOf } from '../fleets/operators.js';
import { hasRideInProgress } from '../rides/liveRides.js';
import { removeMentionsOf } from '../notices/notifications.js';
import { withdrawPortrait } from '../verification/portrait.js';
import { openSafetyReportsOn } from '../staff/reports.js';
import { endSessions } from '../work/sessions.js';
import { auditUser, lockUser, updateUser } from '../work/users.js';

const OWN_ROWS = [
  ['savedPlaces', 'userId'],
  ['notifications', 'userId'],
  ['outbox', 'userId'],
  ['requestKeys', 'caller'],
  ['deletionRequests', 'userId'],
  ['driverMarks', 'passengerId'],
  ['driverMarks', 'driverId'],
  ['passengerBlocks', 'passengerId'],
  ['passengerBlocks', 'driverId'],
  ['standings', 'driverId'],
  ['reminderTimes', 'ownerId'],
  ['rideOffers', 'driverId'],
  ['fleetMembers', 'driverId'],
];

const blank = (db, table, column, id, changes) =>
  db.updateTable(table).set(changes).where(column, '=', id).execute();

async function eraseWallet(unit, user) {
  const documents = await documentsOf(unit, user.id);
  for (const document of documents) {
    const blanks = {
      issuer: null,
      numberMasked: null,
      fileKeys: [],
      archivedAt: document.archivedAt ?? unit.now,
    };
    await changeStatus(unit, document, 'archived', 'erased with the account', blanks);
  }
  await refreshAfterChanges(unit, [user], documents);
}

async function eraseIdentity(unit, userId) {
  await blank(unit.db, 'verifications', 'userId', userId, {
    sealedFields: null,
    nameHashes: null,
    idImageKey: null,
    selfieKey: null,
  });
  await eraseChecks(unit, userId);
  await withdrawPortrait(unit, userId);
}

// A fleet car's plate is part of the record of other drivers' rides in it.
async function eraseVehicles({ db, now }, userId) {
  await blank(db, 'vehicles', 'ownerId', userId, { retiredAt: now });
  await sql`
    with blanked as (
      update vehicles set plate = null
      where owner_id = ${userId} and (fleet_id is null or not exists (
        select from rides where vehicle_id = vehicles.id and driver_id <> ${userId}))
      returning id)
    delete from plate_holds where vehicle_id in (select id from blanked)`.execute(db);
}

// Either side's words can name the person, so all the free text of their rides goes.
async function eraseRides({ db }, userId) {
  for (const role of ['passenger', 'driver']) {
    const blanks = blanksFor(role);
    await db
      .updateTable('rides')
      .set(blanks)
      .where(`${role}Id`, '=', userId)
      // Most of a busy driver's rides hold nothing to remove.
      .where((eb) => eb.or(Object.keys(blanks).map((name) => eb(name, 'is not', null))))
      .execute();
  }
  await sql`
    with theirs as (select id from rides where ${userId} in (passenger_id, driver_id)),
    reports as (update ride_reports set text = null where ride_id in (select id from theirs))
    delete from ride_messages where ride_id in (select id from theirs)`.execute(db);
}

async function eraseMentions(unit, { id, contact }) {
  const { db, vault } = unit;
  await removeMentionsOf(unit, id);
  await eraseOperatorReasons(unit, id);
  await db.deleteFrom('fleetMembers').where('contact', '=', contact).execute();
  await db.deleteFrom('signInCodes').where('contactHash', '=', vault.hash(contact)).execute();
}

export async function eraseUser(unit, { id, reason }) {
  const { db } = unit;
  const user = await lockUser(unit, id);
  if (user.erasedAt) throw problem('no_change', { message: 'This account is already erased.' });
  if (user.status !== 'deletion_requested') throw problem('deletion_not_requested');
  if (await hasRideInProgress(unit, id)) throw problem('ride_under_way');
  if (await exists(openSafetyReportsOn(unit, id))) throw problem('open_safety_report');

  await closeFleetsOf(unit, id);
  await eraseMentions(unit, user);
  await eraseWallet(unit, user);
  await eraseIdentity(unit, id);
  await eraseVehicles(unit, id);
  await eraseRides(unit, id);
  await endSessions(unit, 'userId', id);
  for (const [table, column] of OWN_ROWS)
    await db.deleteFrom(table).where(column, '=', id).execute();

  const erased = await updateUser(unit, user, {
    contact: null,
    displayName: null,
    publicName: null,
    countryCode: null,
    timeZone: 'UTC',
    staffRole: 'none',
    erasedAt: unit.now,
  });
  await auditUser(unit, user, {
    action: 'erasure',
    reason,
    before: { erased: false },
    after: { erased: true },
  });

  // Before the commit: after a crash here the request is still open, and no file is forgotten.
  await removeFiles(unit, 'ownerId', '=', id);
  return presentUser(erased);
}
