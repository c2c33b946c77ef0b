import type { DevicePhoto } from '@/domain/photo';
import type { StoredImage } from '@/domain/photo-image';
import { RETENTION_DAYS } from '@/domain/record';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { savePhotoEdit } from '@/lib/photos/save-photo-edit';
import { confirmAction } from '@/stores/confirmation-store';
import { showError, showNotice } from '@/stores/notices';
import { useBackCapture, type BackCapture } from '../prints/use-back-capture';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

interface PrintBack extends BackCapture {
  removeBack: () => void;
}

/** Edits the back of a saved photo. `onSideChange` says which side to show afterwards. */
export function usePrintBack(
  photo: DevicePhoto,
  onSideChange: (isBackShown: boolean) => void,
): PrintBack {
  const services = useServices();
  const saveBack = (back: StoredImage | null): Promise<void> =>
    savePhotoEdit(services, photo, { back });

  const capture = useBackCapture({
    onImported: async back => {
      await saveBack(back);
      onSideChange(true);
      if (!photo.back) return;
      showNotice('The back was replaced', {
        label: 'Undo',
        onPress: () => void saveBack(photo.back).catch(showError),
      });
    },
    onRotated: async (back, replaced) => {
      await saveBack(back);
      // The same picture at another angle has no place in Recently deleted.
      await purgeDeletedRecords(services, 'photoImage', [replaced.id]);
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

  return { ...capture, removeBack: removing.mutate };
}
