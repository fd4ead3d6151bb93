import { RETRY_MS } from '@ride/common/traffic.js';
import { useEffect, useEffectEvent } from 'react';
import { useOnline } from '../../context/connectivity';
import { useUser } from '../../context/session';
import { api } from '../../services/server/api';
import { newId } from '../../services/server/ids';
import { useStored } from '../screen/stored';
import { keyOf, useWholeList } from '../server/api';
import { overwrite } from './rides';

const NONE = [];

const pathOf = (rideId) => `/rides/${rideId}/messages`;

export const useMessages = (ride) =>
  useWholeList(pathOf(ride.id), { keep: true, live: ride.messagesOpen });

/** Adds a message to its conversation, if that has been loaded and lacks it. */
export const showMessage = (message) =>
  overwrite([...keyOf(pathOf(message.rideId)), 'all'], (known) =>
    known?.every(({ id }) => id !== message.id) ? [...known, message] : known,
  );

/** Every message that the server is not yet known to hold, as `{id, rideId, text}`, oldest first. */
const useStoredOutbox = () => useStored('outbox', NONE);

/**
 * One ride's part of the outbox. An `unsent` message is `delayed` once a try has failed, and has
 * a `refusal`, in the server's words, if it will not be tried again.
 */
export function useOutbox(ride) {
  const [outbox, store] = useStoredOutbox();
  const delivered = useMessages(ride).data ?? NONE;
  const isUnsent = ({ id }) => !delivered.some((message) => message.id === id);
  return {
    unsent: outbox.filter((message) => message.rideId === ride.id && isUnsent(message)),
    send: (text) => store([...outbox, { id: newId(), rideId: ride.id, text }]),
    discard: (message) => store(outbox.filter(({ id }) => id !== message.id)),
  };
}

/** Empties the outbox whichever screen is open, one message at a time so that their order holds. */
export function useOutboxSender() {
  const online = useOnline();
  const [outbox, store] = useStoredOutbox();
  const { id, rideId, text } = outbox.find(({ refusal }) => !refusal) ?? {};
  const remove = useEffectEvent(() => store(outbox.filter((message) => message.id !== id)));
  const mark = useEffectEvent((failure) =>
    store(outbox.map((message) => (message.id === id ? { ...message, ...failure } : message))),
  );

  useEffect(() => {
    if (!online || !id) return;
    let timer;
    let wanted = true;
    async function deliver() {
      try {
        const sent = await api.post(pathOf(rideId), { clientId: id, text }, { idempotencyKey: id });
        if (!wanted) return;
        showMessage(sent);
        remove();
      } catch (error) {
        if (!wanted) return;
        if (error.status < 500 && error.status !== 429) return mark({ refusal: error.message });
        mark({ delayed: true });
        timer = setTimeout(deliver, RETRY_MS);
      }
    }
    deliver();
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [online, id, rideId, text]);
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
