import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { TAB_BAR_HEIGHT, useTabBarBottom } from '@/hooks/use-bottom-clearance';
import { FLOATING_SHADOW } from '@/theme/effects';
import { Icon } from './Icon';

interface TabActionButtonProps {
  icon: LucideIcon;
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
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute right-4 items-center justify-center rounded-full bg-primary active:opacity-80"
      style={[
        FLOATING_SHADOW,
        { bottom, width: TAB_BAR_HEIGHT, height: TAB_BAR_HEIGHT },
      ]}
    >
      <Icon icon={icon} size={26} color="primaryForeground" />
    </Pressable>
  );
}
