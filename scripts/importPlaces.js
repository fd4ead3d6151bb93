import path from 'node:path';
import { become } from './lib/processes.js';
import { installPackages } from './lib/setUp.js';

// npm runs scripts in the project's root, and INIT_CWD is where the command was typed.
const typedIn = process.env.INIT_CWD ?? process.cwd();
const locate = (argument) =>
  argument.startsWith('-') ? argument : path.resolve(typedIn, argument);

await installPackages({ dev: false });
await become('backend/importPlaces.js', process.argv.slice(2).map(locate));
