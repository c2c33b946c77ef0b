// A damaged table or index cannot be dropped, so a repair copies the rest to a new file.
import { getTableName } from 'drizzle-orm';
import type { SqlDriver } from '@/services/sql-driver';
import { resolveFileName } from './database-file';
import { DamagedDatabaseError } from './errors';
import { applyMigrations, readSchemaVersion } from './migrate';
import { settings } from './schema/device';
import { momentPeople } from './schema/records';
import { embeddings, indexQueue, keywordDocuments } from './schema/search';
import { appliedBatches } from './schema/sync';
import { runInTransaction } from './transaction';

/** Triggers, the indexing that they queue, and the next pull fill these again. */
const DERIVED_TABLE_NAMES: string[] = [
  momentPeople,
  indexQueue,
  keywordDocuments,
  embeddings,
  appliedBatches,
].map(table => getTableName(table));

/** Gives an empty database the source's schema and rows. It reads no index and no derived table. */
export function copyDatabase(
  driver: SqlDriver,
  sourceFileName: string,
): Promise<void> {
  return withSource(driver, sourceFileName, async () => {
    const version = await readSchemaVersion(driver, 'source');
    if (version === 0) throw new DamagedDatabaseError('source is empty');
    await applyMigrations(driver, 0, version);
    // In creation order, a table that triggers fill is replaced after those triggers have fired.
    const rows = await driver.queryRows(
      `select name from main.sqlite_schema join pragma_table_list list using (name)
       where list.schema = 'main' and list.type = 'table' and name not like 'sqlite_%'
       order by sqlite_schema.rowid`,
      [],
    );
    for (const tableName of rows.map(([name]) => String(name))) {
      if (!DERIVED_TABLE_NAMES.includes(tableName)) {
        await copyTable(driver, tableName);
      }
    }
  });
}

export function copySettings(
  driver: SqlDriver,
  sourceFileName: string,
): Promise<void> {
  return withSource(driver, sourceFileName, () =>
    copyTable(driver, getTableName(settings)),
  );
}

async function copyTable(driver: SqlDriver, tableName: string): Promise<void> {
  await driver.runStatement(`delete from main."${tableName}"`, []);
  // Without a WHERE clause, SQLite would copy the source's indexes instead of building them.
  await driver.runStatement(
    `insert into main."${tableName}" select * from source."${tableName}" not indexed where true`,
    [],
  );
}

/** Runs `callback` in a transaction, with `sourceFileName` attached as `source`. */
async function withSource(
  driver: SqlDriver,
  sourceFileName: string,
  callback: () => Promise<void>,
): Promise<void> {
  await driver.runStatement('pragma foreign_keys = off', []);
  const databaseList = await driver.queryRows('pragma database_list', []);
  await driver.runStatement('attach ? as source', [
    resolveFileName(databaseList, sourceFileName),
  ]);
  try {
    await runInTransaction(driver, callback);
  } finally {
    await driver.runStatement('detach source', []);
  }
}
