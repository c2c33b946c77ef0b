import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useBottomInset } from '@/hooks/use-bottom-clearance';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { Text } from '../ui/Text';

const HEIGHT = 290;
const SHORT_WINDOW_HEIGHT = 230;
const MAX_FONT_SCALE = 1.3;
const MAX_HINT_FONT_SCALE = 1.6;

interface OutlinePanelProps {
  title: string;
  hint: string;
  controls: ReactNode;
  /** The buttons, which do not scroll. */
  children: ReactNode;
}

/** Its height is fixed, so the picture above it never moves under a finger. */
export function OutlinePanel({
  title,
  hint,
  controls,
  children,
}: OutlinePanelProps): ReactNode {
  const paddingBottom = Math.max(useBottomInset(), 16);
  const isShort = useIsShortWindow();
  const window = useWindowDimensions();
  const scaledHeight =
    (isShort ? SHORT_WINDOW_HEIGHT : HEIGHT) *
    Math.min(window.fontScale, MAX_FONT_SCALE);
  const height = Math.min(scaledHeight, window.height / 2) + paddingBottom;
  return (
    <View className="gap-2 px-5" style={{ height, paddingBottom }}>
      <ScrollView contentContainerClassName="grow justify-center gap-1">
        <Text
          role="heading"
          variant={isShort ? 'cardTitle' : 'heading'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="text-center"
        >
          {title}
        </Text>
        <Text
          aria-live="polite"
          variant={isShort ? 'secondary' : 'body'}
          maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
          className="text-center text-muted-foreground"
        >
          {hint}
        </Text>
        {controls}
      </ScrollView>
      {children}
    </View>
  );
}
