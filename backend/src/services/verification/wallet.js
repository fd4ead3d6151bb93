import { isStaff } from '#common/accounts.js';
import { namesCar } from '#common/documents.js';
import { endsCover, findVehicle, outlookOf } from '#common/wallet.js';
import { presentDocument } from '../../presenters/documents.js';
import { presentNamedVehicle } from '../../presenters/drivers.js';
import { notYours } from '../../errors.js';
import { ceilingOf, pageOf } from '../../database/paging.js';
import { findRow, findRows, getRow } from '../../database/rows.js';
import { readWallet } from '../cover/papers.js';
import { documentEventsOf } from './documentEvents.js';

/** Gives a presenter for these documents, which may name vehicles that have left the wallet. */
async function presenterOf({ db }, wallet, documents) {
  const goneIds = documents
    .map((one) => one.vehicleId)
    .filter((id) => id && !findVehicle(wallet, id));
  const gone = goneIds.length ? await findRows(db, 'vehicles', goneIds) : new Map();
  return (document) => ({
    ...presentDocument(document, wallet.now, wallet.zone),
    vehicle: presentNamedVehicle(
      findVehicle(wallet, document.vehicleId) ?? gone.get(document.vehicleId),
    ),
    fleetName:
      document.fleetId &&
      (wallet.vehicles.find((car) => namesCar(document, car))?.fleetName ?? null),
    renewed: document.status === 'valid' && outlookOf(wallet, document).superseded,
  });
}

export async function describeDocument(unit, document, wallet) {
  return {
    ...(await presenterOf(unit, wallet, [document]))(document),
    endsCover: endsCover(wallet, document),
    events: await documentEventsOf(unit, document.id),
  };
}

/** Whether a document is renewed depends on the whole wallet, so the page is cut from that. */
async function readWalletPage(unit, owner, { cursor, limit }) {
  const wallet = await readWallet(unit, owner);
  const newestFirst = wallet.documents.filter(({ seq }) => seq < ceilingOf(cursor)).reverse();
  const page = pageOf(newestFirst, limit);
  return page.map(await presenterOf(unit, wallet, page.data));
}

export const listDocuments = (unit, page) => readWalletPage(unit, unit.user, page);

export const listDocumentsOf = async (unit, { id, ...page }) =>
  readWalletPage(unit, await getRow(unit.db, 'users', id, 'user'), page);

export async function showDocument(unit, { id }) {
  const document = await getRow(unit.db, 'documents', id, 'document');
  if (document.ownerId !== unit.user.id && !isStaff(unit.user)) throw notYours('document');
  const owner = await findRow(unit.db, 'users', document.ownerId);
  return describeDocument(unit, document, await readWallet(unit, owner));
}
