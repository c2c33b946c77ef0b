import { useEffect, useEffectEvent, useState } from 'react';
import { findMoment } from '@/db/repositories/moments';
import type { Category } from '@/domain/category';
import { showError } from '@/stores/notices';
import { useTimelineStore } from '@/stores/timeline-store';
import { useServices } from '../use-services';

/**
 * The category that the timeline is filtered by. The filter is dropped when its
 * category is deleted, or when it would hide a moment that was just saved.
 */
export function useCategoryFilter(
  categories: Category[],
): [Category | undefined, (categoryId: string | undefined) => void] {
  const { database } = useServices();
  const [categoryId, setCategoryId] = useState<string>();
  const momentId = useTimelineStore(state => state.momentIdToReveal);

  const dropFilterIfHiding = useEffectEvent((id: string) => {
    if (!categoryId) return;
    database
      .read(connection => findMoment(connection, id))
      .then(moment => {
        if (moment?.categoryId !== categoryId) setCategoryId(undefined);
      })
      .catch(showError);
  });

  useEffect(() => {
    if (momentId) dropFilterIfHiding(momentId);
  }, [momentId]);

  return [categories.find(({ id }) => id === categoryId), setCategoryId];
}
