import { restoreItem } from '@/lib/recently-deleted/restore-item';
import { deletePerson } from '@/lib/family/delete-person';
import { addMissingDetails, markAsSelf } from '@/lib/family/save-person';
import { createTestStory, importTestPhoto } from '../../support/factories';
import {
  addAncestors,
  addTestPerson,
  buildDate,
  buildPersonInput,
  readPlaceholderId,
  readPortraitIds,
  readRelativeNames,
  readTestFamily,
} from '../../support/family-factories';
import {
  createSevenGenerations,
  createStoryWithSelf,
} from '../../support/family-stories';

describe('deletePerson', () => {
  it('hides the person’s relations', async () => {
    const { story, mum } = await createSevenGenerations();
    await deletePerson(story, mum.id);
    expect(await readRelativeNames(story, 'Me', 'parents')).toEqual(['Dad']);
  });

  it('is undone without losing the children to a placeholder added since', async () => {
    const { story, self } = await createStoryWithSelf();
    const dad = await addTestPerson(story, 'Dad', {
      kind: 'parent',
      anchorId: self.id,
    });
    await deletePerson(story, dad.id);
    await addTestPerson(story, 'Peter', { kind: 'sibling', anchorId: self.id });
    const mum = await addTestPerson(story, 'Mum', {
      kind: 'partner',
      anchorId: await readPlaceholderId(story),
      childIds: [self.id],
    });

    await restoreItem(story, { kind: 'person', id: dad.id });

    expect(await readRelativeNames(story, 'Me', 'parents')).toEqual([
      'Dad',
      mum.name,
    ]);
  });

  it('is undone, with the relations, by restoreItem', async () => {
    const { story, mum } = await createSevenGenerations();
    await deletePerson(story, mum.id);
    await restoreItem(story, { kind: 'person', id: mum.id });
    expect(await readRelativeNames(story, 'Me', 'parents')).toEqual([
      'Dad',
      'Mum',
    ]);
  });
});

describe('addMissingDetails', () => {
  it('fills only the empty fields', async () => {
    const story = await createTestStory();
    const { id } = await addTestPerson(story, 'Iris Marsh');
    const birth = buildDate('1948');

    await addMissingDetails(
      story,
      id,
      buildPersonInput(story, 'Iris', { birth }),
    );

    expect((await readTestFamily(story)).people).toMatchObject([
      { id, name: 'Iris Marsh', birth },
    ]);
  });

  it('gives the portrait to a person who has none', async () => {
    const story = await createTestStory();
    const { id } = await addTestPerson(story, 'Iris');
    const portrait = await importTestPhoto(story);

    await addMissingDetails(
      story,
      id,
      buildPersonInput(story, 'Iris', { portrait }),
    );

    expect(await readPortraitIds(story, id)).toEqual([portrait.id]);
  });
});

describe('savePerson', () => {
  it('refuses a death before the birth', async () => {
    const dates = {
      birth: buildDate('1950-05-03'),
      death: buildDate('1950-04'),
    };
    await expect(
      addTestPerson(await createTestStory(), 'Ann', undefined, dates),
    ).rejects.toThrow('before the date they were born');
  });

  it('accepts a year of death that contains the day of birth', async () => {
    const story = await createTestStory();
    await addTestPerson(story, 'Ann', undefined, {
      birth: buildDate('1950-05-03'),
      death: buildDate('1950'),
    });
    expect((await readTestFamily(story)).people).toHaveLength(1);
  });
});

describe('markAsSelf', () => {
  it('refuses a person whose ancestors would pass the generation limit', async () => {
    const story = await createTestStory();
    const ann = await addTestPerson(story, 'Ann');
    await addAncestors(story, ann.id, ['A', 'B', 'C', 'Dora']);
    await expect(markAsSelf(story, ann)).rejects.toMatchObject({
      userMessage: expect.stringContaining('Dora is 4 generations above Ann'),
    });
  });

  it('refuses a second self', async () => {
    const { story } = await createStoryWithSelf();
    await expect(
      markAsSelf(story, await addTestPerson(story, 'Ann')),
    ).rejects.toThrow('already has self');
  });
});
