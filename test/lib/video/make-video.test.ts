import { getUserMessage, STORAGE_FULL_MESSAGE } from '@/domain/errors';
import { interpolateKeyframes } from '@/domain/present/plan/keyframes';
import { CancelledError } from '@/lib/cancellation';
import { getAttachmentPath, getPhotoPath } from '@/lib/photos/photo-files';
import { chooseMusic } from '@/lib/present/music-file';
import { buildAdtsFrames } from '../../../dev/adts-frames';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  type TestStory,
} from '../../support/factories';
import { addNarration } from '../../support/narrations';
import { makeTestVideo } from '../../support/video';

/** The cover lasts until 4 s, the first photo until 8 s, and the second until 12 s. */
async function createWeddingStory() {
  const story = await createTestStory({ isPremium: true });
  const photos = [
    { ...(await importTestPhoto(story)), caption: 'At the chapel' },
    { ...(await importTestPhoto(story)), caption: 'The first dance' },
  ];
  const moment = await addMoment(story, { title: 'Our wedding', photos });
  return { ...story, photos, momentId: moment.id };
}

async function addMusic(story: TestStory) {
  const bytes = buildAdtsFrames(10_000);
  story.filePicker.nextFile = { fileName: 'Waltz.aac', bytes };
  await chooseMusic(story);
}

function addRecording(story: TestStory & { momentId: string }) {
  const audioBytes = buildAdtsFrames(500);
  return addNarration(story, story.momentId, { audioBytes });
}

function listWorkFiles({ fileSystem }: TestStory) {
  return fileSystem.listDirectory(`${fileSystem.cacheDirectory}/work`);
}

function readFailure(making: Promise<unknown>) {
  return making.then(() => 'no failure', getUserMessage);
}

function listVisibleLayers(plan, timeMs: number) {
  return plan.layers
    .filter(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs)
    .map(({ path, startMs, opacity }) => ({
      path,
      opacity: interpolateKeyframes(opacity, timeMs - startMs),
    }))
    .filter(({ opacity }) => opacity > 0);
}

describe('the frames', () => {
  it.each([
    [0, ['A LIFE IN MOMENTS My story']],
    [6000, ['JUNE 1987 Our wedding', 'At the chapel']],
    [10_000, ['JUNE 1987 Our wedding', 'The first dance']],
    [15_000, ['THANK YOU FOR WATCHING The story goes on My story']],
  ])('at %d ms show %j', async (timeMs, expectedTexts) => {
    const { plan, textsByPath } = await makeTestVideo(
      await createWeddingStory(),
    );

    const texts = listVisibleLayers(plan, timeMs).flatMap(
      ({ path }) => textsByPath.get(path) ?? [],
    );

    expect(texts).toEqual(expectedTexts);
  });

  it('of a single moment with two photos leave 10 s for its words', async () => {
    const story = await createWeddingStory();

    const { plan } = await makeTestVideo(story, { isSingleMoment: true });

    // The closing card lasts 4 s.
    expect(plan.durationMs).toBe(14_000);
  });

  it('fade a slide in over the whole of the previous one', async () => {
    const { plan } = await makeTestVideo(await createWeddingStory());

    const opacities = listVisibleLayers(plan, 4350).map(layer => layer.opacity);

    // The cover, then the backdrop, photo, text and caption.
    expect(opacities).toEqual([1, 0.5, 0.5, 0.5, 0.5]);
  });
});

describe('the audio', () => {
  it('has the looped music on one track and the recording on another', async () => {
    const story = await createWeddingStory();
    await addMusic(story);
    const { id } = await addRecording(story);

    const { plan } = await makeTestVideo(story);

    const [music, voice] = plan.audioTracks;
    expect(music).toHaveLength(8);
    expect(voice).toMatchObject([
      { path: getAttachmentPath(story.fileSystem, id, 'audio'), startMs: 4700 },
    ]);
  });

  it('of a single moment starts with its voice, and has no music', async () => {
    const story = await createWeddingStory();
    await addMusic(story);
    await addRecording(story);

    const { plan } = await makeTestVideo(story, { isSingleMoment: true });

    expect(plan.audioTracks).toMatchObject([[{ startMs: 700 }]]);
  });
});

