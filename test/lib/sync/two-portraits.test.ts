import { restoreItem } from '@/lib/recently-deleted/restore-item';
import { savePerson } from '@/lib/family/save-person';
import { createSyncedPhones } from '../../support/cloud';
import { importTestPhoto } from '../../support/factories';
import { addTestSelf, readPortraitIds } from '../../support/family-factories';

/** Each phone chooses a portrait for one person while apart, and then they sync. */
async function choosePortraits() {
  const phones = await createSyncedPhones();
  const { first, second, syncPhones } = phones;
  const person = await addTestSelf(first);
  await syncPhones(first, second);
  const earlier = await importTestPhoto(first);
  await savePerson(first, { ...person, portrait: earlier }, person);
  second.clock.advanceDays(1);
  const later = await importTestPhoto(second);
  await savePerson(second, { ...person, portrait: later }, person);
  await syncPhones(first, second, first);
  return { ...phones, person, earlier, later };
}

it('keeps the later of two portraits', async () => {
  const { first, person, later } = await choosePortraits();

  expect(await readPortraitIds(first, person.id)).toEqual([later.id]);
});

it('lets the earlier of two portraits be restored', async () => {
  const { first, second, person, earlier, syncPhones } =
    await choosePortraits();

  await restoreItem(first, {
    kind: 'photo',
    id: earlier.id,
    storyId: first.storyId,
  });
  await syncPhones(first, second);

  expect(await readPortraitIds(second, person.id)).toEqual([earlier.id]);
});
