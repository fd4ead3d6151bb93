import { endSessions } from '../work/sessions.js';
import { lockUser } from '../work/users.js';
import { setOffline } from '../driving/goingOffline.js';

/** A driver goes offline too, or passengers would wait for an answer that cannot come. */
export async function signOut(unit) {
  const { id, sessionId } = unit.user;
  await lockUser(unit, id);
  await setOffline(unit, id);
  await endSessions(unit, 'id', sessionId);
}
