import type { ReactNode } from 'react';
import { Image } from 'react-native';
import type { Rect } from '@/domain/geometry';
import { useServices } from '@/hooks/use-services';
import { getPhotoUri } from '@/lib/photos/photo-files';

export function PictureImage({
  pictureId,
  frame: { x, y, width, height },
}: {
  pictureId: string;
  frame: Rect;
}): ReactNode {
  const { fileSystem } = useServices();
  return (
    <Image
      source={{ uri: getPhotoUri(fileSystem, pictureId, 'full') }}
      resizeMode="stretch"
      accessibilityIgnoresInvertColors
      style={{ position: 'absolute', left: x, top: y, width, height }}
    />
  );
}
