import type { ReactNode } from 'react';
import { useLatestDraft } from '@/hooks/moments/use-drafts';
import { useScanSession } from '@/hooks/prints/use-scan-session';
import { useSuggestedPrompt } from '@/hooks/prompts/use-prompts';
import { useWaitingRecording } from '@/hooks/recording/use-waiting-recording';
import { useBackupReminder } from '@/hooks/sync/use-backup-reminder';
import { ScanSessionCallout } from '../prints/ScanSessionCallout';
import { OnThisDayCard } from '../prompts/OnThisDayCard';
import { PromptCard } from '../prompts/PromptCard';
import { RecordingCallout } from '../recording/RecordingCallout';
import { BackupReminder } from '../sync/BackupReminder';
import { DraftCallout } from './DraftCallout';

/** At most two cards: today's anniversaries, and one request. */
export function TimelineSuggestions({
  hasMoments,
}: {
  hasMoments: boolean;
}): ReactNode {
  return (
    <>
      <OnThisDayCard />
      <MostUrgentRequest hasMoments={hasMoments} />
    </>
  );
}

function MostUrgentRequest({ hasMoments }: { hasMoments: boolean }): ReactNode {
  const { isDue } = useBackupReminder();
  const draft = useLatestDraft();
  const waitingRecording = useWaitingRecording();
  const scanSession = useScanSession();
  // It stays loaded behind a draft. Arriving late, it would shift the moment that was just saved.
  const prompt = useSuggestedPrompt();
  // An unfinished answer has a draft too, and its recording is offered first.
  if (waitingRecording) return <RecordingCallout />;
  if (draft) return <DraftCallout draft={draft} />;
  if (scanSession?.pictures.length) return <ScanSessionCallout />;
  // An empty timeline offers questions of its own.
  if (!hasMoments) return null;
  if (isDue) return <BackupReminder />;
  return prompt && <PromptCard prompt={prompt} />;
}
