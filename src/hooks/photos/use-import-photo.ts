import type { ImportedPhoto } from '@/domain/photo';
import { importPhoto, importPickedPhoto } from '@/lib/photos/import-photo';
import { useServices } from '../use-services';
import { useCamera } from './use-camera';

export type PhotoSource = 'camera' | 'library';

/** Returns a function that stores one picture, without asking for photo access. It resolves to null after Cancel. */
export function useImportPhoto(): (
  source: PhotoSource,
) => Promise<ImportedPhoto | null> {
  const services = useServices();
  const capturePhoto = useCamera();

  async function importFromLibrary(): Promise<ImportedPhoto | null> {
    const [picked] = await services.photoPicker.pickPhotos(1);
    return picked ? importPickedPhoto(services, picked) : null;
  }

  async function importFromCamera(): Promise<ImportedPhoto | null> {
    const path = await capturePhoto();
    if (path === null) return null;
    const photo = await importPhoto(services, path).finally(() =>
      services.fileSystem.deletePath(path),
    );
    // The camera copies a print or an old object, so its date and place are not the moment's.
    return { ...photo, takenAt: null, exifLat: null, exifLng: null };
  }

  return source =>
    source === 'camera' ? importFromCamera() : importFromLibrary();
}
