import type { Connection } from '@/db/database';
import { WHOLE_STORY } from '@/domain/present/scope';
import type { SelectionSummary } from '@/domain/present/slideshow';
import type { SharingOptions } from '@/domain/shareable-story';
import {
  readShareableFamily,
  summarizeShareableMoments,
} from '../shareable-story';

/** What a storybook would hold, for the options screen. */
export interface StorybookSummary extends SelectionSummary {
  personCount: number;
}

export async function readStorybookSummary(
  connection: Connection,
  storyId: string,
  { includesPrivate }: SharingOptions,
): Promise<StorybookSummary> {
  const selection = { storyId, scope: WHOLE_STORY, includesPrivate };
  const { people } = await readShareableFamily(connection, storyId);
  return {
    ...(await summarizeShareableMoments(connection, selection)),
    personCount: people.filter(person => !person.isPlaceholder).length,
  };
}
