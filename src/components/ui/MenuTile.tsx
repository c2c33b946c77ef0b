import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { IconTile } from './IconTile';
import type { MenuItem } from './MenuSheet';
import { Text } from './Text';

export function MenuTile({
  title,
  description,
  icon,
  onPress,
}: MenuItem & { description: string }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
      className="min-w-[130px] grow basis-0 gap-0.5 rounded-card border border-border bg-card p-4 active:opacity-60"
    >
      <IconTile icon={icon} />
      <Text className="pt-2 font-sans-semibold">{title}</Text>
      <Text variant="secondary">{description}</Text>
    </Pressable>
  );
}
