import { compact, isEqual, uniq } from 'es-toolkit';
import { MAX_NOTE_LENGTH, type Person } from '../person';
import { joinWithAnd } from '../text';
import {
  buildFamilyGraph,
  isAncestorOf,
  isSameLink,
  type FamilyNode,
  type RelationLink,
} from './graph';
import { listNodeLinks, redirectLink } from './links';
import {
  catchRuleError,
  createUnknownPersonError,
  FamilyRuleError,
  MAX_PARENT_COUNT,
  validateRelation,
  validateSelf,
  type Family,
} from './validate-relation';

const MERGE_FIELDS = [
  'name',
  'shortName',
  'birthName',
  'listLabel',
  'gender',
  'birth',
  'birthPlace',
  'death',
  'note',
] as const;
export type MergeField = (typeof MERGE_FIELDS)[number];

/** By field, the id of the person whose value wins where the two conflict. */
export type MergeChoices = Partial<Record<MergeField | 'portrait', string>>;

/** Chooses every conflicting value of the person with more relatives, who is likely the fuller record. */
export function createDefaultChoices(
  first: FamilyNode,
  second: FamilyNode,
): MergeChoices {
  const { person } =
    listNodeLinks(second).length > listNodeLinks(first).length ? second : first;
  return Object.fromEntries(
    [...MERGE_FIELDS, 'portrait'].map(field => [field, person.id]),
  );
}

/** Lists the fields of which only one person's value can be retained. */
export function listMergeConflicts(
  first: Person,
  second: Person,
): MergeField[] {
  return MERGE_FIELDS.filter(
    field =>
      first[field] &&
      second[field] &&
      !isEqual(first[field], second[field]) &&
      (field !== 'note' || joinNotes(first, second).length > MAX_NOTE_LENGTH),
  );
}

/** Returns `survivor` with its empty fields, and those that `choices` names, taken from `duplicate`. */
export function mergeDetails(
  survivor: Person,
  duplicate: Person,
  choices: MergeChoices,
): Person {
  const chooseValue = <Field extends MergeField>(
    field: Field,
  ): Person[Field] =>
    choices[field] === duplicate.id
      ? duplicate[field] || survivor[field]
      : survivor[field] || duplicate[field];
  const joinedNote = joinNotes(survivor, duplicate);
  return {
    ...survivor,
    name: chooseValue('name'),
    shortName: chooseValue('shortName'),
    birthName: chooseValue('birthName'),
    listLabel: chooseValue('listLabel'),
    gender: chooseValue('gender'),
    birth: chooseValue('birth'),
    birthPlace: chooseValue('birthPlace'),
    death: chooseValue('death'),
    note:
      joinedNote.length > MAX_NOTE_LENGTH ? chooseValue('note') : joinedNote,
    isDeceased: survivor.isDeceased || duplicate.isDeceased,
    isSelf: survivor.isSelf || duplicate.isSelf,
    importId: survivor.importId ?? duplicate.importId,
  };
}

export interface MergePlan {
  survivor: Person;
  duplicate: Person;
  /** The links that `survivor` gains, or gains a qualifier for. */
  links: RelationLink[];
}

/**
 * The survivor is the person who was added first, so that two devices that merge the same
 * pair delete the same record. Throws FamilyRuleError when a link cannot move.
 */
export function planMerge(
  family: Family,
  personIds: [string, string],
): MergePlan {
  const graph = buildFamilyGraph(family.people, family.relations);
  const [survivor, duplicate] = graph.nodes.filter(({ person }) =>
    personIds.includes(person.id),
  );
  if (!survivor || !duplicate) throw createUnknownPersonError();
  assertMergeable(survivor, duplicate);

  const survivorId = survivor.person.id;
  const people = family.people.filter(person => person !== duplicate.person);
  const links: RelationLink[] = [];
  for (const duplicateLink of listNodeLinks(duplicate)) {
    const link = redirectLink(duplicateLink, duplicate.person.id, survivorId);
    if (link.fromPersonId === link.toPersonId) continue;
    const existing = listNodeLinks(survivor).find(other =>
      isSameLink(other, link),
    );
    if (existing) {
      if (link.qualifier && !existing.qualifier) links.push(link);
      continue;
    }
    const relations = [...family.relations, ...links];
    const error = validateRelation({ ...family, people, relations }, link);
    if (error) throw error;
    links.push(link);
  }
  if (duplicate.person.isSelf) {
    const mergedGraph = buildFamilyGraph(people, [
      ...family.relations,
      ...links,
    ]);
    const error = validateSelf(
      mergedGraph,
      survivorId,
      family.subjectName ?? null,
    );
    if (error) throw error;
  }
  return { survivor: survivor.person, duplicate: duplicate.person, links };
}

/** Returns the reason why the two cannot be merged, or null. */
export function findMergeError(
  family: Family,
  personIds: [string, string],
): FamilyRuleError | null {
  return catchRuleError(() => planMerge(family, personIds));
}

function assertMergeable(survivor: FamilyNode, duplicate: FamilyNode): void {
  if (isAncestorOf(survivor, duplicate) || isAncestorOf(duplicate, survivor)) {
    throw new FamilyRuleError(
      'cycle',
      'One is descended from the other, so they can’t be the same person.',
    );
  }
  const parents = uniq([...survivor.parents, ...duplicate.parents]);
  if (parents.length > Math.max(MAX_PARENT_COUNT, survivor.parents.length)) {
    const names = joinWithAnd(parents.map(({ person }) => person.name));
    throw new FamilyRuleError(
      'parentCount',
      `Together they would have ${parents.length} parents: ${names}. Merge any of those who are the same person first, or unlink one.`,
    );
  }
}

function joinNotes(first: Person, second: Person): string {
  return uniq(compact([first.note, second.note])).join('\n\n');
}
