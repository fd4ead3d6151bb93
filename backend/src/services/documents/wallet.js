import { isStaff } from '#common/accounts.js';
import { coverAt, isRenewed, lastInRun } from '#common/cover.js';
import { REQUIRED_TYPES } from '#common/documents.js';
import { presentCover, presentDocument } from '../../presenters/documents.js';
import { notYours } from '../../errors.js';
import { ceilingOf, pageOf } from '../../database/paging.js';
import { findRow, getRow } from '../../database/rows.js';
import { documentEventsOf, documentsOf } from './records.js';

const presentInWallet = (document, wallet, now, zone) => ({
  ...presentDocument(document, now, zone),
  renewed: document.status === 'valid' && isRenewed(document, wallet),
});

/** Whether this is the only licence or insurance that counts right now. */
function endsCover(document, wallet, now) {
  const sameType = wallet.filter(({ type }) => type === document.type);
  const others = sameType.filter(({ id }) => id !== document.id);
  return (
    REQUIRED_TYPES.includes(document.type) &&
    Boolean(lastInRun(sameType, now)) &&
    !lastInRun(others, now)
  );
}

export async function describeDocument(unit, document, owner) {
  const wallet = await documentsOf(unit, owner.id);
  return {
    ...presentInWallet(document, wallet, unit.now, owner.timeZone),
    endsCover: endsCover(document, wallet, unit.now),
    events: await documentEventsOf(unit, document.id),
  };
}

/** Whether a document is renewed depends on the whole wallet, so the page is cut from that. */
export async function listDocuments(unit, { cursor, limit }) {
  const { user, now } = unit;
  const wallet = await documentsOf(unit, user.id);
  const newestFirst = wallet.filter(({ seq }) => seq < ceilingOf(cursor)).reverse();
  return pageOf(newestFirst, limit).map((document) =>
    presentInWallet(document, wallet, now, user.timeZone),
  );
}

export async function showDocument(unit, { id }) {
  const document = await getRow(unit.db, 'documents', id, 'document');
  if (document.ownerId !== unit.user.id && !isStaff(unit.user)) throw notYours('document');
  return describeDocument(unit, document, await findRow(unit.db, 'users', document.ownerId));
}

export async function showCover(unit) {
  const { user, now } = unit;
  return presentCover(coverAt(await documentsOf(unit, user.id), now), now, user.timeZone);
}
