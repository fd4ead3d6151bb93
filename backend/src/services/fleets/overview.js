import { later } from '#common/calendar.js';
import { COMPLIANCE_STATES, faultsOfVehicle, walletInFleet } from '#common/compliance.js';
import { tiedVehicleId } from '#common/documents.js';
import { DAY_MS, EXPIRING_DAYS } from '#common/limits.js';
import { endingDocuments, endsSoon, findVehicle } from '#common/wallet.js';
import { findRow, findRows, pick } from '../../database/rows.js';
import { presentDocumentDates } from '../../presenters/documents.js';
import { batchesOf } from '../cover/batches.js';
import { legalNamesOf } from '../cover/identities.js';
import { readWallet, readWallets } from '../cover/papers.js';
import { membersOf, openFleet } from './roster.js';

const NO_DRIVER = { driverId: null, displayName: null, legalName: null };

const presentCar = (vehicle) => pick(vehicle, ['id', 'make', 'model', 'plate']);

async function countStates(unit, fleet) {
  const totals = await membersOf(unit, fleet.id)
    .select((eb) => ['compliance', eb.fn.countAll().as('count')])
    .groupBy('compliance')
    .execute();
  const countIn = (state) => totals.find(({ compliance }) => compliance === state)?.count ?? 0;
  return Object.fromEntries(COMPLIANCE_STATES.map((state) => [state, countIn(state)]));
}

/** The holder's papers that end soon with nothing to follow. A member's row names them. */
const endingSoon = (wallet, member) =>
  endingDocuments(wallet)
    .filter((document) => endsSoon(wallet, document))
    .flatMap((document) => {
      const named = findVehicle(wallet, tiedVehicleId(document));
      const isFleets = Boolean(
        document.fleetId || (named?.fleetId && named.ownerId === wallet.holderId),
      );
      if (isFleets === Boolean(member)) return [];
      return {
        ...presentDocumentDates(document, wallet.now, wallet.zone),
        vehicle: named?.fleetId ? presentCar(named) : null,
        ...(member ?? NO_DRIVER),
      };
    });

async function endingAmongMembers(unit, fleet) {
  // Two days more than the period allows for any time zone.
  const nearingExpiry = await membersOf(unit, fleet.id)
    .innerJoin('documents', 'ownerId', 'driverId')
    .select('driverId')
    .where('documents.status', '=', 'valid')
    .where('endsAt', '<=', later(unit.now, (EXPIRING_DAYS + 2) * DAY_MS))
    .execute();
  const rows = [];
  for (const ids of batchesOf(nearingExpiry.map(({ driverId }) => driverId))) {
    const holders = [...(await findRows(unit.db, 'users', ids)).values()];
    const wallets = await readWallets(unit, holders);
    const names = await legalNamesOf(unit, holders);
    for (const { id, displayName } of holders) {
      const member = { driverId: id, displayName, legalName: names.get(id) ?? null };
      rows.push(...endingSoon(walletInFleet(wallets.get(id), fleet.id), member));
    }
  }
  return rows;
}

const uncoveredVehicles = (wallet) =>
  wallet.vehicles
    .filter(({ fleetId }) => fleetId)
    .map((vehicle) => ({ ...presentCar(vehicle), causes: faultsOfVehicle(wallet, vehicle) }))
    .filter(({ causes }) => causes.length);

export async function showCompliance(unit, { id }) {
  const fleet = await openFleet(unit, id);
  const operator = await findRow(unit.db, 'users', fleet.operatorId);
  const wallet = walletInFleet(await readWallet(unit, operator), id);
  const expiring = [...endingSoon(wallet), ...(await endingAmongMembers(unit, fleet))];
  return {
    counts: await countStates(unit, fleet),
    uncoveredVehicles: uncoveredVehicles(wallet),
    expiring: expiring.sort((one, other) => one.expiryDate.localeCompare(other.expiryDate)),
  };
}
