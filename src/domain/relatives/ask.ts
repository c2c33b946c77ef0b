import { z } from 'zod';
import { formatMomentDate } from '../dates';
import type { Moment } from '../moment';
import { narrationFormSchema } from '../narration-form';
import type { Prompt } from '../prompts/prompts';
import { senderFormSchema } from './sent-story';

/** What a relative is asked about. */
export type Topic = { moment: Moment } | { prompt: Prompt };

export const replyFormSchema = z.object({
  narratorName: senderFormSchema.shape.senderName,
  text: narrationFormSchema.shape.text
    .trim()
    .min(1, 'Paste their words here first.'),
});
export type ReplyForm = z.infer<typeof replyFormSchema>;

export function getTopicId(topic: Topic): string {
  return 'moment' in topic ? topic.moment.id : topic.prompt.id;
}

export function getTopicTitle(topic: Topic): string {
  return 'moment' in topic ? topic.moment.title : topic.prompt.question;
}

/** Of a moment, it gives away only the title and the date. */
export function formatAskMessage(topic: Topic): string {
  const question =
    'moment' in topic
      ? `What do you remember about “${topic.moment.title}” (${formatMomentDate(topic.moment)})?`
      : topic.prompt.question;
  return `I’m writing down our family’s stories, and I’d love to have yours.\n\n${question}\n\nJust reply to this message. A few lines would be lovely.`;
}
