import { randomUUID } from 'node:crypto';
import { readSetting } from '@/db/repositories/settings';
import { MAX_RECORDING_MS } from '@/domain/recording/duration';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { deleteObsoleteSessions } from '@/lib/recording/sessions';
import { TRANSCRIPTION_JOBS } from '@/lib/recording/transcription-jobs';
import { buildAdtsFrames } from '../../../dev/adts-frames';
import {
  createStoryWithMoment,
  openRecorder,
  readNarrations,
  readWaitingRecording,
  recordNarration,
  waitForPhase,
  type StoryWithMoment,
} from '../../support/recording';

let story: StoryWithMoment;

beforeEach(async () => {
  story = await createStoryWithMoment();
});

async function startRecording() {
  const controller = await openRecorder(story);
  await controller.start();
  return controller;
}

async function readDurationsSeconds() {
  const narrations = await readNarrations(story);
  return narrations.map(({ recording }) =>
    Math.round(Number(recording?.durationMs) / 1000),
  );
}

function listSessionDirectories() {
  return story.fileSystem.listDirectory(
    `${story.fileSystem.documentsDirectory}/recording-sessions`,
  );
}

it('joins the segments on both sides of a pause', async () => {
  const controller = await startRecording();
  await controller.pause();
  await controller.start();

  await controller.finish();

  expect(await readDurationsSeconds()).toEqual([6]);
});

it('leaves no session after Finish', async () => {
  await recordNarration(story);

  expect(await readWaitingRecording(story)).toBeNull();
  expect(await listSessionDirectories()).toEqual([]);
});

it('saves once when Finish is called twice', async () => {
  const controller = await startRecording();

  await Promise.all([controller.finish(), controller.finish()]);

  expect(await readDurationsSeconds()).toEqual([3]);
});

it('offers an unfinished recording after a restart', async () => {
  await startRecording();

  expect(await readWaitingRecording(story)).toEqual({
    momentId: story.momentId,
    narrationId: null,
  });
});

it('recovers a segment that a crash truncated inside a frame', async () => {
  jest
    .spyOn(story.voiceRecorder, 'startSegment')
    .mockImplementationOnce(path =>
      story.fileSystem.writeBytes(
        path,
        buildAdtsFrames(60_000).subarray(0, -50),
      ),
    );
  await (await startRecording()).pause();

  const controller = await startRecording();
  await controller.finish();

  expect(await readDurationsSeconds()).toEqual([63]);
});

it('starts afresh when a crash came before the first frame', async () => {
  story.voiceRecorder.segmentDurationMs = 0;
  await (await startRecording()).pause();

  const { store } = await openRecorder(story);

  expect(store.getState().phase).toBe('ready');
  expect(await readWaitingRecording(story)).toBeNull();
});

it('pauses when a call takes the microphone', async () => {
  const controller = await startRecording();

  story.voiceRecorder.isRecording = false;
  await waitForPhase(controller, 'paused');

  expect(controller.store.getState().pauseReason).toBe('interrupted');
});

it('keeps earlier speech when the microphone is busy', async () => {
  const controller = await startRecording();
  await controller.pause();
  story.voiceRecorder.isMicrophoneBusy = true;

  await controller.start();
  await controller.finish();

  expect(await readDurationsSeconds()).toEqual([3]);
});

it('pauses while there is still space to finish', async () => {
  story.voiceRecorder.segmentDurationMs = 60_000;
  const controller = await startRecording();

  jest.spyOn(story.fileSystem, 'getFreeByteCount').mockResolvedValue(5_000_000);
  await waitForPhase(controller, 'paused');

  expect(controller.store.getState().pauseReason).toBe('storageFull');
});

it('can finish again after a full disk', async () => {
  const controller = await startRecording();
  jest
    .spyOn(story.audioProcessor, 'joinSegments')
    .mockRejectedValueOnce({ code: 'ENOSPC' });
  await controller.finish();

  await controller.finish();

  expect(await readDurationsSeconds()).toEqual([3]);
});

it('saves by itself at the limit', async () => {
  jest.spyOn(story.voiceRecorder, 'getStatus').mockResolvedValue({
    isRecording: true,
    level: 0.5,
    durationMs: MAX_RECORDING_MS,
  });

  await waitForPhase(await startRecording(), 'saved');

  expect(await readNarrations(story)).toHaveLength(1);
});

it('creates no session without the permission', async () => {
  story.voiceRecorder.access = 'denied';

  const { store } = await startRecording();

  expect(store.getState().phase).toBe('denied');
  expect(await readWaitingRecording(story)).toBeNull();
});

it('saves silence only on the second Finish', async () => {
  story.voiceRecorder.level = 0.001;
  const controller = await startRecording();

  await controller.finish();
  expect(controller.store.getState().phase).toBe('silent');
  await controller.finish();

  expect(await readDurationsSeconds()).toEqual([3]);
});

it('deletes the segments of a discarded recording', async () => {
  await (await startRecording()).discard();

  expect(await listSessionDirectories()).toEqual([]);
});

it('offers a narration whose moment was never saved', async () => {
  const momentId = randomUUID();

  const narrationId = await recordNarration({ ...story, momentId });

  expect(await readWaitingRecording(story)).toEqual({ momentId, narrationId });
});

it('keeps the segments of a moment in Recently deleted', async () => {
  await (await startRecording()).pause();
  await deleteMoment(story, story.momentId);

  await deleteObsoleteSessions(story);

  expect(await listSessionDirectories()).toHaveLength(1);
});

describe('purging a moment', () => {
  it('deletes the segments of its unfinished recording', async () => {
    await (await startRecording()).pause();
    await deleteMoment(story, story.momentId);

    await purgeDeletedRecords(story, 'moment', [story.momentId]);

    expect(await listSessionDirectories()).toEqual([]);
  });

  it('deletes the job that holds its partial transcript', async () => {
    await recordNarration(story);
    await deleteMoment(story, story.momentId);

    await purgeDeletedRecords(story, 'moment', [story.momentId]);

    expect(
      await story.database.read(connection =>
        readSetting(connection, TRANSCRIPTION_JOBS),
      ),
    ).toEqual([]);
  });
});
