import { range } from 'es-toolkit';
import Camera from 'lucide-react-native/icons/camera';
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
import { Button } from '../ui/Button';
import { mergeClassNames } from '../ui/class-names';
import { Text } from '../ui/Text';
import { EmptyPhotoSlot } from './EmptyPhotoSlot';
import { LargePhotos } from './LargePhotos';
import { PhotoMenu } from './PhotoMenu';

export function PhotoSlots(): ReactNode {
  const momentPhotos = useMomentPhotos();
  const { photos, photoLimit, isAccessDenied, addPhotos } = momentPhotos;
  const isPicking = useIsPickingPhotos();
  const menu = useSheetSelection<number>();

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
            onPress={() => addPhotos('library')}
          />
        ))}
      </View>
      {photos.length > 0 && (
        <Text variant="secondary" className="-mt-1">
          Tap a small photo to adjust or caption it.
        </Text>
      )}
      {photos.length < MAX_PHOTOS_PER_MOMENT && (
        <Button
          icon={Camera}
          label="Take a photo"
          variant="text"
          size="compact"
          className="-my-2 self-start px-1"
          isDisabled={isPicking}
          onPress={() => addPhotos('camera')}
        />
      )}
      {isAccessDenied && <PhotoAccessCallout />}
      <PhotoMenu
        {...menu.sheetProps}
        momentPhotos={momentPhotos}
        index={menu.item ?? 0}
      />
    </View>
  );
}
