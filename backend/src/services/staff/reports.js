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
import { addVerifiedNames } from '../cover/identities.js';
import { notify } from '../notices/notifications.js';
import { hasAboard, isRideOf, readRide, rideDetails } from '../rides/records.js';

const reportsWithRides = ({ db }) =>
  db.selectFrom('rideReports').innerJoin('rides', 'rides.id', 'rideId');

export const openReports = (unit) => reportsWithRides(unit).where('closedAt', 'is', null);

/** Staff never learn of a report on a ride of their own. */
export const notOnRideOf = (userId) => (eb) => eb.not(isRideOf(userId)(eb));

export const openSafetyReportsOn = (unit, userId) =>
  openReports(unit).where('kind', '=', 'safety').where(isRideOf(userId));

const LISTS = {
  open: { closed: 'is', by: 'queuePosition', order: 'asc' },
  closed: { closed: 'is not', by: 'rideReports.seq', order: 'desc' },
};

export async function listReports(unit, { status = 'open', userId, ...page }) {
  const { closed, by, order } = LISTS[status];
  const query = reportsWithRides(unit)
    .select(['rideReports.id', 'rideId', 'reporterId', 'kind', 'text', 'reason', 'closedAt'])
    .select(['rideReports.createdAt', `${by} as seq`])
    .where('closedAt', closed, null)
    .where(notOnRideOf(unit.user.id))
    .$if(Boolean(userId), (all) => all.where(isRideOf(userId)));
  const reports = await readPage(query, page, { by, order });
  const rideIds = reports.data.map(({ rideId }) => rideId);
  const rides = await rideDetails(unit).where(isAnyOf('rides.id', rideIds)).execute();
  const rideOf = ({ rideId }) => rides.find(({ id }) => id === rideId);
  const listed = reports.map((report) => presentReportToStaff(report, rideOf(report)));
  const reporters = listed.data.map(({ reporter }) => reporter);
  await addVerifiedNames(unit, reporters);
  return listed;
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
  const shown = {
    ...presentReportToStaff(report, ride),
    ride: presentReportedRide(ride),
    messages,
  };
  await addVerifiedNames(unit, [shown.reporter, shown.ride.passenger, shown.ride.driver]);
  return shown;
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
