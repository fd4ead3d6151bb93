import { existsSync } from 'node:fs';
import path from 'node:path';
import dotenv from 'dotenv';
import { readSettings } from './env.js';
import { copyDatabase } from './src/database/copyDatabase.js';
import { openDatabase } from './src/database/open.js';
import { createLogger } from './src/adapters/logger.js';
import { StartupError } from './src/errors.js';

async function move(settings) {
  if (!settings.databaseUrl?.startsWith('postgres')) {
    throw new StartupError('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  }
  if (!existsSync(path.join(settings.dataDir, 'database'))) {
    throw new StartupError(`There is no embedded database in ${settings.dataDir}. Set DATA_DIR.`);
  }
  const logger = createLogger(settings);
  const opened = [];
  try {
    opened.push(await openDatabase({ dataDir: settings.dataDir }, logger));
    opened.push(await openDatabase(settings, logger, { patient: true }));
    const count = await copyDatabase(...opened);
    console.log(`Copied ${count} rows to PostgreSQL. Keep using the same key and files.`);
  } finally {
    for (const database of opened) await database.close();
  }
}

dotenv.config({ quiet: true });
try {
  await move(readSettings(process.env));
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}
