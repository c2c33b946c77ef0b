import { readFileSync } from 'node:fs';
import { importRecording } from '@/lib/recording/import-recording';
import { DEMO_RECORDING_PATH } from '../../../dev/demo/demo-recording';
import {
  createStoryWithMoment,
  readNarrations,
  type StoryWithMoment,
} from '../../support/recording';

const M4A_BYTES = readFileSync(DEMO_RECORDING_PATH);
const PICKED_PATH = '/cache/picked.m4a';

let story: StoryWithMoment;

beforeEach(async () => {
  story = await createStoryWithMoment();
});

async function importBytes(bytes: Uint8Array) {
  const { fileSystem, storyId, momentId } = story;
  await fileSystem.writeBytes(PICKED_PATH, bytes);
  return importRecording(
    story,
    { storyId, momentId },
    { path: PICKED_PATH, fileName: 'Dad.m4a' },
  );
}

it('adds an M4A file as a narration', async () => {
  const id = await importBytes(M4A_BYTES);

  expect(await readNarrations(story)).toMatchObject([
    { id, recording: { waveform: { length: 100 } } },
  ]);
});

it.each([
  ['an empty file', Buffer.alloc(0), 'isn’t a recording'],
  [
    'a text file',
    Buffer.from('Dear Margaret, how are you?'),
    'isn’t a recording',
  ],
  ['a truncated M4A', M4A_BYTES.subarray(0, 5000), 'isn’t a recording'],
  [
    'a file past the size limit',
    Buffer.concat([M4A_BYTES], 30_000_001),
    'larger than 30 MB',
  ],
])('refuses %s, and deletes its copy', async (_, bytes, expectedText) => {
  await expect(importBytes(bytes)).rejects.toMatchObject({
    userMessage: expect.stringContaining(expectedText),
  });

  expect(await story.fileSystem.getFileInfo(PICKED_PATH)).toBeNull();
});

it('refuses a file past the duration limit', async () => {
  jest
    .spyOn(story.audioProcessor, 'getDurationMs')
    .mockResolvedValue(31 * 60_000);

  await expect(importBytes(M4A_BYTES)).rejects.toMatchObject({
    userMessage: expect.stringContaining('longer than 30 minutes'),
  });
});
