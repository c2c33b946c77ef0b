import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import type { DevicePhoto } from '@/domain/photo';
import { getPanAndZoom, getPhotoOpacity } from '@/domain/present/photo-motion';
import type { Slide } from '@/domain/present/slideshow';
import { useStage } from '@/hooks/present/use-stage';
import { useServices } from '@/hooks/use-services';
import { getPhotoUri } from '@/lib/photos/photo-files';
import { PHOTO_CAPTION_COLORS } from '@/theme/slideshow-theme';
import { SlideCaption } from './SlideCaption';

/** The room that the progress bar and the transport buttons take. */
const TOP_CLEARANCE = 24;
const BOTTOM_CLEARANCE = 108;

interface PhotoSlideProps {
  slide: Slide;
  momentIndex: number;
  progress: SharedValue<number>;
  onPhotoError: (photoId: string) => void;
}

export function PhotoSlide(props: PhotoSlideProps): ReactNode {
  const { slide, progress } = props;
  const { BlurhashView } = useServices();
  const { isLandscape } = useStage();
  const Layout = isLandscape ? LandscapeLayout : PortraitLayout;
  return (
    <View className="flex-1 bg-overlay">
      <PhotoSequence
        photos={slide.photos}
        progress={progress}
        renderPhoto={photo => <BlurhashView blurhash={photo.blurhash} />}
      />
      <View className="absolute inset-0 bg-overlay/[0.66]" />
      <Layout photos={slide.photos} picture={<MovingPhotos {...props} />}>
        <SlideCaption
          slide={slide}
          colors={PHOTO_CAPTION_COLORS}
          size="regular"
        />
      </Layout>
    </View>
  );
}

interface LayoutProps {
  photos: DevicePhoto[];
  picture: ReactNode;
  /** The caption. */
  children: ReactNode;
}

/** The frame is as high as the tallest photo, so the caption holds still between photos. */
function PortraitLayout({ photos, picture, children }: LayoutProps): ReactNode {
  const { width, insets } = useStage();
  const heights = photos.map(photo => (width * photo.height) / photo.width);
  return (
    <View
      className="flex-1 justify-center gap-6"
      style={{
        paddingTop: insets.top + TOP_CLEARANCE,
        paddingBottom: insets.bottom + BOTTOM_CLEARANCE,
      }}
    >
      <View className="shrink" style={{ height: Math.max(...heights) }}>
        {picture}
      </View>
      {children}
    </View>
  );
}

function LandscapeLayout({ picture, children }: LayoutProps): ReactNode {
  const { sideColumnWidth, insets } = useStage();
  return (
    <View
      className="flex-1 flex-row"
      style={{
        paddingTop: insets.top + TOP_CLEARANCE,
        paddingBottom: Math.max(insets.bottom, 12),
        paddingLeft: Math.max(insets.left, 12),
        paddingRight: insets.right,
      }}
    >
      <View className="flex-1">{picture}</View>
      <View className="justify-center pb-8" style={{ width: sideColumnWidth }}>
        {children}
      </View>
    </View>
  );
}

function MovingPhotos({
  slide,
  momentIndex,
  progress,
  onPhotoError,
}: PhotoSlideProps): ReactNode {
  const { fileSystem } = useServices();
  const { width } = useStage();
  const isMotionReduced = useReducedMotion();
  const motionStyle = useAnimatedStyle(() => {
    const { scale, offset } = isMotionReduced
      ? { scale: 1, offset: 0 }
      : getPanAndZoom(progress.get(), momentIndex);
    return { transform: [{ translateX: offset * width }, { scale }] };
  });
  return (
    <Animated.View
      testID="slide-picture"
      style={[StyleSheet.absoluteFill, motionStyle]}
    >
      <PhotoSequence
        photos={slide.photos}
        progress={progress}
        renderPhoto={({ id }) => (
          <Image
            testID={`slide-photo-${id}`}
            source={{ uri: getPhotoUri(fileSystem, id, 'full') }}
            resizeMode="contain"
            accessibilityIgnoresInvertColors
            onError={() => onPhotoError(id)}
            style={StyleSheet.absoluteFill}
          />
        )}
      />
    </Animated.View>
  );
}

/** Fills its parent with one layer for each photo, which cross-fade in turn. */
function PhotoSequence({
  photos,
  progress,
  renderPhoto,
}: {
  photos: DevicePhoto[];
  progress: SharedValue<number>;
  renderPhoto: (photo: DevicePhoto) => ReactNode;
}): ReactNode {
  return photos.map((photo, photoIndex) => (
    <PhotoLayer
      key={photo.id}
      photoIndex={photoIndex}
      photoCount={photos.length}
      progress={progress}
    >
      {renderPhoto(photo)}
    </PhotoLayer>
  ));
}

function PhotoLayer({
  photoIndex,
  photoCount,
  progress,
  children,
}: {
  photoIndex: number;
  photoCount: number;
  progress: SharedValue<number>;
  children: ReactNode;
}): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: getPhotoOpacity(progress.get(), { photoIndex, photoCount }),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      {children}
    </Animated.View>
  );
}
