#!/usr/bin/env node
import { become, fail, readManifest } from './lib/processes.js';

const { name, version } = readManifest();

const COMMANDS = {
  serve: { script: 'start', does: 'Serve the API and the web app. This is the default.' },
  demo: { script: 'demo', does: 'Serve a throwaway copy with sample people.' },
  'places:import': {
    script: 'importPlaces',
    takes: 'FILE.osm.pbf...',
    does: 'Add OpenStreetMap extracts to place search.',
  },
  'move-to-postgres': {
    script: 'moveToPostgres',
    does: 'Copy the embedded database to DATABASE_URL.',
  },
};

const row = (typed, does) => `  ${typed.padEnd(32)}${does}`;

const HELP = [
  `Usage: ${name} [COMMAND]\n`,
  ...Object.entries(COMMANDS).map(([word, { takes = '', does }]) => row(`${word} ${takes}`, does)),
  row('--help, --version', 'Print this help, or the version.'),
  '\nSettings come from the environment, then from .env in this folder.',
].join('\n');

/** npx runs this through a shell, which dies of a signal without passing it on. */
function stopWithNpx() {
  const shell = process.ppid;
  const check = () => process.ppid === shell || process.kill(process.pid, 'SIGTERM');
  setInterval(check, 250).unref();
}

const { npm_command: npmCommand, npm_lifecycle_script: npmScript } = process.env;
if (npmCommand === 'exec' && npmScript?.includes(name)) stopWithNpx();

const typed = process.argv.slice(2);
const [word = 'serve', ...rest] = typed;
const hasFlag = (...spellings) => spellings.some((flag) => typed.includes(flag));

if (hasFlag('--help', '-h') || word === 'help') console.log(HELP);
else if (hasFlag('--version', '-v')) console.log(version);
else if (!Object.hasOwn(COMMANDS, word)) fail(`There is no command "${word}".\n\n${HELP}`);
else if (rest.length && !COMMANDS[word].takes) fail(`${word} takes no "${rest[0]}".\n\n${HELP}`);
else await become(`scripts/${COMMANDS[word].script}.js`, rest);
