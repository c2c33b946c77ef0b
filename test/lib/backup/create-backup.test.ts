import { strFromU8 } from 'fflate';
import { deleteRecords, updateRecords } from '@/db/records';
import { listCategories } from '@/db/repositories/categories';
import { readSetting } from '@/db/repositories/settings';
import { setAttachmentStatus } from '@/db/repositories/attachments';
import { exportBackup } from '@/lib/backup/export-backup';
import { getLastBackupSetting } from '@/lib/backup/last-backup';
import { CancelledError } from '@/lib/cancellation';
import { deletePhotoFiles } from '@/lib/photos/photo-files';
import { createStory } from '@/lib/stories/create-story';
import { renameStory } from '@/lib/stories/manage-stories';
import {
  backUpStory,
  backUpToFiles,
  createSmallStory,
  createTaskOptions,
  readActiveRecords,
  readBackupBytes,
} from '../../support/backup';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import { listWorkDirectories } from '../../support/storybook';

it('packs the manifest, the page and both sizes of each photo', async () => {
  const story = await createSmallStory();

  const files = await backUpToFiles(story);

  expect(new Set(Object.keys(files))).toEqual(
    new Set([
      'index.html',
      'backup.json',
      `${story.photoId}.full.jpg`,
      `${story.photoId}.thumbnail.jpg`,
    ]),
  );
});

it('holds no photo of another story', async () => {
  const story = await createSmallStory();
  await createStory(story, 'Another story');

  const files = await backUpToFiles(story);

  expect(Object.keys(files)).toEqual(['index.html', 'backup.json']);
});

it('leaves out the tags and relations of a deleted person', async () => {
  const story = await createSmallStory();
  const { people } = await readActiveRecords(story);
  await story.database.write(transaction =>
    deleteRecords(transaction, 'person', [people[0].id]),
  );

  const backup = await readBackupBytes(story, (await backUpStory(story)).bytes);

  expect(backup.repairs.droppedReferenceCount).toBe(0);
});

it('never reads a photo into memory', async () => {
  const story = await createSmallStory();
  const readBytes = jest.spyOn(story.fileSystem, 'readBytes');

  await backUpStory(story);

  expect(readBytes).not.toHaveBeenCalledWith(expect.stringMatching(/\.jpg$/));
});

describe('a family copy', () => {
  it('holds no trace of a Private moment', async () => {
    const story = await createSmallStory();
    const photo = await importTestPhoto(story, { color: '#FF0000' });
    const [category] = await story.database.read(connection =>
      listCategories(connection, story.storyId),
    );
    await story.database.write(async transaction => {
      await updateRecords(transaction, 'category', [category.id], {
        name: 'Secret category',
      });
      await updateRecords(transaction, 'story', [story.storyId], {
        answeredPromptIds: ['secret-prompt'],
        ownQuestions: ['secret-question'],
      });
    });
    const moment = await addMoment(story, {
      title: 'Secret title',
      text: 'Secret text',
      place: { label: 'Secret place', lat: 1, lng: 2, source: 'pin' },
      categoryId: category.id,
      isPrivate: true,
      photos: [photo],
    });

    const files = await backUpToFiles(story, { isFamilyCopy: true });

    const content = Object.entries(files)
      .map(([name, bytes]) => name + strFromU8(bytes, true))
      .join();
    expect(content).toContain('Whitby');
    expect(content).not.toMatch(
      new RegExp(`secret|${photo.id}|${photo.sha256}|${moment.id}`, 'i'),
    );
  });
});

describe('absent photos', () => {
  it.each([
    ['local', { missingPhotoCount: 1, downloadingPhotoCount: 0 }],
    ['downloading', { missingPhotoCount: 0, downloadingPhotoCount: 1 }],
  ] as const)('counts one whose status is %s', async (status, expected) => {
    const story = await createSmallStory();
    await deletePhotoFiles(story.fileSystem, [story.photoId]);
    await story.database.write(transaction =>
      setAttachmentStatus(transaction, [story.photoId], status),
    );

    expect(await backUpStory(story)).toMatchObject(expected);
  });
});

