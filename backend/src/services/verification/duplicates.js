import { sql } from 'kysely';
import { splitName } from '#common/accounts.js';
import { foldText } from '#common/text.js';

const ACCOUNTS_PER_HASH = 5;

/** Marks an item with each of `values`, which are stored only as keyed hashes. */
async function remember({ db, vault }, { id, ownerId }, subject, values) {
  if (values.length === 0) return;
  const hashes = values.map((value) => vault.hash(`${subject} ${value}`));
  await db
    .insertInto('itemHashes')
    .values(hashes.map((hash) => ({ itemId: id, ownerId, subject, hash })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** In place of any number that the document had before. */
export async function rememberNumber(unit, document, number) {
  await unit.db
    .deleteFrom('itemHashes')
    .where('itemId', '=', document.id)
    .where('subject', '=', 'number')
    .execute();
  const plain = foldText(number).replaceAll(' ', '');
  await remember(unit, document, 'number', [`${document.type} ${plain}`]);
}

/** Give the keys of the item's own photos and of their copies, which other items then share. */
export const rememberPhotos = (unit, item, fileKeys) => remember(unit, item, 'photo', fileKeys);

/** One spelling for Müller, Mueller, Muxxller and Muller: the ways of ICAO 9303 part 3. */
const sharedSpelling = (name) =>
  foldText(name)
    .replaceAll('þ', 'th')
    .replaceAll('dj', 'd')
    .replace(/([nu])xx|([aou])[ae]+/g, '$1$2');

/** A name counts as the same in another order, divided another way, or without middle names. */
function formsOf(legalName) {
  const [given, surname = ['']] = splitName(legalName)
    .filter(Boolean)
    .map((name) => name.split(/[\p{Pd}'’]/u).map(sharedSpelling));
  const ends = [given[0], given.join('')].flatMap((first) =>
    [surname.at(-1), surname.join('')].map((last) => [first, last].sort()),
  );
  const whole = [foldText, sharedSpelling].map((spell) => spell(legalName).split(' '));
  return [...whole, ...whole.map((words) => words.toSorted()), ...ends].map((form) =>
    form.join(''),
  );
}

/** The `idNumber` is the issuing state and number in the ID's machine-readable zone, if read. */
export async function rememberIdentity(unit, item, { legalName, dateOfBirth, idNumber }) {
  const forms = formsOf(legalName).map((form) => `${dateOfBirth} ${form}`);
  await remember(unit, item, 'identity', forms);
  await remember(unit, item, 'id_number', idNumber ? [idNumber] : []);
}

/** For each of the items, the other accounts that share a hash with it, and its `subject`. */
export async function findDuplicates({ db }, itemIds) {
  const { rows } = await sql`
    select distinct on (mine.item_id, other.owner_id, mine.subject)
      mine.item_id, mine.subject, other.item_id as review_id, other.owner_id,
      (select display_name from users where id = other.owner_id),
      -- Asking for deletion does not hide a suspension.
      (select case when suspension_reason is null then status else 'suspended' end
        from users where id = other.owner_id) as status
    from item_hashes mine, lateral (
      select distinct on (owner_id) owner_id, item_id from item_hashes
      where hash = mine.hash and owner_id <> mine.owner_id
      order by owner_id limit ${ACCOUNTS_PER_HASH}) other
    where mine.item_id = any(${itemIds}::uuid[])
    order by mine.item_id, other.owner_id, mine.subject`.execute(db);
  return rows;
}
