import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A pill that stays readable on top of any photo. */
export function OverlayLabel({
  icon,
  text,
}: {
  icon?: LucideIcon;
  text?: string;
}): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 rounded-full bg-overlay/60 px-2.5 py-1.5">
      {icon && <Icon icon={icon} size={15} color="overlayForeground" />}
      {text !== undefined && (
        <Text
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          className="shrink font-sans-medium text-[13px] leading-[18px] text-overlay-foreground"
        >
          {text}
        </Text>
      )}
    </View>
  );
}
