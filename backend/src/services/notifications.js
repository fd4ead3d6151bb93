import { randomUUID } from 'node:crypto';
import { wantsPush } from '#common/notifications.js';
import { readPage } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { countRows, pick } from '../database/rows.js';

const FIELDS = ['id', 'kind', 'title', 'body', 'data', 'readAt', 'createdAt'];

export const presentNotification = (notification) => pick(notification, FIELDS);

const insertNotification = prepared((db, given) =>
  db
    .insertInto('notifications')
    .values(pick(given, [...FIELDS, 'userId', 'aboutUserId']))
    .returning(
      db.selectFrom('users').select('mutedTopics').where('id', '=', given.userId).as('muted'),
    ),
);

/** Keeps a notification in the inbox, then shows it live and pushes it once that is committed. */
export function notify(unit, userId, { kind, title, body, data = {}, aboutUserId }) {
  const shown = { id: randomUUID(), kind, title, body, data, readAt: null, createdAt: unit.now };
  const stored = unit.sendAhead(insertNotification(unit, { ...shown, userId, aboutUserId }));
  unit.afterCommit(async () => {
    unit.live.tell(userId, 'notification', shown);
    const [{ muted }] = await stored;
    if (!wantsPush(muted, kind)) return;
    await unit.pushSender.send(userId, title, body, { ...data, kind, notificationId: shown.id });
  });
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
