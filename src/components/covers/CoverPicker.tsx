import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { COVER_STYLES, type CoverStyle } from '@/domain/cover-style';
import type { BookCoverText } from '@/domain/storybook';
import { COVER_THEMES } from '@/theme/cover-styles';
import { mergeClassNames } from '../ui/class-names';
import { Text } from '../ui/Text';
import { CoverCard } from './CoverCard';
import { CoverThumbnail } from './CoverThumbnail';

/** The window height that one unit of the preview's scale costs. */
const HEIGHT_PER_SCALE = 770;
const COVER_WIDTH = 345;
const MIN_SCALE = 0.34;

interface CoverPickerProps {
  value: CoverStyle;
  onChange: (coverStyle: CoverStyle) => void;
  /** Shows a live preview with these words above the choices. */
  previewText?: BookCoverText;
  /** The window height that the rest of the screen needs, which the preview shrinks for. */
  reservedHeight?: number;
}

export function CoverPicker({
  value,
  onChange,
  previewText,
  reservedHeight = 420,
}: CoverPickerProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const fittingScale = Math.min(
    (height - reservedHeight) / HEIGHT_PER_SCALE,
    (width - 40) / COVER_WIDTH,
  );
  const scale = clamp(fittingScale, MIN_SCALE, 1);
  return (
    <View className="items-center gap-2">
      {previewText && (
        <View
          className="mb-1 aspect-[4/5] overflow-hidden rounded-xl"
          style={{ width: COVER_WIDTH * scale }}
        >
          <CoverCard coverStyle={value} scale={scale} {...previewText} />
        </View>
      )}
      <View
        role="radiogroup"
        aria-label="Cover style"
        className="flex-row gap-1.5"
      >
        {COVER_STYLES.map(coverStyle => (
          <Pressable
            key={coverStyle}
            role="radio"
            aria-label={COVER_THEMES[coverStyle].label}
            aria-checked={coverStyle === value}
            onPress={() => onChange(coverStyle)}
            className={mergeClassNames(
              'rounded-xl border-2 p-0.5 active:opacity-70',
              coverStyle === value ? 'border-primary' : 'border-transparent',
            )}
          >
            <CoverThumbnail coverStyle={coverStyle} />
          </Pressable>
        ))}
      </View>
      <Text className="font-sans-semibold text-[14px] leading-[20px]">
        {COVER_THEMES[value].label}
      </Text>
    </View>
  );
}
