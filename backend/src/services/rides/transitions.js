import { sql } from 'kysely';
import { later } from '#common/calendar.js';
import {
  canTakeStep,
  countsAgainstDriver,
  DEADLINES,
  isLive,
  RIDE_STEPS,
} from '#common/rideSteps.js';
import { prepared } from '../../utils/prepared.js';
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

/**
 * Prepares a write to one ride together with its event, as one statement. It gives the ride's id,
 * or no row if nothing was written.
 */
export const withEvent = (write) =>
  prepared((db, values) =>
    db
      .with('written', () => write(db, values).returning(['id', 'status']))
      .insertInto('rideEvents')
      .columns(['rideId', 'status', 'step', 'actor', 'reason', 'createdAt'])
      .expression(
        sql`select id, status, ${values.step}, ${values.actor}, ${values.reason}, ${values.now} from written`,
      )
      .returning('rideId as id'),
  );

const changeStatus = withEvent((db, { id, from, status, deadlineAt, completedAt, endNote, now }) =>
  db
    .updateTable('rides')
    .set({ status, deadlineAt, completedAt, endNote, updatedAt: now })
    .where('id', '=', id)
    .where('status', '=', from),
);

/**
 * The only way that a ride changes status: one update, conditional on the status in `ride`, which
 * is its details as read with a participant locked. Tells both sides and returns the new details,
 * or undefined if the step was not open to this actor.
 */
export async function applyStep(unit, ride, { step, actor, reason = null, note = null }) {
  if (!canTakeStep(step, actor, ride.status)) return undefined;
  const { now } = unit;
  const status = RIDE_STEPS[step].to;
  const event = { step, status, actor, reason, createdAt: now };
  const changes = {
    status,
    deadlineAt: deadlineFor(status, now),
    completedAt: status === 'completed' ? now : null,
    endNote: note,
    updatedAt: now,
  };
  const [written] = await changeStatus(unit, {
    ...changes,
    ...event,
    id: ride.id,
    from: ride.status,
    now,
  });
  if (!written) return undefined;

  const moved = { ...ride, ...changes, events: [...ride.events, event] };
  const tally = tallyFor(event);
  if (tally) {
    const addOne = (record) => ({ [tally]: record[tally] + 1 });
    moved.score = await updateTrustRecord(unit, ride.driverId, addOne);
  }
  if (!isLive(moved) && !ride.driverOnline) await forgetIdlePosition(unit, ride.driverId);
  await announce(unit, moved);
  return moved;
}

async function applyToEach(unit, rides, step, reason) {
  for (const { id } of rides) {
    await applyStep(unit, await readRide(unit, id), { step, actor: 'server', reason });
  }
}

export const cancelUnstarted = async (unit, rides, reason) =>
  applyToEach(unit, await rides.select('id').orderBy('id').execute(), 'cancel', reason);

const selectWaiting = prepared((db, { driverId }) =>
  liveRides({ db })
    .select('id')
    .where('driverId', '=', driverId)
    .where('status', '=', 'requested')
    .orderBy('id'),
);

export const declineWaiting = async (unit, driverId, reason) =>
  applyToEach(unit, await selectWaiting(unit, { driverId }), 'decline', reason);
