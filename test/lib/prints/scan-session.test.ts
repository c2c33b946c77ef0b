import {
  readScanSession,
  updateScanSession,
} from '@/db/repositories/scan-sessions';
import { toDateInput } from '@/domain/date-input';
import { LimitReachedError } from '@/domain/limits';
import { createInsetQuad } from '@/domain/prints/print-quad';
import { confirmPicture, updatePrint } from '@/domain/prints/scan-session';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { readDraftForms, saveDraft } from '@/lib/moments/drafts';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { saveEdit } from '@/lib/moments/save-edit';
import { deleteDiscardedFiles } from '@/lib/photos/discarded-files';
import { addPictures } from '@/lib/prints/add-pictures';
import { cutBack } from '@/lib/prints/cut-print';
import { endScanSession } from '@/lib/prints/end-scan-session';
import { findDuplicatePrint } from '@/lib/prints/find-duplicate-print';
import { joinMoment, separatePrint } from '@/lib/prints/join-moment';
import { openPrint } from '@/lib/prints/open-print';
import { applyPendingTurns } from '@/lib/prints/turn-print';
import { deleteStory } from '@/lib/stories/manage-stories';
import {
  buildJpeg,
  createTestStory,
  readMoments,
  writeCacheFile,
} from '../../support/factories';
import { buildPrintScene, SCENE_PRINTS } from '../../support/print-scene';

const TASK = { signal: new AbortController().signal, onProgress: () => {} };
const [BEACH, , , CAR] = SCENE_PRINTS;

function toSource(story, bytes) {
  const copyToCache = () => writeCacheFile(story, bytes);
  return { origin: 'library', fileName: 'page.jpg', copyToCache };
}

function addFiles(story, files) {
  const sources = files.map(bytes => toSource(story, bytes));
  return addPictures(story, { storyId: story.storyId, sources }, TASK);
}

function readSession({ database, storyId }) {
  return database.read(connection => readScanSession(connection, storyId));
}

function updateSession({ database, storyId }, update) {
  return database.write(transaction =>
    updateScanSession(transaction, storyId, update),
  );
}

async function scanPicture(story, bytes) {
  await addFiles(story, [bytes]);
  const { id, outlines } = (await readSession(story)).pictures.at(-1);
  await updateSession(story, session => confirmPicture(session, id, outlines));
  return { id, outlines };
}

/** Two prints, each the whole of a small picture, which is quick to search. */
async function startSession(options) {
  const story = await createTestStory(options);
  const location = { lat: 54.486, lng: -0.615 };
  await scanPicture(
    story,
    await buildJpeg({ takenAt: '2024:02:01 09:00:00', location }),
  );
  await scanPicture(story, await buildJpeg());
  return story;
}

async function open(story, printIndex) {
  return (await openPrint(story, { storyId: story.storyId, printIndex })).state;
}

async function savePrint(story, printIndex, fields = {}) {
  const { savedForm, form } = await open(story, printIndex);
  const startDate = toDateInput('1962-07-01', 'month');
  await saveEdit(story, {
    savedForm,
    form: { ...form, title: 'Filey', startDate, ...fields },
  });
  return form;
}

async function turnPrint(story, printIndex) {
  const state = await open(story, printIndex);
  await updateSession(story, session =>
    updatePrint(session, printIndex, { quarterTurns: 1 }),
  );
  await applyPendingTurns(story, { storyId: story.storyId, printIndex }, state);
  return (await open(story, printIndex)).form.photos[0];
}

async function countFiles({ fileSystem }) {
  return (await fileSystem.listDirectory('/documents/photos')).length;
}

describe('addPictures', () => {
  it('offers the whole picture when it finds no print', async () => {
    const story = await createTestStory();

    await addFiles(story, [await buildJpeg({ width: 400, height: 300 })]);

    expect((await readSession(story)).pictures).toMatchObject([
      { foundCount: 0, outlines: [{ quad: createInsetQuad(0) }] },
    ]);
  });

  it('reports an unreadable file and a second copy, and adds the rest', async () => {
    const story = await createTestStory();
    const picture = await buildJpeg();

    const omissions = await addFiles(story, [
      Buffer.from('notes'),
      picture,
      picture,
    ]);

    expect(omissions).toMatchObject({
      unreadableFileNames: ['page.jpg'],
      repeatedCount: 1,
    });
    expect((await readSession(story)).pictures).toHaveLength(1);
  });
});

it('a picture that is confirmed twice adds its prints once', async () => {
  const story = await createTestStory();
  const { id, outlines } = await scanPicture(
    story,
    await buildPrintScene([BEACH, CAR]),
  );

  await updateSession(story, session => confirmPicture(session, id, outlines));

  expect((await readSession(story)).prints).toHaveLength(2);
});

