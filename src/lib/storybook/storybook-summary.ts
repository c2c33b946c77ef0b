import type { Connection } from '@/db/database';
import type {
  MomentSelection,
  SelectionSummary,
} from '@/domain/moment-selection/selection';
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
  selection: MomentSelection,
): Promise<StorybookSummary> {
  const { people } = await readShareableFamily(connection, selection.storyId);
  return {
    ...(await summarizeShareableMoments(connection, selection)),
    personCount: people.filter(person => !person.isPlaceholder).length,
  };
}
