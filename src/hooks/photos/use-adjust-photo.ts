import { useNavigation } from '@react-navigation/native';
import type { ImportedPhoto } from '@/domain/photo';
import {
  usePhotoToolStore,
  type PhotoToolHandlers,
} from '@/stores/photo-tool-store';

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
