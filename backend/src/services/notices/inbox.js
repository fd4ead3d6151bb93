import { sql } from 'kysely';
import { readPage } from '../../database/paging.js';
import { ownRows, pick } from '../../database/rows.js';
import { preparedWithCaller } from '../work/sessions.js';

const FIELDS = ['id', 'kind', 'title', 'body', 'data', 'readAt', 'createdAt'];

// Few enough that one statement never nears the database's time limit.
const CLEARED_AT_ONCE = 5000;

export const presentNotification = (notification) => pick(notification, FIELDS);

/** A notice is read once its user's marker has passed it. Only old rows have their own `read_at`. */
export const inboxOf = (unit) =>
  ownRows(unit, 'notifications', 'userId')
    .select(['seq', ...FIELDS.filter((name) => name !== 'readAt')])
    .select(
      sql`coalesce(read_at, (
        select inbox_read_at from users where id = user_id and inbox_read_seq >= notifications.seq
      ))`.as('readAt'),
    );

export const listNotifications = async (unit, page) =>
  (await readPage(inboxOf(unit), page)).map(presentNotification);

const selectUnread = preparedWithCaller(
  (db, { id }) => sql`
    select count(*) from notifications
    where user_id = ${id} and seq > (select inbox_read_seq from users where id = ${id})`,
);

export const countUnread = async (unit) =>
  pick((await selectUnread(unit, { id: unit.user.id }))[0], ['count']);

export async function markInboxRead({ db, user, now }) {
  await sql`
    update users set inbox_read_seq = latest.seq, inbox_read_at = ${now}
    from (select seq from notifications where user_id = ${user.id} order by seq desc limit 1) latest
    where id = ${user.id} and inbox_read_seq < latest.seq`.execute(db);
}

export async function clearExpiredNotices({ db, clock, stopping }) {
  while (!stopping?.aborted) {
    const { numAffectedRows } = await sql`
      delete from notifications where id = any(array(
        select id from notifications where expires_at <= ${clock.now()}
        limit ${CLEARED_AT_ONCE} for update skip locked))`.execute(db);
    if (numAffectedRows < CLEARED_AT_ONCE) return;
  }
}