describe('unusable files', () => {
  it('counts a photo and a recording that are not on this device', async () => {
    const story = await createWeddingStory();
    const { fileSystem, photos } = story;
    const { id } = await addRecording(story);
    await fileSystem.deletePath(getAttachmentPath(fileSystem, id, 'audio'));
    await fileSystem.deletePath(getPhotoPath(fileSystem, photos[0].id, 'full'));

    const { file } = await makeTestVideo(story);

    expect(file.source.missingCounts).toEqual({
      photoCount: 1,
      recordingCount: 1,
    });
  });

  it('leaves out a damaged photo and recording, with their time', async () => {
    const story = await createWeddingStory();
    const { fileSystem, photos, momentId } = story;
    const damagedBytes = Buffer.from('damaged');
    await addNarration(story, momentId, { audioBytes: damagedBytes });
    await fileSystem.writeBytes(
      getPhotoPath(fileSystem, photos[0].id, 'full'),
      damagedBytes,
    );

    const { file } = await makeTestVideo(story);

    expect(file).toMatchObject({
      damagedCounts: { photoCount: 1, recordingCount: 1 },
      durationMs: 12_000,
    });
  });

  it('names music that can no longer be read', async () => {
    const story = await createWeddingStory();
    await addMusic(story);
    await story.fileSystem.deletePath(
      `${story.fileSystem.documentsDirectory}/music`,
    );

    expect(await readFailure(makeTestVideo(story))).toMatch(/^The music/);
  });
});

describe('the outcome', () => {
  it('is one file with the story’s name', async () => {
    const story = await createWeddingStory();

    const { file } = await makeTestVideo(story);

    expect(await story.fileSystem.listDirectory(file.directory)).toMatchObject([
      { name: 'My story.mp4', size: file.byteCount },
    ]);
  });

  it.each([
    ['ENOSPC', STORAGE_FULL_MESSAGE],
    ['EDECODE', 'Your phone couldn’t read the music'],
    ['EUNSPECIFIED', 'The part of your phone that makes videos stopped.'],
  ])('of an %s names the cause', async (code, expected) => {
    const story = await createWeddingStory();
    story.videoEncoder.error = Object.assign(new Error('failed'), { code });

    expect(await readFailure(makeTestVideo(story))).toContain(expected);
  });

  it('of a failed encoding leaves no file', async () => {
    const story = await createWeddingStory();
    story.videoEncoder.error = new Error('failed');

    await expect(makeTestVideo(story)).rejects.toThrow('failed');

    expect(await listWorkFiles(story)).toEqual([]);
  });

  it('of cancelling during encoding leaves no file', async () => {
    const story = await createWeddingStory();
    const controller = new AbortController();
    const encodeVideo = story.videoEncoder.encodeVideo.bind(story.videoEncoder);
    story.videoEncoder.encodeVideo = (...args) => {
      controller.abort();
      return encodeVideo(...args);
    };

    const making = makeTestVideo(story, {}, controller.signal);

    await expect(making).rejects.toBeInstanceOf(CancelledError);
    expect(await listWorkFiles(story)).toEqual([]);
  });

  it('is a refusal before any work when the video cannot fit', async () => {
    const story = await createWeddingStory();
    jest
      .spyOn(story.fileSystem, 'getFreeByteCount')
      .mockResolvedValue(51_000_000);

    expect(await readFailure(makeTestVideo(story))).toMatch(/^It needs 58 MB/);
    expect(story.videoEncoder.plans).toEqual([]);
  });

  it.each([
    [false, 'Choose fewer moments'],
    [true, 'this moment’s recordings are longer'],
  ])(
    'is a refusal past an hour when isSingleMoment is %s',
    async (isSingleMoment, expected) => {
      const story = await createWeddingStory();
      const { recording } = await addRecording(story);
      const overrides = {
        audioBytes: buildAdtsFrames(500),
        recording: { ...recording, durationMs: 30 * 60_000 },
      };
      await addNarration(story, story.momentId, overrides);
      await addNarration(story, story.momentId, overrides);

      expect(
        await readFailure(makeTestVideo(story, { isSingleMoment })),
      ).toContain(expected);
    },
  );
});
