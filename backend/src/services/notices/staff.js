import { notifyAll } from './notifications.js';

export const activeStaff = ({ db }) =>
  db
    .selectFrom('users')
    .select(['id', 'staffRole', 'status', 'timeZone'])
    .where('staffRole', '<>', 'none')
    .where('status', '=', 'active')
    .orderBy('id')
    .execute();

/** Tells each active member of staff for whom `concerns` is true. Gives whether there was any. */
export async function tellStaff(unit, concerns, notice) {
  const told = (await activeStaff(unit)).filter(concerns);
  await notifyAll(
    unit,
    told.map(({ id }) => ({ ...notice, userId: id })),
  );
  return told.length > 0;
}
