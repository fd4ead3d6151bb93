// npm runs this before it packs the project or installs it from git, when the web app must be
// built. It also runs it after a plain install in a checkout, which need not wait for a build.
import path from 'node:path';
import { ROOT } from './lib/processes.js';
import { buildWebApp } from './lib/setUp.js';

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
const isForAnotherProject = path.relative(project, ROOT) !== '';

if (isForAnotherProject || ['pack', 'publish'].includes(command)) await buildWebApp();
