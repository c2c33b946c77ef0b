import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useThemeColors } from '@/hooks/use-theme';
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
  return (
    <View className="w-full max-w-[420px] grow justify-center gap-6 self-center py-6">
      <View className="self-center rounded-full bg-accent p-7">
        {icon ? (
          <Icon icon={icon} size={48} color="primary" />
        ) : (
          <Logo size={112} color={colors.primary} />
        )}
      </View>
      <View className="gap-2 px-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text className="text-center text-muted-foreground">{message}</Text>
      </View>
      {children !== undefined && <View className="gap-3">{children}</View>}
    </View>
  );
}
