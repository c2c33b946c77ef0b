import { getTableColumns, type Column } from 'drizzle-orm';
import type { RecordKind } from '@/domain/record';
import { KIND_DESCRIPTIONS } from '@/domain/record-kinds';
import {
  categories,
  moments,
  narrations,
  people,
  photoImages,
  photos,
  relations,
  replacedWordings,
  stories,
} from './schema/records';

export const RECORD_TABLES = {
  story: stories,
  category: categories,
  moment: moments,
  person: people,
  relation: relations,
  photo: photos,
  photoImage: photoImages,
  narration: narrations,
  replacedWording: replacedWordings,
} satisfies Record<RecordKind, unknown>;

export type RecordTable = (typeof RECORD_TABLES)[RecordKind];

export function getColumns(kind: RecordKind): Record<string, Column> {
  return getTableColumns(RECORD_TABLES[kind]);
}

export function listOwnerColumns(kind: RecordKind): Column[] {
  const columns = getColumns(kind);
  return KIND_DESCRIPTIONS[kind].ownerFields.flatMap(
    field => columns[field] ?? [],
  );
}
