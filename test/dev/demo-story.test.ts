import { countMoments } from '@/db/repositories/moments';
import { countPeople } from '@/db/repositories/people';
import { stories } from '@/db/schema/records';
import { readIsPremium } from '@/lib/premium/entitlement';
import { seedDevice } from '../../dev/seeds/demo';
import { createTestServices } from '../support/create-test-services';

test('the demo seed stores 45 moments and 24 people on the free tier', async () => {
  const services = await createTestServices();

  await seedDevice(services);

  await services.database.read(async connection => {
    const storyId = (await connection.select().from(stories))[0]?.id ?? '';
    const momentCount = await countMoments(connection, { storyId });
    const personCount = await countPeople(connection, storyId);
    expect(await readIsPremium(connection)).toBe(false);
    expect({ momentCount, personCount }).toEqual({
      momentCount: 45,
      personCount: 24,
    });
  });
});
