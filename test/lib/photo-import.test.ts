import { describeOmissions } from '@/domain/photo-import/describe-omissions';
import { getProposalTitle } from '@/domain/photo-import/proposal';
import { CancelledError } from '@/lib/cancellation';
import { saveProposals } from '@/lib/photo-import/save-proposals';
import { scanPhotos } from '@/lib/photo-import/scan-photos';
import {
  addMoment,
  buildJpeg,
  createTestStory,
  importTestPhoto,
  readMoments,
} from '../support/factories';

const LISBON_PHOTO = {
  takenAt: '2004:05:12 14:00:00',
  location: { lat: 38.7139, lng: -9.1394 },
};

async function scanFiles(story, files, signal = new AbortController().signal) {
  story.photoPicker.nextFiles = await Promise.all(files);
  const pickedPhotos = await story.photoPicker.pickPhotos(100);
  return scanPhotos(
    story,
    { storyId: story.storyId, pickedPhotos },
    { signal, onProgress: () => {} },
  );
}

describe('scanPhotos', () => {
  it('titles a moment from its town and month', async () => {
    const { proposals } = await scanFiles(await createTestStory(), [
      buildJpeg(LISBON_PHOTO),
    ]);

    expect(proposals.map(getProposalTitle)).toEqual([
      'Lisbon, Portugal, May 2004',
    ]);
  });

  it('gives no date to a photo without one', async () => {
    const { proposals } = await scanFiles(await createTestStory(), [
      buildJpeg(),
    ]);

    expect(proposals).toMatchObject([{ dates: null }]);
  });

  it('recognizes a photo that is already in the story', async () => {
    const story = await createTestStory();
    await addMoment(story, {
      photos: [await importTestPhoto(story, LISBON_PHOTO)],
    });

    expect(await scanFiles(story, [buildJpeg(LISBON_PHOTO)])).toMatchObject({
      proposals: [],
      storedCount: 1,
    });
  });

  it('does not count a photo that was picked twice as in the story', async () => {
    const result = await scanFiles(await createTestStory(), [
      buildJpeg(LISBON_PHOTO),
      buildJpeg(LISBON_PHOTO),
    ]);

    expect(describeOmissions({ ...result, undatedCount: 0 })).toBe(
      '1 extra copy of a photo is left out.',
    );
  });

  it('does not explain a truncated file by the size limit', async () => {
    const bytes = await buildJpeg({ width: 1200 });

    const result = await scanFiles(await createTestStory(), [
      bytes.subarray(0, bytes.length / 2),
    ]);

    expect(describeOmissions({ ...result, undatedCount: 0 })).toBe(
      'IMG_1.jpg couldn’t be opened, and may be damaged or incomplete.',
    );
  });

  it('names the size limit for an oversized file', async () => {
    const result = await scanFiles(await createTestStory(), [
      Buffer.alloc(100_000_001),
    ]);

    expect(describeOmissions({ ...result, undatedCount: 0 })).toBe(
      'IMG_1.jpg is too large. Heartwood takes photos of up to 100 MB.',
    );
  });

  it('skips the other photos of an occasion that is in the story', async () => {
    const story = await createTestStory();
    await addMoment(story, {
      photos: [await importTestPhoto(story, LISBON_PHOTO)],
    });

    const { proposals } = await scanFiles(story, [
      buildJpeg(LISBON_PHOTO),
      buildJpeg({ ...LISBON_PHOTO, takenAt: '2004:05:12 15:00:00' }),
    ]);

    expect(proposals).toMatchObject([{ isSkipped: true }]);
  });

  it('goes on after an unreadable file', async () => {
    const result = await scanFiles(await createTestStory(), [
      Buffer.from('notes'),
      buildJpeg(LISBON_PHOTO),
    ]);

    expect(result).toMatchObject({
      proposals: [expect.anything()],
      unreadableFileNames: ['IMG_1.jpg'],
    });
  });

  it('leaves no file when it is cancelled', async () => {
    const story = await createTestStory();

    await expect(
      scanFiles(story, [buildJpeg()], AbortSignal.abort()),
    ).rejects.toThrow(CancelledError);

    expect(await story.fileSystem.listDirectory('/cache/work')).toEqual([]);
  });
});

it('saveProposals keeps the whole moments that it saved before a cancel', async () => {
  const story = await createTestStory();
  const { proposals } = await scanFiles(story, [
    buildJpeg(LISBON_PHOTO),
    buildJpeg({ takenAt: '2010:01:01 10:00:00' }),
  ]);
  const controller = new AbortController();

  const saving = saveProposals(
    story,
    {
      storyId: story.storyId,
      proposals,
      photoLimit: 1,
      isPrivate: false,
      onSaved: () => controller.abort(),
    },
    { signal: controller.signal, onProgress: () => {} },
  );

  await expect(saving).rejects.toThrow(CancelledError);
  expect(await readMoments(story)).toMatchObject([
    {
      title: 'Lisbon, Portugal, May 2004',
      photos: [{ takenAt: '2004-05-12T14:00:00' }],
    },
  ]);
});
