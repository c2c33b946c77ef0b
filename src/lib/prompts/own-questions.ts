import { union, without } from 'es-toolkit';
import { updateRecords } from '@/db/records';
import { findStory } from '@/db/repositories/stories';
import type { AppServices } from '../app-services';

type QuestionServices = Pick<AppServices, 'database'>;

export function addOwnQuestion(
  services: QuestionServices,
  storyId: string,
  question: string,
): Promise<void> {
  return updateQuestions(services, storyId, questions =>
    union(questions, [question]),
  );
}

export function removeOwnQuestion(
  services: QuestionServices,
  storyId: string,
  question: string,
): Promise<void> {
  return updateQuestions(services, storyId, questions =>
    without(questions, question),
  );
}

function updateQuestions(
  { database }: QuestionServices,
  storyId: string,
  update: (questions: string[]) => string[],
): Promise<void> {
  return database.write(async transaction => {
    const story = await findStory(transaction, storyId);
    await updateRecords(transaction, 'story', [storyId], {
      ownQuestions: update(story?.ownQuestions ?? []),
    });
  });
}
