import type { PartialDate } from '../dates';
import type { RelationLink } from '../family/graph';
import type { Person } from '../person';
import type { Coordinates } from '../place';

/** `id` is the person's cross-reference in the file, such as `@I1@`. */
export type GedcomPerson = Omit<
  Person,
  'storyId' | 'isSelf' | 'importId' | 'createdAt'
> & {
  /** The identifier that stays the same from one export to the next. */
  uid: string | null;
  birthCoordinates: Coordinates | null;
  isConfidential: boolean;
  isBirthConfidential: boolean;
  /** Facts that a person has no field for, such as an occupation or a source. */
  omittedFactCount: number;
};

export interface GedcomPlace {
  label: string;
  coordinates: Coordinates | null;
}

export interface GedcomMarriage {
  partnerIds: string[];
  date: PartialDate;
  place: GedcomPlace | null;
  isConfidential: boolean;
}

/** One or two parents who go together. The tree takes one set for each child. */
export interface ParentSet {
  pedigree: 'birth' | 'adoptive' | 'foster';
  links: RelationLink[];
}

export interface GedcomWarning {
  /** Null for a warning about the whole file. */
  personId: string | null;
  userMessage: string;
}

/** Everything read from a file, before any limit applies. */
export interface GedcomFile {
  /** True when Heartwood wrote the file. */
  isOwnExport: boolean;
  people: GedcomPerson[];
  /** Holds the first of `parentSetsByChild` for a child who has several. */
  relations: RelationLink[];
  /** Only for children with several sets, birth parents first. */
  parentSetsByChild: Map<string, ParentSet[]>;
  /** The ids of each set of siblings whose parents the file does not name. */
  parentlessSiblings: string[][];
  marriages: GedcomMarriage[];
  warnings: GedcomWarning[];
}

/** The header's SOUR in an export. */
export const OWN_SOURCE = 'HEARTWOOD';

/** Extension tags for what GEDCOM cannot say, so that an export reads back unchanged. */
export const EXTENSION_TAGS = {
  exactName: '_EXACT_NAME',
  listLabel: '_LABEL',
  placeholder: '_PLACEHOLDER',
  notPartners: '_NOT_PARTNERS',
} as const;
