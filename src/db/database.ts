import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { Clock } from '@/services/device';
import type { SqlDriver, SqlValue } from '@/services/sql-driver';
import { migrateDatabase } from './migrate';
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

export async function openDatabase(services: {
  openSqlDriver: () => Promise<SqlDriver>;
  clock: Clock;
}): Promise<Database> {
  const driver = await services.openSqlDriver();
  try {
    await migrateDatabase(driver);
    await driver.queryRows('pragma journal_mode = wal', []);
    // FULL makes each commit survive a power loss in WAL mode.
    await driver.runStatement('pragma synchronous = full', []);
    await driver.runStatement('pragma foreign_keys = on', []);
  } catch (error) {
    await driver.close();
    throw error;
  }
  return createDatabase(driver, services.clock);
}

function createDatabase(driver: SqlDriver, clock: Clock): Database {
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  let changedTableNames = new Set<string>();
  const connection = createConnection(driver, sql => {
    const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (tableName) changedTableNames.add(tableName);
  });
  const transaction = Object.assign(connection, { clock });

  return {
    read: callback =>
      mutex
        .runExclusive(() => callback(connection))
        .catch(rethrowWithoutParams),
    write: callback =>
      mutex
        .runExclusive(async () => {
          changedTableNames = new Set();
          const result = await runInTransaction(driver, () =>
            callback(transaction),
          );
          listeners.forEach(listener => listener(changedTableNames));
          return result;
        })
        .catch(rethrowWithoutParams),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => driver.close()),
  };
}

/** Drizzle's message lists the bound values, which would put a story's text in the system log. */
function rethrowWithoutParams(error: unknown): never {
  if (!(error instanceof DrizzleQueryError)) throw error;
  throw new Error(`query ${error.query} failed: ${String(error.cause)}`);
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
