import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { CoverStyle } from '@/domain/cover-style';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import { useSlide } from '@/hooks/present/use-slide';
import { useStage } from '@/hooks/present/use-stage';
import { COVER_THEMES } from '@/theme/cover-styles';
import { CoverBackground } from '../../covers/CoverBackground';
import { CoverOrnament } from '../../covers/CoverOrnament';
import { Logo } from '../../ui/Logo';
import { PhotoSlide } from './PhotoSlide';
import { SlideCaption } from './SlideCaption';

interface MomentSlideProps {
  selection: MomentSelection;
  momentIndex: number;
  coverStyle: CoverStyle;
  progress: SharedValue<number>;
}

/** A moment's photos with their caption, or the caption alone when no photo can be shown. */
export function MomentSlide({
  selection,
  momentIndex,
  coverStyle,
  progress,
}: MomentSlideProps): ReactNode {
  const slide = useSlide(selection, momentIndex);
  const [failedPhotoIds, setFailedPhotoIds] = useState<string[]>([]);
  const photos = slide?.photos.filter(({ id }) => !failedPhotoIds.includes(id));

  if (slide && photos?.length) {
    return (
      <PhotoSlide
        slide={{ ...slide, photos }}
        momentIndex={momentIndex}
        progress={progress}
        onPhotoError={photoId => setFailedPhotoIds(ids => [...ids, photoId])}
      />
    );
  }
  const theme = COVER_THEMES[coverStyle];
  return (
    <TypographicBackground coverStyle={coverStyle}>
      {slide && <SlideCaption slide={slide} colors={theme} size="large" />}
    </TypographicBackground>
  );
}

function TypographicBackground({
  coverStyle,
  children,
}: {
  coverStyle: CoverStyle;
  children: ReactNode;
}): ReactNode {
  const { scale, insets } = useStage();
  const { accentColor, gradientEdgeColor } = COVER_THEMES[coverStyle];
  const ringSize = 520 * scale;
  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      style={{
        backgroundColor: gradientEdgeColor,
        paddingHorizontal: Math.max(insets.left, insets.right),
      }}
    >
      <CoverBackground coverStyle={coverStyle} />
      <View
        className="absolute opacity-[0.07]"
        style={{ right: -ringSize * 0.3, bottom: -ringSize * 0.3 }}
      >
        <Logo size={ringSize} color={accentColor} />
      </View>
      <View className="mb-6 w-full max-w-content px-3">{children}</View>
      <CoverOrnament color={accentColor} scale={scale} />
    </View>
  );
}
