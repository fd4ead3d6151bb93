import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange) => onlineManager.subscribe(onChange);

/** Whether the backend can be reached. Queries pause on the same signal, so the two always agree. */
export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());

let socketDown = false;
const socketListeners = new Set();

export function setSocketDown(down) {
  socketDown = down;
  socketListeners.forEach((listener) => listener());
}

function subscribeToSocket(listener) {
  socketListeners.add(listener);
  return () => socketListeners.delete(listener);
}

/** Whether the socket has dropped or cannot connect, so that changes must be asked for. */
export const useSocketDown = () => useSyncExternalStore(subscribeToSocket, () => socketDown);
