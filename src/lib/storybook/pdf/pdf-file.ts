import type { FileSystem } from '@/services/file-system';
import { concatBytes } from '../../bytes';

/** A file that is written from front to back. Small chunks wait in memory until a flush. */
export class PdfFile {
  /** Includes the queued chunks, so it is the offset of the next byte. */
  byteCount = 0;
  private readonly chunks: Uint8Array[] = [];

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly path: string,
  ) {}

  queueBytes(bytes: Uint8Array): void {
    this.chunks.push(bytes);
    this.byteCount += bytes.length;
  }

  queueText(text: string): void {
    this.queueBytes(new TextEncoder().encode(text));
  }

  /** Decodes the last `byteCount` queued bytes. */
  peekQueuedText(byteCount: number): string {
    return new TextDecoder().decode(
      concatBytes(this.chunks).subarray(-byteCount),
    );
  }

  async flushChunks(): Promise<void> {
    if (this.chunks.length === 0) return;
    const bytes = concatBytes(this.chunks.splice(0));
    await this.fileSystem.appendBytes(this.path, bytes);
  }

  /** Appends the last `byteCount` bytes of a file, which start at `offset`. */
  async appendFile(
    sourcePath: string,
    offset: number,
    byteCount: number,
  ): Promise<void> {
    await this.flushChunks();
    this.byteCount += byteCount;
    await this.fileSystem.appendFile(this.path, sourcePath, offset);
  }
}
