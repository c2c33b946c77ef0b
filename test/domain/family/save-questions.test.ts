import { createPerson } from '@/domain/family/person-input';
import {
  describeDoubtfulDate,
  listPossibleDuplicates,
  previewSave,
} from '@/domain/family/save-questions';
import { buildDate, buildFamily } from '../../support/family-factories';

const TODAY = '2026-09-01';
const family = buildFamily(['Edith > Me'], {
  Me: { birth: buildDate('1956') },
});

function previewNewChild(name: string, birth?: string) {
  const person = createPerson({
    id: 'new',
    storyId: 'story',
    name,
    createdAt: 0,
    birth: birth ? buildDate(birth) : null,
  });
  return previewSave(family, person, { kind: 'child', anchorId: 'Me' });
}

describe('describeDoubtfulDate', () => {
  it.each([
    ['1981', null],
    ['2962', 'The year 2962 is in the future.'],
    ['0196', 'The year 196 was about 1,800 years ago.'],
    [
      '1918',
      'Claire (born 1918) would be no younger than their parent, Me (born 1956).',
    ],
  ])('answers for a child born in %s: %s', (birth, expected) => {
    expect(
      describeDoubtfulDate(
        family,
        previewNewChild('Claire', birth),
        'new',
        TODAY,
      ),
    ).toBe(expected);
  });

  it('does not ask again about dates that were saved before', () => {
    const saved = previewNewChild('Claire', '0196');
    const next = previewSave(saved, { ...saved.people.at(-1), name: 'Clare' });
    expect(describeDoubtfulDate(saved, next, 'new', TODAY)).toBeNull();
  });
});

it('listPossibleDuplicates finds a child who is added a second time', () => {
  const saved = buildFamily(['Me > Claire']);
  const person = createPerson({
    id: 'new',
    storyId: 'story',
    name: 'Claire',
    createdAt: 0,
  });
  const next = previewSave(saved, person, { kind: 'child', anchorId: 'Me' });
  expect(listPossibleDuplicates(next, 'new')).toMatchObject([{ id: 'Claire' }]);
});
