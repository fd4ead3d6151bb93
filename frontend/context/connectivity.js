import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange) => onlineManager.subscribe(onChange);

/** Whether the backend can be reached. Queries pause on the same signal, so the two always agree. */
export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
