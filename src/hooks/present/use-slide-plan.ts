import { MOMENT_DETAILS_TABLES } from '@/db/repositories/moments';
import { narrations } from '@/db/schema/records';
import type { LiveSlideshow } from '@/domain/present/live-slideshow';
import {
  planClosingCard,
  planMomentSlide,
  planOpeningCard,
  type SlidePlan,
} from '@/domain/present/plan/slide-plan';
import { readSlideContent } from '@/lib/present/read-slide-content';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';

/** Plans the slide without the photos and recordings of `failedIds`. Undefined while loading. */
export function useSlidePlan(
  slideshow: LiveSlideshow,
  slideIndex: number,
  failedIds: string[] = [],
): SlidePlan | undefined {
  const { selection, momentCount, preferences } = slideshow;
  const { fileSystem } = useServices();
  const momentIndex = slideIndex - 1;
  const { data: content } = useDatabaseQuery({
    key: ['slideContent', selection, momentIndex],
    tables: [...MOMENT_DETAILS_TABLES, narrations],
    isEnabled: momentIndex >= 0 && momentIndex < momentCount,
    read: connection =>
      readSlideContent({ connection, fileSystem }, selection, momentIndex),
  });
  if (momentIndex < 0)
    return planOpeningCard(slideshow.openingText, preferences);
  if (momentIndex >= momentCount) return planClosingCard(slideshow.closingText);
  if (!content) return undefined;

  const isUsable = ({ id }: { id: string }): boolean => !failedIds.includes(id);
  const photos = content.photos.filter(isUsable);
  const recordings = content.recordings.filter(isUsable);
  return planMomentSlide(
    { ...content, photos, recordings },
    momentIndex,
    preferences,
  );
}
