import { cpSync, existsSync, truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { getUserMessage } from '@/domain/errors';
import { getPhotoDate } from '@/domain/photo';
import { importPhoto } from '@/lib/photos/import-photo';
import { getPhotoPath, getPhotoUri } from '@/lib/photos/photo-files';
import { resolveDevicePath } from '../../../dev/node/file-system';
import {
  createTemporaryDirectory,
  createTestServices,
} from '../../support/create-test-services';
import {
  addMoment,
  buildJpeg,
  createTestStory,
  importTestPhoto,
  readMoment,
  writeCacheFile,
} from '../../support/factories';

async function readStoredImage({ fileSystem }, photoId, size) {
  return sharp(
    await fileSystem.readBytes(getPhotoPath(fileSystem, photoId, size)),
  ).metadata();
}

describe('the date', () => {
  it.each([
    ['2004:05:12 23:04:00', '2004-05-12'],
    ['1958:07:21 00:00:01', '1958-07-21'],
    ['0000:00:00 00:00:00', null],
    ['1970:01:01 00:00:00', null],
    ['2091:03:04 10:00:00', null],
    [undefined, null],
  ])('of DateTimeOriginal %s is %s', async (takenAt, expectedDate) => {
    const photo = await importTestPhoto(await createTestServices(), {
      takenAt,
    });

    expect(getPhotoDate(photo)).toBe(expectedDate);
  });
});

describe('the location', () => {
  it('keeps the sign of southern and western coordinates', async () => {
    const photo = await importTestPhoto(await createTestServices(), {
      location: { lat: -34.6037, lng: -58.3816 },
    });

    expect([photo.exifLat, photo.exifLng]).toEqual([-34.6037, -58.3816]);
  });

  it.each([
    [
      'a GPS block with no coordinates',
      { exif: { IFD3: { GPSLatitudeRef: 'N', GPSAltitude: '12/1' } } },
    ],
    ['coordinates of 0,0', { location: { lat: 0, lng: 0 } }],
  ])('is empty for %s', async (_name, options) => {
    const photo = await importTestPhoto(await createTestServices(), options);

    expect([photo.exifLat, photo.exifLng]).toEqual([null, null]);
  });
});

describe('the stored files', () => {
  it.each([
    ['full', 2560],
    ['thumbnail', 640],
  ])('include a %s image of at most %d px', async (size, expectedWidth) => {
    const services = await createTestServices();

    const photo = await importTestPhoto(services, {
      width: 4000,
      height: 3000,
    });

    expect(await readStoredImage(services, photo.id, size)).toMatchObject({
      format: 'jpeg',
      width: expectedWidth,
    });
  });

  it('are upright', async () => {
    const services = await createTestServices();
    const rotated = await sharp(await buildJpeg({ width: 60, height: 40 }))
      .withMetadata({ orientation: 6 })
      .toBuffer();

    const photo = await importPhoto(
      services,
      await writeCacheFile(services, rotated),
    );

    expect(await readStoredImage(services, photo.id, 'full')).toMatchObject({
      width: 40,
      height: 60,
    });
  });

  it('are JPEG for a PNG', async () => {
    const services = await createTestServices();
    const png = await sharp(await buildJpeg())
      .png()
      .toBuffer();

    const photo = await importPhoto(
      services,
      await writeCacheFile(services, png),
    );

    expect(await readStoredImage(services, photo.id, 'full')).toMatchObject({
      format: 'jpeg',
    });
  });

  it('still resolve after the documents directory moves', async () => {
    const story = await createTestStory();
    const { id } = await addMoment(story, {
      photos: [await importTestPhoto(story)],
    });
    const movedDirectory = createTemporaryDirectory();
    cpSync(story.rootDirectory, movedDirectory, { recursive: true });
    await story.fileSystem.deletePath(story.fileSystem.documentsDirectory);

    const moved = await createTestServices(movedDirectory);
    const { photos } = await readMoment(moved, id);

    expect(
      existsSync(
        fileURLToPath(getPhotoUri(moved.fileSystem, photos[0].id, 'full')),
      ),
    ).toBe(true);
  });
});

describe('a failed import', () => {
  it.each([
    ['text', async () => Buffer.from('shopping list')],
    ['an empty file', async () => Buffer.alloc(0)],
    [
      'half a JPEG',
      async () =>
        (await buildJpeg({ width: 900, height: 900 })).subarray(0, 1500),
    ],
  ])('says that %s is not a picture', async (_name, buildBytes) => {
    const services = await createTestServices();
    const path = await writeCacheFile(services, await buildBytes());

    expect(await importPhoto(services, path).catch(getUserMessage)).toMatch(
      /isn’t a picture/,
    );
  });

  it('names the limit for a file over 100 MB', async () => {
    const services = await createTestServices();
    const path = await writeCacheFile(services, await buildJpeg());
    truncateSync(resolveDevicePath(services.rootDirectory, path), 100_000_001);

    expect(await importPhoto(services, path).catch(getUserMessage)).toMatch(
      /larger than 100 MB/,
    );
  });

  it('leaves no file when the disk fills up between the two sizes', async () => {
    const services = await createTestServices();
    const { resizeImage } = services.imageProcessor;
    jest
      .spyOn(services.imageProcessor, 'resizeImage')
      .mockImplementationOnce(resizeImage)
      .mockRejectedValueOnce(
        Object.assign(new Error('disk is full'), { code: 'ENOSPC' }),
      );

    await expect(importTestPhoto(services)).rejects.toMatchObject({
      code: 'ENOSPC',
    });

    expect(
      await services.fileSystem.listDirectory('/documents/photos'),
    ).toEqual([]);
  });
});
