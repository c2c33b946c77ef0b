import type { DevicePhoto } from '@/domain/photo';
import type { StoredImage } from '@/domain/photo-image';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { savePhotoEdit } from '@/lib/photos/save-photo-edit';
import { restoreItem } from '@/lib/recently-deleted/restore-item';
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

  function offerUndo(message: string): void {
    if (!photo.back) return;
    const item = { kind: 'photoImage', id: photo.back.id } as const;
    showNotice(message, {
      label: 'Undo',
      onPress: () => void restoreItem(services, item).catch(showError),
    });
  }

  const capture = useBackCapture({
    onImported: async back => {
      await saveBack(back);
      onSideChange(true);
      offerUndo('The back was replaced');
    },
    onRotated: async (back, replaced) => {
      await saveBack(back);
      // Recently deleted must not list the same picture at another angle.
      await purgeDeletedRecords(services, 'photoImage', [replaced.id]);
    },
  });
  const removing = useMutation({
    mutationFn: async () => {
      await saveBack(null);
      onSideChange(false);
      offerUndo('The back was removed');
    },
  });

  return { ...capture, removeBack: () => removing.mutate() };
}
