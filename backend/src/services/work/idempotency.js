import { sql } from 'kysely';
import { later } from '#common/calendar.js';
import { CODE_LIFETIME_MS, DAY_MS } from '#common/limits.js';
import { ApiError, invalidField, problem } from '../../errors.js';
import { prepared } from '../../database/prepared.js';
import { pick } from '../../database/rows.js';

const MAX_KEY_LENGTH = 200;

const inFieldOrder = (name, value) =>
  value?.constructor === Object ? pick(value, Object.keys(value).sort()) : value;

/** An Idempotency-Key as it is stored, tied to the caller, the route and its record. */
export function readRequestKey({ vault }, user, { method, path }, input, text) {
  if (text.length > MAX_KEY_LENGTH) {
    const message = `Idempotency-Key can be at most ${MAX_KEY_LENGTH} characters.`;
    throw invalidField('Idempotency-Key', message);
  }
  // Stored keys leave out the method of a POST.
  const route = method === 'post' ? path : `${method} ${path}`;
  // Someone who is signing in is known only by what they send, so another code is another request.
  const { countryCode, ...sent } = input;
  const caller = user?.id ?? vault.hash(Object.values(sent).join(' '));
  return { caller, key: vault.hash(`${route} ${input.id} ${text}`) };
}

export const findUse = ({ db, now }, key) =>
  db
    .selectFrom('requestKeys')
    .selectAll()
    .where((eb) => eb.and(key))
    .where('expiresAt', '>', now)
    .executeTakeFirst();

// Gives no row if the key is already in use.
const claim = prepared(
  (db, { caller, key, requestHash, expiresAt, now }) => sql`
    insert into request_keys as used (caller, key, request_hash, expires_at)
    values (${caller}, ${key}, ${requestHash}, ${expiresAt})
    on conflict (caller, key) do update set request_hash = excluded.request_hash,
      expires_at = excluded.expires_at, record_id = null, refusal = null
    where used.expires_at <= ${now}
    returning key`,
);

const noteOutcome = prepared(
  (db, { caller, key, recordId, refusal }) => sql`
    update request_keys set record_id = ${recordId}, refusal = ${refusal}
    where caller = ${caller} and key = ${key}`,
);

async function answerRepeat(unit, { requestHash, recordId, refusal }, request) {
  if (requestHash !== request.requestHash) throw problem('idempotency_key_reused');
  if (refusal) throw new ApiError(refusal.status, refusal.code, refusal.message, refusal.details);
  const id = recordId ?? request.input.id;
  return request.onRepeat?.(unit, { id }).catch((error) => {
    if (![403, 404].includes(error.status)) throw error;
    return { id, gone: true };
  });
}

/**
 * Runs `write` once for each key, and answers a repeat by reading its record with `onRepeat`.
 * In a transaction the key is claimed first, so an early repeat waits and a failure frees the key.
 * Outside one nothing can be undone, so the key is claimed once the write has succeeded.
 */
export async function onlyOnce(unit, { key, input, onRepeat }, write) {
  const { user, now, vault, connection: inTransaction } = unit;
  const requestHash = user && vault.hash(JSON.stringify(input, inFieldOrder));
  const expiresAt = later(now, user ? DAY_MS : CODE_LIFETIME_MS);
  const claimKey = async () => (await claim(unit, { ...key, requestHash, expiresAt, now }))[0];

  const earlier = !(inTransaction && (await claimKey())) && (await findUse(unit, key));
  if (earlier) return answerRepeat(unit, earlier, { requestHash, input, onRepeat });
  const result = await write();
  if (!inTransaction) await claimKey();

  const refusal =
    result instanceof ApiError ? JSON.stringify({ ...result, message: result.message }) : null;
  const recordId = (result?.id !== input.id && result?.id) || null;
  if (refusal || recordId) await noteOutcome(unit, { ...key, recordId, refusal });
  return result;
}
