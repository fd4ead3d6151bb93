import { become } from './lib/processes.js';
import { installPackages, prepareToServe } from './lib/setUp.js';

await installPackages();
await prepareToServe();
await become('e2e/screenshots.js');
