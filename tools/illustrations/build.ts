// Usage: npm run build:illustrations [-- NAME...]
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { ILLUSTRATIONS, type Format, type Illustration } from './catalog';
import { getNoise } from './svg';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const GRAIN_TILE_SIZE = 400;
/** The range of the grain's grey levels, around the neutral 128. */
const GRAIN_AMPLITUDE = 26;

const GRAIN_TILE = Buffer.from(
  Array.from(
    { length: GRAIN_TILE_SIZE ** 2 },
    (_, index) => 128 + (getNoise(index) - 0.5) * GRAIN_AMPLITUDE,
  ),
);

async function writeIllustration(
  name: string,
  { format, layers }: Illustration,
): Promise<void> {
  const outputDirectory = path.join(PROJECT_DIRECTORY, format.outputDirectory);
  await mkdir(outputDirectory, { recursive: true });
  const { size } = await sharp(createSvgDocument(format, layers.join('')))
    .composite([
      {
        input: GRAIN_TILE,
        raw: { width: GRAIN_TILE_SIZE, height: GRAIN_TILE_SIZE, channels: 1 },
        tile: true,
        blend: 'overlay',
      },
    ])
    .jpeg({ quality: 76, mozjpeg: true })
    .toFile(path.join(outputDirectory, `${name}.jpg`));
  console.log(`${name}.jpg: ${Math.round(size / 1000)} KB`);
}

function createSvgDocument(
  { width, height, viewBox }: Format,
  content: string,
): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${content}</svg>`,
  );
}

const requestedNames = process.argv.slice(2);
await Promise.all(
  Object.entries(ILLUSTRATIONS)
    .filter(
      ([name]) => requestedNames.length === 0 || requestedNames.includes(name),
    )
    .map(([name, illustration]) => writeIllustration(name, illustration)),
);
