import type { StoredFamily } from '../../family/stand-ins';
import type { GedcomFile } from '../gedcom-file';

/** An answer to "Is this the same person?". */
export interface MatchAnswer {
  filePersonId: string;
  storyPersonId: string;
  isSame: boolean;
}

/** The choices that decide who is who. */
export interface IdentityChoices {
  /** The id, in the file, of the person whom the user picked as the storyteller. */
  selfId: string;
  /** Indexes the storyteller's `parentSetsByChild`. Null takes the default. */
  parentSetIndex: number | null;
  /** An open question counts as "no". */
  answers: MatchAnswer[];
}

/** What the user included or excluded. Everything else takes its default. */
export interface InclusionChoices {
  /** By the person's id in the file. */
  people: ReadonlyMap<string, boolean>;
  /** By `getLinkKey`. */
  links: ReadonlyMap<string, boolean>;
  /** True when people who were matched without a question also gain the details that they lack. */
  includesMissingDetails: boolean;
}

export interface ImportRequest {
  file: GedcomFile;
  storyId: string;
  identities: IdentityChoices;
  inclusions: InclusionChoices;
  includesMoments: boolean;
}

/** The story that a file is imported into. */
export interface ImportTarget {
  family: StoredFamily;
  /** The people and relations that are deleted, and not yet purged. */
  deleted: StoredFamily;
  /** `hashText` of each import id and link key that an earlier import added. */
  importedHashes: ReadonlySet<number>;
  /** How many more the free limits allow. */
  personCapacity: number;
  momentCapacity: number;
}

export const DEFAULT_INCLUSIONS: InclusionChoices = {
  people: new Map(),
  links: new Map(),
  includesMissingDetails: false,
};

export function createIdentityChoices(selfId: string): IdentityChoices {
  return { selfId, parentSetIndex: null, answers: [] };
}
