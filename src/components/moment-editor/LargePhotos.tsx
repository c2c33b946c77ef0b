import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { ImportedPhoto } from '@/domain/photo';
import { getAspectRatio } from '@/domain/photo-image';
import { CaptionOverlay } from './CaptionOverlay';
import { PhotoImage } from '../photos/PhotoImage';

/** Leaves the title and the first lines of the story in view. */
const MAX_HEIGHT_FRACTION = 0.4;
const MIN_HEIGHT = 140;

/** Shows each photo whole, to be studied while its story is told. */
export function LargePhotos({
  photos,
}: {
  photos: ImportedPhoto[];
}): ReactNode {
  const [width, setWidth] = useState(0);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const [first] = photos;
  if (!first) return null;
  const height = clamp(width / getAspectRatio(first), MIN_HEIGHT, maxHeight);
  return (
    <ScrollView
      horizontal
      pagingEnabled
      tabIndex={0}
      role="group"
      aria-label="The photos, shown large"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="grow-0 rounded-card bg-secondary"
    >
      {photos.map(photo => (
        <View key={photo.id} style={{ width, height }}>
          <PhotoImage
            photo={photo}
            size="full"
            fit="contain"
            className="h-full w-full"
          />
          <View className="absolute inset-x-2.5 bottom-2.5">
            <CaptionOverlay caption={photo.caption} />
          </View>
        </View>
      ))}
    </ScrollView>
  );
}
