import { randomUUID } from 'node:crypto';
import type { MomentForm } from '@/domain/moment-form';
import type { Place } from '@/domain/place';
import { readEditorState } from '@/lib/moments/drafts';
import type { TestStory } from './factories';

export const PINNED_PLACE: Place = {
  label: 'Whitby, North Yorkshire',
  lat: 54.49,
  lng: -0.61,
  source: 'pin',
};

/** Opens a moment as the editor does, and sets `fields`. Without `momentId` it is a new one. */
export async function startEdit(
  { database, storyId }: TestStory,
  momentId: string = randomUUID(),
  fields: Partial<MomentForm> = {},
) {
  const { savedForm, form } = await database.read(connection =>
    readEditorState(connection, storyId, { momentId }),
  );
  return { savedForm, form: { ...form, ...fields } };
}
