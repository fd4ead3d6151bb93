import { useEffect, useEffectEvent } from 'react';
import { socket } from '../../services/server/socket';

export function useSocketEvent(name, handler) {
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload) => onEvent(payload);
    socket.on(name, listener);
    return () => socket.off(name, listener);
  }, [name]);
}
