import type { StrippedJpeg } from '../../photos/stripped-jpeg';

/** By component count. A CMYK JPEG stores inverted values. */
const NON_RGB_COLOR_SPACES: Record<number, string> = {
  1: '/DeviceGray',
  4: '/DeviceCMYK /Decode [1 0 1 0 1 0 1 0]',
};

/** Resolves with null for a damaged photo. */
export type LoadJpeg = (path: string) => Promise<StrippedJpeg | null>;

export function formatImageDictionary(
  jpeg: StrippedJpeg,
  srgbObjectNumber: number,
): string {
  const colorSpace =
    NON_RGB_COLOR_SPACES[jpeg.componentCount] ??
    `[/ICCBased ${srgbObjectNumber} 0 R]`;
  return [
    '<< /Type /XObject /Subtype /Image /Filter /DCTDecode /BitsPerComponent 8',
    `/Width ${jpeg.width} /Height ${jpeg.height} /ColorSpace ${colorSpace}`,
    `/Length ${jpeg.prefix.length + jpeg.bodyByteCount} >>`,
  ].join('\n');
}
