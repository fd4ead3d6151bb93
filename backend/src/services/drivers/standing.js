import { complianceOf, nextTurningPoint } from '#common/compliance.js';
import { coverAt, lapsedTypes } from '#common/cover.js';
import { updateRow } from '../../database/rows.js';
import { lockUser } from '../accounts/users.js';
import { documentsOf } from '../documents/records.js';
import { isMember } from '../memberships/records.js';
import { transactEach } from '../unit.js';
import { stopDriving } from './availability.js';
import { updateTrustRecord } from '../trust/records.js';

async function refreshCompliance({ db, now }, driver, documents) {
  const memberships = await db
    .selectFrom('fleetMembers')
    .selectAll()
    .where('driverId', '=', driver.id)
    .where(isMember)
    .execute();
  for (const { id, status } of memberships) {
    const suspendedBy =
      (status === 'suspended' && 'fleet') || (driver.status === 'suspended' && 'admin');
    const { state, cause } = complianceOf({ suspendedBy, documents, zone: driver.timeZone }, now);
    await updateRow(db, 'fleetMembers', id, { compliance: state, complianceCause: cause });
  }
}

/**
 * Brings everything that follows from a locked driver's documents up to date: the trust score,
 * the cover on their offer and their fleet compliance. The reminder job takes a fresh look.
 */
export async function refreshStanding(unit, driver) {
  const { db, now } = unit;
  const documents = await documentsOf(unit, driver.id);
  await updateTrustRecord(unit, driver.id, () => ({
    lapsedTypeCount: lapsedTypes(documents, now).length,
    recheckAt: nextTurningPoint(documents, now, driver.timeZone),
    remindAt: now,
  }));
  await refreshCompliance(unit, driver, documents);

  const { covered, limit } = coverAt(documents, now);
  await db
    .updateTable('rideOffers')
    .set({ coveredUntil: limit?.endsAt ?? null })
    .where('driverId', '=', driver.id)
    .execute();
  if (!covered) await stopDriving(unit, driver.id, 'cover_lapsed');
}

/** Refreshes the drivers for whom a document has just started, neared its end or ended. */
export async function refreshDueStandings(parts) {
  const due = await parts.db
    .selectFrom('trustScores')
    .select('driverId')
    .where('recheckAt', '<=', parts.clock.now())
    .execute();
  await transactEach(parts, due, async (unit, { driverId }) =>
    refreshStanding(unit, await lockUser(unit, driverId)),
  );
}
