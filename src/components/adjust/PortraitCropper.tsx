import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createSquareCrop } from '@/domain/adjustment/crop';
import type { ImportedPhoto } from '@/domain/photo';
import { getShownImage, type StoredImage } from '@/domain/photo-image';
import { useSavePortraitCrop } from '@/hooks/photos/use-crop-portrait';
import { useImageStatus } from '@/hooks/photos/use-image-status';
import { PhotoImage } from '../photos/PhotoImage';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { CropControls } from './CropControls';
import { CropFrame } from './CropFrame';
import { PhotoViewport } from './PhotoViewport';
import { UnavailablePhoto } from './UnavailablePhoto';

export function PortraitCropper({
  photo,
}: {
  photo: ImportedPhoto;
}): ReactNode {
  const image = getShownImage<StoredImage>(photo);
  const status = useImageStatus(photo.id, image.id);
  const [crop, setCrop] = useState(() => createSquareCrop(image));
  const { saveCrop, isSaving } = useSavePortraitCrop(photo);

  if (status === undefined) return <Skeleton className="m-6 flex-1" />;
  if (status !== 'local') return <UnavailablePhoto status={status} />;
  return (
    <PhotoViewport
      imageSize={image}
      renderPhoto={size => (
        <>
          <View role="img" accessible aria-label="The photo" className="flex-1">
            <PhotoImage
              photo={image}
              size="full"
              fit="contain"
              className="flex-1"
            />
          </View>
          <CropFrame
            size={size}
            shape="circle"
            crop={crop}
            onChange={setCrop}
          />
        </>
      )}
    >
      <Text
        variant="secondary"
        maxFontSizeMultiplier={1.2}
        className="text-center"
      >
        Move the circle over their face.
      </Text>
      <CropControls crop={crop} handle="frame" onChange={setCrop} />
      <Button
        label="Use as portrait"
        isBusy={isSaving}
        onPress={() => saveCrop(crop)}
      />
    </PhotoViewport>
  );
}
