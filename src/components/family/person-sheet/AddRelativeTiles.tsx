import { upperFirst } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Heart from 'lucide-react-native/icons/heart';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { PLACEMENT_KINDS, type PlacementKind } from '@/domain/family/placement';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const ICONS: Record<PlacementKind, LucideIcon> = {
  parent: ArrowUp,
  partner: Heart,
  sibling: UsersRound,
  child: ArrowDown,
};

export function AddRelativeTiles({
  title = 'Add a relative',
  onAdd,
}: {
  title?: string;
  onAdd: (kind: PlacementKind) => void;
}): ReactNode {
  return (
    <View className="gap-2.5">
      <Text role="heading" variant="label">
        {title}
      </Text>
      <View className="flex-row gap-2">
        {PLACEMENT_KINDS.map(kind => (
          <Pressable
            key={kind}
            role="button"
            aria-label={`Add a ${kind}`}
            onPress={() => onAdd(kind)}
            className="flex-1 items-center gap-1 rounded-field border border-border bg-card py-3 active:bg-secondary"
          >
            <Icon icon={ICONS[kind]} color="primary" />
            <Text
              maxFontSizeMultiplier={1.2}
              className="font-sans-medium text-[14px] leading-[20px]"
            >
              {upperFirst(kind)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
