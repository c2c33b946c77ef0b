import type { PhotoEdit } from '@/domain/photo';
import { storedImageSchema } from '@/domain/schemas/photo-image';
import { editPhoto } from '@/lib/photos/write-photos';
import type { TestServices } from './create-test-services';
import { importTestPhoto, readMoment } from './factories';

export const ADJUSTMENT = {
  quarterTurns: 1,
  straightenDegrees: -2.5,
  crop: { x: 0.25, y: 0, width: 0.5, height: 1 },
  isRevived: true,
};

/** Stores the files of a small image, ready to be a photo's `back`. */
export async function storeTestImage(services: TestServices, color?: string) {
  return storedImageSchema.parse(await importTestPhoto(services, { color }));
}

export async function storeAdjustedImage(
  services: TestServices,
  color?: string,
) {
  return { ...(await storeTestImage(services, color)), adjustment: ADJUSTMENT };
}

export async function readFirstPhoto(services: TestServices, momentId: string) {
  return (await readMoment(services, momentId)).photos[0];
}

export async function editFirstPhoto(
  services: TestServices,
  momentId: string,
  edit: PhotoEdit,
) {
  const photo = await readFirstPhoto(services, momentId);
  await services.database.write(transaction =>
    editPhoto(transaction, photo, edit),
  );
}
