import { uniqBy } from 'es-toolkit';
import { computeGenerations } from '../../family/generations';
import {
  buildFamilyGraph,
  listCloseRelatives,
  type FamilyGraph,
  type FamilyNode,
} from '../../family/graph';
import {
  comparePeople,
  type MatchNode,
} from '../../family/matching/compare-people';
import { createNameIndex } from '../../family/matching/find-matches';
import type { GedcomFile } from '../gedcom-file';
import { buildFileFamily, type FileFamily } from './file-family';
import { findRemovedIds } from './find-removed';
import { isUidKey, toUidKey } from './import-keys';
import type { IdentityChoices, ImportTarget } from './import-request';
import { matchPlaceholders } from './match-placeholders';
import { isCrediblePick } from './match-self';
import {
  haveSameImportId,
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
  /** Parents in the file who take the place of a story's "Unknown parent". */
  standIns: NodePair[];
  /** At most one for each person of the file, nearest to the storyteller first. */
  questions: NodePair[];
  /** The ids, in the file, of people whom the user deleted from the story. */
  removedIds: Set<string>;
  /** The generation of each person whom the file links to the storyteller. */
  fileGenerations: Map<string, number>;
}

/** Matches what the user confirmed and what is certain, and lists a question for the rest. */
export function matchPeople(
  file: GedcomFile,
  identities: IdentityChoices,
  target: ImportTarget,
): ImportMatching {
  const fileFamily = buildFileFamily(file, identities);
  const fileGraph = fileFamily.graph;
  const storyGraph = buildFamilyGraph(
    target.family.people,
    target.family.relations,
  );
  const fileGenerations = computeGenerations(fileGraph.self);
  const matcher = new PersonMatcher(identities.answers);
  const confirmedPairs = listConfirmedPairs(
    identities.answers,
    fileGraph,
    storyGraph,
  );

  confirmedPairs
    .filter(({ storyNode }) => !storyNode.person.isPlaceholder)
    .forEach(pair => matcher.addMatch(pair));
  listReimportedPairs(fileGraph, storyGraph).forEach(pair =>
    matcher.addMatch(pair),
  );
  const selfPair = fileGraph.self &&
    storyGraph.self && { fileNode: fileGraph.self, storyNode: storyGraph.self };
  if (
    selfPair &&
    matcher.isOpen(selfPair) &&
    isCrediblePick(selfPair, fileGraph)
  )
    matcher.addMatch(selfPair);

  const fileNodes =
    storyGraph.nodes.length === 0
      ? []
      : listNearestFirst(fileGraph, fileGenerations);
  const listNamesakes = createNameIndex(storyGraph.nodes);
  const listCandidates = (node: FamilyNode): NodePair[] =>
    matcher.matches.has(node)
      ? []
      : matcher
          .listPairs(node, listNamesakes(node))
          .filter(pair => matcher.judgePair(pair) !== 'different');
  // Following relatives first leaves few people for the slower search by name.
  matcher.matchCertain(fileNodes.flatMap(node => matcher.listPairs(node)));
  matcher.matchCertain(fileNodes.flatMap(listCandidates));

  const placeholders = matchPlaceholders(matcher, fileNodes, confirmedPairs);
  const questions = [
    ...(selfPair && matcher.isOpen(selfPair) ? [selfPair] : []),
    ...fileNodes.flatMap(node => listCandidates(node).slice(0, 1)),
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
    removedIds: findRemovedIds(fileGraph, matcher.matches, target),
    fileGenerations,
  };
}

/** Pairs the people of an earlier import, or of the story's own export. */
function listReimportedPairs(
  fileGraph: FamilyGraph,
  storyGraph: FamilyGraph,
): NodePair[] {
  const nodesByKey = new Map<string | null, FamilyNode>();
  for (const node of storyGraph.nodes) {
    nodesByKey.set(toUidKey(node.person.id), node);
    if (node.person.importId !== null)
      nodesByKey.set(node.person.importId, node);
  }
  return fileGraph.nodes.flatMap(fileNode => {
    const storyNode = nodesByKey.get(fileNode.person.importId);
    return storyNode && isSameRecord(fileNode, storyNode)
      ? { fileNode, storyNode }
      : [];
  });
}

/** Two unrelated files can each hold an undated "@I2@ John Smith", so such an id needs support. */
function isSameRecord(fileNode: FamilyNode, storyNode: FamilyNode): boolean {
  const { importId, birth } = fileNode.person;
  return (
    isUidKey(importId ?? '') ||
    (birth !== null && comparePeople(fileNode, storyNode) !== 'different') ||
    hasReimportedRelative(fileNode, storyNode)
  );
}

function hasReimportedRelative(
  fileNode: FamilyNode,
  storyNode: FamilyNode,
): boolean {
  const storyRelatives = listCloseRelatives(storyNode);
  return listCloseRelatives(fileNode).some(relative =>
    storyRelatives.some(other => haveSameImportId(relative, other)),
  );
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
