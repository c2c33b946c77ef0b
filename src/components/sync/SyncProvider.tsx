import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { SyncSchedulerContext } from '@/hooks/sync/use-sync';
import { useIsAfterFirstFrame } from '@/hooks/use-first-screen';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { RECOVERY_STEP } from '@/lib/recovery/recovery-step';
import { SyncScheduler } from '@/lib/sync/sync-scheduler';

/** Keeps sync running while the app is open, and finishes the running pass when the user leaves. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [scheduler] = useState(() => new SyncScheduler(services));
  const recoveryStep = useSetting(RECOVERY_STEP);
  const isAfterFirstFrame = useIsAfterFirstFrame();
  const isPaused =
    !isAfterFirstFrame ||
    recoveryStep === undefined ||
    recoveryStep === 'choosing';

  useEffect(
    () => (isPaused ? undefined : scheduler.start()),
    [scheduler, isPaused],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        scheduler.requestSync();
      } else if (scheduler.hasPendingWork()) {
        services.backgroundTask
          .runTask(() => scheduler.finishPendingWork())
          .catch(console.error);
      }
    });
    return () => subscription.remove();
  }, [scheduler, services]);

  return (
    <SyncSchedulerContext value={scheduler}>{children}</SyncSchedulerContext>
  );
}
