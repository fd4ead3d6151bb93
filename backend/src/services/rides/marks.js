import { sql } from 'kysely';
import { presentDriver } from '../../presenters/drivers.js';
import { problem } from '../../errors.js';
import { readPage } from '../../database/paging.js';
import { exists, pick } from '../../database/rows.js';
import { approachOf, bookableOffers } from './offerSearch.js';
import { ridesBetween } from './records.js';
import { getVisibleDriver, visibleDrivers } from './visibleDrivers.js';

const readMarked = (unit, mark, page) =>
  readPage(
    visibleDrivers(unit)
      .select(['driverMarks.seq', 'driverMarks.createdAt'])
      .where('mark', '=', mark),
    page,
    { by: 'driverMarks.seq' },
  );

const presentMarked = (row) => ({
  ...pick(row, ['driverId', 'ridesTogether', 'createdAt']),
  driver: presentDriver(row),
});

export const listBlockedDrivers = async (unit, page) =>
  (await readMarked(unit, 'blocked', page)).map(presentMarked);

/** With a pickup, each row also has the driver's `offer` if they can be booked from there now. */
export async function listTrustedDrivers(unit, { pickup, ...page }) {
  const trusted = await readMarked(unit, 'trusted', page);
  const driverIds = trusted.data.map(({ driverId }) => driverId);
  const offers = pickup ? await bookableOffers(unit, driverIds, pickup) : [];
  return trusted.map((row) => {
    const offer = offers.find(({ driverId }) => driverId === row.driverId);
    return {
      ...presentMarked(row),
      offer: offer ? { id: offer.id, ...approachOf(offer, pickup) } : null,
    };
  });
}

const insertMark = ({ db, user, now }, driverId, mark) =>
  db.insertInto('driverMarks').values({ passengerId: user.id, driverId, mark, createdAt: now });

export async function trustDriver(unit, { driverId }) {
  const together = ridesBetween(unit, { passengerId: unit.user.id, driverId });
  if (!(await exists(together.where('completedAt', 'is not', null))))
    throw problem('no_ride_together');
  const { mark } = await getVisibleDriver(unit, driverId);
  if (mark === 'blocked') throw problem('driver_blocked');
  await insertMark(unit, driverId, 'trusted')
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function blockDriver(unit, { driverId }) {
  if (driverId === unit.user.id)
    throw problem('invalid_input', { message: 'You cannot block yourself.' });
  // A driver whose profile is hidden today may be back tomorrow.
  const together = ridesBetween(unit, { passengerId: unit.user.id, driverId });
  if (!(await exists(together))) await getVisibleDriver(unit, driverId);
  await insertMark(unit, driverId, 'blocked')
    .onConflict((conflict) =>
      conflict
        .columns(['passengerId', 'driverId'])
        .doUpdateSet({ mark: 'blocked', wasTrusted: true, createdAt: unit.now, seq: sql`default` })
        .where('driverMarks.mark', '=', 'trusted'),
    )
    .execute();
}

export const unmarkDriver =
  (mark) =>
  async ({ db, user }, { driverId }) => {
    await db
      .deleteFrom('driverMarks')
      .where((eb) => eb.and({ passengerId: user.id, driverId, mark }))
      .execute();
  };
