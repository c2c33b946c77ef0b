import { MOMENT_DETAILS_TABLES } from '@/db/repositories/moments';
import { categories, moments } from '@/db/schema/records';
import type { MomentSelection } from '@/domain/present/scope';
import type { SelectionSummary, Slide } from '@/domain/present/slideshow';
import { readSlide } from '@/lib/present/read-slide';
import { summarizeShareableMoments } from '@/lib/shareable-story';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';

export function useSelectionSummary(
  selection: MomentSelection,
): SelectionSummary | undefined {
  return useDatabaseQuery({
    key: ['selectionSummary', selection],
    tables: [moments, categories],
    read: connection => summarizeShareableMoments(connection, selection),
    keepsPreviousData: true,
  }).data;
}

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
