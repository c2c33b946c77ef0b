import {
  computeGenerations,
  isGenerationAllowed,
} from '../../family/generations';
import {
  buildFamilyGraph,
  type FamilyGraph,
  type RelationLink,
} from '../../family/graph';
import { resolveStandIns, type StoredFamily } from '../../family/stand-ins';
import type { Person } from '../../person';
import {
  describeRefusal,
  selectValidLinks,
  type RefusedLink,
} from './select-valid-links';

export interface SelectionRequest {
  family: StoredFamily;
  candidates: Person[];
  links: RelationLink[];
  standInLinks: RelationLink[];
  /** Whose relatives are added, self first. Generations count from the first that a person is linked to. */
  rootIds: string[];
  /** Candidates who are added even without a link to a root. */
  unlinkedIds: ReadonlySet<string>;
  capacity: number;
}

export interface Selection {
  /** In the order of `candidates`. */
  people: Person[];
  links: RelationLink[];
  refusals: RefusedLink[];
  /** The people who are linked to a root, nearest first, then the others who are added. */
  nearestIds: string[];
  overLimitIds: Set<string>;
}

/**
 * Selects the candidates who fit the generation limit and the capacity. Leaving a person out
 * can move others to another generation, so the resulting tree is checked until nothing changes.
 */
export function selectPeople(request: SelectionRequest): Selection {
  const { candidates } = request;
  let people = selectInRange(
    request,
    candidates,
    buildGraph(request, candidates, request.links),
  );
  const { links, refusals } = selectValidLinks(
    buildGraph(request, people, []),
    request.links,
  );
  const overLimitIds = new Set<string>();
  for (;;) {
    const graph = buildGraph(request, people, links);
    const peopleInRange = selectInRange(request, people, graph);
    if (peopleInRange.length < people.length) {
      people = peopleInRange;
      continue;
    }
    const nearestIds = listNearestIds(request, people, graph);
    const excessIds = listPastCapacity(people, nearestIds, request.capacity);
    if (excessIds.length > 0) {
      excessIds.forEach(id => overLimitIds.add(id));
      people = people.filter(({ id }) => !overLimitIds.has(id));
      continue;
    }
    const link = findDisplacingLink(request, people, links);
    if (!link) {
      const isInTree = ({ fromPersonId, toPersonId }: RelationLink): boolean =>
        graph.nodesById.has(fromPersonId) && graph.nodesById.has(toPersonId);
      return {
        people,
        links: links.filter(isInTree),
        refusals,
        nearestIds,
        overLimitIds,
      };
    }
    links.splice(links.indexOf(link), 1);
    const reason =
      'That would put someone in the tree outside its seven generations.';
    refusals.push({ link, userMessage: describeRefusal(link, graph, reason) });
  }
}

/** Returns a test for the candidates whom only the generation limit or the capacity keeps out. */
export function createLinkTest(
  request: SelectionRequest,
  { people, refusals }: Selection,
): (personId: string) => boolean {
  if (people.length === request.candidates.length) return () => false;
  const refusedLinks = new Set(refusals.map(({ link }) => link));
  const links = request.links.filter(link => !refusedLinks.has(link));
  const generations = computeRootGenerations(
    request,
    buildGraph(request, request.candidates, links),
  );
  return personId => generations.has(personId);
}

/** Builds the story's tree as it would read after adding `people` and `links`. */
function buildGraph(
  { family, standInLinks }: SelectionRequest,
  people: Person[],
  links: RelationLink[],
): FamilyGraph {
  const resolved = resolveStandIns({
    people: [...family.people, ...people],
    relations: [
      ...family.relations,
      ...standInLinks.map(link => ({
        ...link,
        id: '',
        storyId: '',
        qualifier: null,
      })),
    ],
  });
  return buildFamilyGraph(resolved.people, [...resolved.relations, ...links]);
}

function computeRootGenerations(
  { rootIds }: SelectionRequest,
  graph: FamilyGraph,
): Map<string, number> {
  const [selfId = '', ...otherIds] = rootIds;
  const generations = computeGenerations(graph.nodesById.get(selfId) ?? null);
  for (const rootId of otherIds.filter(id => !generations.has(id))) {
    computeGenerations(graph.nodesById.get(rootId) ?? null).forEach(
      (generation, id) => generations.set(id, generation),
    );
  }
  return generations;
}

function selectInRange(
  request: SelectionRequest,
  people: Person[],
  graph: FamilyGraph,
): Person[] {
  const generations = computeRootGenerations(request, graph);
  return people.filter(({ id }) => {
    const generation = generations.get(id);
    return generation === undefined
      ? request.unlinkedIds.has(id)
      : isGenerationAllowed(generation);
  });
}

/** Breadth first, so that the people before any cut in the list are linked to a root. */
function listNearestIds(
  { rootIds }: SelectionRequest,
  people: Person[],
  graph: FamilyGraph,
): string[] {
  const nodes = new Set(rootIds.flatMap(id => graph.nodesById.get(id) ?? []));
  for (const { parents, partners, children } of nodes)
    [...parents, ...partners, ...children].forEach(node => nodes.add(node));
  const linkedIds = [...nodes].map(({ person }) => person.id);
  return [...new Set([...linkedIds, ...people.map(({ id }) => id)])];
}

/** A placeholder takes no capacity, but is not added past the cut. */
function listPastCapacity(
  people: Person[],
  nearestIds: string[],
  capacity: number,
): string[] {
  if (people.length <= capacity) return [];
  const peopleById = new Map(people.map(person => [person.id, person]));
  const nearestPeople = nearestIds.flatMap(id => peopleById.get(id) ?? []);
  const firstExcess = nearestPeople.filter(person => !person.isPlaceholder)[
    capacity
  ];
  return firstExcess
    ? nearestPeople
        .slice(nearestPeople.indexOf(firstExcess))
        .map(({ id }) => id)
    : [];
}

/** Finds, by bisection, a link that moves someone already in the story past the generation limit. */
function findDisplacingLink(
  request: SelectionRequest,
  people: Person[],
  links: RelationLink[],
): RelationLink | undefined {
  if (request.family.people.length === 0) return undefined;
  const listOutsideIds = (linkCount: number): string[] => {
    const graph = buildGraph(request, people, links.slice(0, linkCount));
    const generations = computeGenerations(
      graph.nodesById.get(request.rootIds[0] ?? '') ?? null,
    );
    return request.family.people
      .map(({ id }) => id)
      .filter(id => !isGenerationAllowed(generations.get(id) ?? 0));
  };
  const earlierIds = new Set(listOutsideIds(0));
  const displacesSomeone = (linkCount: number): boolean =>
    listOutsideIds(linkCount).some(id => !earlierIds.has(id));

  let [safeCount, unsafeCount] = [0, links.length];
  if (!displacesSomeone(unsafeCount)) return undefined;
  while (unsafeCount - safeCount > 1) {
    const count = Math.floor((safeCount + unsafeCount) / 2);
    if (displacesSomeone(count)) unsafeCount = count;
    else safeCount = count;
  }
  return links[safeCount];
}
