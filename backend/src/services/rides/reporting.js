import { sql } from 'kysely';
import { reportObstacle } from '#common/reports.js';
import { REASON_LABELS } from '#common/rideSteps.js';
import { presentReport } from '../../presenters/reports.js';
import {
  canSendMessages,
  namesOf,
  otherRole,
  reopenedUntil,
  roleIn,
} from '../../presenters/rides.js';
import { problem } from '../../errors.js';
import { Page } from '../../database/paging.js';
import { findRow } from '../../database/rows.js';
import { notify } from '../notices/notifications.js';
import { sendMessage } from './messages.js';
import { sendRide } from './notices.js';
import { lockRide, readRide, requireParticipant } from './records.js';
import { alertStaff } from './safetyAlerts.js';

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

/** The other person never sees a report, so they get its text only if it is sent as a message. */
async function reopenMessages(unit, { id, text, asMessage }) {
  const { user, now } = unit;
  const ride = await readRide(unit, id);
  const reopenedFor = [ride.passengerId, ride.driverId].filter((userId) =>
    reopenedUntil(ride, userId, now),
  );
  sendRide(unit, ride, reopenedFor);
  if (asMessage && canSendMessages(ride, user.id, now)) return sendMessage(unit, { id, text });

  const role = roleIn(ride, user.id);
  const otherId = ride[`${otherRole(role)}Id`];
  if (!reopenedFor.includes(otherId)) return;
  await notify(unit, otherId, {
    kind: 'ride_message',
    title: `${namesOf(ride)[role]} asks about a lost item`,
    body: 'You can message each other again for a day.',
    data: { rideId: id },
    aboutUserId: user.id,
  });
}

export async function reportRide(unit, { id, kind, text, asMessage }) {
  const ride = await lockRide(unit, id);
  const obstacle = reportObstacle(ride, kind, unit.now);
  if (obstacle) throw problem('cannot_report', { message: obstacle });
  const report = await insertReport(unit, { rideId: id, kind, text })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!report) throw problem('already_reported');
  if (kind === 'lost_item') await reopenMessages(unit, { id, text, asMessage });
  return presentReport(kind === 'safety' ? await alertStaff(unit, ride, report) : report);
}

/** If the driver has already made a safety report on this ride, this adds to it and reopens it. */
export async function reportFeelingUnsafe(unit, ride, note) {
  const text = [REASON_LABELS.felt_unsafe, note].filter(Boolean).join(': ');
  const report = await insertReport(unit, { rideId: ride.id, kind: 'safety', text })
    .onConflict((conflict) =>
      conflict.columns(['rideId', 'reporterId', 'kind']).doUpdateSet({
        text: sql`ride_reports.text || ${`\n\n${text}`}`,
        reason: null,
        closedAt: null,
      }),
    )
    .returning('id')
    .executeTakeFirst();
  await alertStaff(unit, ride, report);
}
