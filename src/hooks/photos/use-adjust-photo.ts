import { useNavigation } from '@react-navigation/native';
import type { DevicePhoto, ImportedPhoto } from '@/domain/photo';
import { savePhotoEdit } from '@/lib/photos/save-photo-edit';
import {
  usePhotoToolStore,
  type PhotoToolHandlers,
} from '@/stores/photo-tool-store';
import { useServices } from '../use-services';

/**
 * Returns a function that opens the Adjust screen for a photo, saved or not. `onAdjusted`
 * stores the result; if it rejects, the screen stays open. Cancel does not call it.
 */
export function useAdjustPhoto(): (
  photo: ImportedPhoto,
  onAdjusted: PhotoToolHandlers['onAdjusted'],
) => void {
  const navigation = useNavigation();
  return (photo, onAdjusted) => {
    usePhotoToolStore.setState({ onAdjusted });
    navigation.navigate('AdjustPhoto', { photo });
  };
}

/** Returns a function that opens the Adjust screen for a saved photo, and saves the result. */
export function useAdjustSavedPhoto(photo: DevicePhoto): () => void {
  const services = useServices();
  const adjustPhoto = useAdjustPhoto();
  return () =>
    adjustPhoto(photo, adjusted =>
      savePhotoEdit(services, photo, { adjusted }),
    );
}
