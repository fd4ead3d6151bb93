import { randomUUID, subtle } from 'node:crypto';
import { isStaff } from '#common/accounts.js';
import { later } from '#common/calendar.js';
import { HOUR_MS } from '#common/limits.js';
import { notFound, notYours, problem } from '../../errors.js';
import { insertRow } from '../../database/rows.js';
import { writeAudit } from './audit.js';

/*
 * Bytes are stored before the transaction that refers to them, so a slow store holds no locks.
 * A file's row is written before its bytes and deleted after them, so a crash never leaves bytes
 * that erasure cannot find.
 */

/** Stores a cleaned image, which stays loose until `keepImage`. */
export async function storeLooseImage({ db, clock, fileStore }, owner, { bytes, contentType }) {
  const key = randomUUID();
  const megabytes = bytes.length / 2 ** 20;
  const row = { key, ownerId: owner.id, contentType, megabytes, loose: true };
  await insertRow(db, 'files', { ...row, createdAt: clock.now() });
  const [digest] = await Promise.all([
    subtle.digest('SHA-256', bytes),
    fileStore.write(key, bytes),
  ]);
  // A repeated request is recognised by its input's JSON, and only the digest is the same each time.
  return { key, megabytes, toJSON: () => Buffer.from(digest).toString('hex') };
}

/** Gives the key, for a record in the same transaction to hold. */
export async function keepImage({ db }, { key }) {
  const kept = await db
    .updateTable('files')
    .set({ loose: false })
    .where('key', '=', key)
    .returning('key')
    .executeTakeFirst();
  if (!kept) throw problem('storage_unavailable');
  return key;
}

/** Run in a transaction, so that the rows stay if the store fails. */
export async function removeFiles({ db, fileStore }, ...condition) {
  const files = await db
    .deleteFrom('files')
    .where(...condition)
    .returning('key')
    .execute();
  for (const { key } of files) await fileStore.remove(key);
}

/** Removes those of `keys` that nothing has kept. What fails here is left to the sweep. */
export const discardLooseFiles = (parts, keys) =>
  parts.db
    .transaction()
    .execute((db) =>
      removeFiles({ ...parts, db }, (eb) => eb('key', 'in', keys).and('loose', '=', true)),
    )
    .catch((err) => parts.logger.error({ err }, 'Unused files could not be removed yet'));

/** Clears what crashes and outages left behind. No upload lasts an hour. */
export async function sweepLooseFiles(parts) {
  const abandoned = await parts.db
    .selectFrom('files')
    .select('key')
    .where('loose', '=', true)
    .where('createdAt', '<', later(parts.clock.now(), -HOUR_MS))
    .limit(1000)
    .execute();
  const keys = abandoned.map(({ key }) => key);
  if (keys.length) await discardLooseFiles(parts, keys);
}

export async function openFile(unit, { key }) {
  const file = await unit.db
    .selectFrom('files')
    .selectAll()
    .where('key', '=', key)
    .where('loose', '=', false)
    .executeTakeFirst();
  if (!file) throw notFound('file');
  if (file.ownerId !== unit.user.id) {
    if (!isStaff(unit.user)) throw notYours('file');
    await writeAudit(unit, {
      action: 'file_view',
      targetType: 'file',
      targetId: key,
      subjectId: file.ownerId,
    });
  }
  const bytes = await unit.fileStore.read(key);
  if (!bytes) {
    unit.logger.error({ key }, 'A file is missing from the store');
    throw notFound('file');
  }
  return { contentType: file.contentType, bytes };
}
