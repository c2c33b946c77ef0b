import { str as computeCrc32 } from 'crc-32';
import { BATCH_FORMAT_VERSION } from './parse-record';
import type { SyncRecord } from './sync-record';

/** A new format changes every record's JSON, so a checksum names the format that it covers. */
const PREFIX = `${BATCH_FORMAT_VERSION}:`;

/** `record` must come from `parseRecord`, which fixes the order of its keys. */
export function computeRecordChecksum(record: SyncRecord): string {
  return `${PREFIX}${computeCrc32(JSON.stringify(record))}`;
}

export function matchesChecksum(
  record: SyncRecord,
  checksum: string | null,
): boolean {
  if (!checksum?.startsWith(PREFIX)) return true;
  return checksum === computeRecordChecksum(record);
}
