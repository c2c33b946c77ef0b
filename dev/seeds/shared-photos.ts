import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { seedDemoStory } from '../demo/demo-story';
import {
  SHARED_PHOTO_NAMES,
  STORED_PHOTO_NAME,
} from '../demo/shared-photo-names';
import type { NodeDevice } from '../node/node-device';
import { PROJECT_DIRECTORY } from '../project-directory';

const ILLUSTRATION_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'dev/demo/illustrations',
);
const WHITBY_GPS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '54/1 29/1 10/1',
  GPSLongitudeRef: 'W',
  GPSLongitude: '0/1 36/1 54/1',
};

/** The demo story, and dated photos in the cache that stand for another app's. */
export async function seedDevice(device: NodeDevice): Promise<void> {
  const { fileSystem } = device;
  await seedDemoStory(device, { isPremium: false });
  for (const [index, name] of SHARED_PHOTO_NAMES.entries()) {
    const bytes = await sharp(path.join(ILLUSTRATION_DIRECTORY, name))
      .withExif({
        IFD2: { DateTimeOriginal: `${2019 - index * 15}:08:17 15:20:00` },
        IFD3: WHITBY_GPS,
      })
      .toBuffer();
    await fileSystem.writeBytes(`${fileSystem.cacheDirectory}/${name}`, bytes);
  }
  await fileSystem.writeBytes(
    `${fileSystem.cacheDirectory}/${STORED_PHOTO_NAME}`,
    await readFile(path.join(ILLUSTRATION_DIRECTORY, 'pier.jpg')),
  );
}
