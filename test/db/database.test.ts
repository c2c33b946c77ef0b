import { inspect } from 'node:util';
import { sql } from 'drizzle-orm';
import { DamagedDatabaseError } from '@/db/errors';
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

it('reports a stored value that is not JSON as damage', async () => {
  const services = await createTestServices();
  await createStory(services, 'A story');
  await services.database.write(transaction =>
    transaction.run(sql`update stories set answered_prompt_ids = '["cut'`),
  );

  await expect(services.database.read(listStories)).rejects.toThrow(
    DamagedDatabaseError,
  );
});
