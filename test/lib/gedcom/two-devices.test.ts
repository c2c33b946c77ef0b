import { listDeletedFamily } from '@/db/repositories/deleted-family';
import { savePerson } from '@/lib/family/save-person';
import { undoLastImport } from '@/lib/gedcom/undo-import';
import { restoreItem } from '@/lib/recently-deleted/restore-item';
import { createSyncedPhones } from '../../support/cloud';
import { readMoments } from '../../support/factories';
import {
  addTestPerson,
  readRelativeNames,
  readTestFamily,
} from '../../support/family-factories';
import { SMALL_FAMILY, SMALL_FAMILY_NAMES } from '../../support/gedcom';
import { importTestFile, listNames } from '../../support/gedcom-import';

async function createPhones() {
  const { first, second, syncPhones } = await createSyncedPhones();
  return {
    first,
    second,
    syncBoth: () => syncPhones(first, second, first, second),
  };
}

async function findPerson(phone, name) {
  const { people } = await readTestFamily(phone);
  return people.find(person => person.name === name);
}

async function editPerson(phone, name, changes) {
  const person = await findPerson(phone, name);
  await savePerson(phone, { ...person, portrait: null, ...changes });
  return person;
}

describe('one file that two offline phones import', () => {
  it('gives one copy of each person and link', async () => {
    const { first, second, syncBoth } = await createPhones();
    await importTestFile(first, SMALL_FAMILY);
    await importTestFile(second, SMALL_FAMILY);

    await syncBoth();

    const family = await readTestFamily(first);
    expect(listNames(family)).toEqual(SMALL_FAMILY_NAMES);
    expect(family.relations).toHaveLength(3);
  });

  it('gives one copy of each birth and marriage', async () => {
    const { first, second, syncBoth } = await createPhones();
    await importTestFile(first, SMALL_FAMILY, { includesMoments: true });
    await importTestFile(second, SMALL_FAMILY, { includesMoments: true });
    const expectedCount = (await readMoments(first)).length;

    await syncBoth();

    expect(await readMoments(first)).toHaveLength(expectedCount);
  });

  it('does not overwrite an edit that precedes the second import', async () => {
    const { first, second, syncBoth } = await createPhones();
    await importTestFile(first, SMALL_FAMILY);
    await editPerson(first, 'Edith Cole', { birthPlace: 'Hull' });
    second.clock.advanceDays(1);
    await importTestFile(second, SMALL_FAMILY);

    await syncBoth();

    expect((await findPerson(second, 'Edith Cole')).birthPlace).toBe('Hull');
  });

  it('retains the self that each phone picked', async () => {
    const { first, second, syncBoth } = await createPhones();
    await importTestFile(first, SMALL_FAMILY, { selfId: '@I1@' });
    await importTestFile(second, SMALL_FAMILY, { selfId: '@I3@' });

    await syncBoth();

    const { people } = await readTestFamily(first);
    expect(people.filter(({ isSelf }) => isSelf)).toHaveLength(2);
  });

  describe('and that the first phone undoes', () => {
    /** The second phone gives Edith a note and a son, unseen by the undo. */
    async function undoAndRestoreEdith() {
      const { first, second, syncBoth } = await createPhones();
      await importTestFile(first, SMALL_FAMILY);
      await importTestFile(second, SMALL_FAMILY);
      const { id } = await editPerson(second, 'Edith Cole', {
        note: 'Kept bees.',
      });
      await addTestPerson(second, 'Peter', { kind: 'child', anchorId: id });
      await undoLastImport(first, first.storyId);
      await syncBoth();
      await restoreItem(first, { kind: 'person', id });
      return first;
    }

    it('loses no note that the second phone typed', async () => {
      const phone = await undoAndRestoreEdith();

      expect((await findPerson(phone, 'Edith Cole')).note).toBe('Kept bees.');
    });

    it('loses no relative that the second phone added', async () => {
      const phone = await undoAndRestoreEdith();

      expect(await readRelativeNames(phone, 'Peter', 'parents')).toEqual([
        'Edith Cole',
      ]);
    });

    it('restores people with their imported links', async () => {
      const phone = await undoAndRestoreEdith();
      const deleted = await phone.database.read(connection =>
        listDeletedFamily(connection, phone.storyId),
      );

      for (const { id } of deleted.people)
        await restoreItem(phone, { kind: 'person', id });

      expect(await readRelativeNames(phone, 'Zoë Hale', 'parents')).toEqual([
        'Arthur John Hale',
        'Edith Cole',
      ]);
    });
  });
});

it('does not join the people of two files that share a record id and a name', async () => {
  const { first, second, syncBoth } = await createPhones();
  const buildRecords = partnerName => [
    `0 @I1@ INDI|1 NAME John /Smith/|0 @I2@ INDI|1 NAME ${partnerName}|0 @F1@ FAM|1 HUSB @I1@|1 WIFE @I2@`,
  ];
  await importTestFile(first, buildRecords('Ann'));
  await importTestFile(second, buildRecords('Bea'));

  await syncBoth();

  expect(listNames(await readTestFamily(first))).toEqual([
    'Ann',
    'Bea',
    'John Smith',
    'John Smith',
  ]);
});
