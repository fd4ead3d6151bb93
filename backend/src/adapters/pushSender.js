import { sql } from 'kysely';
import { prepared } from '../database/prepared.js';

// The lock skips a device that is signing out, which would otherwise fail the whole insert.
const queuePush = prepared(
  (db, { userId, title, body, data, now }) => sql`
    insert into push_queue (device_id, title, body, data, created_at)
    select id, ${title}, ${body}, ${data}::jsonb, ${now}::timestamptz
    from devices where user_id = ${userId} for key share`,
);

/** Queues a push for each device that the user is signed in on. */
export const createQueuedPushSender = (database, clock) => ({
  async send(userId, title, body, data = {}) {
    await queuePush(database, { userId, title, body, data, now: clock.now() });
  },
});
