import { become } from './lib/processes.js';
import { installPackages } from './lib/setUp.js';

await installPackages();
await become('backend/test/documentReader/accuracy.js');
