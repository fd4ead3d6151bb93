import { useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUser } from '../../context/session';
import { api } from '../../services/server/api';
import { newId } from '../../services/server/ids';
import { useStored } from '../screen/stored';
import { refresh, useWholeList, useWrite } from '../server/api';

const NONE = [];
const SENDING = ['message'];

const pathOf = (rideId) => `/rides/${rideId}/messages`;

export const refreshMessages = (rideId) => refresh(pathOf(rideId));

export const useMessages = (ride) =>
  useWholeList(pathOf(ride.id), { keep: true, live: ride.messagesOpen });

/**
 * What the user has written and the server is not yet known to hold. It stays on the phone until
 * it shows among `delivered`. Each of `unsent` is `{id, text, sending, error}`.
 */
export function useOutbox(rideId, delivered = NONE) {
  const [outbox, store] = useStored('outbox', NONE);
  const waiting = outbox.filter(({ id }) => !delivered.some((message) => message.id === id));
  useEffect(() => {
    if (waiting.length < outbox.length) store(waiting);
  });

  const write = useWrite(
    ({ id, text }) => api.post(pathOf(rideId), { clientId: id, text }, { idempotencyKey: id }),
    // The scope sends them one at a time, so that they arrive in the order written.
    { mutationKey: SENDING, scope: { id: rideId }, onSuccess: () => refreshMessages(rideId) },
  );
  const tries = useMutationState({ filters: { mutationKey: SENDING } });
  // A failure shows on the message itself, unless it turns out to have arrived.
  const deliver = (message) => write.attempt(message).catch(() => refreshMessages(rideId));

  return {
    unsent: waiting
      .filter((message) => message.rideId === rideId)
      .map((message) => {
        const latest = tries.findLast(({ variables }) => variables?.input.id === message.id);
        return { ...message, sending: latest?.status === 'pending', error: latest?.error };
      }),
    send(text) {
      const message = { id: newId(), rideId, text };
      store([...waiting, message]);
      deliver(message);
    },
    retry: ({ id, text }) => deliver({ id, text }),
    discard: (message) => store(waiting.filter(({ id }) => id !== message.id)),
  };
}

/** The other person's messages that this phone has not shown yet. `reading` marks them as shown. */
export function useUnreadMessages(ride, { reading } = {}) {
  const userId = useUser().id;
  const [lastReadId, store, loaded] = useStored('lastReadMessage', null);
  const theirs = (useMessages(ride).data ?? NONE).filter(({ senderId }) => senderId !== userId);
  const latestId = theirs.at(-1)?.id;
  useEffect(() => {
    if (reading && latestId) store(latestId);
  }, [reading, latestId, store]);
  return loaded ? theirs.slice(theirs.findIndex(({ id }) => id === lastReadId) + 1) : NONE;
}
