import { atHour, dateIn, shiftDate, spellDate } from '#common/calendar.js';
import { isRenewed } from '#common/cover.js';
import { daysLeft, DOCUMENT_LABELS } from '#common/documents.js';
import { REMINDER_HOUR, REMINDER_THRESHOLDS } from '#common/limits.js';
import { dueThresholds, expiryPhrase } from '#common/reminders.js';
import { lockUser } from '../accounts/users.js';
import { notify } from '../notifications.js';
import { transactEach } from '../unit.js';
import { documentsOf } from './records.js';

/** The rows are committed before the push goes, so a retry never sends twice. */
async function remindOf(unit, document, { timeZone }) {
  const days = daysLeft(document, unit.now, timeZone);
  const daysLeftWhenAdded = daysLeft(document, document.createdAt, timeZone);
  const recorded = await unit.db
    .selectFrom('remindersSent')
    .select('threshold')
    .where('documentId', '=', document.id)
    .execute();
  const sent = recorded.map(({ threshold }) => threshold);
  const due = dueThresholds({ daysLeft: days, daysLeftWhenAdded, sent });
  if (!due.length) return;

  await unit.db
    .insertInto('remindersSent')
    .values(due.map((threshold) => ({ documentId: document.id, threshold, sentAt: unit.now })))
    .execute();
  notify(unit, document.ownerId, {
    kind: 'document_reminder',
    title: `${DOCUMENT_LABELS[document.type]} ${expiryPhrase(days)}`,
    body: `It is valid until the end of ${spellDate(document.expiryDate)}. Add the renewal in time for review.`,
    data: { documentId: document.id },
  });
}

/** Sends a locked owner what is due, and gives the next time at which something can be, or null. */
async function remindOwner(unit, owner) {
  if (owner.status === 'deletion_requested') return null;
  const morningOf = (date) => atHour(date, REMINDER_HOUR, owner.timeZone);
  const today = dateIn(unit.now, owner.timeZone);
  if (unit.now < morningOf(today)) return morningOf(today);

  const wallet = await documentsOf(unit, owner.id);
  const ending = wallet.filter((one) => one.status === 'valid' && !isRenewed(one, wallet));
  for (const document of ending) await remindOf(unit, document, owner);
  const [nextDay] = ending
    .flatMap(({ expiryDate }) =>
      REMINDER_THRESHOLDS.map((days) => shiftDate(expiryDate, { days: -days })),
    )
    .filter((date) => date > today)
    .sort();
  return nextDay ? morningOf(nextDay) : null;
}

/** Visits only the wallets whose time has come. Any change to a wallet brings its time forward. */
export async function sendReminders(parts) {
  const due = await parts.db
    .selectFrom('trustScores')
    .select('driverId')
    .where('remindAt', '<=', parts.clock.now())
    .execute();
  await transactEach(parts, due, async (unit, { driverId }) => {
    const remindAt = await remindOwner(unit, await lockUser(unit, driverId));
    await unit.db
      .updateTable('trustScores')
      .set({ remindAt })
      .where('driverId', '=', driverId)
      .execute();
  });
}
