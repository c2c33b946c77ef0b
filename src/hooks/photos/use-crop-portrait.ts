import { useNavigation } from '@react-navigation/native';
import type { StackParams } from '@/navigation/routes';
import { confirmAction } from '@/stores/confirmation-store';
import {
  usePhotoToolStore,
  type PhotoToolHandlers,
} from '@/stores/photo-tool-store';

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

/** Resolves to true at once for a moment that is not Private. */
export async function confirmPortraitSource(
  isPrivate: boolean,
): Promise<boolean> {
  if (!isPrivate) return true;
  return confirmAction({
    title: 'Use a Private photo?',
    message:
      'This photo is in a Private moment. A portrait appears in the storybook and in what you send to family. Only the part you choose is used, and the moment stays Private.',
    confirmLabel: 'Use this photo',
  });
}
