import type { Gender } from '../person';

export interface BloodKinship {
  /** Generations up from the origin to the common ancestor. */
  upCount: number;
  /** Generations down from the common ancestor to the relative. */
  downCount: number;
  /** Whether the two lines share only one of the common ancestors. */
  isHalf: boolean;
}

const TERMS = {
  parent: { female: ['mother'], male: ['father'], neutral: ['parent'] },
  child: { female: ['daughter'], male: ['son'], neutral: ['child'] },
  sibling: { female: ['sister'], male: ['brother'], neutral: ['sibling'] },
  parentSibling: {
    female: ['aunt'],
    male: ['uncle'],
    neutral: ['aunt', 'uncle'],
  },
  siblingChild: {
    female: ['niece'],
    male: ['nephew'],
    neutral: ['niece', 'nephew'],
  },
};

const COUSIN_DEGREES = ['first', 'second', 'third', 'fourth', 'fifth'];
const COUSIN_REMOVALS = ['', 'once', 'twice', 'three times', 'four times'];

export function formatBloodKinship(
  kinship: BloodKinship,
  gender: Gender | null,
): string {
  const { upCount, downCount, isHalf } = kinship;
  const formatTerm = (prefix: string, term: keyof typeof TERMS): string =>
    TERMS[term][gender ?? 'neutral'].map(word => prefix + word).join(' or ');
  const half = isHalf ? 'half-' : '';

  if (downCount === 0) return formatTerm(getGrandPrefix(upCount), 'parent');
  if (upCount === 0) return formatTerm(getGrandPrefix(downCount), 'child');
  if (upCount === 1 && downCount === 1) return formatTerm(half, 'sibling');
  if (downCount === 1) {
    return formatTerm(half + 'great-'.repeat(upCount - 2), 'parentSibling');
  }
  if (upCount === 1) {
    return formatTerm(half + 'great-'.repeat(downCount - 2), 'siblingChild');
  }
  return formatCousin(kinship);
}

function getGrandPrefix(generationCount: number): string {
  return generationCount === 1
    ? ''
    : `${'great-'.repeat(generationCount - 2)}grand`;
}

function formatCousin({ upCount, downCount, isHalf }: BloodKinship): string {
  const degree = COUSIN_DEGREES[Math.min(upCount, downCount) - 2];
  const removal = COUSIN_REMOVALS[Math.abs(upCount - downCount)];
  if (degree === undefined || removal === undefined) return 'distant cousin';
  const cousin = `${isHalf ? 'half ' : ''}${degree} cousin`;
  return removal ? `${cousin} ${removal} removed` : cousin;
}
