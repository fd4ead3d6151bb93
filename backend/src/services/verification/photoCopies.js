import { sql } from 'kysely';
import { isSamePhoto, patchSignaturesOf } from '../../adapters/likeness.js';

const PHOTOS_PER_PATCH = 50;
const PHOTOS_COMPARED = 6;

// From `files`, so that a photo erased meanwhile gets no rows.
const storePatches = (db, key, hashes) =>
  sql`
    insert into photo_patches (hash, file_key)
    select unnest(${hashes}::text[]), key from files where key = ${key}
    on conflict do nothing`.execute(db);

/** A patch that many photos share is part of a design, and counts for that much less. */
async function likeliestCopies(db, key, hashes) {
  const { rows } = await sql`
    select file_key from (
      select file_key, 1.0 / count(*) over (partition by wanted) ^ 2 as rarity
      from unnest(${hashes}::text[]) wanted, lateral (
        select file_key from photo_patches where hash = wanted and file_key <> ${key}
        order by file_key limit ${PHOTOS_PER_PATCH}) sharing) shared
    group by file_key order by sum(rarity) desc limit ${PHOTOS_COMPARED}`.execute(db);
  return rows.map(({ fileKey }) => fileKey);
}

/** Indexes a stored photo, and gives the keys of stored copies of it. */
export async function findCopies({ db, vault, fileStore }, key, image) {
  const hashes = (await patchSignaturesOf(image)).map(vault.hash);
  if (hashes.length === 0) return [];
  // Stored first, so that of two copies checked at once, one finds the other.
  await storePatches(db, key, hashes);
  const copies = [];
  for (const otherKey of await likeliestCopies(db, key, hashes)) {
    const other = await fileStore.read(otherKey);
    if (other && (await isSamePhoto(image, other))) copies.push(otherKey);
  }
  return copies;
}
