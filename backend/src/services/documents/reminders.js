import { sql } from 'kysely';
import { hourIn, later, spellDate } from '#common/calendar.js';
import { isRenewed } from '#common/cover.js';
import { daysLeft, DOCUMENT_LABELS } from '#common/documents.js';
import { DAY_MS, REMINDER_HOUR, REMINDER_THRESHOLDS } from '#common/limits.js';
import { dueThresholds, expiryPhrase } from '#common/reminders.js';
import { notify } from '../notifications.js';
import { transactEach } from '../unit.js';
import { documentsOf } from './records.js';

// Two days more than the first threshold, which allows for any time zone.
const HORIZON_MS = (Math.max(...REMINDER_THRESHOLDS) + 2) * DAY_MS;

const thresholdsDue = (document, now) =>
  hourIn(now, document.timeZone) < REMINDER_HOUR
    ? []
    : dueThresholds({
        daysLeft: daysLeft(document, now, document.timeZone),
        daysLeftWhenAdded: daysLeft(document, document.createdAt, document.timeZone),
        sent: document.sent,
      });

/** The rows are committed before the push goes, so a retry never sends twice. */
async function remind(unit, { document, due }) {
  if (isRenewed(document, await documentsOf(unit, document.ownerId))) return;
  const recorded = await unit.db
    .insertInto('remindersSent')
    .values(due.map((threshold) => ({ documentId: document.id, threshold, sentAt: unit.now })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('threshold')
    .execute();
  if (!recorded.length) return;

  await notify(unit, document.ownerId, {
    kind: 'document_reminder',
    title: `${DOCUMENT_LABELS[document.type]} ${expiryPhrase(daysLeft(document, unit.now, document.timeZone))}`,
    body: `It is valid until the end of ${spellDate(document.expiryDate)}. Add the renewal in time for review.`,
    data: { documentId: document.id },
  });
}

export async function sendReminders(parts) {
  const now = parts.clock.now();
  const nearing = await parts.db
    .selectFrom('documents')
    .innerJoin('users', 'users.id', 'ownerId')
    .selectAll('documents')
    .select([
      'timeZone',
      sql`array(select threshold from reminders_sent where document_id = documents.id)`.as('sent'),
    ])
    .where('documents.status', '=', 'valid')
    .where('users.status', '!=', 'deletion_requested')
    .where('endsAt', '<=', later(now, HORIZON_MS))
    .execute();
  const reminders = nearing.map((document) => ({ document, due: thresholdsDue(document, now) }));
  await transactEach(
    parts,
    reminders.filter(({ due }) => due.length),
    remind,
  );
}
