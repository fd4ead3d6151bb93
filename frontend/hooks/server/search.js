import { keepPreviousData } from '@tanstack/react-query';
import { useOnline } from '../../context/connectivity';
import { usePagedQuery } from './api';
import { useSettled } from '../screen/time';

/** A paged list that follows what is typed. The last rows stay up while new ones are on their way. */
export function useSearchedList(path, typed, { params, ...options } = {}) {
  const q = useSettled(typed.trim()) || undefined;
  const online = useOnline();
  return usePagedQuery(path, {
    params: { ...params, q },
    placeholderData: online ? keepPreviousData : undefined,
    ...options,
    keep: options.keep && !q,
  });
}
