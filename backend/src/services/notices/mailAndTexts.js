import { sql } from 'kysely';
import { later, spellDate } from '#common/calendar.js';
import { isEmail } from '#common/contact.js';
import { DOCUMENT_TYPES } from '#common/documents.js';
import { DAY_MS, MINUTE_MS, SECOND_MS, TEXTED_NOTICES } from '#common/limits.js';
import { SERVICE_NAME } from '#common/notifications.js';
import { isWithin } from '../work/limits.js';

// A server that is killed loses what it was sending, so it takes few at a time.
const SENT_AT_ONCE = 4;
const RETRY_MS = { least: 2 * SECOND_MS, most: 5 * MINUTE_MS, shareOfWait: 0.1 };

const isSetUp = ({ smtpUrl, smsUrl }, channel) => Boolean(channel === 'mail' ? smtpUrl : smsUrl);

// A contact can be shared or passed on, so this gives no reason, name, plate or address.
function wordsOf({ publicUrl }, { subject, paper }) {
  const title = paper ? `${subject} (${DOCUMENT_TYPES[paper.type].label})` : subject;
  const date = paper?.expiryDate ? ` Expiry date: ${spellDate(paper.expiryDate)}.` : '';
  return { title, body: `${SERVICE_NAME}: ${title}.${date} Open ${publicUrl ?? 'the app'}` };
}

/**
 * Queues a mail or text for each `{userId, contact, subject, paper?, urgent?}`, and gives the rows.
 * When one change has the same news for someone many times, as for a whole fleet, they get it once.
 */
export async function queueForContacts({ db, settings, now }, messages) {
  const rows = messages.flatMap(({ userId, contact, urgent = false, ...news }) => {
    const channel = isEmail(contact) ? 'mail' : 'text';
    if (!isSetUp(settings, channel)) return [];
    return { channel, userId, contact, urgent, ...wordsOf(settings, news) };
  });
  if (!rows.length) return [];
  const queued = await sql`
    insert into outbox (channel, user_id, contact, urgent, title, body, created_at)
    select distinct *, ${now}::timestamptz
    from json_to_recordset(${JSON.stringify(rows)}::text::json) as given (
      channel text, "userId" uuid, contact text, urgent boolean, title text, body text)
    where not exists (
      select from outbox where user_id = "userId" and not taken
        and (contact, body, created_at) = (given.contact, given.body, ${now}::timestamptz))
    returning seq, channel, user_id, urgent`.execute(db);
  return queued.rows;
}

/** Sends on the notices that have a subject. A text costs money, so it goes only if no push can. */
export async function mailOrText(unit, notices) {
  const { db, settings, pushGateway } = unit;
  const withSubject = notices.filter(({ subject }) => subject);
  if (!withSubject.length || !(settings.smtpUrl || settings.smsUrl)) return;
  const { rows } = await sql`
    select id, contact,
      exists (select from devices where user_id = users.id and platform <> 'web') as has_phone
    from users where id = any(${withSubject.map(({ userId }) => userId)}::uuid[])`.execute(db);
  const users = new Map(rows.map((user) => [user.id, user]));

  const messages = withSubject.flatMap((notice) => {
    const { contact, hasPhone } = users.get(notice.userId);
    const goes = contact && (isEmail(contact) || notice.urgent || !(pushGateway && hasPhone));
    return goes ? { ...notice, contact } : [];
  });
  for (const { seq, channel, userId, urgent } of await queueForContacts(unit, messages)) {
    if (channel === 'text' && !urgent && !(await isWithin(unit, TEXTED_NOTICES, userId)))
      await db.deleteFrom('outbox').where('seq', '=', seq).execute();
  }
}

/** Drops an account's waiting mail and texts. Its pushes go when its sessions end. */
export const dropQueuedFor = ({ db }, userId) =>
  db.deleteFrom('outbox').where('userId', '=', userId).execute();

async function takeDue({ db, clock }, channel) {
  const now = clock.now();
  const { rows } = await sql`
    update outbox set taken = true where seq = any(array(
      select seq from outbox
      where channel = ${channel} and not taken and created_at > ${later(now, -DAY_MS)}
        and coalesce(retry_at <= ${now}, true)
      order by urgent desc, seq limit ${SENT_AT_ONCE} for update skip locked))
    returning seq, contact, title, body, created_at`.execute(db);
  return rows;
}

/** Whether it is done with. It is tried again only if it certainly did not go, and still could. */
async function sendOne(
  { db, clock, codeSender, logger },
  { seq, contact, title, body, createdAt },
) {
  try {
    await codeSender.send(contact, { subject: title, text: body });
  } catch (err) {
    const waits = !err.maybeSent && !err.refusedForGood;
    const fate = waits ? 'stays queued' : 'is not repeated';
    logger.error({ err }, `A mail or text failed, and ${fate}`);
    if (waits) {
      const { least, most, shareOfWait } = RETRY_MS;
      const now = clock.now();
      const retryAt = later(now, Math.min(most, least + (now - createdAt) * shareOfWait));
      await db
        .updateTable('outbox')
        .set({ taken: false, retryAt })
        .where('seq', '=', seq)
        .execute();
      return false;
    }
  }
  await db.deleteFrom('outbox').where('seq', '=', seq).execute();
  return true;
}

/** The job that drains one channel. Each has its own, so that a slow sender delays no other. */
export const deliverBy = (channel) => async (parts) => {
  while (isSetUp(parts.settings, channel) && !parts.stopping?.aborted) {
    const batch = await takeDue(parts, channel);
    const done = await Promise.all(batch.map((message) => sendOne(parts, message)));
    if (!done.includes(true)) return;
  }
};
