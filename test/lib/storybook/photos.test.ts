import fc from 'fast-check';
import sharp from 'sharp';
import { insertRecords } from '@/db/records';
import { getPhotoPath } from '@/lib/photos/photo-files';
import { layoutPhotoGrid } from '@/lib/storybook/layout/photo-grid';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import { listEmbeddedJpegs } from '../../support/read-pdf';
import { makeBookFile, runReviewStorybook } from '../../support/storybook';

async function createStoryWithPhoto() {
  const story = await createTestStory();
  const photo = await importTestPhoto(story, { width: 2400, height: 590 });
  await addMoment(story, { photos: [photo] });
  return { story, photoPath: getPhotoPath(story.fileSystem, photo.id, 'full') };
}

describe('layoutPhotoGrid', () => {
  const BOUNDS = { width: 471, height: 320 };
  const TOLERANCE = 1e-6;
  const edge = fc.integer({ min: 100, max: 2560 });
  const photoLists = fc.array(
    fc.record({ path: fc.constant('photo.jpg'), width: edge, height: edge }),
    { minLength: 1, maxLength: 4 },
  );

  it('keeps the order and the aspect ratio of every photo', () => {
    fc.assert(
      fc.property(photoLists, photos => {
        const { elements } = layoutPhotoGrid(photos, BOUNDS);

        expect(elements.map(({ width, height }) => width / height)).toEqual(
          photos.map(({ width, height }) => expect.closeTo(width / height)),
        );
      }),
      { seed: 1 },
    );
  });

  it('keeps the photos apart and inside the bounds', () => {
    fc.assert(
      fc.property(photoLists, photos => {
        const { elements } = layoutPhotoGrid(photos, BOUNDS);

        elements.forEach(({ x, y, width, height }, index) => {
          expect(x + width).toBeLessThan(BOUNDS.width + TOLERANCE);
          expect(y + height).toBeLessThan(BOUNDS.height + TOLERANCE);
          for (const later of elements.slice(index + 1)) {
            expect(later.x > x + width || later.y > y + height).toBe(true);
          }
        });
      }),
      { seed: 1 },
    );
  });
});

it.each([0, 1, 2, 3, 4])(
  'embeds all %i photos of a moment',
  async photoCount => {
    const story = await createTestStory({ isPremium: true });
    const photos = await Promise.all(
      Array.from({ length: photoCount }, () => importTestPhoto(story)),
    );
    await addMoment(story, { photos });

    const { bytes } = await makeBookFile(story);

    expect(await listEmbeddedJpegs(bytes)).toHaveLength(photoCount);
  },
);

it.each([5, 10, 50])(
  'embeds all %i photos that sync gave one moment',
  async photoCount => {
    const story = await createTestStory();
    const { id: ownerId, storyId } = await addMoment(story);
    const photos = await Promise.all(
      Array.from({ length: photoCount }, async (_, order) => ({
        ...(await importTestPhoto(story)),
        storyId,
        ownerId,
        order,
        excludeFromPresent: false,
      })),
    );
    await story.database.write(transaction =>
      insertRecords(transaction, 'photo', photos),
    );

    const { bytes } = await makeBookFile(story);

    expect(await listEmbeddedJpegs(bytes)).toHaveLength(photoCount);
  },
);

it('embeds the stored file unchanged at print quality', async () => {
  const { story, photoPath } = await createStoryWithPhoto();

  const { bytes } = await makeBookFile(story, { quality: 'print' });

  const [embedded] = await listEmbeddedJpegs(bytes);
  expect(embedded.equals(await story.fileSystem.readBytes(photoPath))).toBe(
    true,
  );
});

it('embeds a photo whose header is longer than the first read', async () => {
  const { story, photoPath } = await createStoryWithPhoto();
  const original = await story.fileSystem.readBytes(photoPath);
  const comment = Buffer.alloc(20_002, ' ');
  comment.writeUInt16BE(0xfffe);
  comment.writeUInt16BE(20_000, 2);
  await story.fileSystem.writeBytes(
    photoPath,
    Buffer.concat([original.subarray(0, 2), comment, original.subarray(2)]),
  );

  const { bytes } = await makeBookFile(story);

  const [embedded] = await listEmbeddedJpegs(bytes);
  expect(embedded.equals(original)).toBe(true);
});

it('resizes a full-width photo to 150 dpi at email quality', async () => {
  const { story } = await createStoryWithPhoto();

  const { bytes } = await makeBookFile(story, { quality: 'email' });

  const [embedded] = await listEmbeddedJpegs(bytes);
  expect((await sharp(embedded).metadata()).width).toBe(970);
});

it('reports a photo whose file is missing before it writes anything', async () => {
  const { story, photoPath } = await createStoryWithPhoto();
  await story.fileSystem.deletePath(photoPath);

  expect(await runReviewStorybook(story)).toMatchObject({
    omissions: { missingPhotoCount: 1, unprintableSources: [] },
  });
});

it.each(['print', 'email'] as const)(
  'counts a damaged photo and still makes the book at quality %s',
  async quality => {
    const { story, photoPath } = await createStoryWithPhoto();
    await story.fileSystem.writeBytes(
      photoPath,
      new Uint8Array([0xff, 0xd8, 1, 2, 3, 4, 5]),
    );

    const file = await makeBookFile(story, { quality });

    expect(file.damagedPhotoCount).toBe(1);
  },
);
