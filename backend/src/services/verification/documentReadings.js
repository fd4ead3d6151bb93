import { dateIn } from '#common/calendar.js';
import { READING_MS } from '#common/limits.js';
import { problem } from '../../errors.js';
import { inLane } from '../work/lanes.js';

// The photos wait in memory, and more than this many could not be read in time.
const ALL_READINGS = { what: 'readings on this server', running: 8, waiting: 0 };
// For what the request did before it got here, which is mostly decoding the photos.
const MARGIN_MS = 2000;

/** What a form can be filled in with from a paper's photos. Nothing is stored or logged. */
export async function readDocument({ partner, user, now }, { type, files }) {
  const fields = await inLane(ALL_READINGS, 'server', () =>
    partner.suggest({
      type,
      images: files.map(({ bytes }) => bytes),
      today: dateIn(now, user.timeZone),
      countryCode: user.countryCode,
      signal: AbortSignal.timeout(READING_MS - MARGIN_MS),
    }),
  );
  if (fields) return fields;
  throw problem('too_busy', {
    message: 'The photos could not be read in time. Try again, or type the details.',
    retryAfterSeconds: 5,
  });
}
