// A server that is killed just after it has committed some reminders.
import { readSettings } from '../../../env.js';
import { openParts } from '../../../parts.js';
import { createJobs } from '../../../src/jobs/index.js';

const live = { tell: () => process.kill(process.pid, 'SIGKILL') };
const parts = await openParts(readSettings(process.env), { live });
await createJobs(parts).run('reminders');
await parts.database.close();
