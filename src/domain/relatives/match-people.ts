import { groupBy, memoize, uniq, uniqBy } from 'es-toolkit';
import type { Manifest } from '../backup/manifest';
import {
  buildFamilyGraph,
  type FamilyGraph,
  type FamilyNode,
} from '../family/graph';
import { canBeSamePerson } from '../family/matching/compare-people';
import { createNameIndex } from '../family/matching/find-matches';
import { getParsedNames } from '../family/matching/parse-names';
import type { MatchAnswer } from '../gedcom/plan/import-request';
import {
  listConfirmedPairs,
  PersonMatcher,
  type NodePair,
} from '../gedcom/plan/person-matcher';
import type { Person } from '../person';
import { flatMapInSteps, type Steps } from '../steps';
import { getConfirmationKey, getPersonOrigin, listPersonKeys } from './origins';
import type { ReceiveTarget } from './receive-target';

/** Who is who between a relative's file and the story. */
export interface PersonMatching {
  fileGraph: FamilyGraph;
  /** Null while nobody is known to be `fileNode`. */
  findMatch: (fileNode: FamilyNode) => FamilyNode | null;
  findQuestion: (fileNode: FamilyNode) => NodePair | null;
  /** Whether the user has deleted `fileNode` from the story. */
  isRemoved: (fileNode: FamilyNode) => boolean;
  /** The pair that must never be one person: the sender and "you". */
  forbiddenPair: NodePair | null;
}

export function* matchPeople(
  manifest: Manifest,
  senderName: string,
  answers: MatchAnswer[],
  target: ReceiveTarget,
): Steps<PersonMatching> {
  const fileGraph = buildFileGraph(manifest, senderName);
  const { people, relations } = target.family;
  const storyGraph = buildFamilyGraph(people, relations);
  const forbiddenPair = findForbiddenPair(
    manifest.story.isOwnLife && target.isOwnLife,
    fileGraph,
    storyGraph,
  );
  const matcher = new PersonMatcher([
    ...answers,
    ...(forbiddenPair ? [toRefusal(forbiddenPair)] : []),
  ]);
  const knownMatches = addKnownMatches(matcher, [
    ...listConfirmedPairs(answers, fileGraph, storyGraph),
    ...listOriginPairs(fileGraph, storyGraph, target),
  ]);

  const listNamesakes = createNameIndex(storyGraph.nodes);
  const nodesByName = groupBy(storyGraph.nodes, getNameKey);
  const listCandidates = (node: FamilyNode): NodePair[] =>
    knownMatches.has(node) || matcher.matches.has(node)
      ? []
      : matcher
          .listPairs(node, listNamesakes(node))
          .filter(pair => matcher.comparePair(pair) !== 'different');
  yield* matcher.matchCertain(
    yield* flatMapInSteps(fileGraph.nodes, listCandidates),
  );
  // A sent file has few relations, so the matcher has no evidence for a name such as "Mum" or "Peter".
  const findByNameAlone = (fileNode: FamilyNode): NodePair | undefined =>
    (hasGivenName(fileNode.person)
      ? selectSoleNamesake(fileNode, listNamesakes(fileNode))
      : nodesByName[getNameKey(fileNode)]
    )
      ?.map(storyNode => ({ fileNode, storyNode }))
      .find(pair => matcher.isOpen(pair));
  const removedKeys = new Set(target.deletedPeople.flatMap(listPersonKeys));

  return {
    fileGraph,
    forbiddenPair,
    findMatch: node =>
      knownMatches.get(node) ?? matcher.matches.get(node) ?? null,
    findQuestion: memoize(
      (node: FamilyNode) =>
        listCandidates(node)[0] ?? findByNameAlone(node) ?? null,
    ),
    isRemoved: ({ person }) =>
      listPersonKeys(person).some(key => removedKeys.has(key)),
  };
}

/** Empty when several fit: a large tree would ask about every John. */
function selectSoleNamesake(
  fileNode: FamilyNode,
  namesakes: FamilyNode[],
): FamilyNode[] {
  const candidates = uniq(namesakes).filter(
    storyNode =>
      !(hasSurname(fileNode) && hasSurname(storyNode)) &&
      canBeSamePerson(fileNode, storyNode),
  );
  return candidates.length === 1 ? candidates : [];
}

/** Returns its own map, because the matcher pairs one to one and a sender can hold one person twice. */
function addKnownMatches(
  matcher: PersonMatcher,
  pairs: NodePair[],
): Map<FamilyNode, FamilyNode> {
  const knownPairs = uniqBy(
    pairs.filter(pair => matcher.isOpen(pair)),
    ({ fileNode }) => fileNode,
  );
  knownPairs.forEach(pair => matcher.addMatch(pair));
  return new Map(knownPairs.map(pair => [pair.fileNode, pair.storyNode]));
}

/** A sender who calls themselves "Me" takes the name that they sent the file under. */
function buildFileGraph(manifest: Manifest, senderName: string): FamilyGraph {
  const people = manifest.people.map(person => {
    const isUnnamedSender =
      person.isSelf && manifest.story.isOwnLife && !hasGivenName(person);
    return {
      ...person,
      storyId: manifest.story.id,
      name: (isUnnamedSender && senderName) || person.name,
    };
  });
  return buildFamilyGraph(people, manifest.relations);
}

/** The user's own file is the exception: its self has their origin and their name. */
function findForbiddenPair(
  areOwnLives: boolean,
  { self: fileNode }: FamilyGraph,
  { self: storyNode }: FamilyGraph,
): NodePair | null {
  if (!areOwnLives || !fileNode || !storyNode) return null;
  const isOwnFile =
    getPersonOrigin(fileNode.person) === getPersonOrigin(storyNode.person) &&
    (fileNode.person.id === storyNode.person.id ||
      fileNode.person.name === storyNode.person.name);
  return isOwnFile ? null : { fileNode, storyNode };
}

function toRefusal({ fileNode, storyNode }: NodePair): MatchAnswer {
  return {
    filePersonId: fileNode.person.id,
    storyPersonId: storyNode.person.id,
    isSame: false,
  };
}

/** Pairs the people who came from this story, were received before, or were confirmed before. */
function listOriginPairs(
  fileGraph: FamilyGraph,
  storyGraph: FamilyGraph,
  { family, deletedPeople, confirmedPersonIds }: ReceiveTarget,
): NodePair[] {
  const idsByKey = new Map([
    ...deletedPeople.flatMap(person =>
      listKeyEntries(person, person.mergedIntoId),
    ),
    ...family.people.flatMap(person => listKeyEntries(person, person.id)),
  ]);
  return fileGraph.nodes.flatMap(fileNode =>
    [
      confirmedPersonIds[getConfirmationKey(fileNode.person)],
      ...listPersonKeys(fileNode.person).map(key => idsByKey.get(key)),
    ].flatMap(id => {
      const storyNode = storyGraph.nodesById.get(id ?? '');
      return storyNode ? { fileNode, storyNode } : [];
    }),
  );
}

function listKeyEntries(
  person: Person,
  id: string | null,
): [string, string | null][] {
  return listPersonKeys(person).map(key => [key, id]);
}

function getNameKey({ person }: FamilyNode): string {
  return `name:${person.name.toLowerCase()}`;
}

function hasGivenName(person: Omit<Person, 'storyId'>): boolean {
  return getParsedNames(person).firstNames.length > 0;
}

function hasSurname({ person }: FamilyNode): boolean {
  return getParsedNames(person).surnames.length > 0;
}
