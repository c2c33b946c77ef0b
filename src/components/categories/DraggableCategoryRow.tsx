import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import type { Category } from '@/domain/category';
import { formatCount } from '@/domain/text';
import { useCategoryColor } from '@/hooks/use-theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface CategoryMove {
  title: string;
  onPress: () => void;
}

interface DraggableCategoryRowProps {
  category: Category;
  momentCount: number;
  /** Offered to screen readers in place of dragging. */
  moves: CategoryMove[];
  onPress: () => void;
}

export function DraggableCategoryRow({
  category,
  momentCount,
  moves,
  onPress,
}: DraggableCategoryRowProps): ReactNode {
  const startDrag = useReorderableDrag();
  const backgroundColor = useCategoryColor(category.color);
  const subtitle = formatCount(momentCount, 'moment');
  return (
    <Card className="mx-5 my-1 flex-row">
      <Pressable
        role="button"
        aria-label={`${category.name}, ${subtitle}`}
        accessibilityActions={moves.map(({ title }) => ({
          name: title,
          label: title,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moves.find(({ title }) => title === nativeEvent.actionName)?.onPress()
        }
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3.5 py-2.5 pl-4 active:opacity-60"
      >
        <View className="h-6 w-6 rounded-full" style={{ backgroundColor }} />
        <View className="flex-1">
          <Text className="font-sans-medium">{category.name}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
      </Pressable>
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`drag-handle-${category.name}`}
        onPressIn={startDrag}
        className="w-14 items-center justify-center active:opacity-60"
      >
        <Icon icon={GripVertical} color="mutedForeground" />
      </Pressable>
    </Card>
  );
}
