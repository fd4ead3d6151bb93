import { randomUUID } from 'node:crypto';
import { isMatched } from '#common/rideSteps.js';
import { MESSAGE_FIELDS, presentMessage } from '../../presenters/rides.js';
import { problem } from '../../errors.js';
import { pageOf } from '../../database/paging.js';
import { prepared } from '../../database/prepared.js';
import { pick } from '../../database/rows.js';
import { notify } from '../notifications.js';
import { sidesOf, tellBoth } from './notices.js';
import { lockRide, requireParticipant } from './records.js';

// A ride with no messages still gives one row, which says who may read them.
const selectMessages = prepared((db, { id, after, rows }) =>
  db
    .selectFrom('rides')
    .leftJoinLateral(
      db
        .selectFrom('rideMessages')
        .select([...MESSAGE_FIELDS, 'seq'])
        .where('rideId', '=', id)
        .where('seq', '>', after)
        .orderBy('seq')
        .limit(rows)
        .as('message'),
      (join) => join.onTrue(),
    )
    .select(['passengerId', 'driverId'])
    .selectAll('message')
    .where('rides.id', '=', id)
    .orderBy('message.seq'),
);

export async function listMessages(unit, { id, cursor = 0, limit }) {
  const rows = await selectMessages(unit, { id, after: cursor, rows: limit + 1 });
  requireParticipant(rows[0], unit.user);
  return pageOf(rows[0].id ? rows : [], limit).map(presentMessage);
}

const insertMessage = prepared((db, message) =>
  db.insertInto('rideMessages').values(pick(message, MESSAGE_FIELDS)),
);

export async function sendMessage(unit, { id, text }) {
  const { user, now } = unit;
  const ride = await lockRide(unit, id);
  if (!isMatched(ride)) throw problem('messages_closed');

  const message = { id: randomUUID(), rideId: id, senderId: user.id, text, createdAt: now };
  unit.sendAhead(insertMessage(unit, message));
  tellBoth(unit, ride, 'ride:message', () => message);
  const reader = sidesOf(ride).find(({ userId }) => userId !== user.id);
  notify(unit, reader.userId, {
    kind: 'ride_message',
    title: `Message from ${reader.otherName}`,
    body: text,
    data: { rideId: id },
    aboutUserId: user.id,
  });
  return message;
}
