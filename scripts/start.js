import { become } from './lib/processes.js';
import { prepareToServe } from './lib/setUp.js';

await prepareToServe();
await become('backend/index.js');
