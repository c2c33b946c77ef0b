import { groupBy, upperFirst } from 'es-toolkit';
import type { Person } from '../person';
import { toSearchText } from '../search/text-filter';
import { joinDetails } from '../text';
import { computeGenerations } from './generations';
import type { FamilyGraph } from './graph';
import { formatLifespan } from './person-text';

export interface PersonEntry {
  person: Person;
  /** The user's own label, or else the kinship. */
  label: string | null;
  /** The name, label and kinship, normalized for `filterEntries`. */
  searchText: string;
}

export type PeopleListRow =
  { kind: 'heading'; title: string } | { kind: 'person'; entry: PersonEntry };

const GENERATION_TITLES = new Map([
  [0, 'Your generation'],
  [-1, 'Your parents’ generation'],
  [1, 'Your children’s generation'],
  [-2, 'Your grandparents’ generation'],
  [2, 'Your grandchildren’s generation'],
  [-3, 'Your great-grandparents’ generation'],
  [3, 'Your great-grandchildren’s generation'],
]);
const OTHER_GENERATIONS_TITLE = 'Other generations';
const UNCONNECTED_TITLE = 'Not linked to you';

/** Lists everyone but placeholders: self, relatives in the order of `kinships`, then the rest. */
export function listPersonEntries(
  graph: FamilyGraph,
  kinships: Map<string, string>,
): PersonEntry[] {
  const nodes = new Set([
    graph.self,
    ...[...kinships.keys()].map(id => graph.nodesById.get(id)),
    ...graph.nodes,
  ]);
  return [...nodes].flatMap(node => {
    if (!node || node.person.isPlaceholder) return [];
    const { person } = node;
    const kinship = node === graph.self ? 'you' : kinships.get(person.id);
    return {
      person,
      label: person.listLabel || (kinship ? upperFirst(kinship) : null),
      searchText: toSearchText(
        [person.name, person.listLabel, kinship].join(' '),
      ),
    };
  });
}

/** Formats "Mum · 1929–2016". Undefined without a label or a date. */
export function formatEntryDetails({
  person,
  label,
}: PersonEntry): string | undefined {
  return joinDetails([label, formatLifespan(person)]) || undefined;
}

/** Groups `entries` under a heading for each generation, nearest to self first. */
export function buildPeopleListRows(
  graph: FamilyGraph,
  entries: PersonEntry[],
): PeopleListRow[] {
  const toRow = (entry: PersonEntry): PeopleListRow => ({
    kind: 'person',
    entry,
  });
  if (!graph.self) return entries.map(toRow);
  const generations = computeGenerations(graph.self);
  const groups = groupBy(entries, ({ person }) => {
    const generation = generations.get(person.id);
    if (generation === undefined) return UNCONNECTED_TITLE;
    return GENERATION_TITLES.get(generation) ?? OTHER_GENERATIONS_TITLE;
  });
  return [
    ...GENERATION_TITLES.values(),
    OTHER_GENERATIONS_TITLE,
    UNCONNECTED_TITLE,
  ].flatMap((title): PeopleListRow[] => {
    const group = groups[title];
    return group ? [{ kind: 'heading', title }, ...group.map(toRow)] : [];
  });
}
