import { sql } from 'kysely';
import { later } from '#common/calendar.js';
import { ANSWER_WINDOW_MS } from '#common/limits.js';
import { problem } from '../../errors.js';
import { exists } from '../../database/rows.js';

/**
 * A session has one device. A phone belongs to whoever registered it last, and loses what was
 * queued for anyone else.
 */
export async function registerDevice({ db, user, now }, { token, platform }) {
  // Held until the commit, in case the phone is signing out or registering again at this moment.
  const session = db.selectFrom('sessions').where('id', '=', user.sessionId).forNoKeyUpdate();
  if (!(await exists(session))) throw problem('signed_out');
  await sql`
    delete from devices
    where (token = ${token} and user_id <> ${user.id})
      or (token <> ${token} and session_id = ${user.sessionId})`.execute(db);
  const registration = { platform, userId: user.id, sessionId: user.sessionId };
  await db
    .insertInto('devices')
    .values({ token, ...registration, createdAt: now })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(registration))
    .execute();
}

/** A phone must not ring for a request that has been withdrawn, answered or missed. */
const dropStaleRequests = ({ db, clock }) =>
  sql`
    delete from outbox
    where channel = 'push' and urgent and not taken and data ->> 'kind' = 'ride_request' and (
      created_at <= ${later(clock.now(), -ANSWER_WINDOW_MS)}
      or (select status from rides where id = (data ->> 'rideId')::uuid) <> 'requested')`.execute(
    db,
  );

async function takeBatch({ db, pushGateway }) {
  const { rows } = await sql`
    update outbox set taken = true from devices
    where devices.id = device_id and seq = any(array(
      select seq from outbox where channel = 'push' and not taken
      order by urgent desc, seq limit ${pushGateway.batchSize} for update skip locked))
    returning outbox.*, token, platform`.execute(db);
  return rows.sort((one, other) => other.urgent - one.urgent || one.seq - other.seq);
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
      await db.updateTable('outbox').set({ taken: false }).where(inBatch).execute();
    return false;
  }
  await db.deleteFrom('outbox').where(inBatch).execute();
  await actOnFailures(parts, failures);
  return true;
}

/** Drains the queue. No push goes twice, and one that is missed is still in its owner's inbox. */
export async function deliverPushes(parts) {
  while (parts.pushGateway && !parts.stopping?.aborted) {
    await dropStaleRequests(parts);
    const batch = await takeBatch(parts);
    if (!batch.length || !(await sendBatch(parts, batch))) return;
  }
}
