import { create as parseFont, type Font } from 'fontkit';
import type { AssetReader } from '@/services/file-system';

export async function readFont(
  assetReader: AssetReader,
  directory: 'fonts' | 'storybook-fonts',
  name: string,
): Promise<Font> {
  const font = parseFont(
    await assetReader.readAsset(`${directory}/${name}.ttf`),
  );
  if ('fonts' in font) throw new Error(`${name} is a font collection`);
  return font;
}
