import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import {
  interpolateKeyframes,
  type Keyframe,
} from '@/domain/present/plan/keyframes';
import {
  getFraming,
  type PlannedPhoto,
} from '@/domain/present/plan/photo-plan';
import { useSlideViewport } from '@/hooks/present/use-slide-viewport';
import { useServices } from '@/hooks/use-services';
import { getPhotoUri } from '@/lib/photos/photo-files';
import { PHOTO_CAPTION_COLORS } from '@/theme/slideshow-theme';
import { Text } from '../../ui/Text';

interface PhotoLayersProps {
  photos: PlannedPhoto[];
  timeMs: SharedValue<number>;
}

export function PhotoBackdrops({
  photos,
  timeMs,
}: PhotoLayersProps): ReactNode {
  const { BlurhashView } = useServices();
  return photos.map(({ id, opacity, blurhash }) => (
    <FadingLayer key={id} opacity={opacity} timeMs={timeMs}>
      <BlurhashView blurhash={blurhash} />
    </FadingLayer>
  ));
}

interface MovingPhotoProps {
  photo: PlannedPhoto;
  timeMs: SharedValue<number>;
  /** The width of the parent, which it fills. */
  areaWidth: number;
  onError: () => void;
}

export function MovingPhoto({
  photo,
  timeMs,
  areaWidth,
  onError,
}: MovingPhotoProps): ReactNode {
  const { fileSystem } = useServices();
  const isMotionReduced = useReducedMotion();
  const motionStyle = useAnimatedStyle(() => {
    const { scale, offset } = isMotionReduced
      ? { scale: 1, offset: 0 }
      : getFraming(photo, timeMs.get());
    return {
      opacity: interpolateKeyframes(photo.opacity, timeMs.get()),
      transform: [{ translateX: offset * areaWidth }, { scale }],
    };
  });
  return (
    <Animated.View
      testID="slide-picture"
      style={[StyleSheet.absoluteFill, motionStyle]}
    >
      <Image
        testID={`slide-photo-${photo.id}`}
        source={{ uri: getPhotoUri(fileSystem, photo.id, 'full') }}
        resizeMode="contain"
        accessibilityIgnoresInvertColors
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

/** As high as the longest caption, so the picture does not move between photos. */
export function PhotoCaptions({ photos, timeMs }: PhotoLayersProps): ReactNode {
  const { textScale } = useSlideViewport();
  const captionedPhotos = photos.filter(({ caption }) => caption !== null);
  if (captionedPhotos.length === 0) return null;
  return (
    <View className="flex-row pt-2">
      {captionedPhotos.map(({ id, caption, captionOpacity }, index) => (
        <FadingLayer
          key={id}
          opacity={captionOpacity}
          timeMs={timeMs}
          // Unlike absolute positioning, a negative margin overlaps them and keeps their height.
          style={{ width: '100%', marginLeft: index === 0 ? 0 : '-100%' }}
        >
          <Text
            maxFontSizeMultiplier={1.3}
            className="px-5 text-center font-serif-italic"
            style={{
              color: PHOTO_CAPTION_COLORS.titleColor,
              fontSize: 15 * textScale,
              lineHeight: 21 * textScale,
            }}
          >
            {caption}
          </Text>
        </FadingLayer>
      ))}
    </View>
  );
}

interface FadingLayerProps {
  opacity: Keyframe[];
  timeMs: SharedValue<number>;
  style?: ViewStyle;
  children: ReactNode;
}

function FadingLayer({
  opacity,
  timeMs,
  style = StyleSheet.absoluteFill,
  children,
}: FadingLayerProps): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolateKeyframes(opacity, timeMs.get()),
  }));
  return <Animated.View style={[style, fadeStyle]}>{children}</Animated.View>;
}
