import { saveMoment } from '@/lib/moments/save-moment';
import { reconcileSystemIndex } from '@/lib/search/system-index';
import { createSyncedPhones } from '../../support/cloud';
import { setSystemIndexEnabled } from '../../support/search';

async function pullEditIntoIndex(changes: object) {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await setSystemIndexEnabled(second, true);
  await reconcileSystemIndex(second);
  await saveMoment(first, { ...moment, ...changes });
  await syncPhones(first, second);
  await reconcileSystemIndex(second);
  return [...second.systemIndex.items.values()];
}

it('the system index gets a title that another phone changed', async () => {
  const items = await pullEditIntoIndex({ title: 'Renamed' });

  expect(items).toMatchObject([{ title: 'Renamed' }]);
});

it('the system index loses a moment that another phone made Private', async () => {
  const items = await pullEditIntoIndex({ isPrivate: true });

  expect(items).toEqual([]);
});
