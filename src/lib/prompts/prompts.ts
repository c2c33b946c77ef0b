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
import { toOwnPrompt } from '@/domain/prompts/own-questions';
import {
  findNextPrompt,
  listReachedStages,
  suggestPrompt,
  type Prompt,
} from '@/domain/prompts/prompts';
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
  const ownPrompt = story.ownQuestions
    .map(toOwnPrompt)
    .find(({ id }) => !usedIds.includes(id));
  if (ownPrompt) return ownPrompt;
  const currentYear = getYear(today);
  return suggestPrompt({
    decades,
    birthYear: await readBirthYear(connection, story.id, currentYear),
    currentYear,
    usedIds,
    untaggedRelative: await findUntaggedRelative(connection, story.id, usedIds),
  });
}

/** Reads the interview's prompt after `currentId`: the user's own questions, then each stage reached. */
export async function readNextPrompt(
  connection: Connection,
  story: Story,
  today: CalendarDate,
  currentId?: string,
): Promise<Prompt | null> {
  const { skippedIds } = await readSetting(
    connection,
    getHistorySetting(story.id),
  );
  const currentYear = getYear(today);
  const birthYear = await readBirthYear(connection, story.id, currentYear);
  const prompts = [
    ...story.ownQuestions.map(toOwnPrompt),
    ...listReachedStages(currentYear - birthYear).flatMap(
      stage => stage.prompts,
    ),
  ];
  const usage = { answeredIds: story.answeredPromptIds, skippedIds };
  return findNextPrompt(prompts, usage, currentId);
}

async function readBirthYear(
  connection: Connection,
  storyId: string,
  currentYear: number,
): Promise<number> {
  const birth = (await findSelf(connection, storyId))?.birth;
  return birth ? getYear(birth.date) : currentYear - ASSUMED_AGE;
}

/** The prompt is not suggested again, though it stays in the list of questions. */
export async function markPromptSkipped(
  transaction: Transaction,
  storyId: string,
  promptId: string,
): Promise<void> {
  const setting = getHistorySetting(storyId);
  const history = await readSetting(transaction, setting);
  await writeSetting(transaction, setting, {
    ...history,
    skippedIds: union(history.skippedIds, [promptId]),
  });
}

/** Skips the prompt, and suggests no other today. */
export function dismissPrompt(
  { database }: Pick<AppServices, 'database'>,
  storyId: string,
  promptId: string,
): Promise<void> {
  const setting = getHistorySetting(storyId);
  return database.write(async transaction => {
    await markPromptSkipped(transaction, storyId, promptId);
    await writeSetting(transaction, setting, {
      ...(await readSetting(transaction, setting)),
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
