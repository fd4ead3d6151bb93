import { wantsPush } from '#common/notifications.js';
import { readPage } from '../utils/paging.js';
import { prepared } from '../utils/prepared.js';
import { countRows, pick } from '../utils/rows.js';

export const presentNotification = (notification) =>
  pick(notification, ['id', 'kind', 'title', 'body', 'data', 'readAt', 'createdAt']);

const insertNotification = prepared(
  (db, { userId, aboutUserId, kind, title, body, data, createdAt }) =>
    db
      .insertInto('notifications')
      .values({ userId, aboutUserId, kind, title, body, data, createdAt })
      .returning('id')
      .returning(db.selectFrom('users').select('mutedTopics').where('id', '=', userId).as('muted')),
);

/** Keeps a notification in the inbox, then shows it live and pushes it once that is committed. */
export async function notify(unit, userId, { kind, title, body, data = {}, aboutUserId }) {
  const content = { kind, title, body, data, readAt: null, createdAt: unit.now };
  const [{ id, muted }] = await insertNotification(unit, { ...content, userId, aboutUserId });

  unit.afterCommit(() => unit.live.tell(userId, 'notification', { id, ...content }));
  if (wantsPush(muted, kind)) {
    unit.afterCommit(() =>
      unit.pushSender.send(userId, title, body, { ...data, kind, notificationId: id }),
    );
  }
}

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
