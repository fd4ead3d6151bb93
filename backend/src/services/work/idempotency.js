import { ApiError, invalidField, problem } from '../../errors.js';
import { prepared } from '../../database/prepared.js';
import { exists, pick } from '../../database/rows.js';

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

/** An Idempotency-Key as it is stored, tied to the route and its record, or undefined. */
export function readRequestKey({ vault }, header, { method, path }, { id }) {
  if (!header || method === 'get') return undefined;
  if (header.length > MAX_KEY_LENGTH) {
    throw invalidField(
      'Idempotency-Key',
      `Idempotency-Key can be at most ${MAX_KEY_LENGTH} characters.`,
    );
  }
  // Keys that 0.2.0 stored are all for POST, and leave the method out.
  const route = method === 'post' ? path : `${method} ${path}`;
  return vault.hash(`${route} ${id} ${header}`);
}

export const isRepeat = ({ db, user }, key) =>
  exists(db.selectFrom('storedReplies').where('userId', '=', user.id).where('key', '=', key));

// A refusal that is committed, such as a wrong PIN, is repeated like any other result.
const writeResult = (result = null) =>
  JSON.stringify(
    result instanceof ApiError ? { refusal: { ...result, message: result.message } } : result,
  );

function readResult(text) {
  const result = JSON.parse(text);
  if (!result?.refusal) return result;
  const { status, code, message, details } = result.refusal;
  return new ApiError(status, code, message, details);
}

/**
 * Runs `write` once per key, and answers a repeat with the first result. The key is claimed in
 * the same transaction, so a repeat that arrives early waits, and a failure frees the key.
 */
export async function onlyOnce(unit, { key, input }, write) {
  const claim = { userId: unit.user.id, key };
  const requestHash = unit.vault.hash(JSON.stringify(input, inFieldOrder));
  const [stored] = await claimKey(unit, { ...claim, requestHash, createdAt: unit.now });
  if (stored.requestHash !== requestHash) throw problem('idempotency_key_reused');
  if (stored.reply !== null) return readResult(stored.reply);

  const result = await write();
  await storeReply(unit, { ...claim, reply: writeResult(result) });
  return result;
}
