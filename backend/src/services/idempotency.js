import { invalidField, problem } from '../errors.js';
import { prepared } from '../database/prepared.js';
import { pick } from '../database/rows.js';

const MAX_KEY_LENGTH = 200;

const inFieldOrder = (name, value) =>
  value?.constructor === Object ? pick(value, Object.keys(value).sort()) : value;

const claimKey = prepared((db, { userId, key, requestHash, createdAt }) =>
  db
    .insertInto('storedReplies')
    .values({ userId, key, requestHash, createdAt })
    .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ key }))
    .returning(['requestHash', 'reply']),
);

const storeReply = prepared((db, { userId, key, reply }) =>
  db
    .updateTable('storedReplies')
    .set({ reply })
    .where('userId', '=', userId)
    .where('key', '=', key),
);

/**
 * Runs `create` once per key, and answers a repeat with the first result. The key is claimed in
 * the same transaction, so a repeat that arrives early waits, and a failure frees the key.
 */
export async function onlyOnce(unit, { key, path, input }, create) {
  const { user, now, vault } = unit;
  if (key.length > MAX_KEY_LENGTH) {
    throw invalidField(
      'Idempotency-Key',
      `Idempotency-Key can be at most ${MAX_KEY_LENGTH} characters.`,
    );
  }
  const claim = { userId: user.id, key: vault.hash(`${path} ${input.id} ${key}`) };
  const requestHash = vault.hash(JSON.stringify(input, inFieldOrder));
  const [stored] = await claimKey(unit, { ...claim, requestHash, createdAt: now });
  if (stored.requestHash !== requestHash) throw problem('idempotency_key_reused');
  if (stored.reply !== null) return JSON.parse(stored.reply);

  const result = await create();
  unit.sendAhead(storeReply(unit, { ...claim, reply: JSON.stringify(result) }));
  return result;
}
