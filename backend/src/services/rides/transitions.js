import { later } from '#common/calendar.js';
import { countsAgainstDriver, DEADLINES, isLive, RIDE_STEPS } from '#common/rideSteps.js';
import { insertRow } from '../../utils/rows.js';
import { forgetIdlePosition } from '../drivers/position.js';
import { updateTrustRecord } from '../drivers/trust.js';
import { announce } from './notices.js';
import { liveRides, readRide } from './records.js';

export const deadlineFor = (status, now) =>
  DEADLINES[status] ? later(now, DEADLINES[status].afterMs) : null;

function tallyFor(event) {
  if (countsAgainstDriver(event)) return 'cancellations';
  return { accept: 'ridesAccepted', complete: 'ridesCompleted' }[event.step];
}

/** Writes the event for a ride's new status and tells both sides. Returns the ride's details. */
export async function recordStep(unit, { id, status }, event) {
  await insertRow(unit.db, 'rideEvents', { ...event, rideId: id, status, createdAt: unit.now });
  const ride = await readRide(unit, id);
  await announce(unit, ride);
  return ride;
}

/**
 * The only way that a ride changes status: one update, conditional on the status that the step
 * starts from. Returns the ride's details, or undefined if the step was not open to this actor.
 */
export async function applyStep(unit, rideId, { note, ...event }) {
  const { to, from } = RIDE_STEPS[event.step];
  if (!from[event.actor]) return undefined;
  const ride = await unit.db
    .updateTable('rides')
    .set({
      status: to,
      deadlineAt: deadlineFor(to, unit.now),
      completedAt: to === 'completed' ? unit.now : null,
      endNote: note,
      updatedAt: unit.now,
    })
    .where('id', '=', rideId)
    .where('status', 'in', from[event.actor])
    .returning(['id', 'status', 'driverId'])
    .executeTakeFirst();
  if (!ride) return undefined;

  const tally = tallyFor(event);
  if (tally)
    await updateTrustRecord(unit, ride.driverId, (record) => ({ [tally]: record[tally] + 1 }));
  if (!isLive(ride)) await forgetIdlePosition(unit, ride.driverId);
  return recordStep(unit, ride, event);
}

async function applyToEach(unit, rides, step, reason) {
  for (const { id } of await rides.select('id').orderBy('id').execute()) {
    await applyStep(unit, id, { step, actor: 'server', reason });
  }
}

export const cancelUnstarted = (unit, rides, reason) => applyToEach(unit, rides, 'cancel', reason);

export const declineWaiting = (unit, driverId, reason) =>
  applyToEach(
    unit,
    liveRides(unit).where('driverId', '=', driverId).where('status', '=', 'requested'),
    'decline',
    reason,
  );
