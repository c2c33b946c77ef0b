import Sqlite from 'better-sqlite3';
import { unzipSync } from 'fflate';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  createEncryptedStore,
  deriveCredentials,
} from '@/lib/cloud/encryption';
import { InMemoryCloudStore } from '../../dev/cloud/in-memory-cloud-store';
import { syncOnce } from '../../dev/cloud/sync-once';
import {
  createTemporaryDirectory,
  createTestServices,
} from './create-test-services';

/** Returns the directory of a phone as release 1.0 left it, after `statements` have run on its database. */
export function extractReleasedPhone(statements = '') {
  const directory = extractPhone('phone-v1.zip');
  withDatabaseFile(directory, sqlite => sqlite.exec(statements));
  return directory;
}

export function extractPhone(fixtureName: string) {
  const directory = createTemporaryDirectory();
  const files = unzipSync(
    readFileSync(path.join(__dirname, '../fixtures', fixtureName)),
  );
  for (const [name, bytes] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, name)), { recursive: true });
    writeFileSync(path.join(directory, name), bytes);
  }
  return directory;
}

export function withDatabaseFile<Result>(
  directory: string,
  callback: (sqlite: Sqlite.Database) => Result,
) {
  const sqlite = new Sqlite(path.join(directory, 'heartwood.db'));
  try {
    return callback(sqlite);
  } finally {
    sqlite.close();
  }
}

/** Returns a new phone that has synced with the objects of a cloud fixture. */
export async function syncCloudFixture({ phrase, objects }) {
  const cloud = new InMemoryCloudStore();
  for (const [key, base64] of Object.entries<string>(objects)) {
    await cloud.writeObject(key, Buffer.from(base64, 'base64'));
  }
  const { encryptionKey } = await deriveCredentials(phrase);
  const phone = await createTestServices();
  await syncOnce(phone, createEncryptedStore(cloud, encryptionKey));
  return phone;
}
