import { screen, waitFor } from '@testing-library/react-native';
import { FakeEmbedder } from '../fakes/fake-embedder';
import {
  addMoment,
  addMoments,
  createTestStory,
  type TestStory,
} from '../support/factories';
import { addTestPerson, addTestSelf } from '../support/family-factories';
import {
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/render-app';
import { readCategory } from '../support/search';

async function searchFor(story: TestStory, query: string) {
  await renderApp(story);
  await openTab('Search');
  await typeText('Search your story', query);
}

function listResultTitles() {
  return screen
    .queryAllByTestId('moment-result')
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

function expectResults(expectedTitles: string[]) {
  return waitFor(() => expect(listResultTitles()).toEqual(expectedTitles));
}

function expectResultCount(expectedCount: number) {
  return waitFor(() => expect(listResultTitles()).toHaveLength(expectedCount));
}

it('shows keyword matches before related moments, each once', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Waves on the beach' });
  await addMoment(story, { title: 'Back to the sea' });
  await addMoment(story, { title: 'The piano exam' });

  await searchFor(story, 'sea');

  await expectResults(['Back to the sea', 'Waves on the beach']);
  expect(screen.getByText('Related in meaning')).toBeOnTheScreen();
});

it('highlights the matched word in the snippet', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Paris', text: 'We found a Café.' });

  await searchFor(story, 'cafe');

  expect(await screen.findByTestId('highlight')).toHaveTextContent('Café');
});

it('shows five related moments, and the rest on request', async () => {
  const story = await createTestStory();
  await addMoments(story, 7);
  const embedder = new FakeEmbedder({ memory: 0, Moment: 10 });
  await searchFor({ ...story, embedder }, 'memory');
  await expectResultCount(5);

  await pressButton('Show more: Related in meaning');

  await expectResultCount(7);
});

it('shows the best passage of a related moment', async () => {
  const story = await createTestStory();
  const passage = 'The waves came up the beach and took our sandcastle.';
  await addMoment(story, {
    title: 'Saturday',
    text: `The tractor would not start, so we spent the morning on its engine. ${passage}`,
  });

  await searchFor(story, 'seaside');

  expect(await screen.findByText(`…${passage}`)).toBeOnTheScreen();
});

it('says when no related moment is close', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Picnic' });
  const embedder = new FakeEmbedder({ memory: 0, Picnic: 58 });

  await searchFor({ ...story, embedder }, 'memory');

  expect(await screen.findByText('Nothing comes close')).toBeOnTheScreen();
});

it('shows the edited title after returning from a result', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Picnic' });
  await searchFor(story, 'picnic');
  await pressButton(/^Picnic/);
  await pressButton(/^Edit/);
  await typeText('Title', 'Picnic in the rain');
  await pressButton('Save');

  await pressButton('Back');

  await expectResults(['Picnic in the rain']);
});

it('lists a person whose name matches', async () => {
  const story = await createTestStory();
  await addTestPerson(story, 'Edith Hartley');

  await searchFor(story, 'edi');

  expect(
    await screen.findByRole('button', { name: /^Edith Hartley/ }),
  ).toBeOnTheScreen();
});

it('lists a person by their kinship', async () => {
  const story = await createTestStory();
  const self = await addTestSelf(story, { name: 'Margaret' });
  await addTestPerson(story, 'Tom', { kind: 'partner', anchorId: self.id });

  await searchFor(story, 'partner');

  expect(
    await screen.findByRole('button', { name: 'Tom, Partner' }),
  ).toBeOnTheScreen();
});

it('searches for a suggestion', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Picnic', startDate: '1987-06-14' });
  await addMoment(story, { title: 'Storm', startDate: '1999-06-14' });
  await searchFor(story, '');

  await pressButton('1980s');

  await expectResults(['Picnic']);
});

it('widens the search when the date’s chip is removed', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Picnic', startDate: '1987-06-14' });
  await searchFor(story, 'picnic in the seventies');
  await screen.findByText('Nothing found');

  await pressButton('Remove the date: 1970s');

  await expectResults(['Picnic']);
});

it('asks only for the date of birth when an age cannot be counted', async () => {
  await searchFor(await createTestStory(), 'picnic in 1976');
  await screen.findByText('Nothing found');

  await typeText('Search your story', 'when I was 20');

  await screen.findByText(/^To search by age/);
  expect(screen.queryByText('Nothing found')).toBeNull();
});

it('searches for the suggested spelling', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Whitby' });
  await searchFor(story, 'whitbey');

  await pressButton('Did you mean “whitby”?');

  await expectResults(['Whitby']);
});

it('says when nothing is found', async () => {
  const story = await createTestStory();
  await addMoment(story);

  await searchFor(story, 'zzxqy');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

it('says that meaning search is unavailable, and still finds keywords', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Picnic' });
  jest.spyOn(story.embedder, 'embedText').mockRejectedValue(new Error('EIO'));

  await searchFor(story, 'picnic');

  await expectResults(['Picnic']);
  expect(
    await screen.findByText('Meaning search unavailable'),
  ).toBeOnTheScreen();
});

it('says that meaning search is unavailable before anything is typed', async () => {
  const story = await createTestStory();
  await addMoment(story);
  jest.spyOn(story.embedder, 'embedText').mockRejectedValue(new Error('EIO'));

  await searchFor(story, '');

  expect(
    await screen.findByText('Meaning search unavailable'),
  ).toBeOnTheScreen();
});

it('shows keyword matches while the meaning search is still running', async () => {
  const story = await createTestStory();
  await addMoment(story, { title: 'Picnic' });
  jest
    .spyOn(story.embedder, 'embedText')
    .mockReturnValue(new Promise(() => {}));

  await searchFor(story, 'picnic');

  await expectResults(['Picnic']);
});

it('does not suggest a category without moments', async () => {
  const story = await createTestStory();
  await addMoment(story, {
    categoryId: (await readCategory(story, 'Love')).id,
  });

  await searchFor(story, '');

  await screen.findByRole('button', { name: 'Love' });
  expect(screen.queryByRole('button', { name: 'Travel' })).toBeNull();
});
