import { chunk } from 'es-toolkit';
import type { PartialDate } from '../dates';
import type { FamilyGraph, FamilyNode } from '../family/graph';
import { EXTENSION_TAGS } from './gedcom-file';
import { formatGedcomDate } from './parse-date';
import { removeSurnameMarks } from './read-person';

interface FamilyRecord {
  id: string;
  parents: FamilyNode[];
  children: FamilyNode[];
}

const HEADER_LINES = [
  '0 HEAD',
  '1 SOUR HEARTWOOD',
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
    children.forEach(({ index }) => pointerLines[index]?.push(`1 FAMC ${id}`));
  }
  return [
    ...HEADER_LINES,
    '0 @U1@ SUBM',
    `1 NAME ${escapeText(graph.self?.person.name ?? 'Heartwood')}`,
    ...graph.nodes.flatMap(node => [
      ...formatPerson(node),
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

function formatPerson(node: FamilyNode): string[] {
  const { name, gender, birth, death, listLabel, isPlaceholder } = node.person;
  const plainName = removeSurnameMarks(name);
  return [
    `0 ${getPersonId(node)} INDI`,
    `1 NAME ${escapeText(plainName.replace(/ (\S+)$/, ' /$1/'))}`,
    plainName !== name && `2 ${EXTENSION_TAGS.exactName} ${escapeText(name)}`,
    gender !== null && `1 SEX ${gender === 'female' ? 'F' : 'M'}`,
    ...formatEvent('BIRT', birth),
    ...formatEvent('DEAT', death),
    listLabel !== null &&
      `1 ${EXTENSION_TAGS.listLabel} ${escapeText(listLabel)}`,
    isPlaceholder && `1 ${EXTENSION_TAGS.placeholder} Y`,
  ].filter(line => line !== false);
}

function formatEvent(tag: string, date: PartialDate | null): string[] {
  return date ? [`1 ${tag}`, `2 DATE ${formatGedcomDate(date)}`] : [];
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
    ...children.map(child => `1 CHIL ${getPersonId(child)}`),
    husband &&
      wife &&
      !husband.partners.includes(wife) &&
      `1 ${EXTENSION_TAGS.notPartners} Y`,
  ].filter(line => typeof line === 'string');
}

function getPersonId({ index }: FamilyNode): string {
  return `@I${index + 1}@`;
}

/** A line break would let the user's text start a line of its own. */
function escapeText(text: string): string {
  return text.replaceAll('@', '@@').replace(/[\r\n]+/g, ' ');
}
