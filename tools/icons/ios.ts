import sharp, { type Sharp } from 'sharp';
import { THEME_COLORS } from '@/theme/colors';
import {
  BRASS_COLOR,
  computeMarkTransform,
  FOREST_COLOR,
  ICON_RINGS,
  LAUNCH_TILE,
  MARK_RATIO,
  writeProjectFile,
} from './artwork';

const CATALOG_DIRECTORY = 'ios/Heartwood/Images.xcassets';
const ICON_SIZE = 1024;

const ICON_VARIANTS = [
  { name: 'light', markColor: BRASS_COLOR, backgroundColor: FOREST_COLOR },
  {
    name: 'dark',
    markColor: BRASS_COLOR,
    backgroundColor: THEME_COLORS.dark.background,
  },
  { name: 'tinted', markColor: '#FFFFFF', backgroundColor: '#000000' },
];

interface TileOptions {
  size: number;
  cornerRadius: number;
  markColor: string;
  backgroundColor: string;
}

export async function writeIosIcons(): Promise<void> {
  await writeAppIcon();
  await writeLaunchLogo();
  await writeLaunchBackground();
}

async function writeAppIcon(): Promise<void> {
  const images = [];
  for (const { name, ...colors } of ICON_VARIANTS) {
    const filename = `${name}.png`;
    const tile = drawTile({ size: ICON_SIZE, cornerRadius: 0, ...colors });
    // The App Store refuses an icon with an alpha channel.
    await writePng(`AppIcon.appiconset/${filename}`, tile.removeAlpha());
    images.push({
      ...describeAppearance(name),
      filename,
      idiom: 'universal',
      platform: 'ios',
      size: `${ICON_SIZE}x${ICON_SIZE}`,
    });
  }
  await writeContents('AppIcon.appiconset', { images });
}

async function writeLaunchLogo(): Promise<void> {
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `logo@${scale}x.png`;
    const tile = drawTile({
      size: LAUNCH_TILE.size * scale,
      cornerRadius: LAUNCH_TILE.cornerRadius * scale,
      markColor: BRASS_COLOR,
      backgroundColor: FOREST_COLOR,
    });
    await writePng(`LaunchLogo.imageset/${filename}`, tile);
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeContents('LaunchLogo.imageset', { images });
}

function writeLaunchBackground(): Promise<void> {
  const colors = Object.entries(THEME_COLORS).map(([name, { background }]) => ({
    ...describeAppearance(name),
    color: {
      'color-space': 'srgb',
      components: {
        alpha: '1.000',
        red: `0x${background.slice(1, 3)}`,
        green: `0x${background.slice(3, 5)}`,
        blue: `0x${background.slice(5, 7)}`,
      },
    },
    idiom: 'universal',
  }));
  return writeContents('LaunchBackground.colorset', { colors });
}

function drawTile(options: TileOptions): Sharp {
  const { size, cornerRadius, markColor, backgroundColor } = options;
  const { offset, scale } = computeMarkTransform(size, size * MARK_RATIO);
  const rings = ICON_RINGS.map(
    ring =>
      `<path d="${ring.path}" stroke-width="${ring.strokeWidth}" fill="${ring.isFilled ? markColor : 'none'}"/>`,
  );
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
      <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${backgroundColor}"/>
      <g transform="translate(${offset} ${offset}) scale(${scale})" stroke="${markColor}" stroke-linejoin="round">${rings.join('')}</g>
    </svg>`),
  );
}

/** Light is an asset catalog's default, and has no entry. */
function describeAppearance(name: string): object {
  if (name === 'light') return {};
  return { appearances: [{ appearance: 'luminosity', value: name }] };
}

async function writePng(relativePath: string, image: Sharp): Promise<void> {
  const png = await image.png({ compressionLevel: 9 }).toBuffer();
  await writeProjectFile(`${CATALOG_DIRECTORY}/${relativePath}`, png);
}

function writeContents(setName: string, contents: object): Promise<void> {
  const info = { author: 'xcode', version: 1 };
  return writeProjectFile(
    `${CATALOG_DIRECTORY}/${setName}/Contents.json`,
    `${JSON.stringify({ ...contents, info }, null, 2)}\n`,
  );
}
