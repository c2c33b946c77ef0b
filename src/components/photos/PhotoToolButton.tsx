import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useThemeColors } from '@/hooks/use-theme';
import { mergeClassNames } from '../ui/class-names';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface PhotoToolButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Leave it out for an action that is not a switch. */
  isOn?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

/** One of a row of round, labelled buttons below a photo. */
export function PhotoToolButton({
  icon,
  label,
  onPress,
  isOn,
  isBusy = false,
}: PhotoToolButtonProps): ReactNode {
  const colorToken = isOn ? 'primaryForeground' : 'foreground';
  const color = useThemeColors()[colorToken];
  const isCompact = useIsShortWindow();
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 active:opacity-60"
    >
      <View
        className={mergeClassNames(
          'items-center justify-center rounded-full',
          isCompact ? 'h-11 w-11' : 'h-14 w-14',
          isOn ? 'bg-primary' : 'bg-secondary',
        )}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          <Icon icon={icon} size={22} color={colorToken} />
        )}
      </View>
      <Text
        maxFontSizeMultiplier={1.1}
        className={mergeClassNames(
          'text-center font-sans-medium text-[13px] leading-[18px]',
          isOn && 'text-primary',
        )}
      >
        {label}
      </Text>
    </Pressable>
  );
}
