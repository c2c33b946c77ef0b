import type { StrippedJpeg } from '../../photos/stripped-jpeg';
import { formatImageDictionary } from './jpeg';
import type { PdfFile } from './pdf-file';

const TRAILER_PATTERN = /trailer\n<<([^]*)>>\nstartxref\n(\d+)\n%%EOF\n$/;
const MAX_TRAILER_BYTE_COUNT = 512;
const XREF_OFFSET_DIGIT_COUNT = 10;

/**
 * pdfkit embeds an image only from memory, so it writes a placeholder for each photo.
 * This incremental update (ISO 32000-1, 7.5.6) replaces the placeholders with JPEGs that
 * the file system copies from file to file.
 */
export class PhotoUpdate {
  private readonly trailerEntries: string;
  private readonly xrefSubsections: string[] = [];

  /** The end of pdfkit's document is still queued in `file`. */
  constructor(
    private readonly file: PdfFile,
    private readonly srgbObjectNumber: number,
  ) {
    const tail = file.peekQueuedText(MAX_TRAILER_BYTE_COUNT);
    const [, entries, xrefOffset] = TRAILER_PATTERN.exec(tail) ?? [];
    if (!xrefOffset) throw new Error(`the PDF has no trailer in "${tail}"`);
    this.trailerEntries = `${entries}/Prev ${xrefOffset}`;
  }

  async appendPhoto(objectNumber: number, jpeg: StrippedJpeg): Promise<void> {
    const { file } = this;
    const offset = `${file.byteCount}`.padStart(XREF_OFFSET_DIGIT_COUNT, '0');
    this.xrefSubsections.push(`${objectNumber} 1\n${offset} 00000 n \n`);
    const dictionary = formatImageDictionary(jpeg, this.srgbObjectNumber);
    file.queueText(`${objectNumber} 0 obj\n${dictionary}\nstream\n`);
    file.queueBytes(jpeg.prefix);
    await file.appendFile(jpeg.path, jpeg.bodyOffset, jpeg.bodyByteCount);
    file.queueText('\nendstream\nendobj\n');
  }

  /** Queues the update's cross-reference section. */
  endUpdate(): void {
    const { file, xrefSubsections, trailerEntries } = this;
    if (xrefSubsections.length === 0) return;
    file.queueText(
      `xref\n0 1\n0000000000 65535 f \n${xrefSubsections.join('')}` +
        `trailer\n<<${trailerEntries}\n>>\nstartxref\n${file.byteCount}\n%%EOF\n`,
    );
  }
}
