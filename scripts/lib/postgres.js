import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './freePort.js';

const DEBIAN_ROOT = '/usr/lib/postgresql';
const INITDB = process.platform === 'win32' ? 'initdb.exe' : 'initdb';
const ROLE = 'scratch';

/** The folder that holds initdb and pg_ctl, or undefined when PostgreSQL is not installed. */
export function findPostgres() {
  const versions = fs.existsSync(DEBIAN_ROOT) ? fs.readdirSync(DEBIAN_ROOT) : [];
  const debian = versions.sort((a, b) => b - a).map((name) => path.join(DEBIAN_ROOT, name, 'bin'));
  const onPath = (process.env.PATH ?? '').split(path.delimiter).filter(Boolean);
  return [...debian, ...onPath].find((folder) => fs.existsSync(path.join(folder, INITDB)));
}

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return null;
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * Starts a throwaway cluster on a free loopback port. `stop()` ends it and deletes its files.
 * With `durable`, commits wait for the disk as they do in production.
 */
export async function startScratchPostgres({ durable = false } = {}) {
  const programs = findPostgres();
  if (!programs) {
    throw new Error(
      `PostgreSQL is not installed: there is no initdb under ${DEBIAN_ROOT} or on the PATH. ` +
        'On Debian or Ubuntu, run "apt-get install postgresql".',
    );
  }

  const owner = clusterOwner();
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'ride-postgres-'));
  const [data, log, passwordFile] = ['data', 'log', 'password'].map((name) =>
    path.join(folder, name),
  );
  const password = randomBytes(16).toString('hex');
  fs.writeFileSync(passwordFile, password);
  if (owner) for (const file of [folder, passwordFile]) fs.chownSync(file, owner.uid, owner.gid);

  const options = { cwd: folder, ...owner };
  const pgCtl = path.join(programs, 'pg_ctl');
  const run = (program, args) => promisify(execFile)(program, args, options);

  // Synchronous, so that it also works while the process exits.
  function remove() {
    process.off('exit', remove);
    if (fs.existsSync(path.join(data, 'postmaster.pid'))) {
      execFileSync(pgCtl, ['stop', '-D', data, '-m', 'immediate', '-s'], options);
    }
    fs.rmSync(folder, { recursive: true, force: true });
  }
  process.on('exit', remove);

  try {
    await run(path.join(programs, INITDB), [
      `--pgdata=${data}`,
      `--username=${ROLE}`,
      `--pwfile=${passwordFile}`,
      '--auth=scram-sha-256',
      '--encoding=UTF8',
      '--locale=C',
      '--no-sync',
    ]);
    const port = await freePort();
    fs.appendFileSync(
      path.join(data, 'postgresql.conf'),
      [
        "listen_addresses = '127.0.0.1'",
        `port = ${port}`,
        "unix_socket_directories = ''",
        'max_connections = 300',
        `fsync = ${durable}\n`,
      ].join('\n'),
    );
    const start = () => run(pgCtl, ['start', '-D', data, '-l', log, '-w', '-s']);
    await start();
    return {
      url: `postgres://${ROLE}:${password}@127.0.0.1:${port}/postgres`,
      stop: async () => remove(),
      /** Shuts it down in one of pg_ctl's modes while `during` runs. */
      async interrupt(mode, during) {
        await run(pgCtl, ['stop', '-D', data, '-m', mode, '-s']);
        await during().finally(start);
      },
    };
  } catch (cause) {
    const said = fs.existsSync(log) ? fs.readFileSync(log, 'utf8') : cause.message;
    remove();
    throw new Error(`The scratch PostgreSQL did not start.\n${said}`, { cause });
  }
}
