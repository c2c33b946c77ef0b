import type { FileSystem } from '@/services/file-system';
import { concatBytes } from '../../bytes';

/** A file that is written from front to back. Small chunks wait in memory until a flush. */
export class PdfFile {
  /** Includes the queued chunks, so it is the offset of the next byte. */
  byteCount = 0;
  queuedByteCount = 0;
  private readonly chunks: Uint8Array[] = [];

  constructor(
    private readonly fileSystem: FileSystem,
    readonly path: string,
  ) {}

  queueBytes(bytes: Uint8Array): void {
    this.chunks.push(bytes);
    this.byteCount += bytes.length;
    this.queuedByteCount += bytes.length;
  }

  /** `text` is ASCII. */
  queueText(text: string): void {
    this.queueBytes(new TextEncoder().encode(text));
  }

  /** Returns the queued chunks, which are then no part of this file. */
  takeQueuedBytes(): Uint8Array {
    this.byteCount -= this.queuedByteCount;
    this.queuedByteCount = 0;
    return concatBytes(this.chunks.splice(0));
  }

  async flushChunks(): Promise<void> {
    this.queuedByteCount = 0;
    const bytes = concatBytes(this.chunks.splice(0));
    await this.fileSystem.appendBytes(this.path, bytes);
  }

  /** Appends the last `byteCount` bytes of a file, which start at `offset`. No chunk is queued. */
  async appendFile(
    sourcePath: string,
    offset: number,
    byteCount: number,
  ): Promise<void> {
    this.byteCount += byteCount;
    await this.fileSystem.appendFile(this.path, sourcePath, offset);
  }
}
