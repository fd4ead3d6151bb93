import { isMatched } from '#common/rideSteps.js';
import { presentMessage } from '../../presenters/rides.js';
import { problem } from '../../utils/errors.js';
import { readPage } from '../../utils/paging.js';
import { insertRow } from '../../utils/rows.js';
import { notify } from '../notifications.js';
import { sidesOf } from './notices.js';
import { getOwnRide, lockRide } from './records.js';

export async function listMessages(unit, { id, ...page }) {
  await getOwnRide(unit, id);
  const query = unit.db.selectFrom('rideMessages').selectAll().where('rideId', '=', id);
  return (await readPage(query, page, { order: 'asc' })).map(presentMessage);
}

export async function sendMessage(unit, { id, text }) {
  const { db, user, now } = unit;
  const { ride } = await lockRide(unit, await getOwnRide(unit, id));
  if (!isMatched(ride)) throw problem('messages_closed');

  const message = presentMessage(
    await insertRow(db, 'rideMessages', { rideId: id, senderId: user.id, text, createdAt: now }),
  );
  for (const { userId, otherName } of sidesOf(ride)) {
    unit.afterCommit(() => unit.live.tell(userId, 'ride:message', message));
    if (userId === user.id) continue;
    await notify(unit, userId, {
      kind: 'ride_message',
      title: `Message from ${otherName}`,
      body: text,
      data: { rideId: id },
      aboutUserId: user.id,
    });
  }
  return message;
}
