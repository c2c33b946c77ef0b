import { str as computeCrc32 } from 'crc-32';
import { BATCH_FORMAT_VERSION, parseRecord } from './parse-record';
import type { SyncRecord } from './sync-record';

/** A new format changes every record's JSON, so a checksum names the format that it covers. */
export const CHECKSUM_PREFIX = `${BATCH_FORMAT_VERSION}:`;

/** `record` must come from `parseRecord`, which fixes the order of its keys. */
export function computeRecordChecksum(record: SyncRecord): string {
  return `${CHECKSUM_PREFIX}${computeCrc32(JSON.stringify(record))}`;
}

/** Like `parseRecord`, and returns null too when `value` fails a `checksum` of this format. */
export function parseIntactRecord(
  value: unknown,
  checksum: string | null,
): SyncRecord | null {
  const record = parseRecord(value);
  if (!record || !checksum?.startsWith(CHECKSUM_PREFIX)) return record;
  return checksum === computeRecordChecksum(record) ? record : null;
}
