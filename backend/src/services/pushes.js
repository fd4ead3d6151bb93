import { insertRow, pick } from '../utils/rows.js';
import { transactEach } from './unit.js';

const BATCH_SIZE = 100;

/** A phone belongs to whoever registered it last, and loses what was queued for anyone else. */
export async function registerDevice({ db, user, now }, { token, platform }) {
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

/** Hands a batch to the gateway. It leaves the queue first, so no two servers send it. */
export async function deliverPushes(parts) {
  if (!parts.pushGateway) return;
  const oldest = parts.db.selectFrom('pushQueue').select('seq').orderBy('seq').limit(BATCH_SIZE);
  const batch = await parts.db
    .deleteFrom('pushQueue')
    .using('devices')
    .whereRef('devices.id', '=', 'deviceId')
    .where('seq', 'in', oldest)
    .returningAll('pushQueue')
    .returning(['token', 'platform'])
    .execute();
  if (!batch.length) return;

  try {
    await parts.pushGateway.deliver(batch.sort((one, other) => one.seq - other.seq));
  } catch (err) {
    parts.logger.error({ err }, 'The push gateway failed; its batch is queued again');
    await transactEach(parts, batch, ({ db }, push) =>
      insertRow(db, 'pushQueue', pick(push, ['deviceId', 'title', 'body', 'data', 'createdAt'])),
    );
  }
}
