import { chunk, takeWhile, uniqBy } from 'es-toolkit';
import { Gunzip, gzipSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import {
  BATCH_FORMAT_VERSION,
  upgradeRecord,
} from '@/domain/sync/parse-record';
import type { SyncRecord } from '@/domain/sync/sync-record';
import { yieldToEventLoop } from '../cancellation';
import { concatBytes } from '../bytes';
import { CloudError } from './cloud-error';

export const MAX_RECORDS_PER_BATCH = 1000;

const MAX_JSON_BYTE_COUNT = 32 * 1024 * 1024;
/** A character takes at most 3 bytes of UTF-8, so this stays under MAX_JSON_BYTE_COUNT. */
const MAX_JSON_LENGTH = 10_000_000;
/** DEFLATE expands at most 1,032 times, so one step yields at most 17 MB. */
const INFLATE_STEP_BYTE_COUNT = 16 * 1024;
const RECORDS_PER_VALIDATION_STEP = 200;

const headerSchema = z.object({ formatVersion: z.number().int().positive() });
const bodySchema = z.object({
  records: z.array(z.unknown()).max(MAX_RECORDS_PER_BATCH),
});

interface DecodedBatch {
  records: SyncRecord[];
  /** An invalid record is left out, and costs no other. */
  invalidRecordCount: number;
}

export function fitsInBatch(record: SyncRecord): boolean {
  return JSON.stringify(record).length <= MAX_JSON_LENGTH;
}

/** Returns as many of the first `records` as one batch can hold and `decodeBatch` can read back. */
export function takeFittingRecords(records: SyncRecord[]): SyncRecord[] {
  let totalLength = 0;
  return takeWhile(records, record => {
    totalLength += JSON.stringify(record).length;
    return totalLength <= MAX_JSON_LENGTH;
  });
}

export function encodeBatch(records: SyncRecord[]): Uint8Array {
  const json = JSON.stringify({ formatVersion: BATCH_FORMAT_VERSION, records });
  return gzipSync(strToU8(json), { level: 3, mtime: 0 });
}

/** Rejects with a CloudError whose reason is `updateNeeded` or `unreadable`. */
export async function decodeBatch(bytes: Uint8Array): Promise<DecodedBatch> {
  try {
    const json: unknown = JSON.parse(strFromU8(inflateWithinLimit(bytes)));
    const { formatVersion } = headerSchema.parse(json);
    if (formatVersion > BATCH_FORMAT_VERSION) {
      throw new CloudError(
        'updateNeeded',
        `formatVersion ${formatVersion} is newer than the supported ${BATCH_FORMAT_VERSION}`,
      );
    }
    return await upgradeRecords(bodySchema.parse(json).records, formatVersion);
  } catch (error) {
    if (error instanceof CloudError) throw error;
    throw new CloudError('unreadable', `batch is malformed: ${String(error)}`);
  }
}

function inflateWithinLimit(bytes: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  let byteCount = 0;
  const stream = new Gunzip(part => {
    byteCount += part.length;
    if (byteCount > MAX_JSON_BYTE_COUNT) {
      throw new Error(`JSON exceeds ${MAX_JSON_BYTE_COUNT} bytes`);
    }
    parts.push(part);
  });
  for (let start = 0; start < bytes.length; start += INFLATE_STEP_BYTE_COUNT) {
    const end = start + INFLATE_STEP_BYTE_COUNT;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
  }
  return concatBytes(parts);
}

async function upgradeRecords(
  values: unknown[],
  formatVersion: number,
): Promise<DecodedBatch> {
  const records: SyncRecord[] = [];
  for (const group of chunk(values, RECORDS_PER_VALIDATION_STEP)) {
    if (records.length > 0) await yieldToEventLoop();
    records.push(
      ...group.flatMap(value => upgradeRecord(value, formatVersion) ?? []),
    );
  }
  if (uniqBy(records, ({ id }) => id).length < records.length) {
    throw new Error('two records have the same id');
  }
  return { records, invalidRecordCount: values.length - records.length };
}
