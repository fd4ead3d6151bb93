import { DEADLINES } from '#common/rideSteps.js';
import { transactEach } from '../work/unit.js';
import { lockRide } from './records.js';
import { applyStep } from './transitions.js';

/** Applies a locked ride's deadline if it has passed, and returns the ride as it then is. */
export async function enforceDeadline(unit, ride) {
  if (!ride.deadlineAt || ride.deadlineAt > unit.now) return ride;
  const { step, reason } = DEADLINES[ride.status];
  return applyStep(unit, ride, { step, actor: 'server', reason });
}

export async function enforceDeadlines(parts) {
  const overdue = await parts.db
    .selectFrom('rides')
    .select('id')
    .where('deadlineAt', '<=', parts.clock.now())
    .execute();
  await transactEach(parts, overdue, async (unit, { id }) =>
    enforceDeadline(unit, await lockRide(unit, id)),
  );
}
