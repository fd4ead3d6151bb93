import { sql } from 'kysely';
import { prepared } from '../database/prepared.js';

// The lock skips a device that is signing out, which would otherwise fail the whole insert.
const insertPushes = prepared(
  (db, { pushes, now }) => sql`
    insert into outbox (device_id, title, body, data, urgent, created_at)
    select device.id, title, body, data, urgent is true, ${now}::timestamptz
    from json_to_recordset(${pushes}) as push (
        "userId" uuid, title text, body text, data jsonb, urgent boolean),
      lateral (select id from devices where user_id = "userId" for key share) device`,
);

/**
 * Queues a push for each device that its user is signed in on. `sendAll` does so in a unit's
 * transaction, so that no crash can lose it. Tests and the demo watch through `onPush`.
 */
export function createPushSender(database, clock, onPush) {
  async function sendAll(unit, pushes) {
    await insertPushes(unit, { pushes: JSON.stringify(pushes), now: clock.now() });
    if (onPush) for (const push of pushes) unit.afterCommit?.(() => onPush(push));
  }
  const send = (userId, title, body) => sendAll(database, [{ userId, title, body, data: {} }]);
  return { send, sendAll };
}
