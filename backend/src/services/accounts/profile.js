import { presentUser } from '../../presenters/users.js';
import { findRow } from '../../database/rows.js';
import { changeAndRelocate } from '../verification/relocation.js';
import { enableMode, lockActiveCaller } from '../work/users.js';

export const showMe = async ({ db, user }) => presentUser(await findRow(db, 'users', user.id));

/** `mute` and `unmute` change one topic, so that a second device cannot undo the first's choices. */
export async function changeProfile(unit, { mute, unmute, ...wanted }) {
  const user = await lockActiveCaller(unit);
  const muted = new Set([...(wanted.mutedTopics ?? user.mutedTopics), mute]);
  const mutedTopics = [...muted].filter((topic) => topic && topic !== unmute);
  return presentUser(await changeAndRelocate(unit, user, { ...wanted, mutedTopics }));
}

export const addMode = async (unit, { mode }) =>
  presentUser(await enableMode(unit, await lockActiveCaller(unit), mode));
