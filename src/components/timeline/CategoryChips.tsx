import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Category } from '@/domain/category';
import { CategoryDot } from '../ui/CategoryDot';
import { Chip } from '../ui/Chip';

interface CategoryChipsProps {
  categories: Category[];
  selectedId: string | undefined;
  onSelect: (categoryId: string | undefined) => void;
}

export function CategoryChips({
  categories,
  selectedId,
  onSelect,
}: CategoryChipsProps): ReactNode {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View
          role="radiogroup"
          aria-label="Category"
          className="flex-row gap-2 px-5 pb-1"
        >
          <Chip
            label="All"
            isSelected={selectedId === undefined}
            onPress={() => onSelect(undefined)}
          />
          {categories.map(({ id, name, color }) => (
            <Chip
              key={id}
              label={name}
              leading={<CategoryDot color={color} />}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
