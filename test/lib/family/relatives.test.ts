import { range } from 'es-toolkit';
import { listDeletedItems } from '@/db/repositories/recently-deleted';
import { createParentLink, createPartnerLink } from '@/domain/family/links';
import { LimitReachedError } from '@/domain/limits';
import {
  linkRelative,
  qualifyLink,
  unlinkRelatives,
} from '@/lib/family/relatives';
import { savePerson } from '@/lib/family/save-person';
import {
  addAncestors,
  addTestPerson,
  readKinship,
  readRelativeNames,
  readTestFamily,
} from '../../support/family-factories';
import {
  createSevenGenerations,
  createStoryWithSelf,
} from '../../support/family-stories';

describe('addRelative', () => {
  it('gives a sibling all of the anchor’s parents by default', async () => {
    const { story, self } = await createSevenGenerations();
    await addTestPerson(story, 'Peter', { kind: 'sibling', anchorId: self.id });
    expect(await readRelativeNames(story, 'Peter', 'parents')).toEqual([
      'Dad',
      'Mum',
    ]);
  });

  it('gives a half-sibling only the shared parent', async () => {
    const { story, self, mum } = await createSevenGenerations();
    await addTestPerson(story, 'Susan', {
      kind: 'sibling',
      anchorId: self.id,
      sharedParentIds: [mum.id],
    });
    expect(await readRelativeNames(story, 'Susan', 'parents')).toEqual(['Mum']);
  });

  it('gives a child the other parent', async () => {
    const { story, self, partner } = await createSevenGenerations();
    await addTestPerson(story, 'James', {
      kind: 'child',
      anchorId: self.id,
      otherParentId: partner.id,
    });
    expect(await readRelativeNames(story, 'James', 'parents')).toEqual([
      'Me',
      'Tom',
    ]);
  });

  it('joins siblings without parents by an "Unknown parent"', async () => {
    const { story, self } = await createStoryWithSelf();
    await addTestPerson(story, 'Peter', { kind: 'sibling', anchorId: self.id });
    expect(
      await readRelativeNames(story, 'Unknown parent', 'children'),
    ).toEqual(['Me', 'Peter']);
  });

  it('fills in the placeholder with a real parent', async () => {
    const { story, self } = await createStoryWithSelf();
    await addTestPerson(story, 'Peter', { kind: 'sibling', anchorId: self.id });
    await addTestPerson(story, 'Mum', { kind: 'parent', anchorId: self.id });
    expect(await readRelativeNames(story, 'Peter', 'parents')).toEqual(['Mum']);
  });

  it('keeps a filled-in placeholder out of Recently deleted', async () => {
    const { story, self } = await createStoryWithSelf();
    await addTestPerson(story, 'Peter', { kind: 'sibling', anchorId: self.id });
    await addTestPerson(story, 'Mum', { kind: 'parent', anchorId: self.id });
    expect(
      await story.database.read(connection =>
        listDeletedItems(connection, story.storyId),
      ),
    ).toEqual([]);
  });

  it.each([
    ['a parent of a great-grandparent', 'parent', 'top', 'generationLimit'],
    ['a child of a great-grandchild', 'child', 'bottom', 'generationLimit'],
    ['a third parent', 'parent', 'self', 'parentCount'],
  ] as const)(
    'refuses %s and writes nothing',
    async (_name, kind, anchor, rule) => {
      const family = await createSevenGenerations();
      const expected = await readTestFamily(family.story);
      await expect(
        addTestPerson(family.story, 'Extra', {
          kind,
          anchorId: family[anchor].id,
        }),
      ).rejects.toMatchObject({ rule });
      expect(await readTestFamily(family.story)).toEqual(expected);
    },
  );

  it('makes a partner the parent of the chosen children', async () => {
    const { story, self, child } = await createSevenGenerations();
    await addTestPerson(story, 'Sam', {
      kind: 'partner',
      anchorId: self.id,
      childIds: [child.id],
    });
    expect(await readRelativeNames(story, 'Child', 'parents')).toEqual([
      'Me',
      'Sam',
    ]);
  });

  it('keeps the qualifier of a parent who fills in a placeholder', async () => {
    const { story, self } = await createStoryWithSelf();
    await addTestPerson(story, 'Peter', { kind: 'sibling', anchorId: self.id });
    await addTestPerson(story, 'Mum', {
      kind: 'parent',
      anchorId: self.id,
      qualifier: 'adoptive',
    });
    expect(await readKinship(story, 'Mum')).toBe('adoptive parent');
  });

  it('explains why a great-grandparent can have no sibling', async () => {
    const { story, top } = await createSevenGenerations();
    await expect(
      addTestPerson(story, 'Ida', { kind: 'sibling', anchorId: top.id }),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining(
        'Brothers and sisters are joined through a parent',
      ),
    });
  });

  it('refuses a sibling with no shared parent', async () => {
    const { story, self } = await createSevenGenerations();
    await expect(
      addTestPerson(story, 'Peter', {
        kind: 'sibling',
        anchorId: self.id,
        sharedParentIds: [],
      }),
    ).rejects.toMatchObject({ rule: 'noSharedParent' });
  });
});

