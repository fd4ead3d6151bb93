import { sql } from 'kysely';
import { problem } from '../errors.js';
import { exists } from '../database/rows.js';

/** A phone belongs to whoever registered it last, and loses what was queued for anyone else. */
export async function registerDevice({ db, user, now }, { token, platform }) {
  // Held until the commit, in case the phone is signing out at this moment.
  const session = db.selectFrom('sessions').where('id', '=', user.sessionId).forKeyShare();
  if (!(await exists(session))) throw problem('signed_out');
  await db
    .deleteFrom('devices')
    .where('token', '=', token)
    .where('userId', '!=', user.id)
    .execute();
  const registration = { platform, userId: user.id, sessionId: user.sessionId };
  await db
    .insertInto('devices')
    .values({ token, ...registration, createdAt: now })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(registration))
    .execute();
}

async function takeBatch({ db, pushGateway }) {
  const { rows } = await sql`
    update push_queue set taken = true from devices
    where devices.id = device_id and seq = any(array(
      select seq from push_queue where not taken
      order by seq limit ${pushGateway.batchSize} for update skip locked))
    returning push_queue.*, token, platform`.execute(db);
  return rows.sort((one, other) => one.seq - other.seq);
}

async function actOnFailures({ db, logger }, failures) {
  const deadIds = failures.filter(({ dead }) => dead).map(({ push }) => push.deviceId);
  if (deadIds.length) await db.deleteFrom('devices').where('id', 'in', deadIds).execute();

  const others = failures.filter(({ dead }) => !dead);
  if (!others.length) return;
  const reasons = [...new Set(others.map(({ push, reason }) => `${push.platform}: ${reason}`))];
  logger.error({ count: others.length, reasons }, 'Apple or Google refused some pushes');
}

/** Whether the relay took the batch. It is queued again only if it certainly did not. */
async function sendBatch(parts, batch) {
  const { db, logger, pushGateway } = parts;
  const seqs = batch.map(({ seq }) => seq);
  const inBatch = (eb) => eb('seq', 'in', seqs);
  let failures;
  try {
    failures = await pushGateway.deliver(batch);
  } catch (err) {
    const fate = err.maybeSent ? 'may have gone out, so they are not repeated' : 'stay queued';
    logger.error({ err, count: batch.length }, `The push relay failed. Its pushes ${fate}`);
    if (!err.maybeSent)
      await db.updateTable('pushQueue').set({ taken: false }).where(inBatch).execute();
    return false;
  }
  await db.deleteFrom('pushQueue').where(inBatch).execute();
  await actOnFailures(parts, failures);
  return true;
}

/** Drains the queue. No push goes twice, and one that is missed is still in its owner's inbox. */
export async function deliverPushes(parts, stopping) {
  while (parts.pushGateway && !stopping.aborted) {
    const batch = await takeBatch(parts);
    if (!batch.length || !(await sendBatch(parts, batch))) return;
  }
}
