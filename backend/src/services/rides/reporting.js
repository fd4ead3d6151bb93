import { sql } from 'kysely';
import { reportObstacle } from '#common/reports.js';
import { REASON_LABELS } from '#common/rideSteps.js';
import { presentReport } from '../../presenters/reports.js';
import { reopenedUntil } from '../../presenters/rides.js';
import { problem } from '../../errors.js';
import { Page } from '../../database/paging.js';
import { findRow } from '../../database/rows.js';
import { sendRide } from './notices.js';
import { lockRide, readRide, requireParticipant } from './records.js';

const insertReport = ({ db, user, now }, report) =>
  db.insertInto('rideReports').values({ ...report, reporterId: user.id, createdAt: now });

export async function listMyReports(unit, { id }) {
  requireParticipant(await readRide(unit, id), unit.user);
  const reports = await unit.db
    .selectFrom('rideReports')
    .selectAll()
    .where((eb) => eb.and({ rideId: id, reporterId: unit.user.id }))
    .orderBy('seq')
    .execute();
  return new Page(reports).map(presentReport);
}

export const showReportStatus = async ({ db }, { id }) =>
  presentReport(await findRow(db, 'rideReports', id));

async function showReopenedMessages(unit, id) {
  const ride = await readRide(unit, id);
  const reopenedFor = [ride.passengerId, ride.driverId].filter((userId) =>
    reopenedUntil(ride, userId, unit.now),
  );
  sendRide(unit, ride, reopenedFor);
}

export async function reportRide(unit, { id, kind, text }) {
  const obstacle = reportObstacle(await lockRide(unit, id), kind, unit.now);
  if (obstacle) throw problem('cannot_report', { message: obstacle });
  const report = await insertReport(unit, { rideId: id, kind, text })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!report) throw problem('already_reported');
  if (kind === 'lost_item') await showReopenedMessages(unit, id);
  return presentReport(report);
}

/** If the driver has already made a safety report on this ride, this adds to it and reopens it. */
export function reportFeelingUnsafe(unit, rideId, note) {
  const text = [REASON_LABELS.felt_unsafe, note].filter(Boolean).join(': ');
  return insertReport(unit, { rideId, kind: 'safety', text })
    .onConflict((conflict) =>
      conflict.columns(['rideId', 'reporterId', 'kind']).doUpdateSet({
        text: sql`ride_reports.text || ${`\n\n${text}`}`,
        reason: null,
        closedAt: null,
      }),
    )
    .execute();
}
