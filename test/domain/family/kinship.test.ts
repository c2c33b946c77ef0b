import { computeKinships } from '@/domain/family/kinship';
import { buildFamily } from '../../support/family-factories';

const LINES = [
  'GreatGran > Gran, GreatAunt',
  'Gran > Mum, Aunt',
  'GreatAunt > MumsCousin',
  'MumsCousin > SecondCousin',
  'Aunt > Cousin',
  'Cousin > CousinsChild',
  'Dad + Mum > Me, Sibling',
  'Mum + StepDad > Half',
  'Sibling + SiblingsPartner > Niece',
  'Half > HalfNiece',
  'Me + Partner > Child',
  'InLaw > Partner, PartnersSibling',
  'Child + ChildsPartner > Grandchild',
  'OtherGran > ChildsPartner',
  'Remote > OtherGran',
  'Stranger',
];

describe('computeKinships', () => {
  it.each([
    ['Mum', 'parent'],
    ['Gran', 'grandparent'],
    ['GreatGran', 'great-grandparent'],
    ['Grandchild', 'grandchild'],
    ['Sibling', 'sibling'],
    ['Half', 'half-sibling'],
    ['Aunt', 'aunt or uncle'],
    ['GreatAunt', 'great-aunt or great-uncle'],
    ['Niece', 'niece or nephew'],
    ['HalfNiece', 'half-niece or half-nephew'],
    ['Cousin', 'first cousin'],
    ['MumsCousin', 'first cousin once removed'],
    ['CousinsChild', 'first cousin once removed'],
    ['SecondCousin', 'second cousin'],
    ['Partner', 'partner'],
    ['InLaw', 'partner’s parent'],
    ['PartnersSibling', 'partner’s sibling'],
    ['StepDad', 'parent’s partner'],
    ['SiblingsPartner', 'sibling’s partner'],
    ['OtherGran', 'child’s partner’s parent'],
    ['Remote', 'relative'],
    ['Stranger', undefined],
    ['Me', undefined],
  ])('names %s "%s" without a gender', (id, expected) => {
    expect(computeKinships(buildFamily(LINES).graph).get(id)).toBe(expected);
  });

  it.each([
    ['Gran', 'female', 'grandmother'],
    ['Half', 'male', 'half-brother'],
    ['GreatAunt', 'female', 'great-aunt'],
    ['Grandchild', 'male', 'grandson'],
    ['InLaw', 'female', 'partner’s mother'],
  ] as const)('names %s with gender %s "%s"', (id, gender, expected) => {
    const { graph } = buildFamily(LINES, { [id]: { gender } });
    expect(computeKinships(graph).get(id)).toBe(expected);
  });

  it('names a cousin who is also the partner "partner"', () => {
    const { graph } = buildFamily([...LINES, 'Me + Cousin']);
    expect(computeKinships(graph).get('Cousin')).toBe('partner');
  });

  it('terminates on a cycle', () => {
    const { graph } = buildFamily(['Mum > Me', 'Me > Mum']);
    expect(computeKinships(graph).get('Mum')).toBe('parent');
  });
});
