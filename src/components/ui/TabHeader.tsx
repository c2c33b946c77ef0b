import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** IconButtons, shown beside the title. */
  children?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({
  title,
  subtitle,
  children,
}: TabHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-5 pb-2 pt-3">
      <View className="flex-1">
        <Text
          role="heading"
          variant="screenTitle"
          numberOfLines={2}
          className="pb-0.5"
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      <View className="-mr-1 flex-row gap-2">{children}</View>
    </View>
  );
}
