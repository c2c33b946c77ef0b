import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';
import { useTabBarBottom } from '@/hooks/use-bottom-clearance';
import { FLOATING_SHADOW } from '@/theme/effects';
import { getTabBarMetrics, TAB_BAR_HEIGHT } from '@/theme/tab-bar-metrics';
import { Icon } from './Icon';
import { Text } from './Text';

/** The width of "Add" and its side padding at a fontScale of 1. */
const LABEL_WIDTH = 42;

interface TabActionButtonProps {
  icon: LucideIcon;
  /** For screen readers. It starts with "Add", which the button shows. */
  label: string;
  onPress: () => void;
}

/** The round button beside the tab bar. Render it last inside a tab's Screen. */
export function TabActionButton({
  icon,
  label,
  onPress,
}: TabActionButtonProps): ReactNode {
  const bottom = useTabBarBottom();
  const { margin, actionWidth, maxLabelScale } = getTabBarMetrics(
    useWindowDimensions(),
  );
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute items-center justify-center rounded-full bg-primary active:opacity-80"
      style={[
        FLOATING_SHADOW,
        { bottom, right: margin, width: actionWidth, height: TAB_BAR_HEIGHT },
      ]}
    >
      <Icon icon={icon} size={24} color="primaryForeground" />
      <Text
        maxFontSizeMultiplier={Math.min(
          maxLabelScale,
          actionWidth / LABEL_WIDTH,
        )}
        className="font-sans-semibold text-[12px] leading-[15px] text-primary-foreground"
      >
        Add
      </Text>
    </Pressable>
  );
}
