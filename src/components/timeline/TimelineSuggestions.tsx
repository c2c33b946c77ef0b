import type { ReactNode } from 'react';
import { useLatestDraft } from '@/hooks/moments/use-drafts';
import { useSuggestedPrompt } from '@/hooks/prompts/use-prompts';
import { useSafekeepingReminder } from '@/hooks/sync/use-safekeeping-reminder';
import { OnThisDayCard } from '../prompts/OnThisDayCard';
import { PromptCard } from '../prompts/PromptCard';
import { SafekeepingReminder } from '../sync/SafekeepingReminder';
import { DraftCallout } from './DraftCallout';

/** The top of the timeline. It asks one thing at a time: a draft first and then the reminder. */
export function TimelineSuggestions(): ReactNode {
  const { isDue } = useSafekeepingReminder();
  const draft = useLatestDraft();
  // It stays loaded behind a draft. Arriving late, it would shift the moment that was just saved.
  const prompt = useSuggestedPrompt();
  if (draft) return <DraftCallout />;
  return (
    <>
      <OnThisDayCard />
      {isDue ? (
        <SafekeepingReminder />
      ) : (
        prompt && <PromptCard prompt={prompt} />
      )}
    </>
  );
}
