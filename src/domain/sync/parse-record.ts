import * as v1 from '../formats/v1/batch';
import * as v2 from '../formats/v2/batch';
import type { SyncRecord } from './sync-record';

/** The format that this version writes. */
export const BATCH_FORMAT_VERSION = 2;

/** Returns a copy with only the format's fields, or null when `value` is not a valid record. */
export function parseRecord(value: unknown): SyncRecord | null {
  return v2.record.safeParse(value).data ?? null;
}

/** Like `parseRecord`, for a value of any supported `formatVersion`. */
export function upgradeRecord(
  value: unknown,
  formatVersion: number,
): SyncRecord | null {
  if (formatVersion === BATCH_FORMAT_VERSION) return parseRecord(value);
  const { data } = v1.record.safeParse(value);
  return data ? parseRecord(v2.upgradeRecord(data)) : null;
}
