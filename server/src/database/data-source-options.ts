import type { ClientBase } from 'pg';
import type { DataSourceOptions } from 'typeorm';
import { Account } from '../accounts/account.entity';
import { ObjectChunk } from '../objects/object-chunk.entity';
import { StoredObject } from '../objects/stored-object.entity';
import { CreateTables1799560000000 } from './migrations/1799560000000-create-tables';
import { SplitObjectsIntoChunks1799610000000 } from './migrations/1799610000000-split-objects-into-chunks';

export function createDataSourceOptions(
  url: string | undefined,
): DataSourceOptions {
  return {
    type: 'postgres',
    url,
    entities: [Account, StoredObject, ObjectChunk],
    migrations: [
      CreateTables1799560000000,
      SplitObjectsIntoChunks1799610000000,
    ],
    // gen_random_uuid() is built into PostgreSQL 13 and later, so no extension is needed.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    // Every quota sum and object id is far below 2^53.
    parseInt8: true,
    extra: {
      // TypeORM listens only a tick after it receives a client, and an error
      // event in between would end the process. The client's next query rejects.
      onConnect: (client: ClientBase) => client.on('error', () => undefined),
    },
  };
}
