import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Category } from '@/domain/category';
import { CategoryDot } from '../ui/CategoryDot';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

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
  const navigation = useNavigation();
  return (
    <ChipRow label="Category">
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
      <Chip
        label="Edit categories"
        onPress={() => navigation.navigate('Categories')}
      />
    </ChipRow>
  );
}
