import { sql } from 'kysely';
import { later } from '#common/calendar.js';
import { tiedVehicleId } from '#common/documents.js';
import { DAY_MS, EXPIRING_DAYS } from '#common/limits.js';
import { endingDocuments, endsSoon, findVehicle } from '#common/wallet.js';
import { findRows, pick } from '../../database/rows.js';
import { presentDocumentDates } from '../../presenters/documents.js';
import { isMember } from './memberships.js';
import { batchesOf } from './batches.js';
import { legalNamesOf } from './identities.js';
import { readWallets } from './papers.js';

const ofMember = (column) =>
  sql`(select ${sql.ref(column)} from standings where driver_id = fleet_members.driver_id)`;

const unlessSuspended = (column, instead) => sql`
  case fleet_members.status when 'active' then ${ofMember(column)}
    when 'suspended' then ${sql.lit(instead)} end`;

/** For a query from `fleetMembers`. A fleet's suspension shows in that fleet alone. */
export const MEMBER_COMPLIANCE = unlessSuspended('compliance', 'suspended');

export const STANDING_COLUMNS = [
  MEMBER_COMPLIANCE.as('compliance'),
  unlessSuspended('complianceCause', '{"problem": "suspended_by_fleet"}').as('complianceCause'),
  ofMember('nextExpiry').as('nextExpiry'),
];

const NO_DRIVER = { driverId: null, displayName: null, legalName: null };

// Two days more than the period allows for any time zone.
const membersNearingExpiry = ({ db, now }, fleetId) =>
  db
    .selectFrom('fleetMembers')
    .innerJoin('documents', 'ownerId', 'driverId')
    .select('driverId')
    .where('fleetId', '=', fleetId)
    .where(isMember)
    .where('documents.status', '=', 'valid')
    .where('endsAt', '<=', later(now, (EXPIRING_DAYS + 2) * DAY_MS))
    .execute();

/** The papers of a fleet's members and vehicles that end soon with nothing to follow, by date. */
export async function expiringInFleet(unit, fleet) {
  const memberIds = new Set(
    (await membersNearingExpiry(unit, fleet.id)).map((row) => row.driverId),
  );
  const rowsOf = (holder, wallet, legalName = null) =>
    endingDocuments(wallet)
      .filter((document) => endsSoon(wallet, document))
      .flatMap((document) => {
        const named = findVehicle(wallet, tiedVehicleId(document));
        const vehicle = named?.fleetId === fleet.id ? named : null;
        const isTheFleets = vehicle?.ownerId === holder.id;
        if (!isTheFleets && !memberIds.has(holder.id)) return [];
        return {
          ...presentDocumentDates(document, unit.now, holder.timeZone),
          vehicle: vehicle && pick(vehicle, ['id', 'make', 'model', 'plate']),
          ...(isTheFleets
            ? NO_DRIVER
            : { driverId: holder.id, displayName: holder.displayName, legalName }),
        };
      });

  const rows = [];
  for (const ids of batchesOf([fleet.operatorId, ...memberIds])) {
    const holders = [...(await findRows(unit.db, 'users', ids)).values()];
    const wallets = await readWallets(unit, holders);
    const names = await legalNamesOf(unit, holders);
    rows.push(
      ...holders.flatMap((holder) => rowsOf(holder, wallets.get(holder.id), names.get(holder.id))),
    );
  }
  return rows.sort((one, other) => one.expiryDate.localeCompare(other.expiryDate));
}
