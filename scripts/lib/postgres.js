import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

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

async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts a throwaway cluster on a free loopback port. `stop()` ends it and deletes its files. */
export async function startScratchPostgres() {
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
        'fsync = off\n',
      ].join('\n'),
    );
    await run(pgCtl, ['start', '-D', data, '-l', log, '-w', '-s']);
    return {
      url: `postgres://${ROLE}:${password}@127.0.0.1:${port}/postgres`,
      stop: async () => remove(),
    };
  } catch (cause) {
    const said = fs.existsSync(log) ? fs.readFileSync(log, 'utf8') : cause.message;
    remove();
    throw new Error(`The scratch PostgreSQL did not start.\n${said}`, { cause });
  }
}
