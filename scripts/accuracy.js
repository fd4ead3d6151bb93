import { become } from './lib/processes.js';
import { installPackages } from './lib/setUp.js';

await installPackages();
await become('backend/test/partner/accuracy.js');
