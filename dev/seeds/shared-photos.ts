import path from 'node:path';
import sharp from 'sharp';
import { seedDemoStory } from '../demo/demo-story';
import { SHARED_PHOTO_NAMES } from '../demo/shared-photo-names';
import type { NodeDevice } from '../node/node-device';
import { PROJECT_DIRECTORY } from '../project-directory';

/** The demo story, and dated photos in the cache that stand for another app's. */
export async function seedDevice(device: NodeDevice): Promise<void> {
  const { fileSystem } = device;
  await seedDemoStory(device, { isPremium: false });
  for (const name of SHARED_PHOTO_NAMES) {
    const bytes = await sharp(
      path.join(PROJECT_DIRECTORY, 'dev/demo/illustrations', name),
    )
      .withExif({ IFD2: { DateTimeOriginal: '2019:08:17 15:20:00' } })
      .toBuffer();
    await fileSystem.writeBytes(`${fileSystem.cacheDirectory}/${name}`, bytes);
  }
}
