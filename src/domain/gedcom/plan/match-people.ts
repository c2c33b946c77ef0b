import { uniqBy } from 'es-toolkit';
import { computeGenerations } from '../../family/generations';
import {
  buildFamilyGraph,
  type FamilyGraph,
  type FamilyNode,
} from '../../family/graph';
import type { MatchNode } from '../../family/matching/compare-people';
import { createNameIndex } from '../../family/matching/find-matches';
import { getParsedNames } from '../../family/matching/parse-names';
import { flatMapInSteps, type Steps } from '../../steps';
import type { GedcomFile } from '../gedcom-file';
import { buildFileFamily, type FileFamily } from './file-family';
import { findRemovedIds } from './find-removed';
import type { IdentityChoices, ImportTarget } from './import-request';
import { matchPlaceholders } from './match-placeholders';
import { listReimportedPairs } from './match-reimported';
import { isCrediblePick } from './match-self';
import {
  listConfirmedPairs,
  PersonMatcher,
  type NodePair,
} from './person-matcher';

/** Who is who between a file and a story. The inclusion choices do not change it. */
export interface ImportMatching {
  file: GedcomFile;
  fileFamily: FileFamily;
  storyGraph: FamilyGraph;
  identities: IdentityChoices;
  /** From a file's node to the story's. */
  matches: Map<MatchNode, FamilyNode>;
  /** Parents in the file who stand in for a story's "Unknown parent". */
  standIns: NodePair[];
  /** At most one for each person of the file, nearest to the storyteller first. */
  questions: NodePair[];
  /** The ids, in the file, of people whom the user deleted from the story. */
  removedIds: Set<string>;
  /** The generation of each person whom the file links to the storyteller. */
  fileGenerations: Map<string, number>;
}

/** Matches what the user confirmed and what is certain, and lists a question for the rest. */
export function* matchPeople(
  file: GedcomFile,
  identities: IdentityChoices,
  target: ImportTarget,
): Steps<ImportMatching> {
  const fileFamily = buildFileFamily(file, identities);
  yield;
  const fileGraph = fileFamily.graph;
  const storyGraph = buildFamilyGraph(
    target.family.people,
    target.family.relations,
  );
  const fileGenerations = computeGenerations(fileGraph.self);
  const fileNodes =
    storyGraph.nodes.length === 0
      ? []
      : listNearestFirst(fileGraph, fileGenerations);
  yield;
  const matcher = new PersonMatcher(identities.answers);
  const confirmedPairs = listConfirmedPairs(
    identities.answers,
    fileGraph,
    storyGraph,
  );
  [
    ...confirmedPairs.filter(
      ({ storyNode }) => !storyNode.person.isPlaceholder,
    ),
    ...(yield* listReimportedPairs(fileGraph, storyGraph)),
  ].forEach(pair => matcher.addMatch(pair));

  // Fills the cache of parsed names, which the name index would do in one long step.
  for (const { person } of [...storyGraph.nodes, ...fileNodes]) {
    getParsedNames(person);
    yield;
  }
  const selfPair = fileGraph.self &&
    storyGraph.self && { fileNode: fileGraph.self, storyNode: storyGraph.self };
  if (
    selfPair &&
    matcher.isOpen(selfPair) &&
    isCrediblePick(selfPair, fileGraph)
  )
    matcher.addMatch(selfPair);
  yield;

  const uncertainPairs = yield* matchByDetails(matcher, fileNodes, storyGraph);
  const placeholders = yield* matchPlaceholders(
    matcher,
    fileNodes,
    confirmedPairs,
  );
  const questions = [
    ...(selfPair && matcher.isOpen(selfPair) ? [selfPair] : []),
    ...uncertainPairs,
    ...placeholders.questions,
  ];
  return {
    file,
    fileFamily,
    storyGraph,
    identities,
    matches: matcher.matches,
    standIns: placeholders.standIns,
    questions: uniqBy(questions, ({ fileNode }) => fileNode),
    removedIds: yield* findRemovedIds(fileGraph, matcher.matches, target),
    fileGenerations,
  };
}

/** Matches by names, dates and relatives where that is certain. Returns the other candidates. */
function* matchByDetails(
  matcher: PersonMatcher,
  fileNodes: FamilyNode[],
  storyGraph: FamilyGraph,
): Steps<NodePair[]> {
  const listNamesakes = createNameIndex(storyGraph.nodes);
  const listCandidates = (node: FamilyNode): NodePair[] =>
    matcher.matches.has(node)
      ? []
      : matcher
          .listPairs(node, listNamesakes(node))
          .filter(pair => matcher.comparePair(pair) !== 'different');
  // Following relatives first leaves few people for the slower search by name.
  yield* matcher.matchCertain(
    yield* flatMapInSteps(fileNodes, node => matcher.listPairs(node)),
  );
  yield* matcher.matchCertain(yield* flatMapInSteps(fileNodes, listCandidates));
  return yield* flatMapInSteps(fileNodes, listCandidates);
}

function listNearestFirst(
  graph: FamilyGraph,
  generations: Map<string, number>,
): FamilyNode[] {
  const linkedNodes = [...generations.keys()].flatMap(
    id => graph.nodesById.get(id) ?? [],
  );
  return [...new Set([...linkedNodes, ...graph.nodes])];
}
