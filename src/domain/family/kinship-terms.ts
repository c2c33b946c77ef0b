import type { Gender } from '../person';
import type { RelationQualifier } from './graph';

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
  spouse: { female: ['wife'], male: ['husband'], neutral: ['spouse'] },
  formerPartner: {
    female: ['former wife'],
    male: ['former husband'],
    neutral: ['former partner'],
  },
  stepParent: {
    female: ['stepmother'],
    male: ['stepfather'],
    neutral: ['step-parent'],
  },
  parentInLaw: {
    female: ['mother-in-law'],
    male: ['father-in-law'],
    neutral: ['parent-in-law'],
  },
  siblingInLaw: {
    female: ['sister-in-law'],
    male: ['brother-in-law'],
    neutral: ['sibling-in-law'],
  },
  childInLaw: {
    female: ['daughter-in-law'],
    male: ['son-in-law'],
    neutral: ['child-in-law'],
  },
};

const COUSIN_DEGREES = ['first', 'second', 'third', 'fourth', 'fifth'];
const COUSIN_REMOVALS = ['', 'once', 'twice', 'three times', 'four times'];

export function formatTerm(
  term: keyof typeof TERMS,
  gender: Gender | null,
  prefix = '',
): string {
  return TERMS[term][gender ?? 'neutral']
    .map(word => prefix + word)
    .join(' or ');
}

export function formatPartnerTerm(
  qualifier: RelationQualifier,
  gender: Gender | null,
): string {
  if (qualifier === 'married') return formatTerm('spouse', gender);
  return qualifier === 'former'
    ? formatTerm('formerPartner', gender)
    : 'partner';
}

export function formatBloodKinship(
  kinship: BloodKinship,
  gender: Gender | null,
): string {
  const { upCount, downCount, isHalf } = kinship;
  const half = isHalf ? 'half-' : '';

  if (downCount === 0)
    return formatTerm('parent', gender, getGrandPrefix(upCount));
  if (upCount === 0)
    return formatTerm('child', gender, getGrandPrefix(downCount));
  if (upCount === 1 && downCount === 1)
    return formatTerm('sibling', gender, half);
  if (downCount === 1) {
    return formatTerm(
      'parentSibling',
      gender,
      half + 'great-'.repeat(upCount - 2),
    );
  }
  if (upCount === 1) {
    return formatTerm(
      'siblingChild',
      gender,
      half + 'great-'.repeat(downCount - 2),
    );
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
