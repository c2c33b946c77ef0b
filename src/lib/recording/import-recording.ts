import { v4 as createUuid } from 'uuid';
import type { Transaction } from '@/db/database';
import { formatByteCount } from '@/domain/byte-count';
import { getErrorCode, UserFacingError } from '@/domain/errors';
import { MAX_RECORDING_MS } from '@/domain/recording/duration';
import { LEVEL_WINDOW_MS } from '@/domain/recording/levels';
import type { PickedFile } from '@/services/file-exchange';
import {
  saveRecording,
  measureRecording,
  type SaveServices,
} from './save-recording';

/** Sync encrypts a file whole, and the server limits an object's size. */
const MAX_IMPORT_BYTE_COUNT = 30_000_000;
/** A recording that Heartwood stopped at the limit runs slightly past it. */
const DURATION_TOLERANCE_MS = 5000;
/** Every MPEG-4 file starts with a box of this type, after the box's 4-byte size. */
const FILE_TYPE_BOX = 'ftyp';

/** Saves an M4A file as a narration, and returns its id. `file` is moved or deleted. */
export async function importRecording(
  services: SaveServices,
  owner: { storyId: string; momentId: string },
  file: PickedFile,
  writeAlso?: (transaction: Transaction) => Promise<void>,
): Promise<string> {
  try {
    await assertM4aFile(services, file);
    await assertDuration(services, file);
    const id = createUuid();
    await saveRecording(
      services,
      { ...owner, id },
      await measureRecording(services, file.path),
      writeAlso,
    );
    return id;
  } catch (error) {
    throw getErrorCode(error) === 'EDECODE' ? createFormatError(file) : error;
  } finally {
    await services.fileSystem.deletePath(file.path);
  }
}

async function assertM4aFile(
  { fileSystem }: SaveServices,
  file: PickedFile,
): Promise<void> {
  const boxType = await fileSystem.readRange(file.path, 4, 4);
  if (String.fromCharCode(...boxType) !== FILE_TYPE_BOX)
    throw createFormatError(file);

  const byteCount = (await fileSystem.getFileInfo(file.path))?.size ?? 0;
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new UserFacingError(
      `byteCount ${byteCount} exceeds ${MAX_IMPORT_BYTE_COUNT}`,
      `“${file.fileName}” is larger than ${formatByteCount(MAX_IMPORT_BYTE_COUNT)}. Cut it into shorter parts, and add each one.`,
    );
  }
}

async function assertDuration(
  { audioProcessor }: SaveServices,
  file: PickedFile,
): Promise<void> {
  const { path, fileName } = file;
  const durationMs = await audioProcessor.getDurationMs(path);
  if (durationMs < LEVEL_WINDOW_MS) throw createFormatError(file);
  if (durationMs > MAX_RECORDING_MS + DURATION_TOLERANCE_MS) {
    throw new UserFacingError(
      `durationMs ${durationMs} exceeds ${MAX_RECORDING_MS}`,
      `“${fileName}” is longer than ${MAX_RECORDING_MS / 60_000} minutes. Cut it into shorter parts, and add each one.`,
    );
  }
}

function createFormatError({ path, fileName }: PickedFile): UserFacingError {
  return new UserFacingError(
    `${path} is not a readable M4A file`,
    `“${fileName}” isn’t a recording that Heartwood can play. Choose an M4A file, such as a voice memo.`,
  );
}
