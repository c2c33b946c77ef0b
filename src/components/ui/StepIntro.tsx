import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { Icon } from './Icon';
import { Text } from './Text';

interface StepIntroProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Opens one step of a task. A short window has no space for the icon. */
export function StepIntro({ icon, title, message }: StepIntroProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <View className="items-center gap-2">
      {!isShortWindow && (
        <View className="mb-1 rounded-full bg-accent p-4">
          <Icon icon={icon} size={28} color="primary" />
        </View>
      )}
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={1.4}
        className="text-center"
      >
        {title}
      </Text>
      <Text className="text-center text-muted-foreground">{message}</Text>
    </View>
  );
}
