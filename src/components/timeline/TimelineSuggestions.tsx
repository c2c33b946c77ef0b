import type { ReactNode } from 'react';
import { useLatestDraft } from '@/hooks/moments/use-drafts';
import { useSafekeepingReminder } from '@/hooks/sync/use-safekeeping-reminder';
import { OnThisDayCard } from '../prompts/OnThisDayCard';
import { PromptCard } from '../prompts/PromptCard';
import { SafekeepingReminder } from '../sync/SafekeepingReminder';
import { DraftCallout } from './DraftCallout';

/** The top of the timeline. It asks one thing at a time: a draft first and then the reminder. */
export function TimelineSuggestions(): ReactNode {
  const { isDue } = useSafekeepingReminder();
  const draft = useLatestDraft();
  if (draft) return <DraftCallout />;
  return (
    <>
      <OnThisDayCard />
      {isDue ? <SafekeepingReminder /> : <PromptCard />}
    </>
  );
}
