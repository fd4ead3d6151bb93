import { presentFleet } from '../../presenters/fleets.js';
import { readPage } from '../../database/paging.js';
import { insertRow, updateRow } from '../../database/rows.js';
import { getOwnFleet } from '../cover/memberships.js';
import { enableMode, lockActiveCaller, requireVerified } from '../work/users.js';

export async function listFleets({ db, user }, page) {
  const own = db.selectFrom('fleets').selectAll().where('operatorId', '=', user.id);
  return (await readPage(own, page, { order: 'asc' })).map(presentFleet);
}

export const showFleet = async (unit, { id }) => presentFleet(await getOwnFleet(unit, id));

export async function createFleet(unit, { name }) {
  const operator = await lockActiveCaller(unit);
  requireVerified(operator);
  await enableMode(unit, operator, 'fleet_operator');
  return presentFleet(
    await insertRow(unit.db, 'fleets', { operatorId: operator.id, name, createdAt: unit.now }),
  );
}

export async function renameFleet(unit, { id, name }) {
  await getOwnFleet(unit, id);
  return presentFleet(await updateRow(unit.db, 'fleets', id, { name }));
}
