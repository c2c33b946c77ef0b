import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LiveSlideshow } from '@/domain/present/live-slideshow';
import type { Playback } from '@/hooks/present/use-playback';
import { useSlidePlan } from '@/hooks/present/use-slide-plan';
import { COVER_THEMES } from '@/theme/cover-styles';
import { PHOTO_CAPTION_COLORS } from '@/theme/slideshow-theme';

interface SlideProgressBarProps {
  /** Its current slide is a moment, not the cover or the closing card. */
  playback: Playback;
  slideshow: LiveSlideshow;
}

/** Takes the colors of the slide's caption, because a slide without photos can be light. */
export function SlideProgressBar({
  playback: { slideIndex, lastIndex },
  slideshow,
}: SlideProgressBarProps): ReactNode {
  const plan = useSlidePlan(slideshow, slideIndex);
  const hasPhotos = plan?.kind === 'moment' && plan.photos.length > 0;
  const { accentColor, titleColor } = hasPhotos
    ? PHOTO_CAPTION_COLORS
    : COVER_THEMES[slideshow.preferences.coverStyle];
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
