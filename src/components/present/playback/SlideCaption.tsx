import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import type { Slide } from '@/domain/present/slideshow';
import { useStage } from '@/hooks/present/use-stage';
import { Text } from '../../ui/Text';

const LONG_TITLE_LENGTH = 44;
const MIN_SCALE = 0.85;
const MAX_FONT_SIZE_MULTIPLIER = 1.3;

const FONT_SIZES = {
  regular: { date: 14, title: 29, longTitle: 21, place: 18 },
  large: { date: 16, title: 40, longTitle: 28, place: 21 },
};

interface SlideCaptionProps {
  slide: Slide;
  colors: { accentColor: string; titleColor: string };
  size: keyof typeof FONT_SIZES;
}

export function SlideCaption({
  slide: { dateText, title, placeName },
  colors: { accentColor, titleColor },
  size,
}: SlideCaptionProps): ReactNode {
  const scale = Math.max(useStage().scale, MIN_SCALE);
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
        numberOfLines={7}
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
    </View>
  );
}
