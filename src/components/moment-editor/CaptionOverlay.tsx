import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

/** The start of a caption, readable on top of any photo. The viewer shows all of it. */
export function CaptionOverlay({ caption }: { caption: string }): ReactNode {
  if (caption === '') return null;
  return (
    <View
      pointerEvents="none"
      className="max-w-full self-start rounded-field bg-overlay/60 px-3 py-1.5"
    >
      <Text
        variant="story"
        maxFontSizeMultiplier={1.3}
        numberOfLines={2}
        className="text-[15px] leading-[21px] text-overlay-foreground"
      >
        {caption}
      </Text>
    </View>
  );
}
