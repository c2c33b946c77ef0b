import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CoverStyle } from '@/domain/cover-style';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import type { Playback } from '@/hooks/present/use-playback';
import { useSlide } from '@/hooks/present/use-slide';
import { COVER_THEMES } from '@/theme/cover-styles';
import { PHOTO_CAPTION_COLORS } from '@/theme/slideshow-theme';

interface SlideProgressBarProps {
  /** Its current slide is a moment, not the cover or the closing card. */
  playback: Playback;
  selection: MomentSelection;
  coverStyle: CoverStyle;
}

/** Takes the colors of the slide's caption, because a slide without photos can be light. */
export function SlideProgressBar({
  playback: { slideIndex, lastIndex },
  selection,
  coverStyle,
}: SlideProgressBarProps): ReactNode {
  const slide = useSlide(selection, slideIndex - 1);
  const { accentColor, titleColor } = slide?.photos.length
    ? PHOTO_CAPTION_COLORS
    : COVER_THEMES[coverStyle];
  return (
    <View
      role="progressbar"
      accessible
      aria-label="Slideshow"
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={slideIndex}
      className="h-[3px] overflow-hidden rounded-full"
    >
      <View
        className="absolute inset-0 opacity-25"
        style={{ backgroundColor: titleColor }}
      />
      <View
        className="h-full rounded-full"
        style={{
          width: `${(100 * slideIndex) / lastIndex}%`,
          backgroundColor: accentColor,
        }}
      />
    </View>
  );
}
