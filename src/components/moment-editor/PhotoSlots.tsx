import { range } from 'es-toolkit';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { MAX_PHOTOS_PER_MOMENT } from '@/domain/limits';
import {
  useIsPickingPhotos,
  useMomentPhotos,
} from '@/hooks/moments/use-moment-photos';
import { useSheetSelection } from '@/hooks/use-sheet-selection';
import { PhotoAccessCallout } from '../photos/PhotoAccessCallout';
import { PhotoImage } from '../photos/PhotoImage';
import { mergeClassNames } from '../ui/class-names';
import { MenuSheet } from '../ui/MenuSheet';
import { EmptyPhotoSlot } from './EmptyPhotoSlot';
import { LargePhotos } from './LargePhotos';

export function PhotoSlots(): ReactNode {
  const {
    photos,
    photoLimit,
    isAccessDenied,
    addPhotos,
    replacePhoto,
    removePhoto,
    swapWithNext,
  } = useMomentPhotos();
  const isPicking = useIsPickingPhotos();
  const menu = useSheetSelection<number>();
  const index = menu.item ?? 0;

  return (
    <View className="gap-3">
      <LargePhotos photos={photos} />
      <View
        className={mergeClassNames(
          'flex-row gap-2',
          photos.length > 0 && 'max-w-[280px]',
        )}
      >
        {photos.map((photo, photoIndex) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={`Photo ${photoIndex + 1}`}
            disabled={isPicking}
            onPress={() => menu.open(photoIndex)}
            className="flex-1 active:opacity-70"
          >
            <PhotoImage
              photo={photo}
              size="thumbnail"
              isCompact
              className="aspect-square w-full rounded-field"
            />
          </Pressable>
        ))}
        {range(photos.length, MAX_PHOTOS_PER_MOMENT).map(slotIndex => (
          <EmptyPhotoSlot
            key={slotIndex}
            slotNumber={slotIndex + 1}
            isNext={slotIndex === photos.length}
            needsPremium={slotIndex >= photoLimit}
            isBusy={isPicking}
            onPress={addPhotos}
          />
        ))}
      </View>
      {isAccessDenied && <PhotoAccessCallout />}
      <MenuSheet
        {...menu.sheetProps}
        title={`Photo ${index + 1}`}
        items={[
          {
            title: 'Replace',
            icon: RefreshCw,
            onPress: () => replacePhoto(index),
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
    </View>
  );
}
