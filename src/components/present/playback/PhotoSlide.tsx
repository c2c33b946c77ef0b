import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { getPictureHeight } from '@/domain/present/plan/photo-plan';
import type { MomentSlidePlan } from '@/domain/present/plan/slide-plan';
import { useSlideViewport } from '@/hooks/present/use-slide-viewport';
import {
  BACKDROP_BRIGHTNESS,
  PHOTO_CAPTION_COLORS,
} from '@/theme/slideshow-theme';
import { MovingPhoto, PhotoBackdrops, PhotoCaptions } from './PhotoLayers';
import { SlideText } from './SlideText';

const PROGRESS_BAR_CLEARANCE = 24;
const MIN_EDGE_PADDING = 12;
/** Of the window, in portrait. Past it, the text is scaled down instead. */
const MIN_PICTURE_HEIGHT_RATIO = 0.25;

interface PhotoSlideProps {
  plan: MomentSlidePlan;
  timeMs: SharedValue<number>;
  onPhotoError: (photoId: string) => void;
}

export function PhotoSlide(props: PhotoSlideProps): ReactNode {
  const { plan, timeMs } = props;
  const { isLandscape } = useSlideViewport();
  return (
    <View className="flex-1 bg-overlay">
      <PhotoBackdrops photos={plan.photos} timeMs={timeMs} />
      <View
        className="absolute inset-0 bg-overlay"
        style={{ opacity: 1 - BACKDROP_BRIGHTNESS }}
      />
      {isLandscape ? (
        <LandscapeLayout {...props} />
      ) : (
        <PortraitLayout {...props} />
      )}
    </View>
  );
}

function PortraitLayout(props: PhotoSlideProps): ReactNode {
  const { width, insets, controlInsets } = useSlideViewport();
  return (
    <View
      className="flex-1 justify-center"
      style={{
        paddingTop: insets.top + PROGRESS_BAR_CLEARANCE,
        paddingBottom: controlInsets.bottom,
      }}
    >
      <Picture {...props} areaWidth={width} />
      <View className="h-5" />
      <SlideText
        plan={props.plan}
        colors={PHOTO_CAPTION_COLORS}
        size="regular"
      />
    </View>
  );
}

function LandscapeLayout(props: PhotoSlideProps): ReactNode {
  const { width, sideColumnWidth, insets, controlInsets } = useSlideViewport();
  const paddingLeft = Math.max(insets.left, MIN_EDGE_PADDING);
  return (
    <View
      className="flex-1 flex-row"
      style={{ paddingLeft, paddingRight: insets.right }}
    >
      <View
        className="flex-1 justify-center"
        style={{
          paddingTop: insets.top + PROGRESS_BAR_CLEARANCE,
          paddingBottom: Math.max(insets.bottom, MIN_EDGE_PADDING),
        }}
      >
        <Picture
          {...props}
          areaWidth={width - paddingLeft - insets.right - sideColumnWidth}
        />
      </View>
      <View
        className="justify-center"
        style={{
          width: sideColumnWidth,
          paddingTop: controlInsets.top,
          paddingBottom: controlInsets.bottom,
        }}
      >
        <SlideText
          plan={props.plan}
          colors={PHOTO_CAPTION_COLORS}
          size="regular"
        />
      </View>
    </View>
  );
}

function Picture({
  plan: { photos },
  timeMs,
  areaWidth,
  onPhotoError,
}: PhotoSlideProps & { areaWidth: number }): ReactNode {
  const { height: windowHeight } = useSlideViewport();
  const height = getPictureHeight(photos, areaWidth);
  const minHeight = Math.min(height, windowHeight * MIN_PICTURE_HEIGHT_RATIO);
  return (
    <>
      {/* The large flexShrink makes it reach minHeight before the text shrinks. */}
      <View style={{ height, minHeight, flexShrink: 1000 }}>
        {photos.map(photo => (
          <MovingPhoto
            key={photo.id}
            photo={photo}
            timeMs={timeMs}
            areaWidth={areaWidth}
            onError={() => onPhotoError(photo.id)}
          />
        ))}
      </View>
      <PhotoCaptions photos={photos} timeMs={timeMs} />
    </>
  );
}
