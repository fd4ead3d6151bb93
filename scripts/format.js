import { tool } from './lib/processes.js';
import { installPackages } from './lib/setUp.js';

await installPackages();
if (!(await tool(['prettier', '--write', '--list-different', '.']))) process.exitCode = 1;
