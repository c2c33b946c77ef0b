import { findActiveStory } from '@/db/repositories/stories';
import { ALL_PROMPTS } from '@/domain/prompts/prompts';
import {
  listAskedTopics,
  markTopicAsked,
  saveReply,
} from '@/lib/relatives/ask-relative';
import { createTestStory, type TestStory } from '../../support/factories';
import { readMomentSummaries } from '../../support/relatives';

const topic = { prompt: ALL_PROMPTS[0] };

function saveTestReply(story: TestStory) {
  return saveReply(story, {
    storyId: story.storyId,
    topic,
    year: 1960,
    narratorName: ' Peter ',
    text: 'In Whitby.\n',
  });
}

function readAskedTopics({ database }: TestStory) {
  return database.read(async connection =>
    listAskedTopics(connection, await findActiveStory(connection)),
  );
}

it('makes a moment of the reply to a question', async () => {
  const story = await createTestStory();

  await saveTestReply(story);

  expect(await readMomentSummaries(story)).toMatchObject([
    {
      title: topic.prompt.momentTitle,
      text: '',
      narrations: ['Peter: In Whitby.'],
    },
  ]);
});

it('lists a question once, however often it is asked', async () => {
  const story = await createTestStory();

  await markTopicAsked(story, story.storyId, topic);
  await markTopicAsked(story, story.storyId, topic);

  expect(await readAskedTopics(story)).toEqual([topic]);
});

it('stops listing a question once its reply is saved', async () => {
  const story = await createTestStory();
  await markTopicAsked(story, story.storyId, topic);

  await saveTestReply(story);

  expect(await readAskedTopics(story)).toEqual([]);
});
