import { randomUUID } from 'node:crypto';
import { getPersonDraft, reconcileDraft } from '@/domain/family/person-draft';
import { toPersonForm } from '@/domain/family/person-form';
import { createPersonInput } from '@/domain/family/person-input';
import { createTestStory, importTestPhoto } from '../../support/factories';
import { buildFamily } from '../../support/family-factories';

const { graph } = buildFamily(['Mum > Me, Peter']);

function buildDraft(childId: string) {
  const placement = { kind: 'parent', anchorId: 'Me', childIds: [childId] };
  return {
    name: 'Arthur',
    relationship: { anchorId: 'Me', placement, linkedPersonId: null },
  };
}

it('getPersonDraft holds a new portrait, and no unchanged field', async () => {
  const story = await createTestStory();
  const portrait = await importTestPhoto(story);
  const input = createPersonInput({
    id: randomUUID(),
    storyId: story.storyId,
    name: 'Edith',
  });
  const savedForm = toPersonForm(input, null);

  expect(getPersonDraft(savedForm, { ...savedForm, portrait })).toEqual({
    portrait,
  });
});

describe('reconcileDraft', () => {
  it('retains a relationship whose people all exist', () => {
    expect(reconcileDraft(buildDraft('Peter'), graph)).toEqual(
      buildDraft('Peter'),
    );
  });

  it('drops only the relationship when one of its people was deleted', () => {
    expect(reconcileDraft(buildDraft('Susan'), graph)).toEqual({
      name: 'Arthur',
    });
  });
});
