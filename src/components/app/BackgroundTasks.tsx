import { useEntitlementRefresh } from '@/hooks/premium/use-billing';
import { useBackgroundTranscription } from '@/hooks/recording/use-background-transcription';
import { useIndexing } from '@/hooks/search/use-indexing';
import { useShareDestination } from '@/hooks/shared-photos/use-share-destination';
import { useMaintenance } from '@/hooks/use-maintenance';

/** Runs the work that goes on for as long as the app is open. */
export function BackgroundTasks(): null {
  useBackgroundTranscription();
  useEntitlementRefresh();
  useIndexing();
  useMaintenance();
  useShareDestination();
  return null;
}
