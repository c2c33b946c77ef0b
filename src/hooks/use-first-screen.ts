import { useQuery, type QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { Database } from '@/db/database';
import { IS_APP_LOCK_ENABLED } from '@/lib/app-lock/app-lock-setting';
import { RECOVERY_STEP } from '@/lib/recovery/recovery-step';
import { createCategoriesQuery } from './categories/use-categories';
import { ACTIVE_STORY_QUERY } from './stories/use-active-story';
import { createDecadesQuery, createPageQuery } from './timeline/use-timeline';
import { toQueryOptions, type DatabaseQuery } from './use-database-query';
import { useServices } from './use-services';
import { createSettingQuery } from './use-setting';

export const IsAfterFirstFrameContext = createContext(true);

export function useIsAfterFirstFrame(): boolean {
  return useContext(IsAfterFirstFrameContext);
}

export function useIsFirstScreenLoading(): boolean {
  const { database } = useServices();
  return useQuery({
    queryKey: ['firstScreen'],
    // A failed query keeps its error, which the screen that needs it shows.
    queryFn: ({ client }) =>
      prefetchFirstScreen(database, client).catch(() => null),
  }).isPending;
}

async function prefetchFirstScreen(
  database: Database,
  queryClient: QueryClient,
): Promise<null> {
  const fetchQuery = <Data>(query: DatabaseQuery<Data>): Promise<Data> =>
    queryClient.query(toQueryOptions(database, query));

  await fetchQuery(createSettingQuery(IS_APP_LOCK_ENABLED));
  await fetchQuery(createSettingQuery(RECOVERY_STEP));
  const story = await fetchQuery(ACTIVE_STORY_QUERY);
  if (!story) return null;
  const filter = { storyId: story.id };
  await fetchQuery(createCategoriesQuery(story.id));
  await fetchQuery(createDecadesQuery(filter));
  await fetchQuery(createPageQuery(filter, 0));
  return null;
}
