import type { UseMutationResult } from '@tanstack/react-query';
import {
  listEarlierVersions,
  type EarlierVersion,
} from '@/db/repositories/earlier-versions';
import { earlierVersions } from '@/db/schema/device';
import { restoreEarlierVersion } from '@/lib/sync/restore-earlier-version';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export function useEarlierVersions(
  momentId: string,
): EarlierVersion[] | undefined {
  return useDatabaseQuery({
    key: ['earlierVersions', momentId],
    tables: [earlierVersions],
    read: connection => listEarlierVersions(connection, momentId),
  }).data;
}

export function useRestoreEarlierVersion(): UseMutationResult<
  void,
  Error,
  EarlierVersion
> {
  const services = useServices();
  return useMutation({
    mutationFn: version => restoreEarlierVersion(services, version),
  });
}
