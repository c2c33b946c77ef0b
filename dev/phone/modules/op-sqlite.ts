import { types } from 'node:util';
import Sqlite from 'better-sqlite3';
import { z } from 'zod';
import type { OpSqliteSpec } from '../library-specs';
import { defineAsyncMethod, defineMethod, NativeError } from '../native-method';
import type { PhoneContext } from '../phone-context';

const SQLITE_ERROR = 1;
const PRIMARY_RESULT_CODES: Record<string, number> = {
  BUSY: 5,
  IOERR: 10,
  CORRUPT: 11,
  FULL: 13,
  CANTOPEN: 14,
  CONSTRAINT: 19,
  NOTADB: 26,
};

/** The values of `to_variant` in OPUtils.cpp. better-sqlite3 binds a number as a real. */
const parameterSchema = z.union([
  z.string(),
  z.int().transform(BigInt),
  z.number(),
  z.null(),
  z.boolean().transform(BigInt),
  z.custom<Uint8Array>(types.isUint8Array),
  z
    .custom<ArrayBuffer>(types.isArrayBuffer)
    .transform(data => Buffer.from(data)),
]);
const parametersSchema = z.array(parameterSchema).optional();

interface QueryResult {
  rowsAffected: number;
  rawRows: unknown[][];
  columnNames: string[];
}

/** Follows op-sqlite's C++ bridge, over better-sqlite3. Databases are in the root directory. */
export function createOpSqliteModule(
  phone: PhoneContext,
): Pick<OpSqliteSpec, 'getConstants' | 'install'> {
  const open = defineMethod([z.object({ name: z.string() })], ({ name }) =>
    openConnection(phone, `/${name}`),
  );
  return {
    getConstants: defineMethod([], () =>
      phone.platform === 'ios'
        ? { IOS_LIBRARY_PATH: '' }
        : { ANDROID_DATABASE_PATH: '/' },
    ),
    install: defineMethod([], () => {
      const bridge = phone.getBridge();
      bridge.installGlobal(
        '__OPSQLiteProxy',
        bridge.wrapObject('OPSQLite', { open }),
      );
      return true;
    }),
  };
}

function openConnection(phone: PhoneContext, databasePath: string): object {
  const connection = new Sqlite(phone.storage.getHostPath(databasePath));
  phone.getBridge().addCloseListener(() => connection.close());
  const execute = defineAsyncMethod(
    [z.string(), parametersSchema],
    (sql, params = []) => {
      try {
        return runStatement(phone, connection.prepare(sql), params);
      } catch (error) {
        throw error instanceof Sqlite.SqliteError ? convertError(error) : error;
      }
    },
  );
  return {
    execute,
    executeRaw: execute,
    getDbPath: defineMethod([], () => databasePath),
    close: defineMethod([], () => void connection.close()),
  };
}

function runStatement(
  { storage }: PhoneContext,
  statement: Sqlite.Statement<unknown[], unknown[]>,
  params: unknown[],
): QueryResult {
  if (storage.isFull && /^(insert|update)/i.test(statement.source)) {
    throw new Sqlite.SqliteError('database or disk is full', 'SQLITE_FULL');
  }
  if (!statement.reader) {
    const { changes } = statement.run(params);
    return { rowsAffected: changes, rawRows: [], columnNames: [] };
  }
  const rows = statement.raw().all(params);
  return {
    rowsAffected: 0,
    rawRows: rows.map(row => row.map(convertBlob)),
    columnNames: statement.columns().map(column => column.name),
  };
}

/** op-sqlite returns a blob as an ArrayBuffer. */
function convertBlob(value: unknown): unknown {
  return types.isUint8Array(value) ? new Uint8Array(value).buffer : value;
}

function convertError(error: { code: string; message: string }): NativeError {
  const [, primaryName = ''] = error.code.split('_');
  const code = PRIMARY_RESULT_CODES[primaryName] ?? SQLITE_ERROR;
  return new NativeError(code, `[op-sqlite] ${error.message} (code ${code})`);
}
