import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClassNames } from './class-names';
import { Icon } from './Icon';
import { Text } from './Text';

interface CalloutProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  /** For a loss, which the usual green would make look harmless. */
  isWarning?: boolean;
  /** Compact text buttons, shown below the message. */
  children?: ReactNode;
}

/** A note that stays on the screen, unlike a notice. */
export function Callout({
  icon,
  title,
  message,
  isWarning = false,
  children,
}: CalloutProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        'flex-row gap-3 rounded-card p-4',
        isWarning ? 'border border-destructive bg-card' : 'bg-accent',
      )}
    >
      <Icon
        icon={icon}
        color={isWarning ? 'destructive' : 'accentForeground'}
      />
      <View className="flex-1 gap-0.5">
        {title !== undefined && (
          <Text className="font-sans-semibold text-[15px] leading-[21px]">
            {title}
          </Text>
        )}
        <Text variant="secondary" className="text-foreground">
          {message}
        </Text>
        {children !== undefined && (
          <View className="-mx-4 -mb-3 flex-row flex-wrap">{children}</View>
        )}
      </View>
    </View>
  );
}
