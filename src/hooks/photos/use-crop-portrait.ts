import { useNavigation } from '@react-navigation/native';
import type { Rect } from '@/domain/geometry';
import type { Person } from '@/domain/person';
import type { ImportedPhoto } from '@/domain/photo';
import { cropPortrait } from '@/lib/photos/crop-portrait';
import { savePortrait } from '@/lib/photos/save-photo-edit';
import type { StackParams } from '@/navigation/routes';
import { confirmAction } from '@/stores/confirmation-store';
import { showNotice } from '@/stores/notices';
import {
  usePhotoToolStore,
  type PhotoToolHandlers,
} from '@/stores/photo-tool-store';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

/** Returns a function that opens the portrait cropper. `onPortraitCropped` stores the result. */
export function useCropPortrait(): (
  params: StackParams['CropPortrait'],
  onPortraitCropped: PhotoToolHandlers['onPortraitCropped'],
) => void {
  const navigation = useNavigation();
  return (params, onPortraitCropped) => {
    usePhotoToolStore.setState({ onPortraitCropped });
    navigation.navigate('CropPortrait', params);
  };
}

/** Returns a function that opens the cropper on `photo`, and saves the result as the person's portrait. */
export function useReplacePortrait(
  photo: ImportedPhoto,
): (person: Person) => void {
  const services = useServices();
  const openCropper = useCropPortrait();
  return ({ id: personId, name }) =>
    openCropper({ personId, photo }, async portrait => {
      await savePortrait(services, personId, portrait);
      showNotice(`${name} has a new portrait.`);
    });
}

/** `saveCrop` renders a crop of `photo`, passes it to the previous screen and closes. */
export function useSavePortraitCrop(photo: ImportedPhoto): {
  saveCrop: (crop: Rect) => void;
  isSaving: boolean;
} {
  const services = useServices();
  const navigation = useNavigation();
  const { onPortraitCropped } = usePhotoToolStore();
  const { mutate, isPending } = useMutation({
    mutationFn: async (crop: Rect) => {
      const portrait = await cropPortrait(services, photo, crop);
      // The user can cancel while the portrait is rendered.
      if (navigation.isFocused()) await onPortraitCropped?.(portrait);
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return { saveCrop: mutate, isSaving: isPending };
}

/** Returns a function that passes its source to `onConfirmed`, after a question if it is Private. */
export function useConfirmPortraitSource<Source extends { isPrivate: boolean }>(
  onConfirmed: (source: Source) => void,
): (source: Source) => void {
  return useMutation({
    mutationFn: async (source: Source) => {
      if (!source.isPrivate || (await confirmPrivateSource()))
        onConfirmed(source);
    },
  }).mutate;
}

function confirmPrivateSource(): Promise<boolean> {
  return confirmAction({
    title: 'Use a Private photo?',
    message:
      'This photo is in a Private moment. A portrait appears in the storybook and in what you send to family. Only the part you choose is used, and the moment stays Private.',
    confirmLabel: 'Use this photo',
  });
}
