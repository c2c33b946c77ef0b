import { useImperativeHandle } from 'react';
import sharp from 'sharp';
import type { ExportableSvgProps } from '@/services/exportable-svg';
import type { FileSystem } from '@/services/file-system';

/** Exports a blank PNG. It has an EXIF block, as the PNG that iOS writes does. */
export function createFakeExportableSvg(fileSystem: FileSystem) {
  return function FakeExportableSvg({
    ref,
    imageSize,
    children,
  }: ExportableSvgProps) {
    useImperativeHandle(ref, () => ({
      async writePng(outputPath) {
        const bytes = await sharp({
          create: { ...imageSize, channels: 3, background: 'white' },
        })
          .withExif({ IFD0: { Software: 'UIKit' } })
          .png()
          .toBuffer();
        await fileSystem.writeBytes(outputPath, bytes);
      },
    }));
    return children;
  };
}
