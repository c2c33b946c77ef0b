import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { PhotoSource } from '@/hooks/photos/use-import-photo';
import type { MenuItem } from '../ui/MenuSheet';

export function listPhotoSourceItems(
  onChoose: (source: PhotoSource) => void,
): MenuItem[] {
  return [
    { title: 'Take a photo', icon: Camera, onPress: () => onChoose('camera') },
    {
      title: 'Choose from your library',
      icon: ImagePlus,
      onPress: () => onChoose('library'),
    },
  ];
}
