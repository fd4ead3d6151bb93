import { useEffect, useEffectEvent } from 'react';
import { setSocketDown, useOnline } from '../../context/connectivity';
import { recheckConnection } from '../../services/server/network';
import { socket } from '../../services/server/socket';
import { refresh } from './api';

const REJOIN_DELAY_MS = 3000;

export function useSocketEvent(name, handler) {
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload) => onEvent(payload);
    socket.on(name, listener);
    return () => socket.off(name, listener);
  }, [name]);
}

/** Keeps the socket open while signed in and online. */
export function useSocketConnection() {
  const online = useOnline();

  useSocketEvent('connect', () => {
    setSocketDown(false);
    // Events sent before this connection are gone for good, so ask for the true state.
    refresh();
  });

  useSocketEvent('disconnect', recheckConnection);

  useEffect(() => {
    if (!online) return;
    let timer;
    const rejoin = () => {
      setSocketDown(true);
      // The client retries a lost connection by itself, but not one that the server ended.
      if (socket.active) return;
      refresh('/me');
      timer = setTimeout(() => socket.connect(), REJOIN_DELAY_MS);
    };
    socket.on('disconnect', rejoin).on('connect_error', rejoin).connect();
    return () => {
      clearTimeout(timer);
      socket.off('disconnect', rejoin).off('connect_error', rejoin).disconnect();
    };
  }, [online]);
}
