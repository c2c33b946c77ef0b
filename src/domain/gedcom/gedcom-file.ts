import type { PartialDate } from '../dates';
import type { RelationLink } from '../family/graph';
import type { Person } from '../person';

/** `id` is the person's cross-reference in the file, such as `@I1@`. */
export type GedcomPerson = Pick<
  Person,
  'id' | 'name' | 'gender' | 'birth' | 'death' | 'listLabel' | 'isPlaceholder'
> & {
  birthPlace: string | null;
};

export interface GedcomMarriage {
  partnerIds: string[];
  date: PartialDate;
  place: string | null;
}

export interface GedcomWarning {
  /** Null for a warning about the whole file. */
  personId: string | null;
  userMessage: string;
}

/** Everything read from a file, before any limit applies. */
export interface GedcomFile {
  people: GedcomPerson[];
  relations: RelationLink[];
  /** The ids of each set of siblings whose parents the file does not name. */
  parentlessSiblings: string[][];
  marriages: GedcomMarriage[];
  warnings: GedcomWarning[];
}

/** Extension tags for what GEDCOM cannot say, so that an export reads back unchanged. */
export const EXTENSION_TAGS = {
  exactName: '_EXACT_NAME',
  listLabel: '_LABEL',
  placeholder: '_PLACEHOLDER',
  notPartners: '_NOT_PARTNERS',
} as const;
