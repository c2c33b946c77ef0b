import { keyBy } from 'es-toolkit';
import type { Connection } from '@/db/database';
import { listPhotos } from '@/db/repositories/photos';
import type { Person } from '@/domain/person';
import type { DevicePhoto } from '@/domain/photo';

/** By person id. */
export type Portraits = Record<string, DevicePhoto | undefined>;

export async function readPortraits(
  connection: Connection,
  people: Person[],
): Promise<Portraits> {
  const photos = await listPhotos(
    connection,
    people.map(({ id }) => id),
  );
  return keyBy(photos, photo => photo.ownerId);
}
