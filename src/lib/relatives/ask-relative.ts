import { keyBy, without } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { Connection, Transaction } from '@/db/database';
import { restoreRecords } from '@/db/records';
import { listMomentsByIds } from '@/db/repositories/moments';
import {
  readSetting,
  writeSetting,
  type Setting,
} from '@/db/repositories/settings';
import { validMomentFormSchema } from '@/domain/moment-form';
import { toAnswerEdit } from '@/domain/prompts/answer-date';
import { toOwnPrompt } from '@/domain/prompts/own-questions';
import { ALL_PROMPTS } from '@/domain/prompts/prompts';
import {
  getTopicId,
  replyFormSchema,
  type ReplyForm,
  type Topic,
} from '@/domain/relatives/ask';
import type { Story } from '@/domain/story';
import type { AppServices } from '../app-services';
import { writeMoment } from '../moments/save-moment';
import { insertNarration } from '../narrations/save-narration';

/** Bounds the list, which is not virtualized. */
const MAX_ASKED_COUNT = 50;

interface Reply extends ReplyForm {
  storyId: string;
  topic: Topic;
  /** Dates the moment that the reply to a prompt becomes. */
  year: number | null;
}

/** The ids of the moments and prompts that await a reply, the latest first. */
function getAskedSetting(storyId: string): Setting<string[]> {
  return {
    key: `askedTopics:${storyId}`,
    schema: z.array(z.string()),
    defaultValue: [],
  };
}

export async function listAskedTopics(
  connection: Connection,
  story: Story,
): Promise<Topic[]> {
  const ids = await readSetting(connection, getAskedSetting(story.id));
  const moments = await listMomentsByIds(connection, ids);
  const prompts = [...ALL_PROMPTS, ...story.ownQuestions.map(toOwnPrompt)];
  const topicsById = keyBy<Topic, string>(
    [
      ...moments.map(moment => ({ moment })),
      ...prompts.map(prompt => ({ prompt })),
    ],
    getTopicId,
  );
  return ids.flatMap(id => topicsById[id] ?? []);
}

export function markTopicAsked(
  { database }: Pick<AppServices, 'database'>,
  storyId: string,
  topic: Topic,
): Promise<void> {
  return database.write(transaction =>
    writeIsAsked(transaction, storyId, topic, true),
  );
}

/** Stores a reply as its author's narration, and returns the id of its moment. */
export function saveReply(
  { database }: Pick<AppServices, 'database'>,
  reply: Reply,
): Promise<string> {
  const { storyId, topic } = reply;
  return database.write(async transaction => {
    const form = replyFormSchema.parse(reply);
    const ownerId = await prepareMoment(transaction, reply);
    await insertNarration(transaction, {
      ...form,
      id: createUuid(),
      storyId,
      ownerId,
      recording: null,
    });
    await writeIsAsked(transaction, storyId, topic, false);
    return ownerId;
  });
}

/** A prompt is not marked as answered: the storyteller has still to tell theirs. */
async function prepareMoment(
  transaction: Transaction,
  { storyId, topic, year }: Reply,
): Promise<string> {
  if ('moment' in topic) {
    // Another device may have deleted it meanwhile.
    await restoreRecords(transaction, 'moment', [topic.moment.id]);
    return topic.moment.id;
  }
  const momentId = createUuid();
  const { form } = toAnswerEdit({ ...topic, momentId, storyId, year });
  await writeMoment(transaction, validMomentFormSchema.parse(form));
  return momentId;
}

async function writeIsAsked(
  transaction: Transaction,
  storyId: string,
  topic: Topic,
  isAsked: boolean,
): Promise<void> {
  const setting = getAskedSetting(storyId);
  const id = getTopicId(topic);
  const otherIds = without(await readSetting(transaction, setting), id);
  await writeSetting(
    transaction,
    setting,
    isAsked ? [id, ...otherIds].slice(0, MAX_ASKED_COUNT) : otherIds,
  );
}
