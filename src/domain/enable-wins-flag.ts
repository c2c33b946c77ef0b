import { difference, union } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';
import type { enableWinsFlagSchema } from './schemas/enable-wins-flag';

export type EnableWinsFlag = z.infer<typeof enableWinsFlagSchema>;

export const UNSET_FLAG: EnableWinsFlag = { activeIds: [], clearedIds: [] };

export function isFlagSet(flag: EnableWinsFlag): boolean {
  return flag.activeIds.length > 0;
}

export function updateFlag(
  flag: EnableWinsFlag,
  isSet: boolean,
): EnableWinsFlag {
  if (isSet === isFlagSet(flag)) return flag;
  return isSet
    ? { ...flag, activeIds: [createUuid()] }
    : {
        activeIds: [],
        clearedIds: union(flag.clearedIds, flag.activeIds).sort(),
      };
}

export function mergeFlags(
  first: EnableWinsFlag,
  second: EnableWinsFlag,
): EnableWinsFlag {
  const clearedIds = union(first.clearedIds, second.clearedIds).sort();
  const addedIds = union(first.activeIds, second.activeIds);
  return { activeIds: difference(addedIds, clearedIds).sort(), clearedIds };
}
