import { sql } from 'kysely';
import { presentUser } from '../../presenters/users.js';
import { problem } from '../../errors.js';
import { changeStatus, documentsOf } from '../documents/records.js';
import { removeFiles } from '../files.js';
import { closeFleetsOf } from '../fleets/members.js';
import { hasRideInProgress } from '../rides/records.js';
import { endSessions } from '../accounts/sessions.js';
import { auditUser, lockUser, updateUser } from '../accounts/users.js';

const OWN_ROWS = [
  ['savedPlaces', 'userId'],
  ['notifications', 'userId'],
  ['storedReplies', 'userId'],
  ['deletionRequests', 'userId'],
  ['driverMarks', 'passengerId'],
  ['driverMarks', 'driverId'],
  ['rideOffers', 'driverId'],
  ['fleetMembers', 'driverId'],
];

const blank = (db, table, column, id, changes) =>
  db.updateTable(table).set(changes).where(column, '=', id).execute();

async function eraseWallet(unit, userId) {
  const { db, now } = unit;
  for (const document of await documentsOf(unit, userId)) {
    const blanks = {
      issuer: null,
      numberMasked: null,
      fileKeys: [],
      archivedAt: document.archivedAt ?? now,
    };
    await changeStatus(unit, document, 'archived', 'erased with the account', blanks);
  }
  await blank(db, 'verifications', 'userId', userId, {
    sealedFields: null,
    idImageKey: null,
    selfieKey: null,
  });
  await blank(db, 'vehicles', 'ownerId', userId, { plate: null, retiredAt: now });
}

// Either side's words can name the person, so all the free text of their rides goes.
async function eraseRides({ db }, userId) {
  const words = { note: null, endNote: null, ratingComment: null };
  await blank(db, 'rides', 'passengerId', userId, { ...words, pickup: null, dropoff: null });
  await blank(db, 'rides', 'driverId', userId, words);
  await sql`
    with theirs as (select id from rides where ${userId} in (passenger_id, driver_id)),
    replies as (
      delete from stored_replies
      where (reply::jsonb ->> 'rideId')::uuid in (select id from theirs))
    delete from ride_messages where ride_id in (select id from theirs)`.execute(db);
}

// A plate of theirs is also quoted to passengers of drivers who borrowed the vehicle.
async function eraseMentions({ db, vault }, { id, contact }) {
  await sql`
    with plated as (
      select n.id from vehicles v
      join rides r on r.vehicle_id = v.id
      join notifications n on n.user_id = r.passenger_id and n.data ->> 'rideId' = r.id::text
      where v.owner_id = ${id} and strpos(n.body, v.plate) > 0),
    mentions as (
      update notifications
      set title = 'Details removed', body = 'The other person''s account was deleted.'
      where about_user_id = ${id} or id = any(array(select id from plated)) returning id)
    delete from push_queue where (data ->> 'notificationId')::uuid in (select id from mentions)`.execute(
    db,
  );
  await sql`
    delete from stored_replies
    where strpos(reply, ${id}) > 0 or strpos(reply, ${JSON.stringify(contact)}) > 0`.execute(db);
  await db.deleteFrom('fleetMembers').where('contact', '=', contact).execute();
  await db.deleteFrom('signInCodes').where('contactHash', '=', vault.hash(contact)).execute();
}

export async function eraseUser(unit, { id, reason }) {
  const { db } = unit;
  const user = await lockUser(unit, id);
  if (user.erasedAt) throw problem('no_change', { message: 'This account is already erased.' });
  if (user.status !== 'deletion_requested') throw problem('deletion_not_requested');
  if (await hasRideInProgress(unit, id)) throw problem('ride_under_way');

  await closeFleetsOf(unit, id);
  await eraseMentions(unit, user);
  await eraseWallet(unit, id);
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
