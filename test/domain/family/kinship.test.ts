import { computeKinships } from '@/domain/family/kinship';
import { buildDate, buildFamily } from '../../support/family-factories';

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

const QUALIFIED_LINES = [
  'Dad / Mum > Me, Sibling, ~AdoptedSibling',
  'Dad / DadsFormer',
  'Mum = StepParent',
  'StepParent > StepSibling',
  'Me / Former',
  'Former > FormersChild',
  'Me = Spouse > Child, ~Adopted',
  'Spouse > StepChild',
  'SpousesParent > Spouse, SpousesSibling',
  'Sibling = SiblingsSpouse',
  'Child = ChildsSpouse',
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

  it.each([
    ['Spouse', 'male', 'husband'],
    ['Spouse', null, 'spouse'],
    ['Former', 'female', 'former wife'],
    ['FormersChild', 'male', 'former partner’s son'],
    ['StepParent', 'male', 'stepfather'],
    ['StepSibling', 'female', 'stepsister'],
    ['StepChild', 'male', 'stepson'],
    ['SpousesParent', 'female', 'mother-in-law'],
    ['SpousesSibling', 'male', 'brother-in-law'],
    ['SiblingsSpouse', 'female', 'sister-in-law'],
    ['ChildsSpouse', 'male', 'son-in-law'],
    ['Adopted', 'male', 'adopted son'],
    ['AdoptedSibling', 'female', 'sister'],
    ['DadsFormer', 'female', 'parent’s former wife'],
    ['Dad', 'male', 'father'],
  ] as const)(
    'names %s with gender %s "%s" by the links’ qualifiers',
    (id, gender, expected) => {
      const { graph } = buildFamily(QUALIFIED_LINES, { [id]: { gender } });
      expect(computeKinships(graph).get(id)).toBe(expected);
    },
  );

  it('names an adoptive parent', () => {
    const { graph } = buildFamily(['Mum > ~Me'], { Mum: { gender: 'female' } });
    expect(computeKinships(graph).get('Mum')).toBe('adoptive mother');
  });

  it('does not call a parent’s spouse who died before the birth a step-parent', () => {
    const { graph } = buildFamily(['Mum > Me', 'Mum = Jack'], {
      Me: { birth: buildDate('1956') },
      Jack: { death: buildDate('1951') },
    });
    expect(computeKinships(graph).get('Jack')).toBe('parent’s spouse');
  });

  it('does not call a married parent’s other spouse, who died on an unknown date, a step-parent', () => {
    const { graph } = buildFamily(['Mum = Dad > Me', 'Mum = Jack'], {
      Jack: { isDeceased: true },
    });
    expect(computeKinships(graph).get('Jack')).toBe('parent’s spouse');
  });

  it('names an aunt’s husband an uncle', () => {
    const { graph } = buildFamily([...LINES, 'Aunt = Ron'], {
      Ron: { gender: 'male' },
    });
    expect(computeKinships(graph).get('Ron')).toBe('uncle by marriage');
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
