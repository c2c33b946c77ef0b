import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { DatabaseError } from 'pg';
import { DataSource, QueryFailedError } from 'typeorm';
import { ChunksService } from './chunks.service';

/** Far above the 5 minutes that Node allows for receiving a request. */
const MAX_UPLOAD_AGE_MS = 60 * 60 * 1000;

/** The key exists, or the account was deleted before or during the upload. */
const CONFLICT_CONSTRAINTS = [
  'objects_account_id_key_key',
  'objects_account_id_fkey',
  'object_chunks_object_id_fkey',
];

interface Upload {
  accountId: string;
  key: string;
  /** The most that the account may store, this object included. */
  byteLimit: number;
  buffers: AsyncIterable<Buffer>;
}

/**
 * An upload is an object row without a key. No transaction or database
 * connection is held while the client sends, so a slow client delays no other.
 */
@Injectable()
export class UploadsService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(UploadsService.name);
  private cleanupTimer?: NodeJS.Timeout;

  constructor(
    private readonly dataSource: DataSource,
    private readonly chunksService: ChunksService,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.deleteAbandonedUploads();
    this.cleanupTimer = setInterval(() => {
      this.deleteAbandonedUploads().catch((error: unknown) => {
        this.logger.error(error);
      });
    }, MAX_UPLOAD_AGE_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.cleanupTimer);
  }

  /** Stores all or nothing. Returns false when the key exists, `byteLimit` is exceeded or the account is deleted. */
  async storeObject(upload: Upload): Promise<boolean> {
    let objectId: number | undefined;
    try {
      objectId = await this.createUpload(upload.accountId);
      const size = await this.chunksService.writeChunks(
        objectId,
        upload.buffers,
      );
      if (await this.commitUpload(objectId, size, upload)) return true;
      await this.deleteUpload(objectId);
    } catch (error) {
      if (objectId !== undefined) await this.deleteUpload(objectId);
      if (!isConflictError(error)) throw error;
    }
    return false;
  }

  /** Like the chunks, the row need not reach the disk before commitUpload. */
  private async createUpload(accountId: string): Promise<number> {
    const [{ id }] = await this.dataSource.query<[{ id: number }]>(
      `INSERT INTO objects (account_id)
       SELECT $1 FROM set_config('synchronous_commit', 'off', true) RETURNING id`,
      [accountId],
    );
    return id;
  }

  /**
   * One statement, so the key and the usage change together, across instances.
   * If a database crash lost a chunk, the sum is null and the statement fails.
   */
  private async commitUpload(
    objectId: number,
    size: number,
    { accountId, key, byteLimit }: Upload,
  ): Promise<boolean> {
    const [, rowCount] = await this.dataSource.query<[unknown[], number]>(
      `WITH account AS (
         UPDATE accounts SET used_bytes = used_bytes + (
           SELECT sum(length(content)) FROM object_chunks WHERE object_id = $5
           HAVING sum(length(content)) = $1::integer
         )
         WHERE id = $2 AND used_bytes + $1::integer <= $3
         RETURNING id
       )
       UPDATE objects SET key = $4, size = $1 FROM account WHERE objects.id = $5`,
      [size, accountId, byteLimit, key, objectId],
    );
    return rowCount > 0;
  }

  /** A commit whose acknowledgement was lost has set the key, and is kept. */
  private async deleteUpload(objectId: number): Promise<void> {
    await this.dataSource.query(
      'DELETE FROM objects WHERE id = $1 AND key IS NULL',
      [objectId],
    );
  }

  /** Deletes what an instance left when it crashed or lost the database. */
  private async deleteAbandonedUploads(): Promise<void> {
    await this.dataSource.query(
      'DELETE FROM objects WHERE key IS NULL AND created_at < now() - $1::interval',
      [`${MAX_UPLOAD_AGE_MS} milliseconds`],
    );
  }
}

/** TypeORM wraps the error of a query, but not that of a COPY. */
function isConflictError(error: unknown): boolean {
  const cause: unknown =
    error instanceof QueryFailedError ? error.driverError : error;
  return (
    cause instanceof DatabaseError &&
    CONFLICT_CONSTRAINTS.includes(cause.constraint ?? '')
  );
}
