import { pipeline } from 'node:stream/promises';
import { Injectable, NotFoundException } from '@nestjs/common';
import type { PoolClient } from 'pg';
import { from as copyFrom, to as copyTo } from 'pg-copy-streams';
import { DataSource } from 'typeorm';
import { getByteLength } from '../common/buffer-lists';
import { decodeSingleField, encodeChunkRow } from './binary-copy';
import type { StoredObject } from './stored-object.entity';

/** A chunk ends with the buffer that reaches this size. */
export const CHUNK_BYTES = 1024 * 1024;
/** A buffer costs memory however short it is, so a body that arrives in tiny ones gets smaller chunks. */
const MAX_BUFFERS_PER_CHUNK = 2048;

/** Holds one chunk of a transfer in memory, and a database connection only while it copies that chunk. */
@Injectable()
export class ChunksService {
  constructor(private readonly dataSource: DataSource) {}

  /** Returns the total size. The chunks are not durable until a later commit flushes the log. */
  async writeChunks(
    objectId: number,
    buffers: AsyncIterable<Buffer>,
  ): Promise<number> {
    let size = 0;
    for await (const content of groupIntoChunks(buffers)) {
      await this.writeChunk(objectId, size, content);
      size += getByteLength(content);
    }
    return size;
  }

  /** Throws NotFoundException when the object is deleted meanwhile. */
  async *readChunks({ id, size }: StoredObject): AsyncGenerator<Buffer> {
    let byteOffset = 0;
    while (byteOffset < size) {
      const content = await this.readChunk(id, byteOffset);
      if (content.length === 0) {
        throw new NotFoundException(`No chunk has byteOffset ${byteOffset}`);
      }
      byteOffset += getByteLength(content);
      yield* content;
    }
  }

  private writeChunk(
    objectId: number,
    byteOffset: number,
    content: Buffer[],
  ): Promise<void> {
    const sql = `SET LOCAL synchronous_commit = off;
      COPY object_chunks (object_id, byte_offset, content) FROM STDIN (FORMAT binary)`;
    return this.withClient(client =>
      pipeline(
        encodeChunkRow(objectId, byteOffset, content),
        client.query(copyFrom(sql)),
      ),
    );
  }

  private async readChunk(
    objectId: number,
    byteOffset: number,
  ): Promise<Buffer[]> {
    // COPY takes no parameters. Both values are integers from the database.
    const sql = `COPY (
      SELECT content FROM object_chunks
      WHERE object_id = ${objectId} AND byte_offset = ${byteOffset}
    ) TO STDOUT (FORMAT binary)`;
    return this.withClient(async client => {
      const stream: AsyncIterable<Buffer> = client.query(copyTo(sql));
      const output = [];
      for await (const buffer of stream) output.push(buffer);
      return decodeSingleField(output);
    });
  }

  private async withClient<Result>(
    callback: (client: PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const queryRunner = this.dataSource.createQueryRunner();
    try {
      // TypeORM types its driver's connection as `any`.
      return await callback((await queryRunner.connect()) as PoolClient);
    } finally {
      await queryRunner.release();
    }
  }
}

async function* groupIntoChunks(
  buffers: AsyncIterable<Buffer>,
): AsyncGenerator<Buffer[]> {
  let chunk: Buffer[] = [];
  let size = 0;
  for await (const buffer of buffers) {
    chunk.push(buffer);
    size += buffer.length;
    if (size < CHUNK_BYTES && chunk.length < MAX_BUFFERS_PER_CHUNK) continue;
    yield chunk;
    chunk = [];
    size = 0;
  }
  if (size > 0) yield chunk;
}
