import { MOMENT_DETAILS_TABLES } from '@/db/repositories/moments';
import { settings } from '@/db/schema/device';
import { moments, people } from '@/db/schema/records';
import type { MomentDetails } from '@/domain/moment';
import type { Prompt } from '@/domain/prompts/prompts';
import { listAnniversaries } from '@/lib/prompts/anniversaries';
import { dismissPrompt, readSuggestedPrompt } from '@/lib/prompts/prompts';
import { useActiveStory } from '../stories/use-active-story';
import { useDecades } from '../timeline/use-timeline';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useToday } from '../use-today';

export function useSuggestedPrompt(): Prompt | null {
  const story = useActiveStory();
  const today = useToday();
  const decades = useDecades({ storyId: story.id }) ?? [];
  const { data: prompt } = useDatabaseQuery({
    key: ['suggestedPrompt', story, decades, today],
    tables: [moments, people, settings],
    keepsPreviousData: true,
    read: connection => readSuggestedPrompt(connection, story, decades, today),
  });
  return prompt ?? null;
}

export function useDismissPrompt(): (promptId: string) => void {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  return useMutation({
    mutationFn: (promptId: string) =>
      dismissPrompt(services, storyId, promptId),
  }).mutate;
}

export function useAnniversaries(): MomentDetails[] {
  const { id: storyId } = useActiveStory();
  const today = useToday();
  const { data: anniversaries = [] } = useDatabaseQuery({
    key: ['anniversaries', storyId, today],
    tables: MOMENT_DETAILS_TABLES,
    read: connection => listAnniversaries(connection, storyId, today),
  });
  return anniversaries;
}
