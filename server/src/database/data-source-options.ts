import type { DataSourceOptions } from 'typeorm';
import { Account } from '../accounts/account.entity';
import { StoredObject } from '../objects/stored-object.entity';
import { CreateTables1799560000000 } from './migrations/1799560000000-create-tables';

export function createDataSourceOptions(
  url: string | undefined,
): DataSourceOptions {
  return {
    type: 'postgres',
    url,
    entities: [Account, StoredObject],
    migrations: [CreateTables1799560000000],
    // gen_random_uuid() is built into PostgreSQL 13 and later, so no extension is needed.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    // Every quota sum is far below 2^53.
    parseInt8: true,
  };
}
