import { readMentions, tagPerson } from '@/lib/family/tags';
import {
  addMoment,
  createTestStory,
  readMoment,
} from '../../support/factories';
import { addTestPerson } from '../../support/family-factories';

async function createStoryWithRose() {
  const story = await createTestStory();
  const rose = await addTestPerson(story, 'Rose Storr', undefined, {
    shortName: 'Ro',
    listLabel: 'Nana',
  });
  const readRoseMentions = () =>
    story.database.read(connection => readMentions(connection, rose));
  return { story, rose, readRoseMentions };
}

describe('readMentions', () => {
  it.each([
    [{ text: 'We went to Rose’s for tea.' }, 1],
    [{ title: 'Nana and the goat' }, 1],
    [{ text: 'Ro drove.' }, 1],
    [{ text: 'The sun rose over Rosedale, and Rome.' }, 0],
  ])('finds %j %d times', async (fields, expectedCount) => {
    const { story, readRoseMentions } = await createStoryWithRose();
    await addMoment(story, fields);
    expect(await readRoseMentions()).toHaveLength(expectedCount);
  });

  it('leaves out a moment in which the person is tagged', async () => {
    const { story, rose, readRoseMentions } = await createStoryWithRose();
    await addMoment(story, { text: 'Rose came.', personIds: [rose.id] });
    expect(await readRoseMentions()).toEqual([]);
  });
});

it('tagPerson keeps the moment’s other tags', async () => {
  const { story, rose } = await createStoryWithRose();
  const tom = await addTestPerson(story, 'Tom');
  const moment = await addMoment(story, { personIds: [tom.id] });

  await tagPerson(story, rose.id, [moment.id]);

  expect([...(await readMoment(story, moment.id)).personIds].sort()).toEqual(
    [tom.id, rose.id].sort(),
  );
});
