import { useApiQuery } from './api';

const UNKNOWN = { mapTilesUrl: null, demo: null };

/** The server's public settings, with safe values until they arrive. */
export const useConfig = () =>
  useApiQuery('/config', { keep: true, staleTime: 60_000 }).data ?? UNKNOWN;
