import { chunk, uniqBy } from 'es-toolkit';
import { Gunzip, gzipSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { ADDED_FIELDS } from '@/domain/formats/v2/contents';
import { RECORD_KINDS } from '@/domain/record';
import { syncRecordSchema, type SyncRecord } from '@/domain/sync-record';
import { yieldToEventLoop } from '../cancellation';
import { concatBytes } from '../bytes';
import { CloudError } from './cloud-error';

export const MAX_RECORDS_PER_BATCH = 1000;

const FORMAT_VERSION = 2;
/** About twice the JSON of a full batch of the longest moments. */
const MAX_JSON_BYTE_COUNT = 32 * 1024 * 1024;
/** DEFLATE expands at most 1,032 times, so one step yields at most 17 MB. */
const INFLATE_STEP_BYTE_COUNT = 16 * 1024;
const RECORDS_PER_VALIDATION_STEP = 200;

const headerSchema = z.object({ formatVersion: z.number().int().positive() });
const bodySchema = z.object({
  records: z.array(z.unknown()).max(MAX_RECORDS_PER_BATCH),
});

export function encodeBatch(records: SyncRecord[]): Uint8Array {
  const json = JSON.stringify({
    formatVersion: FORMAT_VERSION,
    records: records.map(({ kind, id, version, content }) => ({
      kind,
      id,
      version,
      content,
    })),
  });
  return gzipSync(strToU8(json), { level: 3, mtime: 0 });
}

/** Rejects with a CloudError whose reason is `updateNeeded` or `unreadable`. */
export async function decodeBatch(bytes: Uint8Array): Promise<SyncRecord[]> {
  try {
    const json: unknown = JSON.parse(strFromU8(inflateWithinLimit(bytes)));
    const { formatVersion } = headerSchema.parse(json);
    if (formatVersion > FORMAT_VERSION) {
      throw new CloudError(
        'updateNeeded',
        `formatVersion ${formatVersion} is newer than the supported ${FORMAT_VERSION}`,
      );
    }
    const { records } = bodySchema.parse(json);
    return await validateRecords(
      formatVersion === 1 ? records.map(upgradeRecord) : records,
    );
  } catch (error) {
    if (error instanceof CloudError) throw error;
    throw new CloudError('unreadable', `batch is malformed: ${String(error)}`);
  }
}

function upgradeRecord(value: unknown): unknown {
  const record = z
    .looseObject({
      kind: z.enum(RECORD_KINDS),
      content: z.looseObject({}).nullable(),
    })
    .parse(value);
  const { kind, content } = record;
  return {
    ...record,
    content: content && { ...content, ...ADDED_FIELDS[kind] },
  };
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

async function validateRecords(values: unknown[]): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  for (const group of chunk(values, RECORDS_PER_VALIDATION_STEP)) {
    if (records.length > 0) await yieldToEventLoop();
    records.push(...group.map(value => syncRecordSchema.parse(value)));
  }
  if (uniqBy(records, ({ id }) => id).length < records.length) {
    throw new Error('two records have the same id');
  }
  return records;
}
