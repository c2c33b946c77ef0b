import {
  ANDROID_DATABASE_PATH,
  IOS_LIBRARY_PATH,
  openAsync,
} from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { DATABASE_FILE_NAME, type SqlDriver } from '@/services/sql-driver';
import { rethrowSqlError } from './storage-errors';

const BUSY_TIMEOUT_MS = 5000;

/** op-sqlite's default location: Library/ on iOS and databases/ on Android. */
export const databaseDirectory = String(
  Platform.OS === 'ios' ? IOS_LIBRARY_PATH : ANDROID_DATABASE_PATH,
);

export async function openSqlDriver(
  fileName = DATABASE_FILE_NAME,
): Promise<SqlDriver> {
  const connection = await openAsync({ name: fileName }).catch(rethrowSqlError);
  // Before Android 13 SQLite finds no temporary directory, and a large sort or transaction fails.
  await connection.execute('pragma temp_store = memory');
  // The connection of a destroyed Android activity may still be committing.
  await connection.execute(`pragma busy_timeout = ${BUSY_TIMEOUT_MS}`);
  return {
    runStatement: async (sql, params) => {
      await connection.execute(sql, params).catch(rethrowSqlError);
    },
    queryRows: async (sql, params) => {
      const { rawRows } = await connection
        .executeRaw(sql, params)
        .catch(rethrowSqlError);
      return rawRows;
    },
    close: () => connection.closeAsync(),
  };
}
