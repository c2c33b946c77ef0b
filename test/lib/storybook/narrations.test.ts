import { range } from 'es-toolkit';
import { addMoment, createTestStory } from '../../support/factories';
import { addNarration } from '../../support/narrations';
import { makeAndReadBook } from '../../support/storybook';

it('prints every word of a story that runs over several pages', async () => {
  const story = await createTestStory({ isPremium: true });
  const words = range(3000).map(index => `w${index}x`);
  await addNarration(story, (await addMoment(story)).id, {
    text: words.join(' '),
  });

  const { text } = await makeAndReadBook(story);

  expect(text.match(/w\d+x/g)).toEqual(words);
});

it('names another narrator above their words', async () => {
  const story = await createTestStory({ isPremium: true });
  await addNarration(story, (await addMoment(story)).id, {
    narratorName: 'Peter',
    text: 'Boots',
  });

  const { text } = await makeAndReadBook(story);

  expect(text.replace(/\s/g, '')).toContain('PETERREMEMBERSBoots');
});

it('joins the storyteller’s narrations into one story, ahead of another narrator’s', async () => {
  const story = await createTestStory({ isPremium: true });
  const { id } = await addMoment(story, { text: 'First.' });
  await addNarration(story, id, { narratorName: 'Peter', text: 'Boots' });
  await addNarration(story, id, { text: 'Second.' });

  const { text } = await makeAndReadBook(story);

  expect(text).toMatch(/First\. Second\. PETER REMEMBERS Boots/);
});
