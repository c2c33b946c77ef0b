import type { ReactNode } from 'react';
import { useSafekeepingReminder } from '@/hooks/sync/use-safekeeping-reminder';
import { OnThisDayCard } from '../prompts/OnThisDayCard';
import { PromptCard } from '../prompts/PromptCard';
import { SafekeepingReminder } from '../sync/SafekeepingReminder';

/** The top of the timeline. It asks one thing at a time, and the reminder comes first. */
export function TimelineSuggestions(): ReactNode {
  const { isDue } = useSafekeepingReminder();
  return (
    <>
      <OnThisDayCard />
      {isDue ? <SafekeepingReminder /> : <PromptCard />}
    </>
  );
}
