import { openAsync } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '@/services/sql-driver';
import { rethrowStorageError } from './storage-errors';

/** The default location is Library/ on iOS and databases/ on Android. */
export async function openSqlDriver(): Promise<SqlDriver> {
  const connection = await openAsync({ name: 'heartwood.db' });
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
