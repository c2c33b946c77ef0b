import {
  countUnsyncedRecords,
  SYNCED_TABLES,
} from '@/db/repositories/batch-keys';
import { LAST_SYNC_AT } from '@/lib/cloud/cloud-config';
import { summarizeSync, type SyncSummary } from '@/lib/sync/sync-summary';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';
import { useSetting } from '../use-setting';
import { useCloudConfig, useSyncStatus } from './use-sync';

export function useSyncSummary(): SyncSummary {
  const { clock } = useServices();
  const status = useSyncStatus();
  const config = useCloudConfig();
  const lastSyncAt = useSetting(LAST_SYNC_AT) ?? null;
  const { data: unsyncedRecordCount = 0 } = useDatabaseQuery({
    key: ['unsyncedRecordCount'],
    tables: SYNCED_TABLES,
    read: countUnsyncedRecords,
    isEnabled: status.state === 'waiting',
  });
  return summarizeSync(config ? status : { state: 'checking' }, {
    isICloud: config?.kind === 'icloud',
    lastSyncAt,
    time: clock.getTime(),
    unsyncedRecordCount,
  });
}
