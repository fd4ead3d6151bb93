import { atHour, dateIn, shiftDate } from '#common/calendar.js';
import { daysLeft } from '#common/documents.js';
import { REMINDER_HOUR } from '#common/limits.js';
import { daysToNextThreshold, dueThresholds, reminderText } from '#common/reminders.js';
import { endingDocuments } from '#common/wallet.js';
import { visitInBatches } from '../cover/batches.js';
import { warnOperators } from '../cover/operatorNotices.js';
import { saveReminderTimes } from '../cover/storedCover.js';
import { readWallets } from '../cover/papers.js';
import { notifyAll } from '../notices/notifications.js';

/** The documents that a wallet may remind of now, and the next time at which it can have more. */
function planOf(owner, wallet) {
  const { now, zone } = wallet;
  if (owner.status === 'deletion_requested') return { ending: [] };
  const morningIn = (days) => atHour(shiftDate(dateIn(now, zone), { days }), REMINDER_HOUR, zone);
  if (now < morningIn(0)) return { ending: [], dueAt: morningIn(0) };

  const ending = endingDocuments(wallet);
  const wait = Math.min(...ending.map((one) => daysToNextThreshold(daysLeft(one, now, zone))));
  return { ending, dueAt: wait < Infinity ? morningIn(wait) : null };
}

const thresholdRowsOf = (document, { now, zone }) =>
  dueThresholds({
    daysLeft: daysLeft(document, now, zone),
    daysLeftWhenAdded: daysLeft(document, document.createdAt, zone),
  }).map((threshold) => ({ documentId: document.id, threshold, sentAt: now }));

/** Gives the ids of the documents that gained a row. */
async function recordThresholds({ db }, rows) {
  if (!rows.length) return new Set();
  const added = await db
    .insertInto('remindersSent')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('documentId')
    .execute();
  return new Set(added.map(({ documentId }) => documentId));
}

/** The rows are committed before the pushes go, so a retry never sends twice. */
async function remindOwners(unit, owners) {
  const wallets = await readWallets(unit, owners);
  const walletOf = ({ ownerId }) => wallets.get(ownerId);
  const plans = owners.map((owner) => ({ owner, ...planOf(owner, wallets.get(owner.id)) }));
  const ending = plans.flatMap((plan) => plan.ending);
  const dueIds = await recordThresholds(
    unit,
    ending.flatMap((document) => thresholdRowsOf(document, walletOf(document))),
  );
  const reminderOf = (document) => ({
    userId: document.ownerId,
    kind: 'document_reminder',
    ...reminderText(walletOf(document), document),
    data: { documentId: document.id },
    paper: document,
  });
  await notifyAll(unit, ending.filter(({ id }) => dueIds.has(id)).map(reminderOf));
  await warnOperators(
    unit,
    plans.flatMap(({ owner, ending: papers }) =>
      papers.map((paper) => ({ driver: owner, wallet: walletOf(paper), paper })),
    ),
  );
  await saveReminderTimes(
    unit,
    plans.map(({ owner, dueAt }) => ({ ownerId: owner.id, dueAt })),
  );
}

/** Visits only the wallets whose time has come. Any change to a wallet brings its time forward. */
export function sendReminders(parts) {
  const due = parts.db
    .selectFrom('reminderTimes')
    .select('ownerId as id')
    .where('dueAt', '<=', parts.clock.now());
  return visitInBatches(parts, due, remindOwners);
}
