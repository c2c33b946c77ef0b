import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useThemeColors } from '@/hooks/use-theme';
import { mergeClassNames } from './class-names';
import { Icon } from './Icon';
import { Logo } from './Logo';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Without it, the picture is the tree-ring mark. */
  icon?: LucideIcon;
  /** The actions that lead on from here. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  children,
}: EmptyStateProps): ReactNode {
  const colors = useThemeColors();
  const isCompact = useIsShortWindow();
  return (
    <View
      className={mergeClassNames(
        'w-full max-w-[420px] grow justify-center self-center',
        isCompact ? 'gap-3' : 'gap-6 py-6',
      )}
    >
      <View
        className={mergeClassNames(
          'self-center rounded-full bg-accent',
          isCompact ? 'p-3' : 'p-7',
        )}
      >
        {icon ? (
          <Icon icon={icon} size={isCompact ? 32 : 48} color="primary" />
        ) : (
          <Logo size={isCompact ? 44 : 112} color={colors.primary} />
        )}
      </View>
      <View className="gap-2 px-2">
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={1.6}
          className={mergeClassNames(
            'text-center',
            isCompact && 'text-[22px] leading-[28px]',
          )}
        >
          {title}
        </Text>
        <Text className="text-center text-muted-foreground">{message}</Text>
      </View>
      {children !== undefined && <View className="gap-3">{children}</View>}
    </View>
  );
}
