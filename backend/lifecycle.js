import { StartupError } from './src/errors.js';

/** Runs a server as this process: prints its welcome lines, and closes it on a signal. */
export async function runUntilStopped(start, welcome) {
  let server;
  try {
    server = await start();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }

  // Node's own report would print the values that an error carries.
  process.on('uncaughtException', (err) => {
    server.parts.logger.error({ err }, 'The server crashed');
    process.exit(1);
  });

  // Ctrl+C under npm arrives twice, and the second must not cut the first short.
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => (closing ??= server.close().then(() => process.exit(0))));
  }
  console.log(`\n  ${welcome(server).filter(Boolean).join('\n  ')}\n`);
}
