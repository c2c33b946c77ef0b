import Sqlite from 'better-sqlite3';
import { getErrorCode } from '@/domain/errors';
import { CORRUPT_DATABASE_CODE, type SqlDriver } from '@/services/sql-driver';

export function openNodeSqlDriver(hostPath: string): SqlDriver {
  return createNodeSqlDriver(new Sqlite(hostPath));
}

export function createNodeSqlDriver(connection: Sqlite.Database): SqlDriver {
  return {
    runStatement: (sql, params) =>
      runAsync(() => {
        connection.prepare(sql).run(params);
      }),
    queryRows: (sql, params) =>
      runAsync(() =>
        connection.prepare<unknown[], unknown[]>(sql).raw().all(params),
      ),
    close: () =>
      runAsync(() => {
        connection.close();
      }),
  };
}

/** better-sqlite3 is synchronous, and the interface reports errors as rejections. */
function runAsync<T>(callback: () => T): Promise<T> {
  return Promise.resolve().then(callback).catch(rethrowSqlError);
}

function rethrowSqlError(error: unknown): never {
  const sqliteCode = String(getErrorCode(error));
  if (/^SQLITE_(FULL|IOERR_SHMOPEN|IOERR_SHMSIZE)/.test(sqliteCode)) {
    throw Object.assign(new Error(String(error)), { code: 'ENOSPC' });
  }
  if (/^SQLITE_(CORRUPT|NOTADB)/.test(sqliteCode)) {
    throw Object.assign(new Error(String(error)), {
      code: CORRUPT_DATABASE_CODE,
    });
  }
  throw error;
}
