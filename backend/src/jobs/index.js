import { Cron } from 'croner';
import { expireDocuments } from '../services/documents/expiry.js';
import { sendReminders } from '../services/documents/reminders.js';
import { dropSilentDrivers } from '../services/drivers/availability.js';
import { refreshDueStandings } from '../services/drivers/standing.js';
import { sweepLooseFiles } from '../services/files.js';
import { clearExpiredRows, vacuumEmbedded } from '../services/housekeeping.js';
import { runPartnerChecks } from '../services/identity/partnerChecks.js';
import { prepareBundledPlaces } from '../services/places/bundled.js';
import { deliverPushes } from '../services/pushes.js';
import { enforceDeadlines } from '../services/rides/deadlines.js';

const EVERY_SECOND = '* * * * * *';
const EVERY_MINUTE = '* * * * *';
const EVERY_QUARTER_HOUR = '*/15 * * * *';

// `catchUp` jobs finish before the server listens; the rest start in the background.
const JOBS = {
  expiry: { schedule: EVERY_QUARTER_HOUR, catchUp: true, work: expireDocuments },
  reminders: { schedule: EVERY_QUARTER_HOUR, catchUp: true, work: sendReminders },
  standings: { schedule: EVERY_SECOND, catchUp: true, work: refreshDueStandings },
  deadlines: { schedule: EVERY_SECOND, catchUp: true, work: enforceDeadlines },
  silence: { schedule: EVERY_MINUTE, catchUp: true, work: dropSilentDrivers },
  places: { work: prepareBundledPlaces },
  partner: { schedule: EVERY_MINUTE, work: runPartnerChecks },
  pushes: { schedule: EVERY_SECOND, work: deliverPushes },
  housekeeping: { schedule: EVERY_QUARTER_HOUR, work: clearExpiredRows },
  looseFiles: { schedule: EVERY_QUARTER_HOUR, work: sweepLooseFiles },
  vacuum: { schedule: '*/5 * * * *', work: vacuumEmbedded },
};

export function createJobs(parts) {
  const stopping = new AbortController();
  const latestRuns = new Map();
  let timers = [];

  /** Runs a job once any earlier run of it has finished. A failure is logged, not thrown. */
  function run(name) {
    const next = (latestRuns.get(name) ?? Promise.resolve())
      .then(() => stopping.signal.aborted || JOBS[name].work(parts, stopping.signal))
      .catch((err) => parts.logger.error({ err, job: name }, 'A job failed'));
    latestRuns.set(name, next);
    return next;
  }

  return {
    run,
    async catchUp() {
      for (const [name, job] of Object.entries(JOBS)) if (job.catchUp) await run(name);
    },
    start() {
      for (const [name, job] of Object.entries(JOBS)) if (!job.catchUp) run(name);
      timers = Object.entries(JOBS)
        .filter(([, { schedule }]) => schedule)
        .map(([name, { schedule }]) => new Cron(schedule, { protect: true }, () => run(name)));
    },
    async stop() {
      stopping.abort();
      for (const timer of timers) timer.stop();
      await Promise.all(latestRuns.values());
    },
  };
}
