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

/** The top of the timeline. It asks one thing at a time: a recording first, then a draft, then old prints, then the reminder. */
export function TimelineSuggestions(): ReactNode {
  const { isDue } = useBackupReminder();
  const draft = useLatestDraft();
  const waitingRecording = useWaitingRecording();
  const scanSession = useScanSession();
  // It stays loaded behind a draft. Arriving late, it would shift the moment that was just saved.
  const prompt = useSuggestedPrompt();
  if (waitingRecording) return <RecordingCallout />;
  if (draft) return <DraftCallout />;
  if (scanSession?.pictures.length) return <ScanSessionCallout />;
  return (
    <>
      <OnThisDayCard />
      {isDue ? <BackupReminder /> : prompt && <PromptCard prompt={prompt} />}
    </>
  );
}
