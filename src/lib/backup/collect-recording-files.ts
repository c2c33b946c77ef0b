import { getAttachmentFileName } from '@/domain/attachment';
import type { Narration } from '@/domain/narration';
import type { FileSystem } from '@/services/file-system';
import { throwIfCancelled } from '../cancellation';
import { getRecordingPath } from '../narrations/recording-files';
import { stripM4aMetadata } from '../narrations/strip-m4a-metadata';
import { computeChecksum, isFileIntact } from '../photos/photo-checksums';
import { getAttachmentDirectory } from '../photos/photo-files';
import type { SourceFile } from './write-archive';

interface RecordingContents {
  /** Each has the checksum of its file in `files`. */
  narrations: Narration[];
  files: SourceFile[];
  /** Recordings that are still downloading, missing or damaged. */
  omittedRecordingCount: number;
}

/** Lists the intact recordings. With `strippedDirectory`, each is a copy there without metadata. */
export async function collectRecordingFiles(
  fileSystem: FileSystem,
  narrations: Narration[],
  strippedDirectory: string | null,
  signal: AbortSignal,
): Promise<RecordingContents> {
  const contents: RecordingContents = {
    narrations: [],
    files: [],
    omittedRecordingCount: 0,
  };
  const directory = strippedDirectory ?? getAttachmentDirectory(fileSystem);

  async function addFile(narration: Narration): Promise<Narration> {
    const { id, recording } = narration;
    if (!recording) return narration;
    const name = getAttachmentFileName(id, 'audio');
    const storedPath = getRecordingPath(fileSystem, id);
    const path = `${directory}/${name}`;
    const isUsable =
      (await isFileIntact(fileSystem, storedPath, recording.checksum)) &&
      (strippedDirectory === null ||
        (await stripM4aMetadata(fileSystem, storedPath, path)));
    if (!isUsable) {
      contents.omittedRecordingCount += 1;
      return narration;
    }
    const checksum =
      strippedDirectory === null
        ? recording.checksum
        : await computeChecksum(fileSystem, path);
    contents.files.push({ directory, name, size: checksum.byteCount });
    return { ...narration, recording: { ...recording, checksum } };
  }

  for (const narration of narrations) {
    throwIfCancelled(signal);
    contents.narrations.push(await addFile(narration));
  }
  return contents;
}
