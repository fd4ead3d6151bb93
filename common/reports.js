import { DAY_MS, REPORT_WINDOW_MS } from './limits.js';

export const REPORT_KINDS = {
  safety: 'Safety',
  lost_item: 'Lost item',
  fare: 'Fare',
  other: 'Something else',
};

/** Why this kind of report cannot be made about a ride, or null when it can. */
export function reportObstacle({ status, updatedAt }, kind, now) {
  if (now - new Date(updatedAt) > REPORT_WINDOW_MS) {
    return `A ride can be reported for ${REPORT_WINDOW_MS / DAY_MS} days after it ends.`;
  }
  if (kind === 'lost_item' && !['in_progress', 'completed'].includes(status)) {
    return 'A lost item can be reported only for a ride that started.';
  }
  return null;
}
