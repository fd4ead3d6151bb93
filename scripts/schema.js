import { installPackages } from './lib/setUp.js';

await installPackages({ dev: false });
const { writeSchemaFile } = await import('../backend/test/support/schemaFile.js');
await writeSchemaFile();
