import { inspect } from 'node:util';
import { createStory } from '@/lib/stories/create-story';
import { listStories } from '@/db/repositories/stories';
import { settings } from '@/db/schema/device';
import { createTestServices } from '../support/create-test-services';

it('keeps a write that was requested while another transaction was failing', async () => {
  const services = await createTestServices();

  await Promise.allSettled([
    services.database.write(() => Promise.reject(new Error('injected'))),
    createStory(services, 'Kept'),
  ]);

  expect(await services.database.read(listStories)).toMatchObject([
    { name: 'Kept' },
  ]);
});

it('tells listeners which tables a commit wrote', async () => {
  const services = await createTestServices();
  const listener = jest.fn();
  services.database.subscribe(listener);

  await createStory(services, 'A story');

  expect([...listener.mock.lastCall[0]]).toEqual(
    expect.arrayContaining(['stories', 'categories']),
  );
});

it('leaves the bound values out of a failed query’s error', async () => {
  const { database } = await createTestServices();
  const row = { key: 'duplicate', json: 'A Private title' };

  const error = await database
    .write(transaction => transaction.insert(settings).values([row, row]))
    .catch(inspect);

  expect(error).toContain('UNIQUE constraint failed');
  expect(error).not.toContain(row.json);
});
