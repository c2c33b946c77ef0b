import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { getLimit } from '@/domain/limits';
import type { MomentForm } from '@/domain/moment-form';
import type { ImportedPhoto, PhotoEdit } from '@/domain/photo';
import {
  importDatedPhoto,
  type DatedPhoto,
} from '@/lib/photo-import/import-dated-photo';
import { showError } from '@/stores/notices';
import { requestPremium } from '@/stores/premium-store';
import { useImportPhoto, type PhotoSource } from '../photos/use-import-photo';
import { useIsPremium } from '../premium/use-is-premium';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { usePhotoAutofill } from './use-photo-autofill';

const PICK_MUTATION_KEY = ['pickMomentPhotos'];

export interface MomentPhotos {
  photos: ImportedPhoto[];
  /** How many photos the moment may hold. */
  photoLimit: number;
  isAccessDenied: boolean;
  addPhotos: (source: PhotoSource) => void;
  replacePhoto: (index: number, source: PhotoSource) => void;
  editPhoto: (photoId: string, edit: PhotoEdit) => void;
  removePhoto: (index: number) => void;
  /** Swaps the photo at `index` with the one after it. */
  swapWithNext: (index: number) => void;
}

export function useIsPickingPhotos(): boolean {
  return useIsMutating({ mutationKey: PICK_MUTATION_KEY }) > 0;
}

export function useMomentPhotos(): MomentPhotos {
  const services = useServices();
  const { control, getValues, setValue } = useFormContext<MomentForm>();
  const photos = useWatch({ control, name: 'photos' });
  const photoLimit = getLimit('photos', useIsPremium());
  const [isAccessDenied, setIsAccessDenied] = useState(false);
  const autofillFields = usePhotoAutofill();
  const importPhoto = useImportPhoto();

  function splicePhotos(
    index: number,
    removedCount: number,
    added: ImportedPhoto[],
  ): void {
    const newPhotos = [...getValues('photos')];
    newPhotos.splice(index, removedCount, ...added);
    setValue('photos', newPhotos, { shouldDirty: true });
  }

  function editPhoto(photoId: string, edit: PhotoEdit): void {
    const newPhotos = getValues('photos').map(photo =>
      photo.id === photoId ? { ...photo, ...edit } : photo,
    );
    setValue('photos', newPhotos, { shouldDirty: true });
  }

  function removePhoto(index: number): void {
    splicePhotos(index, 1, []);
    autofillFields([]).catch(showError);
  }

  /** One unreadable file is reported, and does not stop the others. */
  async function pickAndImport(maxCount: number): Promise<DatedPhoto[]> {
    setIsAccessDenied(
      (await services.photoPicker.requestAccess()) === 'denied',
    );
    const imported: DatedPhoto[] = [];
    for (const picked of await services.photoPicker.pickPhotos(maxCount)) {
      await importDatedPhoto(services, picked).then(
        photo => imported.push(photo),
        showError,
      );
    }
    return imported;
  }

  async function captureAndImport(): Promise<DatedPhoto[]> {
    const photo = await importPhoto('camera');
    return photo ? [{ photo }] : [];
  }

  const { mutate: pickIntoSlots } = useMutation({
    mutationKey: PICK_MUTATION_KEY,
    mutationFn: async ({
      index,
      maxCount,
      source,
    }: {
      index: number;
      maxCount: number;
      source: PhotoSource;
    }) => {
      const imported = await (source === 'camera'
        ? captureAndImport()
        : pickAndImport(maxCount));
      if (imported.length === 0) return;
      splicePhotos(
        index,
        1,
        imported.map(({ photo }) => photo),
      );
      await autofillFields(imported);
    },
  });

  async function addPhotos(source: PhotoSource): Promise<void> {
    const isFull = photos.length >= photoLimit;
    if (isFull && !(await requestPremium('photos'))) return;
    const newLimit = isFull ? getLimit('photos', true) : photoLimit;
    pickIntoSlots({
      index: photos.length,
      maxCount: newLimit - photos.length,
      source,
    });
  }

  return {
    photos,
    photoLimit,
    isAccessDenied,
    addPhotos: source => void addPhotos(source).catch(showError),
    replacePhoto: (index, source) =>
      pickIntoSlots({ index, maxCount: 1, source }),
    editPhoto,
    removePhoto,
    swapWithNext: index =>
      splicePhotos(index, 2, photos.slice(index, index + 2).reverse()),
  };
}
