import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import ReorderableList from 'react-native-reorderable-list';
import type { Category } from '@/domain/category';
import {
  useCategoryMomentCounts,
  useCategoryOrder,
  useDeleteCategory,
} from '@/hooks/categories/use-category-actions';
import { useSheetSelection } from '@/hooks/use-sheet-selection';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { Text } from '../ui/Text';
import { EditCategorySheet } from './CategorySheets';
import { DraggableCategoryRow } from './DraggableCategoryRow';

export function CategoryList({
  storedCategories,
}: {
  storedCategories: Category[];
}): ReactNode {
  const { categories, moveCategory } = useCategoryOrder(storedCategories);
  const momentCounts = useCategoryMomentCounts();
  const deleteCategory = useDeleteCategory();
  const menu = useSheetSelection<Category>();
  const editor = useSheetSelection<Category>();

  function getMoves(category: Category): MenuItem[] {
    const index = categories.findIndex(({ id }) => id === category.id);
    return [
      { title: 'Move up', icon: ArrowUp, toIndex: index - 1 },
      { title: 'Move down', icon: ArrowDown, toIndex: index + 1 },
    ]
      .filter(({ toIndex }) => index !== -1 && toIndex in categories)
      .map(move => ({
        ...move,
        onPress: () => moveCategory(index, move.toIndex),
      }));
  }

  function getMenuItems(category: Category): MenuItem[] {
    return [
      {
        title: 'Rename or change colour',
        icon: Pencil,
        onPress: () => editor.open(category),
      },
      ...getMoves(category),
      {
        title: 'Delete',
        icon: Trash,
        isDestructive: true,
        onPress: () => deleteCategory(category),
      },
    ];
  }

  return (
    <>
      <ReorderableList
        data={categories}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DraggableCategoryRow
            category={item}
            momentCount={momentCounts?.get(item.id) ?? 0}
            moves={getMoves(item)}
            onPress={() => menu.open(item)}
          />
        )}
        ListFooterComponent={
          <Text variant="secondary" className="px-9 py-3">
            Categories are the chapters of a life. Tap one to change it, or drag
            its handle to move it.
          </Text>
        }
        onReorder={({ from, to }) => moveCategory(from, to)}
      />
      {menu.item && (
        <MenuSheet
          title={menu.item.name}
          items={getMenuItems(menu.item)}
          {...menu.sheetProps}
        />
      )}
      {editor.item && (
        <EditCategorySheet category={editor.item} {...editor.sheetProps} />
      )}
    </>
  );
}
