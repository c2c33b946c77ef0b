import { union } from 'es-toolkit';
import { z } from 'zod';
import type { Connection, Transaction } from '@/db/database';
import { updateRecords } from '@/db/records';
import { findSelf } from '@/db/repositories/people';
import {
  readSetting,
  writeSetting,
  type Setting,
} from '@/db/repositories/settings';
import { findStory } from '@/db/repositories/stories';
import { findUntaggedRelative } from '@/db/repositories/suggestions';
import { getLocalDate, getYear, type CalendarDate } from '@/domain/dates';
import { suggestPrompt, type Prompt } from '@/domain/prompts/prompts';
import type { Story } from '@/domain/story';
import type { DecadeSummary } from '@/domain/timeline';
import type { AppServices } from '../app-services';

/** The typical storyteller's, for a story whose tree gives no date of birth. */
const ASSUMED_AGE = 70;

const promptHistorySchema = z.object({
  skippedIds: z.array(z.string()),
  /** No prompt is suggested for the rest of this day. */
  dismissedDate: z.string().nullable(),
});

function getHistorySetting(
  storyId: string,
): Setting<z.infer<typeof promptHistorySchema>> {
  return {
    key: `promptHistory:${storyId}`,
    schema: promptHistorySchema,
    defaultValue: { skippedIds: [], dismissedDate: null },
  };
}

export async function readSuggestedPrompt(
  connection: Connection,
  story: Story,
  decades: DecadeSummary[],
  today: CalendarDate,
): Promise<Prompt | null> {
  const { skippedIds, dismissedDate } = await readSetting(
    connection,
    getHistorySetting(story.id),
  );
  if (dismissedDate === today) return null;
  const usedIds = union(story.answeredPromptIds, skippedIds);
  const birth = (await findSelf(connection, story.id))?.birth;
  const currentYear = getYear(today);
  return suggestPrompt({
    decades,
    birthYear: birth ? getYear(birth.date) : currentYear - ASSUMED_AGE,
    currentYear,
    usedIds,
    untaggedRelative: await findUntaggedRelative(connection, story.id, usedIds),
  });
}

/** The prompt is not suggested again, though it stays in the list of questions. */
export function dismissPrompt(
  { database }: Pick<AppServices, 'database'>,
  storyId: string,
  promptId: string,
): Promise<void> {
  const setting = getHistorySetting(storyId);
  return database.write(async transaction => {
    const { skippedIds } = await readSetting(transaction, setting);
    await writeSetting(transaction, setting, {
      skippedIds: union(skippedIds, [promptId]),
      dismissedDate: getLocalDate(transaction.clock.getTime()),
    });
  });
}

export async function markPromptAnswered(
  transaction: Transaction,
  storyId: string,
  promptId: string,
): Promise<void> {
  const story = await findStory(transaction, storyId);
  await updateRecords(transaction, 'story', [storyId], {
    answeredPromptIds: union(story?.answeredPromptIds ?? [], [promptId]),
  });
}
