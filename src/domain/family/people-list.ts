import { compact, groupBy, upperFirst } from 'es-toolkit';
import type { Person } from '../person';
import { toSearchText } from '../search/text-filter';
import { joinDetails } from '../text';
import { computeGenerations } from './generations';
import type { FamilyGraph } from './graph';
import { listMarriageTerms } from './marriage-kinship';
import { formatLifespan } from './person-text';
import { formatPossessive, type SubjectName } from './subject';

export interface PersonEntry {
  person: Person;
  /** The user's own label, or else the kinship. */
  label: string | null;
  /** The names, label, kinship, birthplace and note, normalized for `filterEntries`. */
  searchText: string;
}

export type PeopleListRow =
  { kind: 'heading'; title: string } | { kind: 'person'; entry: PersonEntry };

const GENERATION_NAMES = new Map([
  [0, 'generation'],
  [-1, 'parents’ generation'],
  [1, 'children’s generation'],
  [-2, 'grandparents’ generation'],
  [2, 'grandchildren’s generation'],
  [-3, 'great-grandparents’ generation'],
  [3, 'great-grandchildren’s generation'],
]);
const OTHER_GENERATIONS_TITLE = 'Other generations';

/** A family as the lists show it. */
interface ListedFamily {
  graph: FamilyGraph;
  kinships: Map<string, string>;
  subjectName: SubjectName;
}

/** Lists everyone but placeholders: self, relatives in the order of `kinships`, then the rest. */
export function listPersonEntries({
  graph,
  kinships,
  subjectName,
}: ListedFamily): PersonEntry[] {
  const nodes = new Set([
    graph.self,
    ...[...kinships.keys()].map(id => graph.nodesById.get(id)),
    ...graph.nodes,
  ]);
  // A couple who are not marked as married may be, as in every tree of format 1.
  const possibleKinships = new Map(
    graph.self ? listMarriageTerms(graph.self, ['married', null]) : [],
  );
  return [...nodes].flatMap(node => {
    if (!node || node.person.isPlaceholder) return [];
    const { person } = node;
    const kinship =
      node === graph.self ? getSelfTerm(subjectName) : kinships.get(person.id);
    const searchTerms = compact([
      kinship,
      kinship?.includes('partner') && possibleKinships.get(node),
    ]);
    return {
      person,
      label: person.listLabel || (kinship ? upperFirst(kinship) : null),
      searchText: toSearchText(
        [
          person.name,
          person.shortName,
          person.birthName,
          person.listLabel,
          person.birthPlace,
          person.note,
          ...searchTerms,
          ...searchTerms.map(respellKinship),
        ].join(' '),
      ),
    };
  });
}

/** Lets "step-father" find a stepfather, and "ex-wife" a former wife. */
function respellKinship(kinship: string): string {
  return kinship.replace(/\bstep\B/g, 'step ').replace(/\bformer\b/g, 'ex');
}

/** Formats "You", "Your mother" or "Edith’s mother". Null for someone who is not linked. */
export function formatKinship(
  { graph, kinships, subjectName }: ListedFamily,
  person: Person,
): string | null {
  if (person.id === graph.self?.person.id)
    return upperFirst(getSelfTerm(subjectName));
  const kinship = kinships.get(person.id);
  return kinship
    ? upperFirst(`${formatPossessive(subjectName)} ${kinship}`)
    : null;
}

/** Lists whichever of the kinship and the lifespan are known. */
export function describeRelative(
  family: ListedFamily,
  person: Person,
): string[] {
  return compact([formatKinship(family, person), formatLifespan(person)]);
}

function getSelfTerm(subjectName: SubjectName): string {
  return subjectName === null ? 'you' : `${subjectName}’s story`;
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
  { graph, subjectName }: Omit<ListedFamily, 'kinships'>,
  entries: PersonEntry[],
): PeopleListRow[] {
  const toRow = (entry: PersonEntry): PeopleListRow => ({
    kind: 'person',
    entry,
  });
  if (!graph.self) return entries.map(toRow);
  const generations = computeGenerations(graph.self);
  const formatTitle = (name: string): string =>
    upperFirst(`${formatPossessive(subjectName)} ${name}`);
  const unconnectedTitle = `Not linked to ${subjectName ?? 'you'}`;
  const groups = groupBy(entries, ({ person }) => {
    const generation = generations.get(person.id);
    if (generation === undefined) return unconnectedTitle;
    const name = GENERATION_NAMES.get(generation);
    return name ? formatTitle(name) : OTHER_GENERATIONS_TITLE;
  });
  return [
    ...[...GENERATION_NAMES.values()].map(formatTitle),
    OTHER_GENERATIONS_TITLE,
    unconnectedTitle,
  ].flatMap((title): PeopleListRow[] => {
    const group = groups[title];
    return group ? [{ kind: 'heading', title }, ...group.map(toRow)] : [];
  });
}
