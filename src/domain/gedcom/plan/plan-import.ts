import { partition } from 'es-toolkit';
import type { RelationLink } from '../../family/graph';
import { validateSelf } from '../../family/validate-relation';
import type { Person } from '../../person';
import {
  createRemovalTest,
  findOmissionReasons,
  listUnlinkedIds,
  type OmissionReason,
} from './default-inclusions';
import {
  formatGainedDetails,
  listGainedDetails,
  type GainedDetails,
} from './gained-details';
import { getLinkKey } from './import-keys';
import type { ImportTarget, InclusionChoices } from './import-request';
import type { ImportMatching } from './match-people';
import type { NodePair } from './person-matcher';
import {
  createLinkTest,
  selectPeople,
  type Selection,
  type SelectionRequest,
} from './select-people';
import { translateLinks } from './translate-links';

export type ImportOutcome =
  | 'added'
  | 'alreadyInTree'
  | 'leftOut'
  | 'overLimit'
  | 'beyondGenerations'
  | 'unconnected';

/** In a plan, a new person has their id from the file, and anyone else their id in the story. */
export interface ImportPlan {
  matching: ImportMatching;
  /** By the person's id in the file. */
  outcomes: Map<string, ImportOutcome>;
  omissionReasons: Map<string, OmissionReason>;
  /** The new people, in the file's order. */
  people: Person[];
  /** Everyone in the resulting tree whom the file concerns, nearest to self first. */
  nearestIds: string[];
  links: RelationLink[];
  /** Links that the user excluded, or once removed from the story. */
  excludedLinks: RelationLink[];
  /** By the person's id in the story. Only a "yes", `includesMissingDetails` or being picked as self changes anyone. */
  gainedDetails: Map<string, GainedDetails>;
  /** How many people `includesMissingDetails` changes, whether it is set or not. */
  incompletePersonCount: number;
  /** The open questions about people who would be added. */
  questions: NodePair[];
  /** Why a link, or the choice of self, is not applied. */
  refusalMessages: string[];
}

/** Decides who and what is added. */
export function planImport(
  matching: ImportMatching,
  inclusions: InclusionChoices,
  target: ImportTarget,
): ImportPlan {
  const omissionReasons = findOmissionReasons(matching);
  const isIncluded = (id: string): boolean =>
    id === matching.identities.selfId ||
    (inclusions.people.get(id) ?? !omissionReasons.has(id));
  const translation = translateLinks(matching);
  const wasRemoved = createRemovalTest(target);
  const [includedLinks, excludedLinks] = partition(
    translation.links,
    link => inclusions.links.get(getLinkKey(link)) ?? !wasRemoved(link),
  );
  const [standInLinks, links] = partition(
    includedLinks,
    ({ kind }) => kind === 'standIn',
  );
  const request: SelectionRequest = {
    family: target.family,
    candidates: translation.newNodes
      .map(({ person }) => person)
      .filter(({ id }) => isIncluded(id)),
    links,
    standInLinks,
    rootIds: listRootIds(matching),
    unlinkedIds: listUnlinkedIds(matching, inclusions),
    capacity: target.personCapacity,
  };
  const selection = selectPeople(request);
  const outcomes = listOutcomes(matching, request, selection, isIncluded);
  const missingDetails = findMissingDetails(matching);
  const { gainedDetails, selfRefusal } = planChanges(
    matching,
    inclusions.includesMissingDetails
      ? missingDetails
      : new Map<string, GainedDetails>(),
  );
  const hasSelf = matching.storyGraph.self !== null;

  return {
    matching,
    outcomes,
    omissionReasons,
    people: selection.people.map(person =>
      person.isSelf && hasSelf ? { ...person, isSelf: false } : person,
    ),
    nearestIds: selection.nearestIds,
    links: [
      ...standInLinks.filter(
        link => outcomes.get(link.fromPersonId) === 'added',
      ),
      ...selection.links,
    ],
    excludedLinks,
    gainedDetails,
    incompletePersonCount: missingDetails.size,
    questions: matching.questions.filter(({ fileNode }) =>
      ['added', 'overLimit'].includes(outcomes.get(fileNode.person.id) ?? ''),
    ),
    refusalMessages: [
      ...selfRefusal,
      ...selection.refusals.map(({ userMessage }) => userMessage),
    ],
  };
}

/** Returns the id that a person of the file has in the plan. */
export function getPlanId(
  { fileFamily, matches }: ImportMatching,
  fileId: string,
): string {
  const node = fileFamily.graph.nodesById.get(fileId);
  return (node && matches.get(node)?.person.id) ?? fileId;
}

/** The story keeps its self, whoever is picked in the file. */
function listRootIds(matching: ImportMatching): string[] {
  const pickedId = getPlanId(matching, matching.identities.selfId);
  return [matching.storyGraph.self?.person.id ?? pickedId, pickedId];
}

function listOutcomes(
  { fileFamily, matches }: ImportMatching,
  request: SelectionRequest,
  selection: Selection,
  isIncluded: (id: string) => boolean,
): Map<string, ImportOutcome> {
  const outcomes = new Map<string, ImportOutcome>(
    selection.people.map(({ id }) => [id, 'added']),
  );
  const isLinked = createLinkTest(request, selection);
  for (const node of fileFamily.graph.nodes) {
    const { id } = node.person;
    if (outcomes.has(id)) continue;
    if (matches.has(node)) outcomes.set(id, 'alreadyInTree');
    else if (!isIncluded(id)) outcomes.set(id, 'leftOut');
    else if (selection.overLimitIds.has(id)) outcomes.set(id, 'overLimit');
    else outcomes.set(id, isLinked(id) ? 'beyondGenerations' : 'unconnected');
  }
  return outcomes;
}

/** What each person who was matched without a question could gain, by their id in the story. */
function findMissingDetails({
  fileFamily,
  identities,
  matches,
}: ImportMatching): Map<string, GainedDetails> {
  const confirmedIds = new Set(
    identities.answers
      .filter(({ isSame }) => isSame)
      .map(({ storyPersonId }) => storyPersonId),
  );
  const missingDetails = new Map<string, GainedDetails>();
  for (const fileNode of fileFamily.graph.nodes) {
    const person = matches.get(fileNode)?.person;
    if (!person || person.isPlaceholder || confirmedIds.has(person.id))
      continue;
    const details = listGainedDetails(person, fileNode.person);
    if (formatGainedDetails(details)) missingDetails.set(person.id, details);
  }
  return missingDetails;
}

function planChanges(
  { fileFamily, storyGraph, identities, matches }: ImportMatching,
  missingDetails: Map<string, GainedDetails>,
): {
  gainedDetails: Map<string, GainedDetails>;
  selfRefusal: string[];
} {
  const { graph } = fileFamily;
  const gainedDetails = new Map(missingDetails);
  for (const { filePersonId, storyPersonId, isSame } of identities.answers) {
    const fileNode = graph.nodesById.get(filePersonId);
    const person = fileNode && matches.get(fileNode)?.person;
    if (isSame && fileNode && person?.id === storyPersonId)
      gainedDetails.set(person.id, listGainedDetails(person, fileNode.person));
  }

  const pickedNode = graph.self && matches.get(graph.self);
  if (!pickedNode || storyGraph.self) return { gainedDetails, selfRefusal: [] };
  const { id } = pickedNode.person;
  const error = validateSelf(storyGraph, id, null);
  if (error) return { gainedDetails, selfRefusal: [error.userMessage] };
  gainedDetails.set(id, { ...gainedDetails.get(id), isSelf: true });
  return { gainedDetails, selfRefusal: [] };
}
