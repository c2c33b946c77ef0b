import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import Captions from 'lucide-react-native/icons/captions';
import Crop from 'lucide-react-native/icons/crop';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { MomentPhotos } from '@/hooks/moments/use-moment-photos';
import { useAdjustPhoto } from '@/hooks/photos/use-adjust-photo';
import { CaptionSheet } from '../photos/CaptionSheet';
import { MenuSheet } from '../ui/MenuSheet';

interface PhotoMenuProps {
  momentPhotos: MomentPhotos;
  index: number;
  isOpen: boolean;
  onClose: () => void;
}

export function PhotoMenu({
  momentPhotos,
  index,
  ...sheetProps
}: PhotoMenuProps): ReactNode {
  const { photos, editPhoto, replacePhoto, removePhoto, swapWithNext } =
    momentPhotos;
  const adjustPhoto = useAdjustPhoto();
  const [isCaptionOpen, setIsCaptionOpen] = useState(false);
  const photo = photos[index];
  if (!photo) return null;

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={`Photo ${index + 1}`}
        items={[
          {
            title: 'Adjust',
            icon: Crop,
            onPress: () =>
              adjustPhoto(photo, adjusted => editPhoto(photo.id, { adjusted })),
          },
          {
            title: photo.caption === '' ? 'Add a caption' : 'Edit the caption',
            icon: Captions,
            onPress: () => setIsCaptionOpen(true),
          },
          {
            title: 'Replace',
            icon: RefreshCw,
            onPress: () => replacePhoto(index, 'library'),
          },
          {
            title: 'Replace using the camera',
            icon: Camera,
            onPress: () => replacePhoto(index, 'camera'),
          },
          index > 0 && {
            title: 'Move earlier',
            icon: ArrowLeft,
            onPress: () => swapWithNext(index - 1),
          },
          index < photos.length - 1 && {
            title: 'Move later',
            icon: ArrowRight,
            onPress: () => swapWithNext(index),
          },
          {
            title: 'Remove',
            icon: Trash,
            isDestructive: true,
            onPress: () => removePhoto(index),
          },
        ]}
      />
      <CaptionSheet
        isOpen={isCaptionOpen}
        initialCaption={photo.caption}
        onChange={caption => editPhoto(photo.id, { caption })}
        onClose={() => setIsCaptionOpen(false)}
      />
    </>
  );
}
