import { importPhoto } from '@/lib/photos/import-photo';
import { getPhotoPath } from '@/lib/photos/photo-files';
import type { TestServices } from './create-test-services';
import { writeCacheFile } from './factories';
import { createQuadrantImage, readQuadrantColors } from './quadrant-image';

/** Imports the quadrant image, ready to be passed in a moment's `photos`. */
export async function importQuadrantPhoto(services: TestServices) {
  const bytes = await createQuadrantImage(320, 160).jpeg().toBuffer();
  return importPhoto(services, await writeCacheFile(services, bytes));
}

export async function readStoredColors(
  { fileSystem }: TestServices,
  { id }: { id: string },
) {
  return readQuadrantColors(
    await fileSystem.readBytes(getPhotoPath(fileSystem, id, 'full')),
  );
}
