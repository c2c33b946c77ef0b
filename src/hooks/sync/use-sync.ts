import type { UseMutationResult } from '@tanstack/react-query';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { settings } from '@/db/schema/device';
import type { PhotoSize } from '@/domain/photo';
import type { AppServices } from '@/lib/app-services';
import { readCloudConfig, type CloudConfig } from '@/lib/cloud/cloud-config';
import type { SyncScheduler } from '@/lib/sync/sync-scheduler';
import type { SyncStatus } from '@/lib/sync/sync-status';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export const SyncSchedulerContext = createContext<SyncScheduler | null>(null);

export function useSyncScheduler(): SyncScheduler {
  const scheduler = useContext(SyncSchedulerContext);
  if (!scheduler) throw new Error('useSyncScheduler needs a SyncProvider');
  return scheduler;
}

export function useSyncStatus(): SyncStatus {
  const { subscribe, getStatus } = useSyncScheduler();
  return useSyncExternalStore(subscribe, getStatus);
}

/** Becomes true when sync downloads this file. No other download renders the caller. */
export function useIsPhotoDownloaded(
  photoId: string,
  size: PhotoSize,
): boolean {
  const scheduler = useSyncScheduler();
  return useSyncExternalStore(scheduler.subscribe, () =>
    scheduler.isPhotoDownloaded(photoId, size),
  );
}

/** Returns undefined until the value is read. */
export function useCloudConfig(): CloudConfig | undefined {
  const services = useServices();
  return useDatabaseQuery({
    key: ['cloudConfig'],
    tables: [settings],
    read: connection => readCloudConfig(connection, services),
  }).data;
}

/** False also while iCloud is only the default, and the phone was never signed in. */
export function useHasCloud(): boolean {
  const config = useCloudConfig();
  return (
    config?.kind === 'server' ||
    (config?.kind === 'icloud' && config.accountId !== null)
  );
}

/** A mutation that runs `change` between two sync passes. */
export function useCloudChange<Input = void>(
  change: (services: AppServices, input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const services = useServices();
  const scheduler = useSyncScheduler();
  return useMutation({
    mutationFn: input => scheduler.changeCloud(() => change(services, input)),
  });
}