describe('a print', () => {
  it('has neither the date nor the place of the camera', async () => {
    const { form } = await open(await startSession(), 0);

    expect(form).toMatchObject({
      startDate: { year: '' },
      place: null,
      photos: [{ takenAt: null, exifLat: null, exifLng: null }],
    });
  });

  it('starts with the date of the previous print', async () => {
    const story = await startSession();
    const dates = { precision: 'month', isSeasonal: true, isApproximate: true };
    await savePrint(story, 0, dates);

    expect((await open(story, 1)).form).toMatchObject({
      ...dates,
      startDate: { month: 7, year: '1962' },
    });
  });

  it('reopens with what was typed', async () => {
    const story = await startSession();
    const { savedForm, form } = await open(story, 0);
    await saveDraft(story, { savedForm, form: { ...form, title: 'Filey' } });

    expect((await open(story, 0)).form).toEqual({ ...form, title: 'Filey' });
  });

  it('is not offered as a draft of its own', async () => {
    const story = await startSession();
    await open(story, 0);

    expect(
      await story.database.read(connection =>
        readDraftForms(connection, story.storyId),
      ),
    ).toEqual([]);
  });

  it('is cut again when it is turned before it is saved', async () => {
    const { width, height, adjusted } = await turnPrint(
      await startSession(),
      0,
    );

    expect([height > width, adjusted]).toEqual([true, null]);
  });

  it('keeps its photo when it is turned after it is saved', async () => {
    const story = await startSession();
    const { photos } = await savePrint(story, 0);

    expect(await turnPrint(story, 0)).toMatchObject({
      id: photos[0].id,
      adjusted: { adjustment: { quarterTurns: 1 } },
    });
  });
});

describe('joinMoment', () => {
  it('adds a print once, however often it is called', async () => {
    const story = await startSession({ isPremium: true });
    const { id } = await savePrint(story, 0);
    const { photos } = (await open(story, 1)).form;

    await joinMoment(story, id, photos);
    await joinMoment(story, id, photos);

    expect(await readMoments(story)).toMatchObject([{ photos: [{}, {}] }]);
  });

  it('is refused in a free story', async () => {
    const story = await startSession();
    const { id } = await savePrint(story, 0);
    const { photos } = (await open(story, 1)).form;

    await expect(joinMoment(story, id, photos)).rejects.toThrow(
      LimitReachedError,
    );
  });
});

describe('separatePrint', () => {
  async function joinPrints(fields) {
    const story = await startSession({ isPremium: true });
    const { id } = await savePrint(story, 0, fields);
    const [photo] = (await open(story, 1)).form.photos;
    await joinMoment(story, id, [photo]);
    const key = { storyId: story.storyId, printIndex: 1 };
    return { story, separate: () => separatePrint(story, key, photo) };
  }

  it('gives a joined print one moment of its own, however often it is called', async () => {
    const { story, separate } = await joinPrints();

    await separate();
    await separate();

    const moments = await readMoments(story);
    expect(
      moments.map(({ title, photos }) => [title, photos.length]).sort(),
    ).toEqual([
      ['A photograph from 1962', 1],
      ['Filey', 1],
    ]);
  });

  it('keeps a print of a Private moment Private', async () => {
    const { story, separate } = await joinPrints({ isPrivate: true });

    await separate();

    expect((await open(story, 1)).form.isPrivate).toBe(true);
  });
});

it('cutBack cuts the print out of its picture', async () => {
  const story = await createTestStory();
  const source = toSource(story, await buildPrintScene([BEACH]));

  const { width } = await cutBack(story, source);

  expect(Math.abs(width - 744)).toBeLessThan(30);
});

it.each([
  ['the same print, lying another way', { ...BEACH, degrees: 97 }, 'Filey'],
  ['another print', CAR, null],
])('findDuplicatePrint of %s is %p', async (_name, print, expectedTitle) => {
  const story = await createTestStory();
  await scanPicture(story, await buildPrintScene([BEACH]));
  await savePrint(story, 0);
  await scanPicture(story, await buildPrintScene([print]));
  const [photo] = (await open(story, 1)).form.photos;

  const request = { storyId: story.storyId, photo, pictureSha256: '' };

  expect(await findDuplicatePrint(story, request, TASK.signal)).toBe(
    expectedTitle,
  );
});

describe('the files of a session', () => {
  it('outlive the cleanup of abandoned imports', async () => {
    const story = await startSession();
    await open(story, 0);
    const fileCount = await countFiles(story);

    story.clock.advanceDays(90);
    await deleteDiscardedFiles(story);

    expect(await countFiles(story)).toBe(fileCount);
  });

  it('are deleted when it ends, except those of a saved print', async () => {
    const story = await startSession();
    await savePrint(story, 0);
    await open(story, 1);

    await endScanSession(story, story.storyId);

    expect(await countFiles(story)).toBe(2);
  });

  it('include no earlier cut of a turned print once its moment is purged', async () => {
    const story = await startSession();
    await turnPrint(story, 0);
    const { id } = await savePrint(story, 0);
    await endScanSession(story, story.storyId);

    await deleteMoment(story, id);
    await purgeDeletedRecords(story, 'moment', [id]);

    expect(await countFiles(story)).toBe(0);
  });

  it('include no second copy of a repeated picture', async () => {
    const story = await createTestStory();
    const picture = await buildJpeg();
    await addFiles(story, [picture, picture]);

    await endScanSession(story, story.storyId);

    expect(await countFiles(story)).toBe(0);
  });

  it('are deleted when its story is purged', async () => {
    const story = await startSession();

    await deleteStory(story, story.storyId);
    await purgeDeletedRecords(story, 'story', [story.storyId]);

    expect(await countFiles(story)).toBe(0);
  });
});
