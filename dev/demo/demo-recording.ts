// The voice in audio/baking-day.m4a is the eSpeak NG synthesiser (GPL 3.0) reading the text beside it.
import { readFile } from 'node:fs/promises';
import { v4 as createUuid } from 'uuid';
import { listMoments } from '@/db/repositories/moments';
import { storeRecording } from '@/lib/narrations/recording-files';
import { insertNarration } from '@/lib/narrations/save-narration';
import type { NodeDevice } from '../node/node-device';
import { PROJECT_DIRECTORY } from '../project-directory';
import details from './audio/baking-day.json';

export const DEMO_RECORDING_PATH = `${PROJECT_DIRECTORY}/dev/demo/audio/baking-day.m4a`;

export async function seedDemoRecording(
  device: NodeDevice,
  storyId: string,
  momentTitle = 'Baking day at Gran’s',
): Promise<void> {
  const { database, fileSystem } = device;
  const moments = await database.read(connection =>
    listMoments(connection, { storyId }),
  );
  const moment = moments.find(({ title }) => title === momentTitle);
  if (!moment) throw new Error(`no moment has the title ${momentTitle}`);

  const id = createUuid();
  const sourcePath = `${fileSystem.cacheDirectory}/${id}.m4a`;
  await fileSystem.writeBytes(sourcePath, await readFile(DEMO_RECORDING_PATH));
  const checksum = await storeRecording(device, { id, sourcePath });
  const { text, durationMs, waveform } = details;
  await database.write(transaction =>
    insertNarration(transaction, {
      id,
      storyId,
      ownerId: moment.id,
      narratorName: null,
      text,
      recording: { durationMs, waveform, checksum },
    }),
  );
}
