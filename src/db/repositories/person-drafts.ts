import { and, like, ne, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import {
  personDraftSchema,
  type PersonDraft,
} from '@/domain/family/person-draft';
import type { Connection } from '../database';
import { settings } from '../schema/device';
import type { Setting } from './settings';

const KEY_PREFIX = 'personDraft:';

/** Triggers delete the setting when a story or person whose id is in its key is purged. */
export function getPersonDraftSetting(
  storyId: string,
  editorKey: string,
): Setting<PersonDraft> {
  return {
    key: `${KEY_PREFIX}${storyId}:${editorKey}`,
    schema: personDraftSchema,
    defaultValue: {},
  };
}

/** Lists the drafts that hold a change. `keyParts` includes the id of the story and of each person involved. */
export async function listPersonDrafts(
  connection: Connection,
): Promise<{ keyParts: string[]; json: string }[]> {
  const rows = await connection
    .select()
    .from(settings)
    .where(and(like(settings.key, `${KEY_PREFIX}%`), ne(settings.json, '{}')));
  return rows.map(({ key, json }) => ({ keyParts: key.split(':'), json }));
}

/** Lists the ids of the drafts' portraits, and of their adjusted versions. */
export async function listDraftPortraitIds(
  connection: Connection,
): Promise<string[]> {
  const rows = await connection
    .select({
      id: sql<string | null>`${settings.json} ->> '$.portrait.id'`,
      adjustedId: sql<
        string | null
      >`${settings.json} ->> '$.portrait.adjusted.id'`,
    })
    .from(settings)
    .where(like(settings.key, `${KEY_PREFIX}%`));
  return rows.flatMap(({ id, adjustedId }) => compact([id, adjustedId]));
}
