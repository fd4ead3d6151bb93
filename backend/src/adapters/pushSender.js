import { sql } from 'kysely';

/** Queues a push for each device that the user is signed in on, and is not just leaving. */
export const createQueuedPushSender = (db, clock) => ({
  async send(userId, title, body, data = {}) {
    await sql`
      insert into push_queue (device_id, title, body, data, created_at)
      select id, ${title}, ${body}, ${JSON.stringify(data)}::jsonb, ${clock.now()}::timestamptz
      from devices where user_id = ${userId} for key share`.execute(db);
  },
});
