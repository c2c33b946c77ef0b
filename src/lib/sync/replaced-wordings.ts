import { v4 as createUuid } from 'uuid';
import type { Connection, Transaction } from '@/db/database';
import { deleteRecords, insertRecords, updateRecords } from '@/db/records';
import { listRecordRows } from '@/db/repositories/record-rows';
import { listReplacedWordings } from '@/db/repositories/replaced-wordings';
import { RECORD_KINDS, type RecordKind } from '@/domain/record';
import { listFields, type Fields } from '@/domain/record-kinds';
import {
  getWordingOwners,
  type ReplacedWording,
} from '@/domain/replaced-wording';
import { getRevision } from '@/domain/sync/record-version';
import type { ContentRecord } from '@/domain/sync/sync-record';
import type { AppServices } from '../app-services';

type WordingServices = Pick<AppServices, 'database'>;

export interface FieldWordings {
  field: string;
  currentText: string;
  wordings: ReplacedWording[];
}

/** Lists the owner's fields that have a replaced wording, in the order of its kind's description. */
export async function readFieldWordings(
  connection: Connection,
  ownerId: string,
): Promise<FieldWordings[]> {
  const owner = await findOwner(connection, ownerId);
  if (!owner) return [];
  const wordings = await listReplacedWordings(connection, [ownerId]);
  return listFields(owner.kind, 'wording')
    .map(field => ({
      field,
      currentText: String(owner.content[field]),
      wordings: wordings.filter(wording => wording.field === field),
    }))
    .filter(group => group.wordings.length > 0);
}

/**
 * Call it before saving `changes`, which an editor made to the values `base`.
 * It keeps each stored text that sync brought meanwhile and the save replaces.
 */
export async function recordReplacedWordings(
  transaction: Transaction,
  kind: RecordKind,
  { id, base, changes }: { id: string; base: Fields; changes: Fields },
): Promise<void> {
  const [row] = await listRecordRows(transaction, kind, [id]);
  if (!row) return;
  for (const field of listFields(kind, 'wording')) {
    const storedText = row.record.content[field];
    const isReplaced =
      changes[field] !== undefined &&
      ![base[field], changes[field]].includes(storedText);
    if (isReplaced) {
      await insertWording(transaction, row.record, { field, isSeen: false });
    }
  }
}

/** Swaps the owner's text with `wording`, so that neither is lost. */
export function restoreWording(
  { database }: WordingServices,
  { id, ownerId, field, text }: ReplacedWording,
): Promise<void> {
  return database.write(async transaction => {
    const owner = await findOwner(transaction, ownerId);
    if (!owner) throw new Error(`ownerId ${ownerId} has no record`);
    await insertWording(transaction, owner, { field, isSeen: true });
    await updateRecords(transaction, owner.kind, [ownerId], { [field]: text });
    await deleteRecords(transaction, 'replacedWording', [id]);
  });
}

export function markWordingsSeen(
  { database }: WordingServices,
  ids: string[],
): Promise<void> {
  return database.write(transaction =>
    updateRecords(transaction, 'replacedWording', ids, { isSeen: true }),
  );
}

async function insertWording(
  transaction: Transaction,
  owner: ContentRecord,
  { field, isSeen }: Pick<ReplacedWording, 'field' | 'isSeen'>,
): Promise<void> {
  const { content, version } = owner;
  if (content[field] === '') return;
  await insertRecords(transaction, 'replacedWording', [
    {
      id: createUuid(),
      ...getWordingOwners(owner),
      field,
      text: String(content[field]),
      writtenAt: getRevision(version.history, field).time,
      isSeen,
    },
  ]);
}

async function findOwner(
  connection: Connection,
  ownerId: string,
): Promise<ContentRecord | null> {
  for (const kind of RECORD_KINDS) {
    const [row] = await listRecordRows(connection, kind, [ownerId]);
    if (row) return row.record;
  }
  return null;
}
