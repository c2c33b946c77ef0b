import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import type { MomentSlidePlan } from '@/domain/present/plan/slide-plan';
import { useSlideViewport } from '@/hooks/present/use-slide-viewport';
import { Text } from '../../ui/Text';
import { ScaleToFit } from './ScaleToFit';

const LONG_TITLE_LENGTH = 44;
const MAX_FONT_SIZE_MULTIPLIER = 1.3;

const FONT_SIZES = {
  regular: { date: 14, title: 29, longTitle: 21, place: 18, words: 17 },
  large: { date: 16, title: 40, longTitle: 28, place: 21, words: 20 },
};

interface SlideTextProps {
  plan: MomentSlidePlan;
  colors: { accentColor: string; titleColor: string };
  size: keyof typeof FONT_SIZES;
  /** Shown above the opening words. */
  divider?: ReactNode;
}

export function SlideText({
  plan: { dateText, title, placeName, words },
  colors: { accentColor, titleColor },
  size,
  divider,
}: SlideTextProps): ReactNode {
  const { textScale: scale } = useSlideViewport();
  const fontSizes = FONT_SIZES[size];
  const titleSize =
    title.length > LONG_TITLE_LENGTH ? fontSizes.longTitle : fontSizes.title;
  const getStyle = (fontSize: number, color: string): TextStyle => ({
    color,
    fontSize: fontSize * scale,
    lineHeight: fontSize * scale * 1.25,
    // Literata's descenders reach below the line box, which numberOfLines clips.
    paddingBottom: fontSize * scale * 0.1,
    textAlign: 'center',
  });

  return (
    <ScaleToFit>
      <View className="px-5" style={{ gap: fontSizes.date * scale * 0.55 }}>
        <Text
          variant="label"
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          style={[
            getStyle(fontSizes.date, accentColor),
            { letterSpacing: 2 * scale },
          ]}
        >
          {dateText}
        </Text>
        <Text
          role="heading"
          variant="screenTitle"
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          style={getStyle(titleSize, titleColor)}
        >
          {title}
        </Text>
        {placeName !== null && (
          <Text
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
            className="font-serif-italic"
            style={getStyle(fontSizes.place, accentColor)}
          >
            {placeName}
          </Text>
        )}
        {divider}
        {words !== null && (
          <Text
            variant="story"
            maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
            style={[
              getStyle(fontSizes.words, titleColor),
              { lineHeight: fontSizes.words * scale * 1.5 },
            ]}
          >
            {words}
          </Text>
        )}
      </View>
    </ScaleToFit>
  );
}
