import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { mergePeople } from '@/lib/family/merge-people';
import { savePerson } from '@/lib/family/save-person';
import { tagPerson, writeTags } from '@/lib/family/tags';
import { getPhotoPath } from '@/lib/photos/photo-files';
import { syncOnce } from '../../../dev/cloud/sync-once';
import { createSyncedPhones } from '../../support/cloud';
import { createTestServices } from '../../support/create-test-services';
import { importTestPhoto, readMoment } from '../../support/factories';
import {
  addTestPerson,
  readPlaceholderId,
  readRelativeNames,
  readTestFamily,
} from '../../support/family-factories';
import { readAllRecords } from '../../support/sync';

/** Both phones have Nora, and her duplicate with a portrait. */
async function createPhonesWithDuplicate() {
  const phones = await createSyncedPhones();
  const { first, second, syncPhones } = phones;
  const kept = await addTestPerson(first, 'Nora');
  first.clock.advanceDays(1);
  const portrait = await importTestPhoto(first);
  const duplicate = await addTestPerson(first, 'Norah', undefined, {
    portrait,
  });
  await syncPhones(first, second);
  const mergeDuplicate = (phone = first) =>
    mergePeople(phone, first.storyId, [kept.id, duplicate.id], {});
  const purgeDuplicate = (phone = first) =>
    purgeDeletedRecords(phone, 'person', [duplicate.id]);
  return {
    ...phones,
    kept,
    duplicate,
    portrait,
    mergeDuplicate,
    purgeDuplicate,
  };
}

describe('a tag that the other phone gives the duplicate', () => {
  async function tagDuplicate() {
    const phones = await createPhonesWithDuplicate();
    const { first, second, moment, duplicate } = phones;
    await phones.mergeDuplicate();
    await tagPerson(second, duplicate.id, [moment.id]);
    await phones.syncPhones(first, second, first);
    return phones;
  }

  it('goes to the remaining person', async () => {
    const { first, moment, kept } = await tagDuplicate();

    expect((await readMoment(first, moment.id)).personIds).toContain(kept.id);
  });

  it('goes to the last of a chain of merges in one pass', async () => {
    const phones = await createPhonesWithDuplicate();
    const { first, second, moment, kept, duplicate, syncPhones } = phones;
    first.clock.advanceDays(1);
    const third = await addTestPerson(first, 'Noreen');
    await syncPhones(first, second);
    await mergePeople(first, first.storyId, [duplicate.id, third.id], {});
    await phones.mergeDuplicate();
    await tagPerson(second, third.id, [moment.id]);

    await syncPhones(second, first);

    expect((await readMoment(first, moment.id)).personIds).toContain(kept.id);
  });

  it('can be removed', async () => {
    const { first, second, moment, kept, syncPhones } = await tagDuplicate();

    await first.database.write(transaction =>
      writeTags(transaction, kept.id, [moment.id], false),
    );
    await syncPhones(first, second, first);

    const { personIds } = await readMoment(first, moment.id);
    expect(personIds).not.toContain(kept.id);
  });
});

describe('the purge of a merged duplicate', () => {
  it('keeps the child that the other phone gave the duplicate', async () => {
    const phones = await createPhonesWithDuplicate();
    const { first, second, duplicate, syncPhones } = phones;
    await phones.mergeDuplicate();
    await addTestPerson(second, 'Tom', {
      kind: 'child',
      anchorId: duplicate.id,
    });
    await syncPhones(second, first);

    await phones.purgeDuplicate();
    await syncPhones(first, second);

    expect(await readRelativeNames(second, 'Tom', 'parents')).toEqual(['Nora']);
  });

  it('does not bring back the unknown parent whom the duplicate replaced', async () => {
    const { first, kept } = await createPhonesWithDuplicate();
    const { id: anchorId, ...input } = await addTestPerson(first, 'Tom');
    await addTestPerson(first, 'Ann', { kind: 'sibling', anchorId });
    const id = await readPlaceholderId(first);
    await savePerson(first, { ...input, id, name: 'Mother' });
    const { people } = await readTestFamily(first);
    const mother = people.find(({ name }) => name === 'Mother');
    await mergePeople(first, first.storyId, [kept.id, mother.id], {});

    await purgeDeletedRecords(first, 'person', [mother.id]);

    expect(await readRelativeNames(first, 'Tom', 'parents')).toEqual(['Nora']);
  });

  it('is not undone by a phone that missed the merge', async () => {
    const phones = await createPhonesWithDuplicate();
    const { first, second, duplicate } = phones;
    await phones.mergeDuplicate();
    await phones.purgeDuplicate();

    await phones.syncPhones(first, second, first);

    expect(await readAllRecords(first)).toContainEqual(
      expect.objectContaining({ id: duplicate.id, content: null }),
    );
  });

  it('keeps a moved portrait that only the cloud has', async () => {
    const phones = await createPhonesWithDuplicate();
    const { cloud, portrait, syncPhones } = phones;
    const newPhone = await createTestServices();
    await syncOnce(newPhone, cloud, { shouldYield: () => true });
    await phones.mergeDuplicate(newPhone);
    await phones.purgeDuplicate(newPhone);

    await syncPhones(newPhone);

    const { fileSystem } = newPhone;
    const path = getPhotoPath(fileSystem, portrait.id, 'full');
    expect(await fileSystem.getFileInfo(path)).not.toBeNull();
  });
});
