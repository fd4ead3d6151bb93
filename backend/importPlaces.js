import path from 'node:path';
import dotenv from 'dotenv';
import { readSettings } from './env.js';
import { checkExtract } from './src/adapters/places/osmFile.js';
import { isInMemory, openDatabase } from './src/database/open.js';
import { createLogger } from './src/adapters/logger.js';
import { importExtract } from './src/services/places/import.js';
import { StartupError } from './src/errors.js';

const STEPS = ['Checking the file', 'Finding streets and buildings', 'Saving places and the map'];
const KINDS = {
  street: 'stretches of street',
  address: 'addresses',
  postcode: 'postcodes',
  station: 'stations',
  place: 'named places',
};

/** Rewrites one line on a terminal; in a log, adds a line for each tenth. */
function progressPrinter({ isTTY }) {
  const stride = isTTY ? 1 : 10;
  let shown;
  return (step, share) => {
    const percent = Math.floor((share * 100) / stride) * stride;
    const line = `Step ${step} of ${STEPS.length}: ${STEPS[step - 1]}, ${percent}%`;
    if (line !== shown) process.stdout.write(line + (isTTY && percent < 100 ? '\r' : '\n'));
    shown = line;
  };
}

async function openForImport(settings) {
  if (isInMemory(settings)) {
    throw new StartupError('DATABASE_URL is memory:, so an import would be lost. Unset it.');
  }
  return openDatabase(settings, createLogger(settings), { patient: true }).catch((error) => {
    if (error.cause?.code !== 'ELOCKED') throw error;
    throw new StartupError(
      `The embedded database in ${settings.dataDir} is in use, probably by a running server. ` +
        'It takes one process at a time: stop the server, import, then start it again.',
    );
  });
}

async function run(names) {
  if (!names.length) throw new StartupError('Usage: places:import FILE.osm.pbf...');
  // npm runs scripts from the project's root, wherever the command was typed.
  const files = names.map((name) => path.resolve(process.env.INIT_CWD ?? '', name));
  for (const file of files) await checkExtract(file);

  const database = await openForImport(readSettings(process.env));
  try {
    for (const file of files) {
      console.log(`Importing ${file}`);
      const { stored, unplaced } = await importExtract(
        database,
        file,
        progressPrinter(process.stdout),
      );
      const counts = Object.entries(KINDS).map(
        ([kind, noun]) => `${(stored[kind] ?? 0).toLocaleString('en-GB')} ${noun}`,
      );
      console.log(`Done. Search now holds ${counts.join(', ')}.`);
      console.log(`The map now holds ${stored.shape.toLocaleString('en-GB')} shapes and names.`);
      if (unplaced) console.log(`Left out, as the file gives no position for them: ${unplaced}.`);
    }
  } finally {
    await database.close();
  }
}

dotenv.config({ quiet: true });
await run(process.argv.slice(2)).catch((error) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
});
