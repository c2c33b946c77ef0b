import type { StrippedJpeg } from '../../photos/stripped-jpeg';
import type { BookPhoto } from '../layout/page';

const RGB_COLOR_SPACE = '/DeviceRGB';
/** By component count. A CMYK JPEG stores inverted values. */
const OTHER_COLOR_SPACES: Record<number, string> = {
  1: '/DeviceGray',
  4: '/DeviceCMYK /Decode [1 0 1 0 1 0 1 0]',
};

/** Resolves with null for a damaged photo. */
export type LoadJpeg = (photo: BookPhoto) => Promise<StrippedJpeg | null>;

export function formatImageDictionary(jpeg: StrippedJpeg): string {
  const colorSpace = OTHER_COLOR_SPACES[jpeg.componentCount] ?? RGB_COLOR_SPACE;
  return [
    '<< /Type /XObject /Subtype /Image /Filter /DCTDecode /BitsPerComponent 8',
    `/Width ${jpeg.width} /Height ${jpeg.height} /ColorSpace ${colorSpace}`,
    `/Length ${jpeg.prefix.length + jpeg.bodyByteCount} >>`,
  ].join('\n');
}
