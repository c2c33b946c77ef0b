import type { PDFDocument } from 'pdfkit';
import type { FileSystem } from '@/services/file-system';
import { concatBytes } from '../../bytes';

/** A chunk of this size is a photo, which is written without being copied. */
const LARGE_CHUNK_BYTE_COUNT = 64 * 1024;

/** pdfkit's browser stream has no backpressure, so the caller flushes after each page. */
export class PdfFileWriter {
  byteCount = 0;
  private readonly chunks: Uint8Array[] = [];

  constructor(
    private readonly document: PDFDocument,
    private readonly fileSystem: FileSystem,
    private readonly path: string,
  ) {
    document.on('data', chunk => this.chunks.push(chunk));
  }

  /** Appends to the file what the document has emitted so far. */
  async flushChunks(): Promise<void> {
    // The document emits its chunks in a microtask.
    await Promise.resolve();
    while (this.chunks.length > 0) {
      const largeIndex = this.chunks.findIndex(
        chunk => chunk.length >= LARGE_CHUNK_BYTE_COUNT,
      );
      const chunkCount =
        largeIndex < 0 ? this.chunks.length : Math.max(largeIndex, 1);
      await this.appendBytes(concatBytes(this.chunks.splice(0, chunkCount)));
    }
  }

  async finishFile(): Promise<void> {
    await new Promise<void>(resolve => this.document.on('end', resolve).end());
    await this.flushChunks();
  }

  private async appendBytes(bytes: Uint8Array): Promise<void> {
    if (this.byteCount === 0)
      await this.fileSystem.writeBytes(this.path, bytes);
    else await this.fileSystem.appendBytes(this.path, bytes);
    this.byteCount += bytes.length;
  }
}
