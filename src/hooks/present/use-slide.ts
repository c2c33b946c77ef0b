import { MOMENT_DETAILS_TABLES } from '@/db/repositories/moments';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import type { Slide } from '@/domain/present/slideshow';
import { readSlide } from '@/lib/present/read-slide';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';

/** Returns undefined while loading, and null when there is no such moment. */
export function useSlide(
  selection: MomentSelection,
  momentIndex: number,
): Slide | null | undefined {
  const { fileSystem } = useServices();
  return useDatabaseQuery({
    key: ['slide', selection, momentIndex],
    tables: MOMENT_DETAILS_TABLES,
    read: connection =>
      readSlide({ connection, fileSystem }, selection, momentIndex),
  }).data;
}
