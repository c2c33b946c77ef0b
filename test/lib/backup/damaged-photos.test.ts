import { zipSync } from 'fflate';
import { updateRecords } from '@/db/records';
import { readBackup } from '@/lib/backup/read-backup';
import { CancelledError } from '@/lib/cancellation';
import { computePhotoChecksums } from '@/lib/photos/photo-checksums';
import { getPhotoPath } from '@/lib/photos/photo-files';
import {
  backUpStory,
  backUpToFiles,
  createSmallStory,
  createTaskOptions,
  editManifest,
  readActiveRecords,
  readBackupBytes,
  restoreBytes,
} from '../../support/backup';
import { createTestServices } from '../../support/create-test-services';
import { buildJpeg, writeCacheFile } from '../../support/factories';

type SmallStory = Awaited<ReturnType<typeof createSmallStory>>;

const truncateFile = (bytes: Uint8Array) => bytes.slice(0, -20);
const flipByte = (bytes: Uint8Array) =>
  bytes.with(-10, bytes[bytes.length - 10] ^ 0xff);

/** A format 1 photo has no checksums. */
const DAMAGES = [
  { name: 'truncated', damageFile: truncateFile, hasChecksums: true },
  { name: 'changed', damageFile: flipByte, hasChecksums: true },
  { name: 'empty', damageFile: () => new Uint8Array(), hasChecksums: true },
  { name: 'truncated format 1', damageFile: truncateFile, hasChecksums: false },
];

function removeChecksums({ database, photoId }: SmallStory) {
  return database.write(transaction =>
    updateRecords(transaction, 'photo', [photoId], { checksums: null }),
  );
}

describe.each(DAMAGES)(
  'a photo whose file is $name',
  ({ damageFile, hasChecksums }) => {
    async function createStory() {
      const story = await createSmallStory();
      if (!hasChecksums) await removeChecksums(story);
      return story;
    }

    async function buildDamagedArchive() {
      const story = await createStory();
      const files = await backUpToFiles(story);
      const name = `${story.photoId}.full.jpg`;
      return zipSync({ ...files, [name]: damageFile(files[name]) });
    }

    it('is reported by a backup', async () => {
      const story = await createStory();
      const { fileSystem } = story;
      const path = getPhotoPath(fileSystem, story.photoId, 'full');
      await fileSystem.writeBytes(
        path,
        damageFile(await fileSystem.readBytes(path)),
      );

      expect(await backUpStory(story)).toMatchObject({
        damagedPhotoCount: 1,
        missingPhotoCount: 0,
      });
    });

    it('is reported before a restore', async () => {
      const backup = await readBackupBytes(
        await createTestServices(),
        await buildDamagedArchive(),
      );

      expect(backup).toMatchObject({
        damagedPhotoCount: 1,
        missingPhotoCount: 0,
      });
    });

    it('is restored as missing', async () => {
      const phone = await createTestServices();

      await restoreBytes(phone, await buildDamagedArchive());

      expect((await readActiveRecords(phone)).photos).toMatchObject([
        { status: 'missing' },
      ]);
    });
  },
);

it('reports a photo that fails the archive’s CRC-32 before a restore', async () => {
  const story = await createSmallStory();
  const bytes = Buffer.from((await backUpStory(story)).bytes);
  bytes[bytes.indexOf('ffd8ff', 0, 'hex') + 100] ^= 0xff;

  expect(await readBackupBytes(story, bytes)).toMatchObject({
    damagedPhotoCount: 1,
  });
});

it('reports an undecodable photo without a thumbnail before a restore', async () => {
  const story = await createSmallStory();
  const bytes = editManifest(
    {
      'backup.json': (await backUpToFiles(story))['backup.json'],
      [`${story.photoId}.full.jpg`]: Uint8Array.of(0xff, 0xd8, 0, 0xff, 0xd9),
    },
    ({ moments }) => (moments[0].photos[0].checksums = null),
  );

  expect(await readBackupBytes(story, bytes)).toMatchObject({
    damagedPhotoCount: 1,
  });
});

it('makes a damaged thumbnail again, with its own checksum', async () => {
  const story = await createSmallStory();
  const files = await backUpToFiles(story);
  const name = `${story.photoId}.thumbnail.jpg`;
  const phone = await createTestServices();

  await restoreBytes(
    phone,
    zipSync({ ...files, [name]: truncateFile(files[name]) }),
  );

  const [photo] = (await readActiveRecords(phone)).photos;
  expect(photo).toMatchObject({
    status: 'local',
    checksums: await computePhotoChecksums(phone.fileSystem, photo.id),
  });
});

it('stops checking a backup after Cancel', async () => {
  const story = await createSmallStory();
  const path = await writeCacheFile(story, (await backUpStory(story)).bytes);
  const controller = new AbortController();
  const options = createTaskOptions({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(readBackup(story, path, options)).rejects.toThrow(
    CancelledError,
  );
});

describe('a family copy of a stored file that holds EXIF data', () => {
  async function createStoryWithExif() {
    const story = await createSmallStory();
    const { database, fileSystem, photoId } = story;
    await fileSystem.writeBytes(
      getPhotoPath(fileSystem, photoId, 'full'),
      await buildJpeg({ location: { lat: 54.5, lng: -0.6 } }),
    );
    const checksums = await computePhotoChecksums(fileSystem, photoId);
    await database.write(transaction =>
      updateRecords(transaction, 'photo', [photoId], { checksums }),
    );
    return story;
  }

  it('holds none', async () => {
    const { bytes } = await backUpStory(await createStoryWithExif(), {
      isFamilyCopy: true,
    });

    expect(Buffer.from(bytes).includes('Exif')).toBe(false);
  });

  it('restores the photo', async () => {
    const story = await createStoryWithExif();
    const { bytes } = await backUpStory(story, { isFamilyCopy: true });

    expect(await restoreBytes(story, bytes)).toMatchObject({
      missingPhotoCount: 0,
    });
  });
});
