import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { writeSetting, type Setting } from '@/db/repositories/settings';
import { getErrorCode, UserFacingError } from '@/domain/errors';
import type { FileSystem } from '@/services/file-system';
import type { AudioProcessor } from '@/services/voice';
import type { AppServices } from '../app-services';

const musicSchema = z.object({ title: z.string(), storedName: z.string() });
type Music = z.infer<typeof musicSchema>;

export const SLIDESHOW_MUSIC: Setting<Music | null> = {
  key: 'slideshowMusic',
  schema: musicSchema.nullable(),
  defaultValue: null,
};

type MusicServices = Pick<AppServices, 'database' | 'fileSystem'>;

export function getMusicPath(fileSystem: FileSystem, music: Music): string {
  return `${getMusicDirectory(fileSystem)}/${music.storedName}`;
}

/** Moves the picked file into the app. Cancelling, or a file that is not audio, keeps the current music. */
export async function chooseMusic(
  services: MusicServices & Pick<AppServices, 'audioProcessor' | 'filePicker'>,
): Promise<void> {
  const { audioProcessor, filePicker, fileSystem } = services;
  const file = await filePicker.pickFile('audio');
  if (!file) return;

  // The iOS player chooses its decoder by the extension.
  const extension = /\.\w{1,5}$/.exec(file.fileName)?.[0] ?? '';
  const music = {
    title: file.fileName.slice(0, file.fileName.length - extension.length),
    storedName: createUuid() + extension,
  };
  try {
    await assertIsAudio(audioProcessor, file.path);
    await fileSystem.createDirectory(getMusicDirectory(fileSystem));
    await fileSystem.moveFile(file.path, getMusicPath(fileSystem, music));
  } finally {
    await fileSystem.deletePath(file.path);
  }
  await setMusic(services, music);
}

/** Stores the choice, then deletes every other music file. */
export async function setMusic(
  { database, fileSystem }: MusicServices,
  music: Music | null,
): Promise<void> {
  await database.write(transaction =>
    writeSetting(transaction, SLIDESHOW_MUSIC, music),
  );
  const directory = getMusicDirectory(fileSystem);
  for (const { name } of await fileSystem.listDirectory(directory)) {
    if (name !== music?.storedName) {
      await fileSystem.deletePath(`${directory}/${name}`);
    }
  }
}

async function assertIsAudio(
  audioProcessor: AudioProcessor,
  path: string,
): Promise<void> {
  const durationMs = await audioProcessor
    .getDurationMs(path)
    .catch((error: unknown) => {
      if (getErrorCode(error) === 'EDECODE') return 0;
      throw error;
    });
  if (durationMs > 0) return;
  throw new UserFacingError(
    `${path} holds no decodable audio`,
    'That file isn’t music that Heartwood can play. Try an MP3 or M4A file.',
  );
}

function getMusicDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentsDirectory}/music`;
}
