import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { later } from '#common/calendar.js';
import { NOTIFICATION_KINDS } from '#common/notifications.js';
import { prepared } from '../../database/prepared.js';
import { isWithin } from '../work/limits.js';
import { presentNotification } from './inbox.js';
import { mailOrText } from './mailAndTexts.js';

const insertNotifications = prepared(
  (db, { notifications, now }) => sql`
    insert into notifications
      (id, user_id, about_user_id, kind, title, body, data, expires_at, created_at)
    select *, ${now}::timestamptz from json_to_recordset(${notifications}) as given (
      id uuid, "userId" uuid, "aboutUserId" uuid, kind text, title text, body text, data jsonb,
      "expiresAt" timestamptz)
    returning user_id, (select muted_topics from users where id = user_id)`,
);

function complete({ now }, notice) {
  const { keptMs, subject, urgent = false } = NOTIFICATION_KINDS[notice.kind];
  const dates = { readAt: null, createdAt: now, expiresAt: later(now, keptMs) };
  return { id: randomUUID(), data: {}, subject, urgent, ...notice, ...dates };
}

async function maySend(unit, { userId, kind }, mutedTopics) {
  const { topic, quietForMs } = NOTIFICATION_KINDS[kind];
  if (mutedTopics.includes(topic)) return false;
  return !quietForMs || isWithin(unit, { what: kind, count: 1, windowMs: quietForMs }, userId);
}

/**
 * Keeps each notice in its user's inbox, and queues its push and any mail or text. An open app is
 * told after the commit. Beside `userId`, `kind`, `title`, `body` and `data`, a notice may have:
 * - aboutUserId: whoever the text names or quotes, so that it can be removed when they leave
 * - subject: words for its mail or text, in place of its kind's. They must name nobody
 * - paper: the `type` and `expiryDate` that its mail or text may give
 */
export async function notifyAll(unit, notices) {
  if (!notices.length) return;
  const { now, live, pushSender } = unit;
  const notifications = notices.map((notice) => complete(unit, notice));
  const readers = await insertNotifications(unit, {
    notifications: JSON.stringify(notifications),
    now,
  });
  const muted = new Map(readers.map(({ userId, mutedTopics }) => [userId, mutedTopics]));

  const outgoing = [];
  for (const one of notifications) {
    unit.afterCommit(() => live.tell(one.userId, 'notification', presentNotification(one)));
    if (await maySend(unit, one, muted.get(one.userId))) outgoing.push(one);
  }
  const pushes = outgoing.map(({ id, userId, kind, title, body, data, urgent }) => ({
    userId,
    title,
    body,
    urgent,
    data: { ...data, kind, notificationId: id },
  }));
  await pushSender.sendAll(unit, pushes);
  await mailOrText(unit, outgoing);
}

export const notify = (unit, userId, notice) => notifyAll(unit, [{ ...notice, userId }]);

// Rewriting a notice takes many times longer than deleting it.
const MOST_MENTIONS_REWRITTEN = 1000;

/** Takes a person's name and words out of everyone's inbox, and out of what waits to be sent. */
export async function removeMentionsOf({ db }, userId) {
  await sql`
    delete from outbox where ${userId} = (
      select about_user_id from notifications where id = (outbox.data ->> 'notificationId')::uuid)
  `.execute(db);
  await sql`
    delete from notifications where about_user_id = ${userId} and seq <= (
      select seq from notifications where about_user_id = ${userId}
      order by seq desc offset ${MOST_MENTIONS_REWRITTEN} limit 1)`.execute(db);
  await db
    .updateTable('notifications')
    .set({ title: 'Details removed', body: 'The other person has closed their account.' })
    .where('aboutUserId', '=', userId)
    .execute();
}
