import { union } from 'es-toolkit';
import { z } from 'zod';
import {
  readSetting,
  writeSetting,
  type Setting,
} from '@/db/repositories/settings';
import type { AppServices } from '../app-services';

/** The pairs that the user said are two people, as `getPairKey` writes them. */
export const DISTINCT_PAIR_KEYS: Setting<string[]> = {
  key: 'distinctPairKeys',
  schema: z.array(z.string()),
  defaultValue: [],
};

export function getPairKey(personIds: [string, string]): string {
  return [...personIds].sort().join(' ');
}

/** No merge of the two is suggested again on this device. */
export function markAsDistinct(
  { database }: Pick<AppServices, 'database'>,
  personIds: [string, string],
): Promise<void> {
  return database.write(async transaction => {
    const keys = await readSetting(transaction, DISTINCT_PAIR_KEYS);
    await writeSetting(
      transaction,
      DISTINCT_PAIR_KEYS,
      union(keys, [getPairKey(personIds)]),
    );
  });
}
