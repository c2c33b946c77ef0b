import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatDecade } from '@/domain/dates';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { mergeClassNames } from '../ui/class-names';
import { Text } from '../ui/Text';

/** More stops than this would be too small to tap on a small phone. */
const MAX_STOP_COUNT = 12;

interface DecadeRailProps {
  decades: number[];
  currentDecade: number;
  onSelect: (decade: number) => void;
}

export function DecadeRail({
  decades,
  currentDecade,
  onSelect,
}: DecadeRailProps): ReactNode {
  const bottom = useBottomClearance();
  const step = Math.ceil(decades.length / MAX_STOP_COUNT);
  const stops = decades.filter((_, index) => index % step === 0);
  const currentStop = stops.filter(decade => decade <= currentDecade).at(-1);
  const spansCentury = Math.max(...decades) - Math.min(...decades) >= 100;

  return (
    <View
      pointerEvents="box-none"
      className="absolute right-0 top-0 w-11 justify-center"
      style={{ bottom }}
    >
      {stops.map(decade => (
        <Pressable
          key={decade}
          role="button"
          aria-label={`Go to the ${formatDecade(decade)}`}
          onPress={() => onSelect(decade)}
          className="h-11 shrink items-end justify-center pr-[3px] active:opacity-50"
        >
          <View
            className={mergeClassNames(
              'w-[30px] rounded-full py-1',
              decade === currentStop && 'bg-accent',
            )}
          >
            <Text
              maxFontSizeMultiplier={1}
              className={mergeClassNames(
                'text-center font-sans-semibold text-[11px] leading-[14px]',
                spansCentury && 'text-[10px] leading-[14px]',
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
