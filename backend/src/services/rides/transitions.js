import { sql } from 'kysely';
import { later } from '#common/calendar.js';
import {
  canTakeStep,
  countsAgainstDriver,
  DEADLINES,
  isLive,
  RIDE_STEPS,
} from '#common/rideSteps.js';
import { prepared } from '../../database/prepared.js';
import { pick } from '../../database/rows.js';
import { liveRidesOf } from './liveRides.js';
import { forgetIdlePosition } from './positions.js';
import { changeTallies } from '../cover/trustScores.js';
import { announce } from './notices.js';
import { readForStep } from './records.js';

export const deadlineFor = (status, now) =>
  DEADLINES[status] ? later(now, DEADLINES[status].afterMs) : null;

function tallyFor(event) {
  if (countsAgainstDriver(event)) return 'cancellations';
  return { accept: 'ridesAccepted', complete: 'ridesCompleted' }[event.step];
}

/**
 * Makes `(unit, fields, values)`, which writes every one of `fields` to one ride, with the event
 * that `values` describes. It is prepared once for each set of fields, and fails if no ride was written.
 */
export function withEvent(write) {
  const statements = {};
  const prepare = (names) =>
    prepared((db, values) =>
      db
        .with('written', () => write(db, pick(values, names), values).returning('id'))
        .insertInto('rideEvents')
        .values({
          ...pick(values, ['step', 'status', 'actor', 'reason', 'createdAt']),
          rideId: sql`(select id from written)`,
        }),
    );
  return (unit, fields, values) => {
    const names = Object.keys(fields);
    return (statements[names] ??= prepare(names))(unit, { ...fields, ...values });
  };
}

const changeStatus = withEvent((db, changes, { id, from }) =>
  db.updateTable('rides').set(changes).where('id', '=', id).where('status', '=', from),
);

/**
 * The only way that a ride changes status: one update, conditional on the status in `ride`, as
 * `readForStep` gave it under a lock. Tells both sides and returns the ride as it now is, which
 * is unchanged if the step was not open to this actor. `fields` are written along with the step.
 */
export async function applyStep(unit, ride, { step, actor, reason = null, note = null, fields }) {
  if (!canTakeStep(step, actor, ride.status)) return ride;
  const { now } = unit;
  const status = RIDE_STEPS[step].to;
  const event = { step, status, actor, reason, createdAt: now };
  const changes = {
    status,
    deadlineAt: deadlineFor(status, now),
    completedAt: status === 'completed' ? now : null,
    endNote: note,
    updatedAt: now,
    ...fields,
  };
  await changeStatus(unit, changes, { ...event, id: ride.id, from: ride.status });

  const tally = tallyFor(event);
  const scored = tally && (await changeTallies(unit, ride, { [tally]: ride[tally] + 1 }));
  const moved = { ...ride, ...changes, ...scored, events: [...ride.events, event] };
  if (!isLive(moved) && !ride.driverOnline) await forgetIdlePosition(unit, ride.driverId);
  await announce(unit, moved);
  return moved;
}

// Only one participant is locked here, so the rides are too.
const lockedIds = (rides) => rides.select('id').orderBy('id').forNoKeyUpdate();

async function applyToEach(unit, rides, step, reason) {
  for (const { id } of rides) {
    await applyStep(unit, await readForStep(unit, id), { step, actor: 'server', reason });
  }
}

export const cancelUnstarted = async (unit, rides, reason) =>
  applyToEach(unit, await lockedIds(rides).execute(), 'cancel', reason);

const lockWaiting = prepared((db, { driverId }) =>
  lockedIds(liveRidesOf({ db }, 'driverId', driverId).where('status', '=', 'requested')),
);

export const declineWaiting = async (unit, driverId, reason) =>
  applyToEach(unit, await lockWaiting(unit, { driverId }), 'decline', reason);
