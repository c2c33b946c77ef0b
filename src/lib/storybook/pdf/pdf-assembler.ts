// pdfkit embeds an image only from memory, so it writes a placeholder object for each
// photo. The file system then copies each JPEG into the PDF under its placeholder's
// object number, while pdfkit's pages go to a second file. The finished PDF is:
//
//   pdfkit's header and placeholders | the photos | the rest of pdfkit's objects | xref
//
// Its cross-reference table (ISO 32000-1, 7.5.4) is pdfkit's, with corrected offsets.
import type { FileSystem } from '@/services/file-system';
import type { StrippedJpeg } from '../../photos/stripped-jpeg';
import { formatImageDictionary } from './jpeg';
import { PdfFile } from './pdf-file';

const FLUSH_BYTE_COUNT = 64 * 1024;
const START_XREF_PATTERN = /startxref\n(\d+)\n%%EOF\n$/;
const MAX_START_XREF_BYTE_COUNT = 32;
/** The offset of an object that is in use. These are in order, from object 1. */
const XREF_OFFSET_PATTERN = /^\d{10}(?= 00000 n)/gm;

export class PdfAssembler {
  private readonly file: PdfFile;
  private readonly pageFile: PdfFile;
  /** The number of pdfkit's bytes that precede the photos. */
  private headByteCount = 0;
  private readonly photoOffsets = new Map<number, number>();

  constructor(
    fileSystem: FileSystem,
    paths: { outputPath: string; temporaryPath: string },
  ) {
    this.file = new PdfFile(fileSystem, paths.outputPath);
    this.pageFile = new PdfFile(fileSystem, paths.temporaryPath);
  }

  /** Takes pdfkit's output. */
  queueBytes(bytes: Uint8Array): void {
    this.pageFile.queueBytes(bytes);
  }

  /** Called once, when the placeholders are queued and nothing has been flushed. */
  endHead(): void {
    this.file.queueBytes(this.pageFile.takeQueuedBytes());
    this.headByteCount = this.file.byteCount;
  }

  /** pdfkit's browser stream has no backpressure, so the caller flushes between slices. */
  async flushPages(): Promise<void> {
    if (this.pageFile.queuedByteCount >= FLUSH_BYTE_COUNT) {
      await this.pageFile.flushChunks();
    }
  }

  /** Calls `whileCopying` once the file system is copying the photo on its own thread. */
  async appendPhoto(
    objectNumber: number,
    jpeg: StrippedJpeg,
    whileCopying: () => void,
  ): Promise<void> {
    const { file } = this;
    this.photoOffsets.set(objectNumber, file.byteCount);
    file.queueText(
      `${objectNumber} 0 obj\n${formatImageDictionary(jpeg)}\nstream\n`,
    );
    file.queueBytes(jpeg.prefix);
    await file.flushChunks();
    const copying = file.appendFile(
      jpeg.path,
      jpeg.bodyOffset,
      jpeg.bodyByteCount,
    );
    try {
      whileCopying();
    } finally {
      await copying;
    }
    file.queueText('\nendstream\nendobj\n');
  }

  /** Called when pdfkit's document has ended. Returns the size of the PDF. */
  async finish(): Promise<number> {
    const { file, pageFile } = this;
    const shift = file.byteCount - this.headByteCount;
    const tail = pageFile.takeQueuedBytes();
    const xrefOffset = readXrefOffset(tail);
    const xrefIndex = xrefOffset - this.headByteCount - pageFile.byteCount;

    if (pageFile.byteCount > 0) {
      await file.flushChunks();
      await file.appendFile(pageFile.path, 0, pageFile.byteCount);
    }
    file.queueBytes(tail.subarray(0, xrefIndex));
    file.queueText(
      this.correctOffsets(decodeText(tail.subarray(xrefIndex)), shift).replace(
        START_XREF_PATTERN,
        `startxref\n${xrefOffset + shift}\n%%EOF\n`,
      ),
    );
    await file.flushChunks();
    return file.byteCount;
  }

  private correctOffsets(xref: string, shift: number): string {
    let objectNumber = 0;
    return xref.replace(XREF_OFFSET_PATTERN, digits => {
      const offset = Number(digits);
      const correctedOffset =
        this.photoOffsets.get(++objectNumber) ??
        (offset < this.headByteCount ? offset : offset + shift);
      return String(correctedOffset).padStart(digits.length, '0');
    });
  }
}

function readXrefOffset(tail: Uint8Array): number {
  const text = decodeText(tail.subarray(-MAX_START_XREF_BYTE_COUNT));
  const [, offset] = START_XREF_PATTERN.exec(text) ?? [];
  if (!offset) throw new Error(`the PDF ends in "${text}", not in startxref`);
  return Number(offset);
}

function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}
