import { isStaff } from '@ride/common/accounts.js';
import { QUEUE_POLL_MS } from '@ride/common/traffic.js';
import { useUser } from '../../context/session';
import { useApiQuery } from '../server/api';

/** How much waits for a member of staff, in whichever mode they are. Nothing for anyone else. */
export function useWaiting() {
  const enabled = isStaff(useUser());
  const { data } = useApiQuery('/waiting', { enabled, refetchInterval: QUEUE_POLL_MS });
  return (enabled && data) || {};
}
