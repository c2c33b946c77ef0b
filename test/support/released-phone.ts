import Sqlite from 'better-sqlite3';
import { unzipSync } from 'fflate';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from './create-test-services';

/** Returns the directory of a phone as release 1.0 left it, after `statements` have run on its database. */
export function extractReleasedPhone(statements = '') {
  const directory = createTemporaryDirectory();
  const files = unzipSync(
    readFileSync(path.join(__dirname, '../fixtures/phone-v1.zip')),
  );
  for (const [name, bytes] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, name)), { recursive: true });
    writeFileSync(path.join(directory, name), bytes);
  }
  withDatabaseFile(directory, sqlite => sqlite.exec(statements));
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
