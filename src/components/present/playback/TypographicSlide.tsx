import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CoverStyle } from '@/domain/cover-style';
import type { MomentSlidePlan } from '@/domain/present/plan/slide-plan';
import { useSlideViewport } from '@/hooks/present/use-slide-viewport';
import { COVER_THEMES } from '@/theme/cover-styles';
import { WATERMARK } from '@/theme/slideshow-theme';
import { CoverBackground } from '../../covers/CoverBackground';
import { CoverOrnament } from '../../covers/CoverOrnament';
import { Logo } from '../../ui/Logo';
import { SlideText } from './SlideText';

interface TypographicSlideProps {
  plan: MomentSlidePlan | undefined;
  coverStyle: CoverStyle;
}

/** The slide of a moment without a photo. */
export function TypographicSlide({
  plan,
  coverStyle,
}: TypographicSlideProps): ReactNode {
  const { scale, insets, isLandscape, controlInsets } = useSlideViewport();
  const theme = COVER_THEMES[coverStyle];
  // In landscape the Close button is beside the text.
  const paddingTop = isLandscape ? insets.top + 24 : controlInsets.top;
  const ringSize = 520 * scale;
  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      style={{
        backgroundColor: theme.gradientEdgeColor,
        paddingHorizontal: Math.max(insets.left, insets.right),
        paddingTop,
        paddingBottom: controlInsets.bottom,
      }}
    >
      <CoverBackground coverStyle={coverStyle} />
      <View
        className="absolute"
        style={{
          opacity: WATERMARK.opacity,
          right: -ringSize * WATERMARK.overhang,
          bottom: -ringSize * WATERMARK.overhang,
        }}
      >
        <Logo size={ringSize} color={theme.accentColor} />
      </View>
      {/* Centers short text in the window, and shrinks first for long text. */}
      <View
        style={{
          height: Math.max(0, controlInsets.bottom - paddingTop),
          flexShrink: 1000,
        }}
      />
      <View className="w-full max-w-content shrink px-3">
        {plan && (
          <SlideText
            plan={plan}
            colors={theme}
            size="large"
            divider={
              <View
                className="items-center"
                style={{ marginVertical: 12 * scale }}
              >
                <CoverOrnament color={theme.accentColor} scale={scale} />
              </View>
            }
          />
        )}
      </View>
    </View>
  );
}
