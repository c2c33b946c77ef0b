import { randomUUID } from 'node:crypto';
import { listNarrations } from '@/db/repositories/narrations';
import type { Narration } from '@/domain/narration';
import { storeRecording } from '@/lib/narrations/recording-files';
import { insertNarration } from '@/lib/narrations/save-narration';
import { writeCacheFile, type TestStory } from './factories';

/** With `audioBytes`, the narration has a recording of exactly those bytes. */
export async function addNarration(
  story: TestStory,
  momentId: string,
  {
    audioBytes,
    ...overrides
  }: Partial<Narration> & { audioBytes?: Uint8Array } = {},
) {
  const id = randomUUID();
  const checksum =
    audioBytes &&
    (await storeRecording(story, {
      id,
      sourcePath: await writeCacheFile(story, audioBytes),
    }));
  const narration = {
    id,
    storyId: story.storyId,
    ownerId: momentId,
    narratorName: null,
    text: 'The photographer came on a bicycle.',
    recording: checksum
      ? { durationMs: 66_000, waveform: [0.2, 1, 0.5], checksum }
      : null,
    ...overrides,
  };
  await story.database.write(transaction =>
    insertNarration(transaction, narration),
  );
  return narration;
}

export function readNarrations(
  { database }: Pick<TestStory, 'database'>,
  momentId: string,
) {
  return database.read(connection => listNarrations(connection, [momentId]));
}
