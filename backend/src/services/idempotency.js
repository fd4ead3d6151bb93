import { invalidField, problem } from '../utils/errors.js';
import { pick } from '../utils/rows.js';

const MAX_KEY_LENGTH = 200;

const inFieldOrder = (name, value) =>
  value?.constructor === Object ? pick(value, Object.keys(value).sort()) : value;

/**
 * Runs `create` once per key, and answers a repeat with the first result. The key is claimed in
 * the same transaction, so a repeat that arrives early waits, and a failure frees the key.
 */
export async function onlyOnce({ db, user, now, vault }, { key, path, input }, create) {
  if (key.length > MAX_KEY_LENGTH) {
    throw invalidField(
      'Idempotency-Key',
      `Idempotency-Key can be at most ${MAX_KEY_LENGTH} characters.`,
    );
  }
  const claim = { userId: user.id, key: vault.hash(`${path} ${input.id} ${key}`) };
  const requestHash = vault.hash(JSON.stringify(input, inFieldOrder));
  const stored = await db
    .insertInto('storedReplies')
    .values({ ...claim, requestHash, createdAt: now })
    .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet(claim))
    .returningAll()
    .executeTakeFirst();
  if (stored.requestHash !== requestHash) throw problem('idempotency_key_reused');
  if (stored.reply !== null) return JSON.parse(stored.reply);

  const result = await create();
  await db
    .updateTable('storedReplies')
    .set({ reply: JSON.stringify(result) })
    .where((eb) => eb.and(claim))
    .execute();
  return result;
}
