import { openAsync } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '@/services/sql-driver';
import { rethrowStorageError } from './storage-errors';

const BUSY_TIMEOUT_MS = 5000;

/** The default location is Library/ on iOS and databases/ on Android. */
export async function openSqlDriver(): Promise<SqlDriver> {
  const connection = await openAsync({ name: 'heartwood.db' });
  // Before Android 13 SQLite finds no temporary directory, and a large sort or transaction fails.
  await connection.execute('pragma temp_store = memory');
  // The connection of a destroyed Android activity may still be committing.
  await connection.execute(`pragma busy_timeout = ${BUSY_TIMEOUT_MS}`);
  return {
    runStatement: async (sql, params) => {
      await connection.execute(sql, params).catch(rethrowStorageError);
    },
    queryRows: async (sql, params) => {
      const { rawRows } = await connection
        .executeRaw(sql, params)
        .catch(rethrowStorageError);
      return rawRows;
    },
    close: () => connection.closeAsync(),
  };
}
