import { sql } from 'kysely';
import { prepared } from '../database/prepared.js';

// The lock skips a device that is signing out, which would otherwise fail the whole insert.
const insertPushes = prepared(
  (db, { pushes, now }) => sql`
    insert into push_queue (device_id, title, body, data, created_at)
    select device.id, title, body, data, ${now}::timestamptz
    from json_to_recordset(${pushes}) as push ("userId" uuid, title text, body text, data jsonb),
      lateral (select id from devices where user_id = "userId" for key share) device`,
);

/** Queues a push for each device that its user is signed in on. */
export function createQueuedPushSender(database, clock) {
  async function queueWith(unit, pushes) {
    await insertPushes(unit, { pushes: JSON.stringify(pushes), now: clock.now() });
  }
  return {
    send: (userId, title, body, data = {}) => queueWith(database, [{ userId, title, body, data }]),
    /** The same for many, in a unit's transaction, so that no crash can lose them. */
    queueWith,
  };
}
