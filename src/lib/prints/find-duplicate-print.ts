import { listPrintCandidates } from '@/db/repositories/print-candidates';
import type { StoredImage } from '@/domain/photo-image';
import {
  computeFingerprint,
  FINGERPRINT_SOURCE_SIZE,
  matchFingerprints,
  matchShapes,
  type Fingerprint,
} from '@/domain/prints/fingerprint';
import { throwIfCancelled } from '../cancellation';
import { getPhotoPath } from '../photos/photo-files';
import type { TransformServices } from '../photos/store-transformed-image';

/** A photo's files never change, so each is read once however many prints are checked. */
const fingerprintsByPhotoId = new Map<string, Fingerprint>();

interface DuplicateRequest {
  storyId: string;
  photo: StoredImage;
  /** Of the picture that `photo` was cut from. */
  pictureSha256: string;
}

/** Returns the title of a moment that has the same print as `photo`, or null. */
export async function findDuplicatePrint(
  services: TransformServices,
  { storyId, photo, pictureSha256 }: DuplicateRequest,
  signal: AbortSignal,
): Promise<string | null> {
  const candidates = await services.database.read(connection =>
    listPrintCandidates(connection, storyId, pictureSha256),
  );
  const fingerprint = await readFingerprint(services, photo.id);
  if (!fingerprint) return null;
  for (const candidate of candidates) {
    throwIfCancelled(signal);
    if (candidate.id === photo.id || !matchShapes(photo, candidate)) continue;
    const other = await readFingerprint(services, candidate.id);
    if (other && matchFingerprints(fingerprint, other)) {
      return candidate.momentTitle;
    }
  }
  return null;
}

/** Returns null for a thumbnail that is missing or damaged, which cannot be compared. */
async function readFingerprint(
  { fileSystem, imageProcessor }: TransformServices,
  photoId: string,
): Promise<Fingerprint | null> {
  const path = getPhotoPath(fileSystem, photoId, 'thumbnail');
  const fingerprint =
    fingerprintsByPhotoId.get(photoId) ??
    (await imageProcessor
      .readPixels(path, FINGERPRINT_SOURCE_SIZE)
      .then(computeFingerprint, () => null));
  if (fingerprint) fingerprintsByPhotoId.set(photoId, fingerprint);
  return fingerprint;
}
