import { setTimeout as sleep } from 'node:timers/promises';
import { Cron } from 'croner';
import pLimit from 'p-limit';
import { expireDocuments } from '../services/verification/documentExpiry.js';
import { sendReminders } from '../services/verification/documentReminders.js';
import { dropSilentDrivers } from '../services/driving/goingOffline.js';
import { refreshDueStandings } from '../services/driving/coverChanges.js';
import { sweepLooseFiles } from '../services/work/files.js';
import { clearExpiredRows, vacuumEmbedded } from '../services/work/housekeeping.js';
import { checkIdentities, checkPapers, loadReader } from '../services/verification/checkRunner.js';
import { hashEarlierNames } from '../services/verification/nameSearch.js';
import { prepareBundledPlaces } from '../services/places/bundled.js';
import { clearExpiredNotices } from '../services/notices/inbox.js';
import { deliverBy } from '../services/notices/mailAndTexts.js';
import { deliverPushes } from '../services/notices/pushes.js';
import { remindStaff } from '../services/staff/waiting.js';
import { enforceDeadlines } from '../services/rides/deadlines.js';

const EVERY_SECOND = '* * * * * *';
const EVERY_MINUTE = '* * * * *';
const EVERY_QUARTER_HOUR = '*/15 * * * *';

const CATCH_UP_MS = 3000;

// `catchUp` jobs get a head start before the server listens. The rest start with it.
const JOBS = {
  expiry: { schedule: EVERY_QUARTER_HOUR, catchUp: true, work: expireDocuments },
  standings: { schedule: EVERY_SECOND, catchUp: true, work: refreshDueStandings },
  reminders: { schedule: EVERY_QUARTER_HOUR, catchUp: true, work: sendReminders },
  deadlines: { schedule: EVERY_SECOND, catchUp: true, work: enforceDeadlines },
  silence: { schedule: EVERY_MINUTE, catchUp: true, work: dropSilentDrivers },
  names: { work: hashEarlierNames },
  places: { work: prepareBundledPlaces },
  reader: { work: loadReader },
  partner: { schedule: EVERY_MINUTE, work: checkIdentities },
  paperChecks: { schedule: EVERY_MINUTE, work: checkPapers },
  pushes: { schedule: EVERY_SECOND, work: deliverPushes },
  mail: { schedule: EVERY_SECOND, work: deliverBy('mail') },
  texts: { schedule: EVERY_SECOND, work: deliverBy('text') },
  waitingWork: { schedule: EVERY_QUARTER_HOUR, work: remindStaff },
  oldNotices: { schedule: EVERY_QUARTER_HOUR, work: clearExpiredNotices },
  housekeeping: { schedule: EVERY_QUARTER_HOUR, work: clearExpiredRows },
  looseFiles: { schedule: EVERY_QUARTER_HOUR, work: sweepLooseFiles },
  vacuum: { schedule: '*/5 * * * *', work: vacuumEmbedded },
};

export function createJobs(parts) {
  const stopping = new AbortController();
  const turns = new Map(Object.keys(JOBS).map((name) => [name, pLimit(1)]));
  // In a backlog these two have the same drivers to judge, which they would otherwise do twice.
  turns.set('standings', turns.get('expiry'));
  const failures = new Map();
  let timers = [];

  async function attempt(name) {
    if (stopping.signal.aborted) return;
    try {
      await JOBS[name].work({ ...parts, stopping: stopping.signal });
      failures.delete(name);
    } catch (err) {
      // In an outage, a job that runs every second would flood the log with one message.
      if (failures.get(name) !== err.message)
        parts.logger.error({ err, job: name }, 'A job failed');
      failures.set(name, err.message);
    }
  }

  /** Runs a job once any earlier run of it has finished. A failure is logged, not thrown. */
  const run = (name) => turns.get(name)(attempt, name);

  async function runCatchUpJobs() {
    for (const [name, job] of Object.entries(JOBS)) if (job.catchUp) await run(name);
  }

  return {
    run,
    /** No answer depends on these jobs, so a long backlog carries on behind a listening server. */
    catchUp: () => Promise.race([runCatchUpJobs(), sleep(CATCH_UP_MS, null, { ref: false })]),
    start() {
      for (const [name, job] of Object.entries(JOBS)) if (!job.catchUp) run(name);
      timers = Object.entries(JOBS)
        .filter(([, { schedule }]) => schedule)
        .map(([name, { schedule }]) => new Cron(schedule, { protect: true }, () => run(name)));
    },
    async stop() {
      stopping.abort();
      for (const timer of timers) timer.stop();
      // These runs do nothing, but each waits for the one under way.
      await Promise.all(Object.keys(JOBS).map(run));
    },
  };
}
