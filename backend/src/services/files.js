import { randomUUID } from 'node:crypto';
import { isStaff } from '#common/accounts.js';
import { notFound, notYours } from '../utils/errors.js';
import { insertRow } from '../utils/rows.js';
import { writeAudit } from './audit.js';

/** Stores a cleaned image for the caller, and returns its key. */
export async function storeImage(unit, { bytes, contentType }) {
  const key = randomUUID();
  await insertRow(unit.db, 'files', {
    key,
    ownerId: unit.user.id,
    contentType,
    createdAt: unit.now,
  });
  unit.onRollback(() => unit.fileStore.remove(key));
  await unit.fileStore.write(key, bytes);
  return key;
}

export async function openFile(unit, { key }) {
  const file = await unit.db
    .selectFrom('files')
    .selectAll()
    .where('key', '=', key)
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
  if (!bytes) throw notFound('file');
  return { contentType: file.contentType, bytes };
}
