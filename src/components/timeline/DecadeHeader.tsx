import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatDecade } from '@/domain/dates';
import { AfterFirstFrame } from '../app/AfterFirstFrame';
import { DecadeAges } from '../family/DecadeAges';
import { Text } from '../ui/Text';

const MAX_FONT_SCALE = 1.4;
const LINE_HEIGHT = 32;
const VERTICAL_PADDING = 8;

export function useDecadeHeaderHeight(): number {
  const { fontScale } = useWindowDimensions();
  return (
    LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) + 2 * VERTICAL_PADDING
  );
}

interface DecadeHeaderProps {
  decade: number;
  /** Whose ages to show instead of the storyteller's. */
  personId?: string;
  /** The pinned copy repeats a row of the list, so screen readers skip it. */
  isPinned: boolean;
}

export function DecadeHeader({
  decade,
  personId,
  isPinned,
}: DecadeHeaderProps): ReactNode {
  return (
    <View
      aria-hidden={isPinned}
      className="flex-row items-baseline justify-between gap-3 bg-background py-2"
    >
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-primary"
      >
        {formatDecade(decade)}
      </Text>
      <AfterFirstFrame>
        <DecadeAges decade={decade} personId={personId} />
      </AfterFirstFrame>
    </View>
  );
}
