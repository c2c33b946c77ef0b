import { readdir } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { chooseFiles, pressButton } from './app';

export const NOT_A_PHOTO_FILE = {
  name: 'notes.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('notes'),
};

/** A JPEG as `chooseFiles` takes it. `takenAt` is as EXIF writes it: `1958:07:21 14:30:00`. */
export async function buildPhotoFile({ takenAt }: { takenAt?: string } = {}) {
  const buffer = await sharp({
    create: { width: 800, height: 600, channels: 3, background: '#7A9E9F' },
  })
    .withExif({ IFD2: takenAt ? { DateTimeOriginal: takenAt } : {} })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Illustrations as a camera would have saved them: a day out, a trip to Lisbon and a scan. */
export async function listIllustrationFiles() {
  const directory = 'dev/demo/illustrations';
  const lisbon = {
    GPSLatitudeRef: 'N',
    GPSLatitude: '38/1 43/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '9/1 8/1 0/1',
  };
  const exifBlocks = [
    { IFD2: { DateTimeOriginal: '1998:08:02 12:00:00' } },
    ...[12, 13, 14, 15, 16].map(day => ({
      IFD2: { DateTimeOriginal: `2004:05:${day} 12:00:00` },
      IFD3: lisbon,
    })),
    {},
  ];
  const names = (await readdir(directory)).filter(name =>
    name.endsWith('.jpg'),
  );
  return Promise.all(
    exifBlocks.map(async (exif, index) => ({
      name: names[index],
      mimeType: 'image/jpeg',
      buffer: await sharp(`${directory}/${names[index]}`)
        .withExif(exif)
        .toBuffer(),
    })),
  );
}

/** Starts on the timeline, and ends on the moment's page. */
export async function saveMomentWithPhoto(page: Page, title: string) {
  await pressButton(page, 'Add a moment');
  await page.getByLabel('Title', { exact: true }).fill(title);
  await chooseFiles(page, 'Add photo 1', [
    await buildPhotoFile({ takenAt: '1975:08:02 12:00:00' }),
  ]);
  await page.getByRole('button', { name: 'Photo 1', exact: true }).waitFor();
  await pressButton(page, 'Save');
}
