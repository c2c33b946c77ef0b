import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { CoverStyle } from '@/domain/cover-style';
import type { SlidePlan } from '@/domain/present/plan/slide-plan';
import { useSlideViewport } from '@/hooks/present/use-slide-viewport';
import { CoverCard } from '../../covers/CoverCard';
import { PhotoSlide } from './PhotoSlide';
import { TypographicSlide } from './TypographicSlide';

interface SlideProps {
  /** Undefined while a moment loads. */
  plan: SlidePlan | undefined;
  coverStyle: CoverStyle;
  timeMs: SharedValue<number>;
  onPhotoError: (photoId: string) => void;
}

export function Slide({
  plan,
  coverStyle,
  timeMs,
  onPhotoError,
}: SlideProps): ReactNode {
  const { scale, insets } = useSlideViewport();
  if (plan?.kind === 'card') {
    return (
      <CoverCard
        {...plan.text}
        coverStyle={coverStyle}
        scale={scale}
        insets={insets}
      />
    );
  }
  return plan?.photos.length ? (
    <PhotoSlide plan={plan} timeMs={timeMs} onPhotoError={onPhotoError} />
  ) : (
    <TypographicSlide plan={plan} coverStyle={coverStyle} />
  );
}
