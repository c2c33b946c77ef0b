import { openDatabase } from '@/db/database';
import { deleteRecords } from '@/db/records';
import { CancelledError } from '@/lib/cancellation';
import { getEmbeddingIndex } from '@/lib/search/embedding-index';
import { searchMeaning } from '@/lib/search/meaning-search';
import { createWordVectorEmbedder } from '@/lib/search/word-vector-embedder';
import { createStory } from '@/lib/stories/create-story';
import { FakeEmbedder } from '../../fakes/fake-embedder';
import { addCleanup } from '../../support/cleanups';
import {
  addMoment,
  addMoments,
  createTestStory,
  type TestStory,
} from '../../support/factories';
import { readTitles } from '../../support/search';

// The cosine of 60 degrees is the threshold of 0.5.
const DEGREES = {
  query: 0,
  close: 10,
  unrelated: 61,
  related: 59,
  nearer: 55,
  Moment: 20,
};

async function createStoryWithFakeEmbedder() {
  const story = await createTestStory({ isPremium: true });
  return { ...story, embedder: new FakeEmbedder(DEGREES) };
}

async function relaunchApp(story: TestStory, embedder: FakeEmbedder) {
  const database = await openDatabase(story);
  addCleanup(() => database.close());
  return { ...story, database, embedder };
}

function runSearch(story: TestStory, query: string, signal?: AbortSignal) {
  signal ??= new AbortController().signal;
  return searchMeaning(story, story.storyId, query, signal);
}

async function searchTitles(story: TestStory, query = 'query') {
  const { related } = await runSearch(story, query);
  return readTitles(
    story,
    related.map(({ momentId }) => momentId),
  );
}

describe('searchMeaning', () => {
  it('lists the moments with a cosine of at least 0.5, the closest first', async () => {
    const story = await createStoryWithFakeEmbedder();
    for (const title of ['related', 'unrelated', 'nearer', 'unknown']) {
      await addMoment(story, { title });
    }

    expect(await searchTitles(story)).toEqual(['nearer', 'related']);
  });

  it('leaves out a moment that scores far below the best', async () => {
    const story = await createStoryWithFakeEmbedder();
    await addMoment(story, { title: 'related' });
    await addMoment(story, { title: 'close' });

    expect(await searchTitles(story)).toEqual(['close']);
  });

  it('scores a moment by its best passage after a relaunch', async () => {
    const story = await createTestStory();
    const degrees = { query: 0, tractor: -90, beach: -10 };
    const text = ['tractor', 'unknown', 'beach']
      .map(word => `${word} `.repeat(12).trim())
      .join('. ');
    const { id } = await addMoment(story, { title: 'Saturday', text });
    await getEmbeddingIndex({
      ...story,
      embedder: new FakeEmbedder(degrees),
    }).updateEmbeddings();

    const { related } = await runSearch(
      await relaunchApp(story, new FakeEmbedder(degrees)),
      'query',
    );

    expect(related).toEqual([
      { momentId: id, similarity: expect.closeTo(0.985, 2), passageIndex: 2 },
    ]);
  });

  it('follows an edit made after an earlier search', async () => {
    const story = await createStoryWithFakeEmbedder();
    const { id } = await addMoment(story, { title: 'unrelated' });
    await searchTitles(story);

    await addMoment(story, { id, title: 'close' });

    expect(await searchTitles(story)).toEqual(['close']);
  });

  it('leaves out a moment deleted after an earlier search', async () => {
    const story = await createStoryWithFakeEmbedder();
    const { id } = await addMoment(story, { title: 'close' });
    await searchTitles(story);

    await story.database.write(transaction =>
      deleteRecords(transaction, 'moment', [id]),
    );

    expect((await runSearch(story, 'query')).related).toEqual([]);
  });

  it('leaves out the moments of another story', async () => {
    const story = await createStoryWithFakeEmbedder();
    await searchTitles(story);
    const { id: storyId } = await createStory(story, 'Other');
    await addMoment({ ...story, storyId }, { title: 'close' });

    expect(await searchTitles(story)).toEqual([]);
  });

  it('reads every stored embedding after a relaunch, and embeds only the query', async () => {
    const story = await createStoryWithFakeEmbedder();
    await addMoments(story, 520);
    await getEmbeddingIndex(story).updateEmbeddings();
    const relaunched = await relaunchApp(story, new FakeEmbedder(DEGREES));

    const { related } = await runSearch(relaunched, 'query');

    expect(related).toHaveLength(520);
    expect(relaunched.embedder.embeddedTexts).toEqual(['query']);
  });

  it('replaces the embeddings of another model version', async () => {
    const story = await createStoryWithFakeEmbedder();
    await addMoment(story, { title: 'unrelated' });
    await getEmbeddingIndex(story).updateEmbeddings();
    const newModel = new FakeEmbedder({ query: 0, unrelated: 0 }, 'fake-2');

    const titles = await searchTitles(await relaunchApp(story, newModel));

    expect(titles).toEqual(['unrelated']);
  });

  it('stops when a newer query cancels it', async () => {
    const story = await createStoryWithFakeEmbedder();
    await addMoment(story, { title: 'close' });

    await expect(
      runSearch(story, 'query', AbortSignal.abort()),
    ).rejects.toThrow(CancelledError);
  });

  it('embeds no queued moment once it is cancelled', async () => {
    const story = await createStoryWithFakeEmbedder();
    await addMoment(story, { title: 'close' });

    await Promise.allSettled([runSearch(story, 'query', AbortSignal.abort())]);

    expect(story.embedder.embeddedTexts).toEqual(['query']);
  });
});

describe('the bundled model', () => {
  it.each([
    ['married', 'Our wedding day'],
    ['seaside', 'A day on the beach'],
    ['grandad', 'My grandfather’s watch'],
    ['pets', 'Our first puppy'],
  ])('relates %s to %s', async (query, expectedTitle) => {
    const story = await createTestStory();
    await addMoment(story, { title: 'Repairing the tractor engine' });
    await addMoment(story, { title: expectedTitle });

    expect(await searchTitles(story, query)).toEqual([expectedTitle]);
  });

  it.each(['the and of', 'zzxqy', '北京'])(
    'relates nothing to %s',
    async query => {
      const story = await createTestStory();
      await addMoment(story, { title: query });

      expect(await searchTitles(story, query)).toEqual([]);
    },
  );

  it('does not relate a moment by the date in its title', async () => {
    const story = await createTestStory();
    await addMoment(story, { title: '1 March 2015' });

    expect(await searchTitles(story, 'the wedding')).toEqual([]);
  });

  it('is unavailable while its file is cut short, and loads once it is whole', async () => {
    const story = await createTestStory();
    const readAsset = jest
      .fn(story.assetReader.readAsset)
      .mockImplementationOnce(async name =>
        (await story.assetReader.readAsset(name)).subarray(0, 1000),
      );
    const embedder = createWordVectorEmbedder({ readAsset });

    const first = await runSearch({ ...story, embedder }, 'beach');
    const second = await runSearch({ ...story, embedder }, 'beach');

    expect([first.isAvailable, second.isAvailable]).toEqual([false, true]);
  });
});
