import { listNarrations } from '@/db/repositories/narrations';
import { findWaitingRecording } from '@/db/repositories/recording-sessions';
import { RecordingController } from '@/lib/recording/recording-controller';
import { addCleanup } from './cleanups';
import { addMoment, createTestStory } from './factories';

export async function createStoryWithMoment() {
  const story = await createTestStory();
  const { id: momentId } = await addMoment(story);
  return { ...story, momentId };
}

export type StoryWithMoment = Awaited<ReturnType<typeof createStoryWithMoment>>;

/** A second call is the app after a restart. */
export async function openRecorder(story: StoryWithMoment) {
  const { storyId, momentId } = story;
  const controller = new RecordingController(story, {
    storyId,
    momentId,
    onError: error => {
      throw error;
    },
  });
  addCleanup(() => controller.pause());
  await controller.load();
  return controller;
}

export async function recordNarration(
  story: StoryWithMoment,
  durationMs = 3000,
) {
  story.voiceRecorder.segmentDurationMs = durationMs;
  const controller = await openRecorder(story);
  await controller.start();
  await controller.finish();
  return String(controller.store.getState().narrationId);
}

export function waitForPhase({ store }: RecordingController, phase: string) {
  return new Promise<void>(resolve =>
    store.subscribe(state => state.phase === phase && resolve()),
  );
}

export function readNarrations({ database, momentId }: StoryWithMoment) {
  return database.read(connection => listNarrations(connection, [momentId]));
}

export function readWaitingRecording({ database, storyId }: StoryWithMoment) {
  return database.read(connection => findWaitingRecording(connection, storyId));
}
