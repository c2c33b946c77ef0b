import { chunk } from 'es-toolkit';
import {
  getQualifier,
  type FamilyGraph,
  type FamilyNode,
} from '../family/graph';
import { EXTENSION_TAGS, OWN_SOURCE } from './gedcom-file';
import { escapeText, formatPerson } from './write-person';

interface FamilyRecord {
  id: string;
  parents: FamilyNode[];
  children: FamilyNode[];
}

const HEADER_LINES = [
  '0 HEAD',
  `1 SOUR ${OWN_SOURCE}`,
  '2 NAME Heartwood',
  '1 SUBM @U1@',
  '1 GEDC',
  '2 VERS 5.5.1',
  '2 FORM LINEAGE-LINKED',
  '1 CHAR UTF-8',
];

/** Writes GEDCOM 5.5.1, to be encoded as UTF-8. */
export function writeGedcom(graph: FamilyGraph): string {
  const families = listFamilies(graph);
  const pointerLines = graph.nodes.map((): string[] => []);
  for (const { id, parents, children } of families) {
    parents.forEach(({ index }) => pointerLines[index]?.push(`1 FAMS ${id}`));
    for (const child of children) {
      const isAdopted = parents.every(parent => isAdoptive(parent, child));
      pointerLines[child.index]?.push(
        `1 FAMC ${id}`,
        ...(isAdopted ? ['2 PEDI adopted'] : []),
      );
    }
  }
  // Programs open a file on its first person.
  const nodes = new Set(
    graph.self ? [graph.self, ...graph.nodes] : graph.nodes,
  );
  return [
    ...HEADER_LINES,
    '0 @U1@ SUBM',
    `1 NAME ${escapeText(graph.self?.person.name ?? 'Heartwood')}`,
    ...[...nodes].flatMap(node => [
      `0 ${getPersonId(node)} INDI`,
      ...formatPerson(node.person),
      ...(pointerLines[node.index] ?? []),
    ]),
    ...families.flatMap(formatFamily),
    '0 TRLR',
    '',
  ].join('\r\n');
}

/** One record for each couple, and for each other set of parents who share a child. */
function listFamilies(graph: FamilyGraph): FamilyRecord[] {
  const families = new Map<string, FamilyRecord>();
  function getFamily(parents: FamilyNode[]): FamilyRecord {
    const key = parents
      .map(({ index }) => index)
      .sort()
      .join();
    const family = families.get(key) ?? {
      id: `@F${families.size + 1}@`,
      parents,
      children: [],
    };
    families.set(key, family);
    return family;
  }

  for (const node of graph.nodes) {
    node.partners.forEach(partner => getFamily([node, partner]));
    chunk(node.parents, 2).forEach(parents =>
      getFamily(parents).children.push(node),
    );
  }
  return [...families.values()];
}

/** GEDCOM has one HUSB and one WIFE, which a same-sex couple also uses. */
function formatFamily({ id, parents, children }: FamilyRecord): string[] {
  const [first, second] = parents;
  const isWifeFirst =
    first?.person.gender === 'female' || second?.person.gender === 'male';
  const [husband, wife] = isWifeFirst ? [second, first] : [first, second];
  return [
    `0 ${id} FAM`,
    husband && `1 HUSB ${getPersonId(husband)}`,
    wife && `1 WIFE ${getPersonId(wife)}`,
    // PEDI cannot say that only one of two parents adopted.
    ...children.flatMap(child => [
      `1 CHIL ${getPersonId(child)}`,
      husband && isAdoptive(husband, child) && '2 _FREL Adopted',
      wife && isAdoptive(wife, child) && '2 _MREL Adopted',
    ]),
    husband && wife && formatPartnership(husband, wife),
  ].filter(line => typeof line === 'string');
}

function formatPartnership(
  first: FamilyNode,
  second: FamilyNode,
): string | null {
  if (!first.partners.includes(second))
    return `1 ${EXTENSION_TAGS.notPartners} Y`;
  const qualifier = getQualifier(first, second);
  if (qualifier === 'former') return '1 DIV Y';
  return qualifier === 'married' ? '1 MARR Y' : null;
}

function isAdoptive(parent: FamilyNode, child: FamilyNode): boolean {
  return getQualifier(parent, child) === 'adoptive';
}

function getPersonId({ index }: FamilyNode): string {
  return `@I${index + 1}@`;
}
