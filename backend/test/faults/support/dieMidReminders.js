// A server that is killed just after it has queued its second reminder.
import { readSettings } from '../../../env.js';
import { openParts } from '../../../parts.js';
import { createJobs } from '../../../src/jobs/index.js';

const parts = await openParts(readSettings(process.env), { live: { tell() {} } });
let queued = 0;
async function send(...push) {
  await parts.pushSender.send(...push);
  if (++queued === 2) process.kill(process.pid, 'SIGKILL');
}
await createJobs({ ...parts, pushSender: { send } }).run('reminders');
await parts.database.close();
