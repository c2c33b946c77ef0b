import { v4 as createUuid } from 'uuid';
import { computeGenerations, isGenerationAllowed } from '../family/generations';
import {
  buildFamilyGraph,
  type FamilyGraph,
  type FamilyNode,
  type RelationLink,
} from '../family/graph';
import { createPerson, PLACEHOLDER_NAME } from '../family/person-input';
import type { Family } from '../family/validate-relation';
import type { Person } from '../person';
import type { GedcomFile } from './gedcom-file';
import { matchPeople } from './match-people';
import { selectValidLinks } from './select-valid-links';

export interface ImportRequest {
  file: GedcomFile;
  /** The id, in the file, of the person whom the user picked as themselves. */
  selfId: string;
  storyId: string;
}

export type ImportOutcome =
  'added' | 'alreadyInTree' | 'beyondGenerations' | 'unconnected' | 'overLimit';

export interface ImportPlan {
  /** By the person's id in the file. */
  outcomes: Map<string, ImportOutcome>;
  /** From a person's id in the file to their id in the story, for everyone who will be in it. */
  storyIds: Map<string, string>;
  /** New people, nearest to self first. One that fills in a placeholder has the placeholder's id. */
  people: Person[];
  relations: RelationLink[];
  /** Links of the file that would break a rule of the tree. */
  skippedLinkCount: number;
}

/** Decides who is added, given the story's `family` and room for `capacity` more people. */
export function planImport(
  request: ImportRequest,
  family: Family,
  capacity: number,
): ImportPlan {
  const fileFamily = toFamily(request);
  const fileGraph = buildFamilyGraph(fileFamily.people, fileFamily.relations);
  const matches = matchPeople(
    fileGraph,
    buildFamilyGraph(family.people, family.relations),
  );
  const generations = computeGenerations(fileGraph.self);
  const isInRange = ({ person }: FamilyNode): boolean =>
    isGenerationAllowed(generations.get(person.id) ?? Infinity);

  const ids = new Map(
    fileGraph.nodes
      .filter(isInRange)
      .map(node => [
        node.person.id,
        matches.get(node)?.person.id ?? createUuid(),
      ]),
  );
  const { links, skippedLinkCount } = selectValidLinks(
    family,
    fileFamily.relations,
    ids,
  );

  const outcomes = new Map<string, ImportOutcome>();
  const people: Person[] = [];
  const storyIds = new Map<string, string>();
  let remainingCapacity = capacity;
  for (const node of listByDistance(fileGraph, isInRange)) {
    const { person } = node;
    const match = matches.get(node)?.person;
    const isNew = !match || (match.isPlaceholder && !person.isPlaceholder);
    const isOverLimit = isNew && remainingCapacity <= 0;
    outcomes.set(
      person.id,
      !isNew ? 'alreadyInTree' : isOverLimit ? 'overLimit' : 'added',
    );
    const id = ids.get(person.id);
    if (isOverLimit || id === undefined) continue;
    storyIds.set(person.id, id);
    if (isNew) people.push({ ...person, id });
    if (isNew && !person.isPlaceholder) remainingCapacity--;
  }

  for (const node of fileGraph.nodes.filter(
    ({ person }) => !outcomes.has(person.id),
  )) {
    const omission = generations.has(node.person.id)
      ? 'beyondGenerations'
      : 'unconnected';
    outcomes.set(
      node.person.id,
      matches.has(node) ? 'alreadyInTree' : omission,
    );
  }
  const includedIds = new Set(storyIds.values());
  const relations = links.filter(
    link =>
      includedIds.has(link.fromPersonId) && includedIds.has(link.toPersonId),
  );
  return { outcomes, storyIds, people, relations, skippedLinkCount };
}

/** Gives each set of parentless siblings an "Unknown parent", which joins them. */
function toFamily({ file, selfId, storyId }: ImportRequest): Family {
  const people = file.people.map(
    ({ id, name, gender, birth, death, listLabel, isPlaceholder }) =>
      createPerson({
        id,
        storyId,
        name,
        gender,
        birth,
        death,
        listLabel,
        isPlaceholder,
        isSelf: id === selfId,
        // Every file has an @I1@, so the id alone identifies nobody.
        importId: [id, name, birth?.date].join('|'),
        createdAt: 0,
      }),
  );
  const relations = [...file.relations];
  for (const childIds of file.parentlessSiblings) {
    const id = `parent of ${childIds.join()}`;
    people.push(
      createPerson({
        id,
        storyId,
        name: PLACEHOLDER_NAME,
        isPlaceholder: true,
        createdAt: 0,
      }),
    );
    relations.push(
      ...childIds.map(toPersonId => ({
        kind: 'parent' as const,
        fromPersonId: id,
        toPersonId,
      })),
    );
  }
  return { people, relations };
}

/** Breadth first, so that the people before any cut in the list are connected to self. */
function listByDistance(
  graph: FamilyGraph,
  isInRange: (node: FamilyNode) => boolean,
): Set<FamilyNode> {
  const nodes = new Set(graph.self ? [graph.self] : []);
  for (const { parents, partners, children } of nodes) {
    [...parents, ...partners, ...children]
      .filter(isInRange)
      .forEach(relative => nodes.add(relative));
  }
  return nodes;
}
