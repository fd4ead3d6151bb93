import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { isInMemory } from '../database/open.js';
import { StartupError } from '../errors.js';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

async function loadMasterKey(settings, databaseHasKey) {
  if (settings.secretKey) return Buffer.from(settings.secretKey, 'hex');
  if (isInMemory(settings)) return randomBytes(KEY_BYTES);

  const keyFile = path.join(settings.dataDir, 'secret.key');
  if (!existsSync(keyFile)) {
    if (databaseHasKey) {
      throw new StartupError(
        `The database is in use but ${keyFile} is missing, and a new key could not open its files. Restore that file, or set SECRET_KEY.`,
      );
    }
    await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
    const key = randomBytes(KEY_BYTES).toString('hex');
    await writeFile(keyFile, key, { mode: 0o600, flag: 'wx', flush: true });
  }
  return Buffer.from(await readFile(keyFile, 'utf8'), 'hex');
}

/** One master key, with a separate key derived for each use. */
function createVault(masterKey) {
  const derive = (use) =>
    createSecretKey(Buffer.from(hkdfSync('sha256', masterKey, '', use, KEY_BYTES)));
  const sealingKey = derive('sealing');
  const hashingKey = derive('hashing');

  return {
    tokenKey: derive('tokens'),

    hash: (text) => createHmac('sha256', hashingKey).update(text).digest('base64url'),

    seal(plain) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, sealingKey, iv);
      return Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    },

    open(sealed) {
      const decipher = createDecipheriv(CIPHER, sealingKey, sealed.subarray(0, IV_BYTES));
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]);
    },
  };
}

/** The vault for this database's own key. Servers that start together take turns here. */
export const openVault = (db, settings) =>
  db.transaction().execute(async (locked) => {
    await sql`lock table key_fingerprints`.execute(locked);
    const known = await locked.selectFrom('keyFingerprints').selectAll().executeTakeFirst();
    const vault = createVault(await loadMasterKey(settings, Boolean(known)));
    const fingerprint = vault.hash('fingerprint');
    if (!known) await locked.insertInto('keyFingerprints').values({ fingerprint }).execute();
    else if (known.fingerprint !== fingerprint) {
      throw new StartupError(
        'This database was written with a different key. Set SECRET_KEY to that key, or restore its secret.key file.',
      );
    }
    return vault;
  });
