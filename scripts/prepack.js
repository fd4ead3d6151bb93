import { buildWebApp } from './lib/setUp.js';

await buildWebApp();
