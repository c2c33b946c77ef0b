// pdfkit embeds an image only from memory, so it writes a placeholder for each photo.
// An incremental update (ISO 32000-1, 7.5.6) then redefines those objects, which
// lets the file system copy each JPEG into the PDF without JavaScript reading it.
import type { StrippedJpeg } from './jpeg';
import type { PdfFile } from './pdf-file';

const TRAILER_PATTERN = /trailer\s*<<([^]*)>>\s*startxref\s*(\d+)\s*%%EOF\s*$/;
const MAX_TRAILER_BYTE_COUNT = 512;

const RGB_COLOR_SPACE = '/DeviceRGB';
/** By component count. A CMYK JPEG stores inverted values. */
const OTHER_COLOR_SPACES: Record<number, string> = {
  1: '/DeviceGray',
  4: '/DeviceCMYK /Decode [1 0 1 0 1 0 1 0]',
};

export class PhotoUpdate {
  private readonly xrefSections: string[] = [];

  private constructor(
    private readonly file: PdfFile,
    private readonly trailerEntries: string,
  ) {}

  /** `file` holds a complete PDF. */
  static async start(file: PdfFile): Promise<PhotoUpdate> {
    const tail = await file.readTail(MAX_TRAILER_BYTE_COUNT);
    const [, entries, xrefOffset] = TRAILER_PATTERN.exec(tail) ?? [];
    if (!entries || !xrefOffset) {
      throw new Error(`${file.path} does not end in a trailer`);
    }
    return new PhotoUpdate(file, `${entries}/Prev ${xrefOffset}`);
  }

  async replaceImage(objectNumber: number, jpeg: StrippedJpeg): Promise<void> {
    const { file } = this;
    const offset = String(file.byteCount).padStart(10, '0');
    this.xrefSections.push(`${objectNumber} 1\n${offset} 00000 n \n`);
    file.queueText(
      `${objectNumber} 0 obj\n${formatImageDictionary(jpeg)}\nstream\n`,
    );
    await file.appendJpeg(jpeg);
    file.queueText('\nendstream\nendobj\n');
  }

  async finish(): Promise<void> {
    const { file, xrefSections, trailerEntries } = this;
    if (xrefSections.length === 0) return;
    const xrefOffset = file.byteCount;
    // Some readers take a table that does not start at object 0 for a damaged one.
    file.queueText(`xref\n0 1\n0000000000 65535 f \n${xrefSections.join('')}`);
    file.queueText(`trailer\n<<${trailerEntries}\n>>\n`);
    file.queueText(`startxref\n${xrefOffset}\n%%EOF\n`);
    await file.flushChunks();
  }
}

function formatImageDictionary(jpeg: StrippedJpeg): string {
  const colorSpace = OTHER_COLOR_SPACES[jpeg.componentCount] ?? RGB_COLOR_SPACE;
  return [
    '<< /Type /XObject /Subtype /Image /Filter /DCTDecode /BitsPerComponent 8',
    `/Width ${jpeg.width} /Height ${jpeg.height} /ColorSpace ${colorSpace}`,
    `/Length ${jpeg.byteCount} >>`,
  ].join('\n');
}
