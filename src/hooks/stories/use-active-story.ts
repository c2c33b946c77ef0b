import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { StoredStory } from '@/db/repositories/stories';
import { settings } from '@/db/schema/device';
import { stories } from '@/db/schema/records';
import type { Story } from '@/domain/story';
import { findOpenStory } from '@/lib/stories/open-story';
import { useDatabaseQuery, type DatabaseQuery } from '../use-database-query';

export const ActiveStoryContext = createContext<Story | null>(null);

export const ACTIVE_STORY_QUERY: DatabaseQuery<StoredStory | null> = {
  key: ['activeStory'],
  tables: [stories, settings],
  read: findOpenStory,
};

/** The data is null while the device holds no story. */
export function useActiveStoryQuery(): UseQueryResult<StoredStory | null> {
  return useDatabaseQuery(ACTIVE_STORY_QUERY);
}

/** For the screens that the navigator shows only while a story is open. */
export function useActiveStory(): Story {
  const story = useContext(ActiveStoryContext);
  if (!story) throw new Error('useActiveStory needs an open story');
  return story;
}
