import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { RECORD_TABLES } from '@/db/record-tables';
import { listReplacedWordings } from '@/db/repositories/replaced-wordings';
import { replacedWordings } from '@/db/schema/records';
import type { ReplacedWording } from '@/domain/replaced-wording';
import {
  markWordingsSeen,
  readFieldWordings,
  restoreWording,
  type FieldWordings,
} from '@/lib/sync/replaced-wordings';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export function useReplacedWordings(
  ownerId: string,
): ReplacedWording[] | undefined {
  return useDatabaseQuery({
    key: ['replacedWordings', ownerId],
    tables: [replacedWordings],
    read: connection => listReplacedWordings(connection, [ownerId]),
  }).data;
}

export function useFieldWordings(ownerId: string): FieldWordings[] | undefined {
  return useDatabaseQuery({
    key: ['fieldWordings', ownerId],
    tables: Object.values(RECORD_TABLES),
    read: connection => readFieldWordings(connection, ownerId),
  }).data;
}

/** Marks `wordings` as seen, on every device, once they are shown. */
export function useMarkWordingsSeen(
  wordings: ReplacedWording[] | undefined,
): void {
  const services = useServices();
  const { mutate } = useMutation({
    mutationFn: (ids: string[]) => markWordingsSeen(services, ids),
  });
  useEffect(() => {
    const unseen = wordings?.filter(({ isSeen }) => !isSeen) ?? [];
    if (unseen.length > 0) mutate(unseen.map(({ id }) => id));
  }, [wordings, mutate]);
}

export function useRestoreWording(): UseMutationResult<
  void,
  Error,
  ReplacedWording
> {
  const services = useServices();
  return useMutation({
    mutationFn: wording => restoreWording(services, wording),
  });
}
