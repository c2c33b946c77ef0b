import { listReplacedWordings } from '@/db/repositories/replaced-wordings';
import { createParentLink } from '@/domain/family/links';
import { createPersonInput } from '@/domain/family/person-input';
import { deletePerson } from '@/lib/family/delete-person';
import { mergePeople } from '@/lib/family/merge-people';
import { unlinkRelatives } from '@/lib/family/relatives';
import { savePerson } from '@/lib/family/save-person';
import { createSyncedPhones } from '../../support/cloud';
import { importTestPhoto, type TestStory } from '../../support/factories';
import {
  addTestPerson,
  addTestSelf,
  readPlaceholderId,
  readPortraitIds,
  readRelativeNames,
  readTestFamily,
} from '../../support/family-factories';

/** Two devices that have synced self and Peter, joined by a placeholder. */
async function createSyncedSiblings() {
  const { first, second, syncPhones } = await createSyncedPhones();
  const self = await addTestSelf(first, { name: 'Me' });
  const peter = await addTestPerson(first, 'Peter', {
    kind: 'sibling',
    anchorId: self.id,
  });
  const syncBoth = () => syncPhones(first, second, first);
  await syncBoth();
  return { first, second, self, peter, syncBoth };
}

async function namePlaceholder(
  device: TestStory,
  name: string,
  portrait = null,
) {
  const id = await readPlaceholderId(device);
  await savePerson(
    device,
    createPersonInput({ id, storyId: device.storyId, name, portrait }),
  );
  return (await readTestFamily(device)).people.find(
    person => person.name === name,
  );
}

function readParentNames(devices: TestStory[], name: string) {
  return Promise.all(
    devices.map(device => readRelativeNames(device, name, 'parents')),
  );
}

describe('a placeholder that the first device names as the mother', () => {
  it('leaves both parents when the second adds the father', async () => {
    const { first, second, self, syncBoth } = await createSyncedSiblings();
    await namePlaceholder(first, 'Mum');
    await addTestPerson(second, 'Dad', { kind: 'parent', anchorId: self.id });

    await syncBoth();

    expect(await readParentNames([first, second], 'Peter')).toEqual([
      ['Dad', 'Mum'],
      ['Dad', 'Mum'],
    ]);
  });

  it('keeps her portrait when the second adds the father', async () => {
    const { first, second, self, syncBoth } = await createSyncedSiblings();
    const portrait = await importTestPhoto(first);
    const mum = await namePlaceholder(first, 'Mum', portrait);
    await addTestPerson(second, 'Dad', { kind: 'parent', anchorId: self.id });

    await syncBoth();

    expect(await readPortraitIds(second, mum.id)).toEqual([portrait.id]);
  });

  it('leaves both people when the second names it too', async () => {
    const { first, second, syncBoth } = await createSyncedSiblings();
    await namePlaceholder(first, 'Mum');
    await namePlaceholder(second, 'Edith');

    await syncBoth();

    expect(await readParentNames([first, second], 'Me')).toEqual([
      ['Edith', 'Mum'],
      ['Edith', 'Mum'],
    ]);
  });

  it('connects a brother whom the second adds meanwhile', async () => {
    const { first, second, self, syncBoth } = await createSyncedSiblings();
    await namePlaceholder(first, 'Mum');
    await addTestPerson(second, 'John', { kind: 'sibling', anchorId: self.id });

    await syncBoth();

    expect(await readParentNames([first, second], 'John')).toEqual([
      ['Mum'],
      ['Mum'],
    ]);
  });

  it('stays hidden on the second device', async () => {
    const { first, second, syncBoth } = await createSyncedSiblings();
    await namePlaceholder(first, 'Mum');

    await syncBoth();

    expect(await readPlaceholderId(second)).toBeUndefined();
  });

  it('joins the siblings again while she is deleted', async () => {
    const { first } = await createSyncedSiblings();
    const mum = await namePlaceholder(first, 'Mum');

    await deletePerson(first, mum.id);

    expect(await readRelativeNames(first, 'Peter', 'parents')).toEqual([
      'Unknown parent',
    ]);
  });

  it('lets a carried-over brother be unlinked from one parent only', async () => {
    const { first, second, self, syncBoth } = await createSyncedSiblings();
    const mum = await namePlaceholder(first, 'Mum');
    const john = await addTestPerson(second, 'John', {
      kind: 'sibling',
      anchorId: self.id,
    });
    await namePlaceholder(second, 'Dad');
    await syncBoth();

    await unlinkRelatives(
      first,
      first.storyId,
      createParentLink(mum.id, john.id),
    );

    expect(await readRelativeNames(first, 'John', 'parents')).toEqual(['Dad']);
  });
});

