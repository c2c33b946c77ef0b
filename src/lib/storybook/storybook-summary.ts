import type { Connection } from '@/db/database';
import {
  createSelection,
  type SelectionSummary,
} from '@/domain/moment-selection/selection';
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
  const selection = createSelection(storyId, { includesPrivate });
  const { people } = await readShareableFamily(connection, storyId);
  return {
    ...(await summarizeShareableMoments(connection, selection)),
    personCount: people.filter(person => !person.isPlaceholder).length,
  };
}
