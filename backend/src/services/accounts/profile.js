import { presentUser } from '../../presenters/users.js';
import { findRow } from '../../database/rows.js';
import { changeAndRelocate } from '../verification/relocation.js';
import { enableMode, lockActiveCaller } from '../work/users.js';

export const showMe = async ({ db, user }) => presentUser(await findRow(db, 'users', user.id));

export const changeProfile = async (unit, wanted) =>
  presentUser(await changeAndRelocate(unit, await lockActiveCaller(unit), wanted));

export const addMode = async (unit, { mode }) =>
  presentUser(await enableMode(unit, await lockActiveCaller(unit), mode));
