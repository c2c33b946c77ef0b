import { isEmptyObject } from 'es-toolkit';
import type { z } from 'zod';
import type { Connection } from '@/db/database';
import {
  deleteNarrationDraft,
  listNarrationDrafts,
  upsertNarrationDraft,
} from '@/db/repositories/narration-drafts';
import { listNarrations } from '@/db/repositories/narrations';
import { narrationDraft } from '@/domain/formats/v2/narration-draft';
import {
  applyNarrationChanges,
  getNarrationChanges,
  toNarrationForm,
  type NarrationEdit,
} from '@/domain/narration-form';
import type { AppServices } from '../app-services';

type DraftServices = Pick<AppServices, 'database'>;

export interface NarrationKey {
  momentId: string;
  /** The id that the narration has, or will have once saved. */
  narrationId: string;
}

export interface NarrationEditorState extends NarrationEdit {
  /** Whether `form` includes what an earlier visit left unsaved. */
  hasDraft: boolean;
}

export async function readNarrationEditorState(
  connection: Connection,
  { momentId, narrationId }: NarrationKey,
): Promise<NarrationEditorState> {
  const narrations = await listNarrations(connection, [momentId]);
  const narration = narrations.find(({ id }) => id === narrationId) ?? null;
  const drafts = await listNarrationDrafts(connection, momentId);
  const draft = drafts.find(row => row.narrationId === narrationId);
  const changes = draft ? narrationDraft.parse(draft.form).changes : {};
  return {
    ...applyNarrationChanges(toNarrationForm(narration), changes),
    hasDraft: draft !== undefined,
  };
}

/** Stores what `edit` changed. An edit that changes nothing has no draft. */
export function saveNarrationDraft(
  services: DraftServices,
  key: NarrationKey,
  edit: NarrationEdit,
): Promise<void> {
  const changes = getNarrationChanges(edit);
  if (isEmptyObject(changes)) return discardNarrationDraft(services, key);
  const form: z.infer<typeof narrationDraft> = { format: 2, changes };
  return services.database.write(transaction =>
    upsertNarrationDraft(transaction, {
      ...key,
      form,
      updatedAt: transaction.clock.getTime(),
    }),
  );
}

export function discardNarrationDraft(
  { database }: DraftServices,
  { narrationId }: NarrationKey,
): Promise<void> {
  return database.write(transaction =>
    deleteNarrationDraft(transaction, narrationId),
  );
}
