import type { FileSystem } from '@/services/file-system';
import { concatBytes } from '../../bytes';
import type { StrippedJpeg } from './jpeg';

/** A file that is written from front to back. Small chunks wait in memory until a flush. */
export class PdfFile {
  /** Includes the queued chunks, so it is the offset of the next byte. */
  byteCount = 0;
  private readonly chunks: Uint8Array[] = [];

  constructor(
    private readonly fileSystem: FileSystem,
    readonly path: string,
  ) {}

  queueBytes(bytes: Uint8Array): void {
    this.chunks.push(bytes);
    this.byteCount += bytes.length;
  }

  /** `text` is ASCII. */
  queueText(text: string): void {
    this.queueBytes(new TextEncoder().encode(text));
  }

  async flushChunks(): Promise<void> {
    if (this.chunks.length === 0) return;
    const bytes = concatBytes(this.chunks.splice(0));
    await this.fileSystem.appendBytes(this.path, bytes);
  }

  async appendJpeg(jpeg: StrippedJpeg): Promise<void> {
    this.queueBytes(jpeg.prefix);
    await this.flushChunks();
    await this.fileSystem.appendFile(this.path, jpeg.path, jpeg.bodyOffset);
    this.byteCount += jpeg.byteCount - jpeg.prefix.length;
  }

  /** `FileSystem.appendFile` may not report a full disk. */
  async verifySize(): Promise<void> {
    const size = (await this.fileSystem.getFileInfo(this.path))?.size ?? 0;
    if (size === this.byteCount) return;
    throw Object.assign(
      new Error(`${this.path} has ${size} bytes, expected ${this.byteCount}`),
      { code: 'ENOSPC' },
    );
  }

  /** Returns the last `length` bytes as Latin-1 text. */
  async readTail(length: number): Promise<string> {
    await this.flushChunks();
    const offset = Math.max(0, this.byteCount - length);
    const bytes = await this.fileSystem.readRange(this.path, offset, length);
    return String.fromCharCode(...bytes);
  }
}
