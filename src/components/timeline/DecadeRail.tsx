import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { formatDecade } from '@/domain/dates';
import { selectRailStops } from '@/domain/timeline';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { mergeClassNames } from '../ui/class-names';
import { Text } from '../ui/Text';

const MAX_FONT_SCALE = 1.5;
const STOP_HEIGHT = 44;
/** Holds four digits at a fontScale of 1. */
const LABEL_WIDTH = 32;
const HORIZONTAL_PADDING = 6;

export function useRailWidth(): number {
  const { fontScale } = useWindowDimensions();
  const labelWidth = LABEL_WIDTH * clamp(fontScale, 1, MAX_FONT_SCALE);
  return labelWidth + 2 * HORIZONTAL_PADDING;
}

interface DecadeRailProps {
  decades: number[];
  currentDecade: number;
  /** The height of the list's header, whose controls the rail must not cover. */
  top: number;
  onSelect: (decade: number) => void;
}

/** Leaves decades out where each cannot have a full touch target. */
export function DecadeRail({
  decades,
  currentDecade,
  top,
  onSelect,
}: DecadeRailProps): ReactNode {
  const bottom = useBottomClearance();
  const width = useRailWidth();
  const [maxStopCount, setMaxStopCount] = useState(decades.length);
  const stops = selectRailStops(decades, maxStopCount);
  const currentStop = stops.filter(decade => decade <= currentDecade).at(-1);
  const spansCentury = Math.max(...decades) - Math.min(...decades) >= 100;

  return (
    <View
      pointerEvents="box-none"
      className="absolute right-0 justify-center"
      style={{ top, bottom, width }}
      onLayout={({ nativeEvent: { layout } }) =>
        setMaxStopCount(Math.floor(layout.height / STOP_HEIGHT))
      }
    >
      {stops.map(decade => (
        <Pressable
          key={decade}
          role="button"
          aria-label={`Go to the ${formatDecade(decade)}`}
          onPress={() => onSelect(decade)}
          className="justify-center px-0.5 active:opacity-50"
          style={{ height: STOP_HEIGHT }}
        >
          <View
            className={mergeClassNames(
              'rounded-full py-1',
              decade === currentStop && 'bg-accent',
            )}
          >
            <Text
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className={mergeClassNames(
                'text-center font-sans-semibold text-[14px] leading-[18px]',
                spansCentury && 'text-[13px] leading-[18px]',
                decade === currentStop
                  ? 'text-accent-foreground'
                  : 'text-muted-foreground',
              )}
            >
              {spansCentury ? decade : `’${String(decade).slice(-2)}`}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
