import { UserFacingError } from '@/domain/errors';
import type { GedcomFile } from '@/domain/gedcom/gedcom-file';
import { readGedcom } from '@/domain/gedcom/read-gedcom';
import type { AppServices } from '../app-services';
import { decodeGedcom } from './decode-gedcom';

const MAX_FILE_MEGABYTES = 50;

export async function readGedcomFile(
  { fileSystem }: Pick<AppServices, 'fileSystem'>,
  path: string,
): Promise<GedcomFile> {
  const size = (await fileSystem.getFileInfo(path))?.size ?? 0;
  if (size > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new UserFacingError(
      `file size ${size} exceeds ${MAX_FILE_MEGABYTES} MB`,
      `That file is larger than ${MAX_FILE_MEGABYTES} MB. Export just your own branch of the family, and try again.`,
    );
  }
  return readGedcom(decodeGedcom(await fileSystem.readBytes(path)));
}

/** Returns null when the user cancels the picker. */
export async function pickGedcomFile(
  services: Pick<AppServices, 'filePicker' | 'fileSystem'>,
): Promise<GedcomFile | null> {
  const picked = await services.filePicker.pickFile('any');
  if (!picked) return null;
  try {
    const file = await readGedcomFile(services, picked.path);
    if (file.people.length > 0) return file;
    throw new UserFacingError(
      'the file has no INDI record',
      'There are no people in this file.',
    );
  } finally {
    await services.fileSystem.deletePath(picked.path);
  }
}
