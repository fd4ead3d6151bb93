import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { buildApp } from './app.js';
import { openParts } from './parts.js';
import { createJobs } from './src/jobs/index.js';
import { applyRequiredDocuments } from './src/services/driving/coverChanges.js';
import { createLiveChannel } from './src/socket/index.js';
import { prepareToDrain } from './src/http/drain.js';
import { StartupError } from './src/errors.js';
import { httpServerFor } from './src/http/httpServer.js';

// Node's own 511 is too few for the phones that come back after a restart.
const WAITING_CONNECTIONS = 4096;

async function listen(httpServer, { host, port }) {
  httpServer.listen(port, host, WAITING_CONNECTIONS);
  await once(httpServer, 'listening').catch((error) => {
    throw new StartupError(`Cannot listen on ${host}:${port} (${error.code}). Set PORT or HOST.`);
  });
  const shownHost = { '0.0.0.0': '127.0.0.1', '::': '127.0.0.1' }[host] ?? host;
  return `http://${shownHost.includes(':') ? `[${shownHost}]` : shownHost}:${httpServer.address().port}`;
}

/**
 * Migrates, gives due work a head start, then listens.
 * `prepare(parts)` runs just before that. With `scheduled: false` nothing runs on a timer, and
 * the caller runs `jobs` by name.
 */
export async function startServer(
  settings,
  { overrides, extraRoutes = [], scheduled = true, prepare } = {},
) {
  const parts = await openParts(settings, overrides);
  parts.live = createLiveChannel(parts);
  parts.jobs = createJobs(parts);

  const servesWeb = existsSync(path.join(settings.webDir, 'index.html'));
  const httpServer = httpServerFor(buildApp(parts, { extraRoutes, servesWeb }));
  parts.live.attach(httpServer);
  const drain = prepareToDrain(httpServer);
  // Longer than a proxy keeps an idle connection, or it could reuse one that is closing.
  httpServer.keepAliveTimeout = 95_000;

  async function close() {
    await drain();
    await Promise.all([parts.jobs.stop(), parts.partner.close()]);
    await parts.live.close();
    await parts.database.close();
  }

  try {
    await applyRequiredDocuments(parts);
    await parts.jobs.catchUp();
    await prepare?.(parts);
    const url = await listen(httpServer, settings);
    if (scheduled) parts.jobs.start();
    return { url, servesWeb, parts, close };
  } catch (error) {
    await close();
    throw error;
  }
}
