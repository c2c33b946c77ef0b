import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useServices } from '@/hooks/use-services';
import { getPhotoUri } from '@/lib/photos/photo-files';

const MAX_SHOWN_COUNT = 9;

/** The first few of `photoIds`, so that the user can recognize them. */
export function FoundPhotoGrid({
  photoIds,
}: {
  photoIds: string[];
}): ReactNode {
  const { fileSystem } = useServices();
  return (
    <View aria-hidden className="-m-1 flex-row flex-wrap justify-center">
      {photoIds.slice(0, MAX_SHOWN_COUNT).map(photoId => (
        <View key={photoId} className="aspect-square w-1/3 p-1">
          <View className="flex-1 overflow-hidden rounded-field bg-secondary">
            <Image
              source={{ uri: getPhotoUri(fileSystem, photoId, 'thumbnail') }}
              accessibilityIgnoresInvertColors
              style={{ flex: 1 }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
