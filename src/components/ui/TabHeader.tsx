import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { mergeClassNames } from './class-names';
import { Text } from './Text';

const TITLE_SIZES = { min: 20, max: 30 };

/** The width of the padding and of two buttons. */
const RESERVED_WIDTH = 184;
const CHARACTER_WIDTH_EMS = 0.52;
/** A shorter title is sized as one of this length, so that the tabs' titles match. */
const TYPICAL_TITLE_LENGTH = 16;

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** A compact text button, shown beside `subtitle`. */
  subtitleAction?: ReactNode;
  /** IconButtons, shown beside the title. */
  children?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({
  title,
  subtitle,
  subtitleAction,
  children,
}: TabHeaderProps): ReactNode {
  const titleEms =
    Math.max(title.length, TYPICAL_TITLE_LENGTH) * CHARACTER_WIDTH_EMS;
  const fittingSize = (useWindowDimensions().width - RESERVED_WIDTH) / titleEms;
  const fontSize = clamp(fittingSize, TITLE_SIZES.min, TITLE_SIZES.max);
  return (
    <View className="px-5 pb-2 pt-3">
      <View className="min-h-11 flex-row items-center gap-2">
        <Text
          role="heading"
          variant="screenTitle"
          numberOfLines={2}
          className="min-w-0 flex-1 pb-0.5"
          maxFontSizeMultiplier={1.4}
          style={{ fontSize, lineHeight: fontSize * 1.27 }}
        >
          {title}
        </Text>
        <View className="-mr-1 flex-row gap-2">{children}</View>
      </View>
      {subtitle !== undefined && (
        <View
          className={mergeClassNames(
            'flex-row flex-wrap items-center justify-between gap-x-1',
            subtitleAction ? '-mb-2' : '-mt-1',
          )}
        >
          <Text
            variant="secondary"
            maxFontSizeMultiplier={1.6}
            className="shrink"
          >
            {subtitle}
          </Text>
          {subtitleAction}
        </View>
      )}
    </View>
  );
}
