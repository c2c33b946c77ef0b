import { existsSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { once } from 'es-toolkit';
import { migrateDatabase } from '@/db/migrate';
import { createNodeSqlDriver } from '../../dev/node/sql-driver';

const getMigratedBytes = once(async () => {
  const connection = new Sqlite(':memory:');
  await migrateDatabase(createNodeSqlDriver(connection), 0);
  const bytes = connection.serialize();
  connection.close();
  return bytes;
});

/** Writes an empty database at the latest version, unless `hostPath` exists. Copying is quicker than migrating. */
export async function createEmptyDatabase(hostPath: string) {
  if (!existsSync(hostPath)) writeFileSync(hostPath, await getMigratedBytes());
}
