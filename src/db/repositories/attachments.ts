// An attachment is a record with files: a photo, one of its images, or a narration with a recording.
import { eq } from 'drizzle-orm';
import type { AttachmentStatus, FileVariant } from '@/domain/attachment';
import type { Checksum } from '@/domain/photo-image';
import {
  checksumSchema,
  storedImageSchema,
} from '@/domain/schemas/photo-image';
import { isOneOf } from '../conditions';
import type { Connection, Transaction } from '../database';
import { selectDecodableRows } from '../decodable-rows';
import { RECORD_TABLES } from '../record-tables';
import { narrations, photoImages, photos } from '../schema/records';
import { appliedBatches } from '../schema/sync';
import { filterStoredIds } from './record-rows';

const ATTACHMENT_TABLES = [photos, photoImages, narrations];

export interface Attachment {
  kind: 'photo' | 'photoImage' | 'narration';
  id: string;
  storyId: string;
  ownerId: string;
  status: AttachmentStatus;
  /** A format 1 photo has no checksums. */
  files: { variant: FileVariant; checksum: Checksum | undefined }[];
  /** When this device applied the batch that holds the record. */
  receivedAt: number | null;
}

/** Includes deleted records, which any device can restore, but none with an invalid checksum. */
export async function listAttachments(
  connection: Connection,
): Promise<Attachment[]> {
  return [
    ...(await listImageAttachments(connection, 'photo')),
    ...(await listImageAttachments(connection, 'photoImage')),
    ...(await listRecordingAttachments(connection)),
  ];
}

/** Returns those of `ids` that have a row, deleted or not. */
export async function filterStoredAttachmentIds(
  connection: Connection,
  ids: string[],
): Promise<string[]> {
  return [
    ...(await filterStoredIds(connection, 'photo', ids)),
    ...(await filterStoredIds(connection, 'photoImage', ids)),
    ...(await filterStoredIds(connection, 'narration', ids)),
  ];
}

export async function countDownloadingAttachments(
  connection: Connection,
): Promise<number> {
  let downloadingCount = 0;
  for (const table of ATTACHMENT_TABLES) {
    downloadingCount += await connection.$count(
      table,
      eq(table.status, 'downloading'),
    );
  }
  return downloadingCount;
}

/** `status` belongs to the device, so setting it is not an edit. */
export async function setAttachmentStatus(
  transaction: Transaction,
  ids: string[],
  status: AttachmentStatus,
): Promise<void> {
  if (ids.length === 0) return;
  for (const table of ATTACHMENT_TABLES) {
    await transaction
      .update(table)
      .set({ status })
      .where(isOneOf(table.id, ids));
  }
}

export async function markDownloadingAttachmentsMissing(
  transaction: Transaction,
): Promise<void> {
  for (const table of ATTACHMENT_TABLES) {
    await transaction
      .update(table)
      .set({ status: 'missing' })
      .where(eq(table.status, 'downloading'));
  }
}

async function listImageAttachments(
  connection: Connection,
  kind: 'photo' | 'photoImage',
): Promise<Attachment[]> {
  const table = RECORD_TABLES[kind];
  const rows = await selectDecodableRows(connection, table, undefined, where =>
    connection
      .select({ ...getSharedColumns(table), checksums: table.checksums })
      .from(table)
      .leftJoin(appliedBatches, eq(appliedBatches.key, table.batchKey))
      .where(where),
  );
  return rows
    .filter(
      row => storedImageSchema.shape.checksums.safeParse(row.checksums).success,
    )
    .map(({ checksums, ...row }) => ({
      ...row,
      kind,
      files: [
        { variant: 'thumbnail', checksum: checksums?.thumbnail },
        { variant: 'full', checksum: checksums?.full },
      ],
    }));
}

/** A narration without a recording has no files, so it is `local` as soon as it is listed. */
async function listRecordingAttachments(
  connection: Connection,
): Promise<Attachment[]> {
  const rows = await selectDecodableRows(
    connection,
    narrations,
    undefined,
    where =>
      connection
        .select({
          ...getSharedColumns(narrations),
          recording: narrations.recording,
        })
        .from(narrations)
        .leftJoin(appliedBatches, eq(appliedBatches.key, narrations.batchKey))
        .where(where),
  );
  return rows
    .filter(
      ({ recording }) =>
        !recording || checksumSchema.safeParse(recording.checksum).success,
    )
    .map(({ recording, ...row }) => ({
      ...row,
      kind: 'narration',
      files: recording
        ? [{ variant: 'audio', checksum: recording.checksum }]
        : [],
    }));
}

function getSharedColumns<Table extends (typeof ATTACHMENT_TABLES)[number]>(
  table: Table,
): Pick<Table, 'id' | 'storyId' | 'ownerId' | 'status'> & {
  receivedAt: typeof appliedBatches.appliedAt;
} {
  const { id, storyId, ownerId, status } = table;
  return { id, storyId, ownerId, status, receivedAt: appliedBatches.appliedAt };
}
