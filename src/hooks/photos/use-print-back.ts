import type { DevicePhoto } from '@/domain/photo';
import type { StoredImage } from '@/domain/photo-image';
import { RETENTION_DAYS } from '@/domain/record';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { savePhotoEdit } from '@/lib/photos/save-photo-edit';
import { cutBack, turnBack } from '@/lib/prints/cut-print';
import { confirmAction } from '@/stores/confirmation-store';
import { showError, showNotice } from '@/stores/notices';
import { usePictureSources } from '../prints/use-picture-sources';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import type { PhotoSource } from './use-import-photo';

interface PrintBack {
  importBack: (source: PhotoSource) => void;
  isImporting: boolean;
  /** A camera held flat over a table guesses its orientation. */
  rotateBack: (back: StoredImage) => void;
  isRotating: boolean;
  removeBack: () => void;
}

/** Edits the back of a saved photo. `onSideChange` says which side to show afterwards. */
export function usePrintBack(
  photo: DevicePhoto,
  onSideChange: (isBackShown: boolean) => void,
): PrintBack {
  const services = useServices();
  const getSources = usePictureSources(1);
  const saveBack = (back: StoredImage | null): Promise<void> =>
    savePhotoEdit(services, photo, { back });

  const importing = useMutation({
    mutationFn: async (source: PhotoSource) => {
      const [picture] = await getSources(source);
      if (!picture) return;
      await saveBack(await cutBack(services, picture));
      onSideChange(true);
      if (!photo.back) return;
      showNotice('The back was replaced', {
        label: 'Undo',
        onPress: () => void saveBack(photo.back).catch(showError),
      });
    },
  });
  const rotating = useMutation({
    mutationFn: async (back: StoredImage) => {
      await saveBack(await turnBack(services, back));
      // The same picture at another angle has no place in Recently deleted.
      await purgeDeletedRecords(services, 'photoImage', [back.id]);
    },
  });
  const removing = useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: 'Remove the back?',
        message: `It will stay in Recently deleted for ${RETENTION_DAYS} days. The front stays as it is.`,
        confirmLabel: 'Remove the back',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await saveBack(null);
      onSideChange(false);
    },
  });

  return {
    importBack: importing.mutate,
    isImporting: importing.isPending,
    rotateBack: rotating.mutate,
    isRotating: rotating.isPending,
    removeBack: removing.mutate,
  };
}
