import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import {
  categories,
  moments,
  narrations,
  people,
  photoImages,
  photos,
  relations,
  stories,
} from '@/db/schema/records';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import {
  readPhotoChoices,
  type PhotoChoices,
} from '@/lib/storybook/photo-choices';
import type { BookRequest } from '@/lib/storybook/read-book-content';
import {
  readStorybookSummary,
  type StorybookSummary,
} from '@/lib/storybook/storybook-summary';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';

const CONTENT_TABLES = [moments, categories, people, relations, photos];

export function useStorybookSummary(
  selection: MomentSelection,
): StorybookSummary | undefined {
  return useDatabaseQuery({
    key: ['storybookSummary', selection],
    tables: [...CONTENT_TABLES, stories],
    read: connection => readStorybookSummary(connection, selection),
    keepsPreviousData: true,
  }).data;
}

/** It reads every selected moment, so it does not follow the subtitle or the dedication. */
export function usePhotoChoices(
  request: BookRequest,
): PhotoChoices | undefined {
  const services = useServices();
  const { story, selection, options } = request;
  return useQuery({
    queryKey: [
      'storybookPhotoChoices',
      selection,
      story.coverPhotoId,
      options.openerPhotoIds,
    ],
    queryFn: ({ signal }) =>
      readPhotoChoices(services, request, { signal, onProgress: noop }),
    meta: {
      tableNames: [...CONTENT_TABLES, photoImages, narrations].map(
        getTableName,
      ),
    },
    placeholderData: keepPreviousData,
  }).data;
}
