import type { Placement } from '@/domain/family/placement';
import { createTestStory } from './factories';
import { addAncestors, addTestPerson, addTestSelf } from './family-factories';

export async function createStoryWithSelf() {
  const story = await createTestStory();
  return { story, self: await addTestSelf(story, { name: 'Me' }) };
}

/** Self, two parents, a partner, and a line up to a great-grandparent and down to a great-grandchild. */
export async function createSevenGenerations() {
  const { story, self } = await createStoryWithSelf();
  const add = (name: string, kind: Placement['kind'], { id }: { id: string }) =>
    addTestPerson(story, name, { kind, anchorId: id });
  const mum = await add('Mum', 'parent', self);
  await add('Dad', 'parent', self);
  const partner = await add('Tom', 'partner', self);
  const top = { id: await addAncestors(story, mum.id, ['Gran', 'Great-gran']) };
  const child = await add('Child', 'child', self);
  const bottom = await add(
    'Great-grandchild',
    'child',
    await add('Grandchild', 'child', child),
  );
  return { story, self, mum, partner, top, child, bottom };
}
