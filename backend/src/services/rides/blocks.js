import { namesOf } from '../../presenters/rides.js';
import { notFound } from '../../errors.js';
import { readPage } from '../../database/paging.js';
import { exists, pick } from '../../database/rows.js';
import { lockUsers } from '../work/users.js';
import { readForStep, ridesBetween } from './records.js';
import { applyStep } from './transitions.js';

export async function listBlockedPassengers({ db, user }, page) {
  const blocks = db
    .selectFrom('passengerBlocks')
    .innerJoin('users', 'users.id', 'passengerId')
    .selectAll('passengerBlocks')
    .select(['displayName as passengerName', 'status as passengerStatus'])
    .where('driverId', '=', user.id);
  return (await readPage(blocks, page, { by: 'passengerBlocks.seq' })).map((block) => ({
    ...pick(block, ['passengerId', 'createdAt']),
    passenger: { id: block.passengerId, displayName: namesOf(block).passenger },
  }));
}

export const addBlock = ({ db, now }, { driverId, passengerId }) =>
  db
    .insertInto('passengerBlocks')
    .values({ driverId, passengerId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** A request of theirs that is waiting gets an ordinary decline. */
export async function blockPassenger(unit, { passengerId }) {
  const pair = { passengerId, driverId: unit.user.id };
  if (!(await exists(ridesBetween(unit, pair)))) throw notFound('passenger among your requests');
  await lockUsers(unit, Object.values(pair));
  await addBlock(unit, pair);

  const waiting = await ridesBetween(unit, pair)
    .select('id')
    .where('status', '=', 'requested')
    .executeTakeFirst();
  if (!waiting) return;
  await applyStep(unit, await readForStep(unit, waiting.id), { step: 'decline', actor: 'driver' });
}

export async function unblockPassenger({ db, user }, { passengerId }) {
  await db
    .deleteFrom('passengerBlocks')
    .where((eb) => eb.and({ passengerId, driverId: user.id }))
    .execute();
}
