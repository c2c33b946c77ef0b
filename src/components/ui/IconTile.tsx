import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClassNames } from './class-names';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  isDestructive?: boolean;
}

export function IconTile({
  icon,
  isDestructive = false,
}: IconTileProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        'h-[30px] w-[30px] items-center justify-center rounded-[9px]',
        isDestructive ? 'bg-destructive/10' : 'bg-accent',
      )}
    >
      <Icon
        icon={icon}
        size={17}
        color={isDestructive ? 'destructive' : 'accentForeground'}
      />
    </View>
  );
}
