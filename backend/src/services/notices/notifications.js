import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { NOTIFICATION_KINDS } from '#common/notifications.js';
import { readPage } from '../../database/paging.js';
import { prepared } from '../../database/prepared.js';
import { countRows, pick } from '../../database/rows.js';

const FIELDS = ['id', 'kind', 'title', 'body', 'data', 'readAt', 'createdAt'];

export const presentNotification = (notification) => pick(notification, FIELDS);

const insertNotifications = prepared(
  (db, { notifications, now }) => sql`
    insert into notifications (id, user_id, about_user_id, kind, title, body, data, created_at)
    select *, ${now}::timestamptz from json_to_recordset(${notifications}) as given (
      id uuid, "userId" uuid, "aboutUserId" uuid, kind text, title text, body text, data jsonb)
    returning user_id, (select muted_topics from users where id = user_id)`,
);

/** Keeps each in its user's inbox and queues its push. An open app is told after the commit. */
export async function notifyAll(unit, notices) {
  if (!notices.length) return;
  const { now, live } = unit;
  const notifications = notices.map((notice) => ({
    id: randomUUID(),
    data: {},
    ...notice,
    readAt: null,
    createdAt: now,
  }));
  const readers = await insertNotifications(unit, {
    notifications: JSON.stringify(notifications),
    now,
  });
  const muted = new Map(readers.map(({ userId, mutedTopics }) => [userId, mutedTopics]));

  for (const one of notifications) {
    unit.afterCommit(() => live.tell(one.userId, 'notification', presentNotification(one)));
  }
  const pushes = notifications
    .filter(({ userId, kind }) => !muted.get(userId).includes(NOTIFICATION_KINDS[kind].topic))
    .map(({ id, userId, kind, title, body, data }) => ({
      userId,
      title,
      body,
      data: { ...data, kind, notificationId: id },
    }));
  await unit.pushSender.sendAll(unit, pushes);
}

/** `aboutUserId` is whoever the text names or quotes, so that it can be removed when they leave. */
export const notify = (unit, userId, notice) => notifyAll(unit, [{ ...notice, userId }]);

/** Takes a person's name and words out of everyone's inbox, and out of the pushes still queued. */
export const removeMentionsOf = ({ db }, userId) =>
  sql`
    with mentions as (
      update notifications
      set title = 'Details removed', body = 'The other person has closed their account.'
      where about_user_id = ${userId} returning id)
    delete from push_queue where (data ->> 'notificationId')::uuid in (select id from mentions)
  `.execute(db);

const inbox = ({ db, user }) => db.selectFrom('notifications').where('userId', '=', user.id);

export const listNotifications = async (unit, page) =>
  (await readPage(inbox(unit).selectAll(), page)).map(presentNotification);

export const countUnread = async (unit) => ({
  count: await countRows(inbox(unit).where('readAt', 'is', null)),
});

export async function markInboxRead({ db, user, now }) {
  await db
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', user.id)
    .where('readAt', 'is', null)
    .execute();
}
