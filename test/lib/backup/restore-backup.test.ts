import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { omit } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { openDatabase } from '@/db/database';
import { listStories } from '@/db/repositories/stories';
import { isFlagSet } from '@/domain/enable-wins-flag';
import { isPrivate } from '@/domain/moment';
import { restoreBackup } from '@/lib/backup/restore-backup';
import { CancelledError } from '@/lib/cancellation';
import { getPhotoPath } from '@/lib/photos/photo-files';
import {
  backUpStory,
  backUpToFiles,
  createSmallStory,
  createTaskOptions,
  editManifest,
  injectFailure,
  readActiveRecords,
  readBackupBytes,
  readDeviceState,
  restoreBytes,
} from '../../support/backup';
import { addCleanup } from '../../support/cleanups';
import { createTestServices } from '../../support/create-test-services';
import {
  addMoment,
  addMoments,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';

async function restoreOnNewPhone(bytes: Uint8Array) {
  const phone = await createTestServices();
  const result = await restoreBytes(phone, bytes);
  return { ...result, ...(await readActiveRecords(phone)), phone };
}

// Never regenerate this file: every later release must restore it.
it('restores a backup that was written in format version 1', async () => {
  const bytes = readFileSync(
    path.join(__dirname, '../../fixtures/backup-v1.zip'),
  );

  const restored = await restoreOnNewPhone(bytes);

  expect(restored).toMatchObject({
    story: { name: 'Margaret’s story' },
    missingPhotoCount: 0,
    people: [{ name: 'Margaret Hale', isSelf: true }, { name: 'Edith Hale' }],
    relations: [{ kind: 'parent' }],
    moments: [
      {
        title: 'Whitby',
        category: { name: 'Travel' },
        place: { lat: 54.486, lng: -0.615 },
        personIds: [restored.people[1].id],
        photos: [{ excludeFromPresent: false }, { excludeFromPresent: true }],
      },
      { title: 'The letter', startDate: '1980-01-01', endDate: '1984-01-01' },
    ],
  });
  expect(restored.moments.map(isPrivate)).toEqual([false, true]);
  expect(restored.photos).toHaveLength(3);
});

it('keeps the current story when it adds the backup', async () => {
  const story = await createSmallStory();

  const result = await restoreBytes(story, (await backUpStory(story)).bytes);

  const stories = await story.database.read(listStories);
  expect(stories.map(({ id }) => id).sort()).toEqual(
    [story.storyId, result.story.id].sort(),
  );
});

it('deletes the current story when it replaces it', async () => {
  const story = await createSmallStory();
  const { bytes } = await backUpStory(story);

  const result = await restoreBytes(story, bytes, story.storyId);

  expect(await story.database.read(listStories)).toMatchObject([
    { id: result.story.id },
  ]);
});

it('ignores the free limits', async () => {
  const story = await createTestStory({ isPremium: true });
  await addMoments(story, 50);
  await addMoment(story, {
    photos: [await importTestPhoto(story), await importTestPhoto(story)],
  });

  const { moments, photos } = await restoreOnNewPhone(
    (await backUpStory(story)).bytes,
  );

  expect([moments.length, photos.length]).toEqual([51, 2]);
});

it('restores a backup that was unzipped, edited and zipped again on a Mac', async () => {
  const files = await backUpToFiles(await createSmallStory());
  const byteOrderMark = [0xef, 0xbb, 0xbf];
  const bytes = zipSync({
    __MACOSX: { 'Mum’s story': { '._backup.json': strToU8('metadata') } },
    'Mum’s story': {
      ...files,
      '.DS_Store': strToU8('metadata'),
      'backup.json': new Uint8Array([
        ...byteOrderMark,
        ...files['backup.json'],
      ]),
    },
  });

  const { moments } = await restoreOnNewPhone(bytes);

  expect(moments).toMatchObject([
    { title: 'Whitby', photos: [{ status: 'local' }] },
  ]);
});

describe('photo files', () => {
  it('restores an absent photo as missing, and reports it', async () => {
    const story = await createSmallStory();
    const files = await backUpToFiles(story);

    const restored = await restoreOnNewPhone(
      zipSync(omit(files, [`${story.photoId}.full.jpg`])),
    );

    expect(restored).toMatchObject({
      backup: { missingPhotoCount: 1 },
      missingPhotoCount: 1,
      photos: [{ status: 'missing' }],
    });
  });

  it('makes an absent thumbnail again', async () => {
    const story = await createSmallStory();
    const files = await backUpToFiles(story);

    const { phone, photos } = await restoreOnNewPhone(
      zipSync(omit(files, [`${story.photoId}.thumbnail.jpg`])),
    );

    const { fileSystem } = phone;
    const thumbnailPath = getPhotoPath(fileSystem, photos[0].id, 'thumbnail');
    expect(await fileSystem.getFileInfo(thumbnailPath)).not.toBeNull();
  });

  it('loses only the photo that fails its checksum', async () => {
    const story = await createSmallStory();
    const photo = await importTestPhoto(story, { width: 900, height: 900 });
    await addMoment(story, { startDate: '1999-01-01', photos: [photo] });
    const bytes = Buffer.from((await backUpStory(story)).bytes);
    const photoBytes = await story.fileSystem.readBytes(
      getPhotoPath(story.fileSystem, photo.id, 'full'),
    );
    bytes[bytes.indexOf(photoBytes) + 500] ^= 0xff;

    const { photos } = await restoreOnNewPhone(bytes);

    expect(photos).toMatchObject([{ status: 'local' }, { status: 'missing' }]);
  });
});

describe('what sync can leave behind', () => {
  it('drops and counts dangling references', async () => {
    const files = await backUpToFiles(await createSmallStory());
    const bytes = editManifest(files, ({ moments, relations }) => {
      moments[0].categoryId = randomUUID();
      moments[0].personIds = [randomUUID()];
      relations[0].fromPersonId = randomUUID();
    });

    expect(await restoreOnNewPhone(bytes)).toMatchObject({
      backup: { repairs: { droppedReferenceCount: 3 } },
      moments: [{ title: 'Whitby', categoryId: null, personIds: [] }],
      relations: [],
    });
  });

  it('keeps the moment of an unknown category out of the system index', async () => {
    const files = await backUpToFiles(await createSmallStory());

    const { story } = await restoreOnNewPhone(
      editManifest(files, json => (json.moments[0].categoryId = randomUUID())),
    );

    expect(isFlagSet(story.uncategorizedUnsearchableFlag)).toBe(true);
  });

  it('keeps and reports a cycle of parents', async () => {
    const files = await backUpToFiles(await createSmallStory());
    const bytes = editManifest(files, ({ relations }) =>
      relations.push({
        id: randomUUID(),
        kind: 'parent',
        qualifier: null,
        fromPersonId: relations[0].toPersonId,
        toPersonId: relations[0].fromPersonId,
      }),
    );

    const { backup, relations } = await restoreOnNewPhone(bytes);

    expect(relations).toHaveLength(2);
    expect(backup.repairs.breaksFamilyRule).toBe(true);
  });
});

describe('all or nothing', () => {
  it('changes nothing when any one file, archive or SQL call fails', async () => {
    const story = await createSmallStory();
    const backup = await readBackupBytes(
      story,
      (await backUpStory(story)).bytes,
    );
    const driver = await story.openSqlDriver();
    const database = await openDatabase({
      ...story,
      openSqlDriver: async () => driver,
    });
    addCleanup(() => database.close());
    const expectedState = await readDeviceState(story);

    let failureCount = 0;
    for (; ; failureCount++) {
      const removeInjection = injectFailure(
        [story.fileSystem, story.archiver, driver],
        failureCount,
      );
      const [{ status }] = await Promise.allSettled([
        restoreBackup(
          { ...story, database },
          { backup, replacedStoryId: story.storyId },
          createTaskOptions(),
        ),
      ]);
      if (!removeInjection()) break;
      expect(status).toBe('rejected');
      expect(await readDeviceState(story)).toEqual(expectedState);
    }
    expect(failureCount).toBeGreaterThan(15);
  });

  it('changes nothing after Cancel', async () => {
    const story = await createSmallStory();
    const backup = await readBackupBytes(
      story,
      (await backUpStory(story)).bytes,
    );
    const expectedState = await readDeviceState(story);
    const controller = new AbortController();
    const options = createTaskOptions({
      signal: controller.signal,
      onProgress: progress => progress >= 0.7 && controller.abort(),
    });

    await expect(
      restoreBackup(story, { backup, replacedStoryId: story.storyId }, options),
    ).rejects.toThrow(CancelledError);
    expect(await readDeviceState(story)).toEqual(expectedState);
  });
});
