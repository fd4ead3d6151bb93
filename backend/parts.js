import { systemClock } from './src/adapters/clock.js';
import { createCodeSender } from './src/adapters/codeSender.js';
import { createFileStore } from './src/adapters/files/index.js';
import { createImagePartner } from './src/adapters/documentReader/index.js';
import { createPushGateway } from './src/adapters/pushGateway.js';
import { createPushSender } from './src/adapters/pushSender.js';
import { openVault } from './src/adapters/vault.js';
import { openDatabase } from './src/database/open.js';
import { createLogger } from './src/adapters/logger.js';

/** Everything that services need from outside. `overrides` swaps any adapter. */
export async function openParts(settings, overrides = {}) {
  const logger = overrides.logger ?? createLogger(settings);
  const clock = overrides.clock ?? systemClock;
  const database = await openDatabase(settings, logger);
  const { db, pool } = database;
  const vault = await openVault(db, settings).catch(async (error) => {
    await database.close();
    throw error;
  });

  return {
    settings,
    logger,
    clock,
    database,
    db,
    pool,
    vault,
    fileStore: createFileStore(settings, vault),
    codeSender: createCodeSender(settings),
    pushSender: createPushSender(database, clock, overrides.onPush),
    pushGateway: createPushGateway(settings, clock),
    partner: createImagePartner(),
    ...overrides,
  };
}
