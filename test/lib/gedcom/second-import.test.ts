import { updateRecords } from '@/db/records';
import { deletePerson } from '@/lib/family/delete-person';
import { qualifyLink, unlinkRelatives } from '@/lib/family/relatives';
import { purgeExpiredRecords } from '@/lib/recently-deleted/purge';
import {
  buildSister,
  SMALL_FAMILY,
  SMALL_FAMILY_NAMES,
} from '../../support/gedcom';
import {
  createImportedStory,
  importTestFile,
  listNames,
  planTestImport,
} from '../../support/gedcom-import';

describe('a second import', () => {
  it('adds nothing from the same file', async () => {
    const { story, family } = await createImportedStory();

    expect(await importTestFile(story, SMALL_FAMILY)).toEqual(family);
  });

  it('adds nothing for undated siblings without parents', async () => {
    const records = [
      '0 @I1@ INDI|1 NAME Zoë|1 FAMC @F@|0 @I2@ INDI|1 NAME Peter|1 FAMC @F@',
    ];
    const { story, family } = await createImportedStory(records);

    expect(await importTestFile(story, records)).toEqual(family);
  });

  it('adds nothing with another person picked as self', async () => {
    const { story, family } = await createImportedStory();

    expect(
      await importTestFile(story, SMALL_FAMILY, { selfId: '@I3@' }),
    ).toEqual(family);
  });

  it('recognizes a person who was renamed', async () => {
    const { story, findId } = await createImportedStory();
    await story.database.write(transaction =>
      updateRecords(transaction, 'person', [findId('Edith Cole')], {
        name: 'Mum',
      }),
    );

    expect(await planTestImport(story, SMALL_FAMILY)).toMatchObject({
      people: [],
      questions: [],
    });
  });

  it('recognizes the same tree with other ids and shorter names', async () => {
    const { story } = await createImportedStory();
    const records = SMALL_FAMILY.map(record =>
      record.replace(/@I([23])@/g, '@P$1@').replace('Arthur John', 'Arthur'),
    );

    expect(await planTestImport(story, records)).toMatchObject({
      people: [],
      questions: [],
    });
  });

  it('does not merge a sister into one who died before her birth', async () => {
    const { story } = await createImportedStory(
      buildSister('Mary Ann', '1 BIRT|2 DATE 1952|1 DEAT|2 DATE 1953'),
    );

    const family = await importTestFile(
      story,
      buildSister('Mary Louise', '1 BIRT|2 DATE 1963'),
    );

    expect(listNames(family)).toContain('Mary Louise Hale');
  });

  it('does not bring back a marriage that the user unmarked', async () => {
    const { story, family } = await createImportedStory();
    const link = family.relations.find(({ kind }) => kind === 'partner');
    await qualifyLink(story, story.storyId, { ...link, qualifier: null });

    expect((await planTestImport(story, SMALL_FAMILY)).links).toEqual([]);
  });

  describe.each([
    ['yesterday', 1],
    ['two months ago', 60],
  ])('after a removal %s', (_title, dayCount) => {
    async function reimportLater(story, choices = {}) {
      story.clock.advanceDays(dayCount);
      await purgeExpiredRecords(story);
      return importTestFile(story, SMALL_FAMILY, choices);
    }

    it('does not bring back the person', async () => {
      const { story, findId } = await createImportedStory();
      await deletePerson(story, findId('Edith Cole'));

      expect(listNames(await reimportLater(story))).not.toContain('Edith Cole');
    });

    it('brings back the person when included', async () => {
      const { story, findId } = await createImportedStory();
      await deletePerson(story, findId('Edith Cole'));

      const family = await reimportLater(story, {
        people: new Map([['@I3@', true]]),
      });

      expect(listNames(family)).toEqual(SMALL_FAMILY_NAMES);
    });

    it('does not bring back the link', async () => {
      const { story, family } = await createImportedStory();
      await unlinkRelatives(
        story,
        story.storyId,
        family.relations.find(({ kind }) => kind === 'partner'),
      );

      expect((await reimportLater(story)).relations).toHaveLength(2);
    });
  });
});
