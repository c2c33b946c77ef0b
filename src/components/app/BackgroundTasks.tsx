import { useEntitlementRefresh } from '@/hooks/premium/use-billing';
import { useIndexing } from '@/hooks/search/use-indexing';
import { useMaintenance } from '@/hooks/use-maintenance';

/** Runs the work that goes on for as long as the app is open. */
export function BackgroundTasks(): null {
  useEntitlementRefresh();
  useIndexing();
  useMaintenance();
  return null;
}
