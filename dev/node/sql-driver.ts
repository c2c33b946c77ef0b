import Sqlite from 'better-sqlite3';
import type { SqlDriver } from '@/services/sql-driver';

export function openNodeSqlDriver(hostPath: string): SqlDriver {
  const connection = new Sqlite(hostPath);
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
  return Promise.resolve().then(callback);
}