describe('the user’s text', () => {
  it('stays text in index.html', async () => {
    const story = await createSmallStory();
    const text = '"><script>alert(1)</script>';
    await renameStory(story, story.storyId, text);
    const { people, categories } = await readActiveRecords(story);
    await story.database.write(async transaction => {
      await updateRecords(transaction, 'person', [people[0].id], {
        name: text,
        listLabel: text,
      });
      await updateRecords(transaction, 'category', [categories[0].id], {
        name: text,
      });
    });
    await addMoment(story, {
      title: text,
      text,
      place: { label: text, lat: null, lng: null, source: 'typed' },
      categoryId: categories[0].id,
      photos: [await importTestPhoto(story)],
    });

    const page = strFromU8((await backUpToFiles(story))['index.html']);

    expect(page).toContain('&quot;&gt;&lt;script&gt;alert(1)');
    expect(page).not.toContain('<script');
  });

  it.each([
    ['../x', 'x'],
    ['<script>', 'script'],
    ['..', 'Heartwood'],
  ])('names the archive of story %s safely', async (name, expectedName) => {
    const story = await createTestStory();
    story.clock.setTime(new Date(2027, 0, 10, 12).getTime());
    await renameStory(story, story.storyId, name);

    const { directory, path } = await backUpStory(story);

    expect(path).toBe(
      `${directory}/${expectedName} - Heartwood backup 2027-01-10.zip`,
    );
  });
});

describe('a backup that cannot be finished', () => {
  it('fails verification when the archive lacks a file', async () => {
    const story = await createSmallStory();
    const { createArchive } = story.archiver;
    story.archiver.createArchive = ({ sourcePaths, archivePath }) =>
      createArchive({ archivePath, sourcePaths: sourcePaths.slice(0, -1) });

    await expect(backUpStory(story)).rejects.toThrow('failed verification');
  });

  it('fails verification when a photo’s bytes are damaged in the archive', async () => {
    const story = await createSmallStory();
    const { archiver, fileSystem } = story;
    const { createArchive } = archiver;
    archiver.createArchive = async request => {
      await createArchive(request);
      const bytes = Buffer.from(
        await fileSystem.readBytes(request.archivePath),
      );
      const jpegOffset = bytes.indexOf('ffd8ff', 0, 'hex');
      await fileSystem.writeBytes(
        request.archivePath,
        bytes.fill(0, jpegOffset, jpegOffset + 1),
      );
    };

    await expect(backUpStory(story)).rejects.toThrow('fails its checksum');
  });

  it('names the space that it needs', async () => {
    const story = await createSmallStory();
    story.fileSystem.getFreeByteCount = async () => 2_000_000;

    await expect(backUpStory(story)).rejects.toMatchObject({
      userMessage: expect.stringContaining('this phone has 2 MB'),
    });
  });

  it('leaves no file after Cancel', async () => {
    const story = await createSmallStory();
    const controller = new AbortController();
    const options = createTaskOptions({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(backUpStory(story, { options })).rejects.toThrow(
      CancelledError,
    );
    expect(await listWorkDirectories(story)).toEqual([]);
  });

  describe('during checksum verification', () => {
    async function createStoryWithExtractionHook(onExtracted: () => void) {
      const story = await createSmallStory();
      const { extractArchive } = story.archiver;
      story.archiver.extractArchive = async (request, options) => {
        await extractArchive(request, options);
        if (request.entryPath === undefined) onExtracted();
      };
      return story;
    }

    it('leaves no extracted file after a failure', async () => {
      const story = await createStoryWithExtractionHook(() => {
        throw new Error('extraction failed');
      });

      await expect(backUpStory(story)).rejects.toThrow('extraction failed');
      expect(await listWorkDirectories(story)).toEqual([]);
    });

    it('leaves no extracted file after Cancel', async () => {
      const controller = new AbortController();
      const story = await createStoryWithExtractionHook(() => {
        controller.abort();
        throw new Error('extraction aborted');
      });
      const options = createTaskOptions({ signal: controller.signal });

      await expect(backUpStory(story, { options })).rejects.toThrow(
        CancelledError,
      );
      expect(await listWorkDirectories(story)).toEqual([]);
    });
  });
});

it.each([
  { isFamilyCopy: false, outcome: 'completed', isRecorded: true },
  { isFamilyCopy: false, outcome: 'cancelled', isRecorded: false },
  { isFamilyCopy: true, outcome: 'completed', isRecorded: false },
] as const)(
  'records the last backup time: $isRecorded, for isFamilyCopy $isFamilyCopy and a $outcome export',
  async ({ isFamilyCopy, outcome, isRecorded }) => {
    const story = await createTestStory();
    const file = await backUpStory(story, { isFamilyCopy });
    story.fileExporter.outcome = outcome;

    await exportBackup(story, file, 'saveFile');

    const time = await story.database.read(connection =>
      readSetting(connection, getLastBackupSetting(story.storyId)),
    );
    expect(time).toBe(isRecorded ? file.createdAt : null);
  },
);
