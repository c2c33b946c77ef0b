import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { Clock } from '@/services/device';
import type { SqlDriver, SqlValue } from '@/services/sql-driver';
import { connectDriver, type MigratedDriver } from './connect';
import { assertIntegrity } from './database-file';
import { DamagedDatabaseError, isJsonError, translateSqlError } from './errors';
import { runInTransaction } from './transaction';

/** What a repository function reads through. */
export type Connection = SqliteRemoteDatabase;

/** What a repository function writes through. */
export type Transaction = Connection & { clock: Clock };

export type ChangeListener = (changedTableNames: ReadonlySet<string>) => void;

/**
 * There is one connection, so callbacks run one at a time. A callback must not
 * call `read` or `write` again, which would deadlock: pass its argument on.
 */
export interface Database {
  read<T>(callback: (connection: Connection) => Promise<T>): Promise<T>;
  /** Runs `callback` in a transaction, and notifies listeners after the commit. */
  write<T>(callback: (transaction: Transaction) => Promise<T>): Promise<T>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void;
  close(): Promise<void>;
}

const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

interface DatabaseCallbacks {
  /** Called before the schema is created. If it rejects, the file stays empty. */
  onEmptyFile?: () => Promise<void>;
  /** Called when a read or a write rejects with DamagedDatabaseError. */
  onDamage?: () => void;
}

export async function openDatabase(
  services: { openSqlDriver: () => Promise<SqlDriver>; clock: Clock },
  { onEmptyFile, onDamage }: DatabaseCallbacks = {},
): Promise<Database> {
  try {
    const openDriver = services.openSqlDriver;
    const driver = await connectDriver({ openDriver, onEmptyFile });
    return createDatabase(driver, services.clock, onDamage);
  } catch (error) {
    throw translateSqlError(error);
  }
}

function createDatabase(
  { driver, commitMigrations }: MigratedDriver,
  clock: Clock,
  onDamage?: () => void,
): Database {
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  let changedTableNames = new Set<string>();
  const connection = createConnection(driver, sql => {
    const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (tableName) changedTableNames.add(tableName);
  });
  const transaction = Object.assign(connection, { clock });

  async function runExclusive<T>(callback: () => Promise<T>): Promise<T> {
    try {
      return await mutex.runExclusive(() =>
        callback().catch(async (error: unknown) => {
          // SQLite returns a zeroed overflow page as a value, which then fails to parse.
          if (isJsonError(error)) await assertIntegrity(connection);
          throw error;
        }),
      );
    } catch (sqlError) {
      const error = translateSqlError(sqlError);
      if (error instanceof DamagedDatabaseError) onDamage?.();
      throw error;
    }
  }

  return {
    read: callback => runExclusive(async () => callback(connection)),
    write: callback =>
      runExclusive(async () => {
        await commitMigrations();
        changedTableNames = new Set();
        const result = await runInTransaction(driver, () =>
          callback(transaction),
        );
        listeners.forEach(listener => listener(changedTableNames));
        return result;
      }),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => driver.close()),
  };
}

// drizzle-orm/op-sqlite is not usable: it commits before a transaction's body runs.
function createConnection(
  driver: SqlDriver,
  onStatement: (sql: string) => void,
): Connection {
  return drizzle(
    async (sql, params: SqlValue[], method) => {
      onStatement(sql);
      if (method === 'run') {
        await driver.runStatement(sql, params);
        return { rows: [] };
      }
      if (method === 'get') {
        throw new Error('method "get" is not supported: use limit(1)');
      }
      return { rows: await driver.queryRows(sql, params) };
    },
    // Drizzle reads `casing` only from the third argument.
    undefined,
    { casing: 'snake_case' },
  );
}
