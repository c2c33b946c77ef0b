import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { THEME_COLORS } from '@/theme/colors';
import { FLOATING_SHADOW } from '@/theme/effects';
import { Text } from '../ui/Text';
import image1931 from './images/welcome-1931.jpg';
import image1979 from './images/welcome-1979.jpg';
import image2014 from './images/welcome-2014.jpg';

/** Offsets are in print widths. The last print is drawn on top. */
const PRINTS = [
  { year: 1931, source: image1931, x: -0.68, y: 0.13, rotation: '-8deg' },
  { year: 2014, source: image2014, x: 0.68, y: 0.16, rotation: '8deg' },
  { year: 1979, source: image1979, x: 0, y: -0.1, rotation: '0deg' },
];

/** The height of the rest of the Welcome screen at a fontScale of 1. */
const RESERVED_HEIGHT = 520;
/** About how much that height grows for each step of 1 in fontScale. */
const TEXT_HEIGHT = 150;
const FAN_HEIGHT_RATIO = 1.75;

/** Three photographic prints in a fan, as large as the window allows. */
export function WelcomePrints(): ReactNode {
  const window = useWindowDimensions();
  const reservedHeight = RESERVED_HEIGHT + TEXT_HEIGHT * (window.fontScale - 1);
  const width = clamp(
    (window.height - reservedHeight) / FAN_HEIGHT_RATIO,
    64,
    Math.min(window.width * 0.36, 176),
  );
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width, height: width * FAN_HEIGHT_RATIO }}
    >
      {PRINTS.map(({ year, source, x, y, rotation }) => (
        <View
          key={year}
          className="absolute items-center rounded-md bg-overlay-foreground"
          style={{
            ...FLOATING_SHADOW,
            width,
            paddingTop: width * 0.05,
            transform: [
              { translateX: x * width },
              { translateY: y * width },
              { rotate: rotation },
            ],
          }}
        >
          <Image
            source={source}
            accessibilityIgnoresInvertColors
            style={{ width: width * 0.9, height: width * 1.1, borderRadius: 2 }}
          />
          <Text
            allowFontScaling={false}
            className="font-serif"
            // A print is white in both color schemes.
            style={{
              color: THEME_COLORS.light.mutedForeground,
              fontSize: width * 0.1,
              lineHeight: width * 0.22,
            }}
          >
            {year}
          </Text>
        </View>
      ))}
    </View>
  );
}
