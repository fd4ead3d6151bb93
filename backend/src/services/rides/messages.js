import { randomUUID } from 'node:crypto';
import { isMatched } from '#common/rideSteps.js';
import {
  canSendMessages,
  MESSAGE_FIELDS,
  namesOf,
  presentMessage,
  reopenedUntil,
  roleIn,
} from '../../presenters/rides.js';
import { problem } from '../../errors.js';
import { pageOf } from '../../database/paging.js';
import { prepared } from '../../database/prepared.js';
import { getRow, pick } from '../../database/rows.js';
import { notify } from '../notices/notifications.js';
import { preparedWithCaller } from '../work/sessions.js';
import { lockRide, requireParticipant } from './records.js';

// A ride with no messages still gives one row, which says who may read them.
const selectMessages = preparedWithCaller((db, { id, userId, after, rows }) =>
  db
    .selectFrom('rides')
    .leftJoinLateral(
      db
        .selectFrom('rideMessages')
        .select([...MESSAGE_FIELDS, 'seq'])
        .where('rideId', '=', id)
        .where((eb) => eb.or({ withheld: false, senderId: userId }))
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
  const { user } = unit;
  const rows = await selectMessages(unit, { id, userId: user.id, after: cursor, rows: limit + 1 });
  requireParticipant(rows[0], user);
  return pageOf(rows[0].id ? rows : [], limit).map(presentMessage);
}

const insertMessage = prepared((db, message) =>
  db
    .insertInto('rideMessages')
    .values(pick(message, [...MESSAGE_FIELDS, 'withheld']))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);

export const showMessage = async ({ db }, { id }) =>
  presentMessage(await getRow(db, 'rideMessages', id, 'message'));

export async function sendMessage(unit, { id, text, clientId = randomUUID() }) {
  const ride = await lockRide(unit, id);
  const { user, now, live } = unit;
  if (!canSendMessages(ride, user.id, now)) throw problem('messages_closed');

  const readerId = user.id === ride.driverId ? ride.passengerId : ride.driverId;
  const withheld = !isMatched(ride) && !reopenedUntil(ride, readerId, now);
  const message = { id: clientId, rideId: id, senderId: user.id, text, createdAt: now };
  const [inserted] = await insertMessage(unit, { ...message, withheld });
  if (!inserted)
    throw problem('idempotency_key_reused', { message: 'Another message has this clientId.' });

  unit.afterCommit(() => live.tell(user.id, 'ride:message', message));
  if (withheld) return message;
  unit.afterCommit(() => live.tell(readerId, 'ride:message', message));
  await notify(unit, readerId, {
    kind: 'ride_message',
    title: `Message from ${namesOf(ride)[roleIn(ride, user.id)]}`,
    body: text,
    data: { rideId: id },
    aboutUserId: user.id,
  });
  return message;
}
