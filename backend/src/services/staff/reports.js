import { REPORT_KINDS } from '#common/reports.js';
import {
  presentReport,
  presentReportedRide,
  presentReportToStaff,
} from '../../presenters/reports.js';
import { MESSAGE_FIELDS } from '../../presenters/rides.js';
import { problem } from '../../errors.js';
import { readPage } from '../../database/paging.js';
import { getRow, isAnyOf } from '../../database/rows.js';
import { writeAudit } from '../work/audit.js';
import { notify } from '../notices/notifications.js';
import { hasAboard, isRideOf, readRide, rideDetails } from '../rides/records.js';

const openReports = ({ db }) =>
  db
    .selectFrom('rideReports')
    .innerJoin('rides', 'rides.id', 'rideId')
    .where('closedAt', 'is', null);

/** Staff never learn of a report on a ride of their own. */
export const notOnRideOf = (userId) => (eb) => eb.not(isRideOf(userId)(eb));

export const openSafetyReportsOn = (unit, userId) =>
  openReports(unit).where('kind', '=', 'safety').where(isRideOf(userId));

export async function listOpenReports(unit, page) {
  const query = openReports(unit)
    .select(['rideReports.id', 'rideId', 'reporterId', 'kind', 'text', 'reason', 'closedAt'])
    .select(['rideReports.createdAt', 'queuePosition as seq'])
    .where(notOnRideOf(unit.user.id));
  const reports = await readPage(query, page, { by: 'queuePosition', order: 'asc' });
  const rideIds = reports.data.map(({ rideId }) => rideId);
  const rides = await rideDetails(unit).where(isAnyOf('rides.id', rideIds)).execute();
  const rideOf = ({ rideId }) => rides.find(({ id }) => id === rideId);
  return reports.map((report) => presentReportToStaff(report, rideOf(report)));
}

async function getReportToHandle(unit, id) {
  const report = await getRow(unit.db, 'rideReports', id, 'report');
  const ride = await readRide(unit, report.rideId);
  if (hasAboard(ride, unit.user))
    throw problem('own_record', { message: 'You cannot handle a report on your own ride.' });
  return { report, ride };
}

// The subject is the reporter, so the entry is in their export and not in the other person's.
const auditReport = (unit, report, entry) =>
  writeAudit(unit, {
    targetType: 'report',
    targetId: report.id,
    subjectId: report.reporterId,
    ...entry,
  });

export async function showReport(unit, { id }) {
  const { report, ride } = await getReportToHandle(unit, id);
  await auditReport(unit, report, { action: 'report_view' });
  const messages = await unit.db
    .selectFrom('rideMessages')
    .select([...MESSAGE_FIELDS, 'withheld'])
    .where('rideId', '=', ride.id)
    .orderBy('seq')
    .execute();
  return { ...presentReportToStaff(report, ride), ride: presentReportedRide(ride), messages };
}

export async function closeReport(unit, { id, reason }) {
  await getReportToHandle(unit, id);
  const report = await unit.db
    .updateTable('rideReports')
    .set({ reason, closedAt: unit.now })
    .where('id', '=', id)
    .where('closedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!report) throw problem('report_closed');

  await auditReport(unit, report, {
    action: 'report_close',
    reason,
    before: { status: 'open' },
    after: { status: 'closed' },
  });
  await notify(unit, report.reporterId, {
    kind: 'report_closed',
    title: `Your report has an answer: ${REPORT_KINDS[report.kind]}`,
    body: reason,
    data: { rideId: report.rideId, reportId: id },
  });
  return presentReport(report);
}
