import { become } from './lib/processes.js';
import { installPackages } from './lib/setUp.js';

await installPackages({ dev: false });
await become('backend/moveToPostgres.js');
