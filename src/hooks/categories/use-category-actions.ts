import { useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import { countMomentsByCategory } from '@/db/repositories/categories';
import { moments } from '@/db/schema/records';
import type { Category } from '@/domain/category';
import { isFlagSet } from '@/domain/enable-wins-flag';
import {
  deleteCategory,
  reorderCategories,
} from '@/lib/categories/manage-categories';
import { confirmAction } from '@/stores/confirmation-store';
import { showError, showNotice } from '@/stores/notices';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export function useCategoryMomentCounts():
  Map<string | null, number> | undefined {
  const { id: storyId } = useActiveStory();
  return useDatabaseQuery({
    key: ['categoryMomentCounts', storyId],
    tables: [moments],
    read: connection => countMomentsByCategory(connection, storyId),
  }).data;
}

/** Shows a move at once: the list expects its new order as soon as a row is dropped. */
export function useCategoryOrder(storedCategories: Category[]): {
  categories: Category[];
  moveCategory: (fromIndex: number, toIndex: number) => void;
} {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  const [move, setMove] = useState<{ base: Category[]; result: Category[] }>();
  const { mutate: saveOrder } = useMutation({
    mutationFn: (orderedIds: string[]) =>
      reorderCategories(services, storyId, orderedIds),
    onError: error => {
      setMove(undefined);
      showError(error);
    },
  });
  const categories =
    move?.base === storedCategories ? move.result : storedCategories;
  return {
    categories,
    moveCategory: (fromIndex, toIndex) => {
      const result = reorderItems(categories, fromIndex, toIndex);
      setMove({ base: storedCategories, result });
      saveOrder(result.map(({ id }) => id));
    },
  };
}

/** Asks first. */
export function useDeleteCategory(): (category: Category) => void {
  const services = useServices();
  return useMutation({
    mutationFn: async (category: Category) => {
      const isConfirmed = await confirmAction({
        title: `Delete “${category.name}”?`,
        message: isFlagSet(category.unsearchableFlag)
          ? 'Its moments stay in the story, uncategorised. To keep them out of your phone’s search, all uncategorised moments will be left out of it.'
          : 'Its moments stay in the story, uncategorised.',
        confirmLabel: 'Delete category',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const { wasUnsearchable } = await deleteCategory(services, category);
      if (wasUnsearchable) {
        showNotice(
          'Uncategorised moments are now left out of your phone’s search.',
        );
      }
    },
  }).mutate;
}