describe('linkRelative', () => {
  it('makes the placeholder’s partner a second parent', async () => {
    const { story, self } = await createStoryWithSelf();
    await addTestPerson(story, 'Peter', { kind: 'sibling', anchorId: self.id });
    const family = await readTestFamily(story);
    const mum = await addTestPerson(story, 'Mum', {
      kind: 'partner',
      anchorId: family.people.find(person => person.isPlaceholder).id,
    });
    await linkRelative(story, mum, { kind: 'parent', anchorId: self.id });
    expect(await readRelativeNames(story, 'Me', 'parents')).toEqual([
      'Mum',
      'Unknown parent',
    ]);
  });

  it.each([
    ['an ancestor as a child', 'mum', 'child', 'child', 'cycle'],
    ['a parent twice', 'mum', 'parent', 'self', 'duplicate'],
    [
      'a partner the other way round',
      'self',
      'partner',
      'partner',
      'duplicate',
    ],
    ['a person to themselves', 'self', 'partner', 'self', 'samePerson'],
    ['a parent as a partner', 'mum', 'partner', 'self', 'directLinePartner'],
    [
      'a connected person above a great-grandparent',
      'partner',
      'parent',
      'top',
      'generationLimit',
    ],
  ] as const)('refuses %s', async (_name, person, kind, anchor, rule) => {
    const family = await createSevenGenerations();
    await expect(
      linkRelative(family.story, family[person], {
        kind,
        anchorId: family[anchor].id,
      }),
    ).rejects.toMatchObject({ rule });
  });

  it('refuses a branch whose ancestors would pass the generation limit', async () => {
    const { story, self } = await createStoryWithSelf();
    const olive = await addTestPerson(story, 'Olive');
    await addAncestors(story, olive.id, ['A', 'B', 'C']);
    await expect(
      linkRelative(story, olive, { kind: 'parent', anchorId: self.id }),
    ).rejects.toMatchObject({
      rule: 'generationLimit',
    });
  });

  it('gives an anchor without parents those of the linked sibling', async () => {
    const { story, self } = await createStoryWithSelf();
    const olive = await addTestPerson(story, 'Olive');
    await addAncestors(story, olive.id, ['Mum']);
    await linkRelative(story, olive, { kind: 'sibling', anchorId: self.id });
    expect(await readRelativeNames(story, 'Me', 'parents')).toEqual(['Mum']);
  });

  it('links a person again after unlinkRelatives', async () => {
    const { story, self, mum } = await createSevenGenerations();
    await unlinkRelatives(
      story,
      story.storyId,
      createParentLink(mum.id, self.id),
    );
    await linkRelative(story, mum, { kind: 'parent', anchorId: self.id });
    expect(await readRelativeNames(story, 'Me', 'parents')).toEqual([
      'Dad',
      'Mum',
    ]);
  });
});

describe('unlinkRelatives', () => {
  it('removes a partner relation from either end, and keeps the person', async () => {
    const { story, self, partner } = await createSevenGenerations();
    await unlinkRelatives(
      story,
      story.storyId,
      createPartnerLink(partner.id, self.id),
    );
    expect(await readRelativeNames(story, 'Tom', 'partners')).toEqual([]);
  });
});

describe('qualifyLink', () => {
  it('changes a partner into a former partner', async () => {
    const { story, self, partner } = await createSevenGenerations();
    await qualifyLink(
      story,
      story.storyId,
      createPartnerLink(partner.id, self.id, 'former'),
    );
    expect(await readKinship(story, 'Tom')).toBe('former partner');
  });
});

describe('the free limit of 25 people', () => {
  /** 25 people and one placeholder. */
  async function createFullStory() {
    const { story, self } = await createStoryWithSelf();
    for (const index of range(24)) {
      await addTestPerson(story, `Sibling ${index}`, {
        kind: 'sibling',
        anchorId: self.id,
      });
    }
    return { story, self };
  }

  it('refuses a 26th person', async () => {
    const { story, self } = await createFullStory();
    await expect(
      addTestPerson(story, 'Mum', { kind: 'parent', anchorId: self.id }),
    ).rejects.toThrow(LimitReachedError);
  });

  it('still allows editing', async () => {
    const { story, self } = await createFullStory();
    await savePerson(story, { ...self, name: 'Maggie' });
    expect(await readRelativeNames(story, 'Maggie', 'parents')).toEqual([
      'Unknown parent',
    ]);
  });
});