describe('a save from an editor that was open during a sync', () => {
  it('keeps the portrait that the sync brought', async () => {
    const { first, second, peter, syncBoth } = await createSyncedSiblings();
    const portrait = await importTestPhoto(second);
    await savePerson(second, { ...peter, portrait }, peter);
    await syncBoth();

    await savePerson(first, { ...peter, listLabel: 'Big brother' }, peter);

    expect(await readPortraitIds(first, peter.id)).toEqual([portrait.id]);
  });

  it('keeps a note that the sync brought and the save replaces', async () => {
    const { first, second, peter, syncBoth } = await createSyncedSiblings();
    await savePerson(second, { ...peter, note: 'Emigrated.' }, peter);
    await syncBoth();

    await savePerson(first, { ...peter, note: 'Hates gulls.' }, peter);

    expect(
      await first.database.read(connection =>
        listReplacedWordings(connection, [peter.id]),
      ),
    ).toMatchObject([{ text: 'Emigrated.' }]);
  });

  it('keeps the name that the sync brought', async () => {
    const { first, second, peter, syncBoth } = await createSyncedSiblings();
    await savePerson(second, { ...peter, name: 'Peter Hale' }, peter);
    await syncBoth();

    await savePerson(first, { ...peter, listLabel: 'Big brother' }, peter);

    expect((await readTestFamily(first)).people).toContainEqual(
      expect.objectContaining({ name: 'Peter Hale', listLabel: 'Big brother' }),
    );
  });
});

describe('a merge', () => {
  async function createSyncedDuplicates() {
    const devices = await createSyncedSiblings();
    const { first, second, syncBoth } = devices;
    const mum = await namePlaceholder(first, 'Mum');
    second.clock.advanceDays(1);
    const edith = await namePlaceholder(
      second,
      'Edith',
      await importTestPhoto(second),
    );
    await syncBoth();
    return { ...devices, mum, edith };
  }

  it('leaves one person when each device merges from another side', async () => {
    const { first, second, mum, edith, syncBoth } =
      await createSyncedDuplicates();
    await mergePeople(first, first.storyId, [mum.id, edith.id], {});
    await mergePeople(second, first.storyId, [edith.id, mum.id], {});

    await syncBoth();

    expect(await readParentNames([first, second], 'Me')).toEqual([
      ['Mum'],
      ['Mum'],
    ]);
  });

  it('moves the portrait on the other device too', async () => {
    const { first, second, mum, edith, syncBoth } =
      await createSyncedDuplicates();
    const expectedIds = await readPortraitIds(second, edith.id);
    await mergePeople(first, first.storyId, [mum.id, edith.id], {});

    await syncBoth();

    expect(await readPortraitIds(second, mum.id)).toEqual(expectedIds);
  });

  it('connects a relative whom the other device gave the duplicate meanwhile', async () => {
    const { first, second, mum, edith, syncBoth } =
      await createSyncedDuplicates();
    await mergePeople(first, first.storyId, [mum.id, edith.id], {});
    await addTestPerson(second, 'Rose', { kind: 'parent', anchorId: edith.id });

    await syncBoth();

    expect(await readParentNames([first, second], 'Mum')).toEqual([
      ['Rose'],
      ['Rose'],
    ]);
  });
});
