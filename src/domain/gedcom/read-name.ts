import { uniq } from 'es-toolkit';
import { isNameSuffix } from '../family/matching/parse-names';
import { MAX_PERSON_NAME_LENGTH, type Person } from '../person';
import { truncateToLength } from '../text';
import { EXTENSION_TAGS } from './gedcom-file';
import {
  findChild,
  getChildText,
  unescapeText,
  type GedcomNode,
} from './parse-lines';

export interface NameParts {
  /** The words before the surname. */
  leading: string;
  surname: string;
  /** A suffix, or the given names of a name that starts with its surname. */
  trailing: string;
  shortName: string | null;
}

export type PersonNames = Pick<Person, 'name' | 'shortName' | 'birthName'> & {
  otherNames: string[];
};

type TypedName = NameParts & { type: string };

/** What programs and researchers write for a name, or a part of one, that they do not know. */
const UNKNOWN_MARKER_PATTERN =
  /(^| )[[(<]?(?:[?_*.\-–—]+|unknown|unk\.?|unbekannt|inconnue?|onbekend|ukjent|okänd|no name|nomen nescio|[FLM]NU|NN|@?N\. ?N\.?|@P\.N\.)[\])>]?(?= |$)/gi;
const NICKNAME_PATTERN = /["“]([^"”]+)["”]/;

/** The name is the married one where the file has it, and otherwise the first. */
export function readNames(record: GedcomNode): PersonNames {
  const names = record.children
    .filter(({ tag }) => tag === 'NAME')
    .flatMap(readNameLine)
    .filter(parts => joinNameParts(parts) !== '')
    .map((parts, _index, [first]) =>
      // A married name is often only a surname.
      first && parts.leading === '' && parts.trailing === ''
        ? { ...first, surname: parts.surname, type: parts.type }
        : parts,
    );
  const nicknames = names.filter(
    ({ type, surname }, index) =>
      type === 'nick' || (index > 0 && !surname && type !== 'birth'),
  );
  const [first] = names;
  const current =
    first?.type === 'married'
      ? first
      : (names.filter(({ type }) => type === 'married').at(-1) ?? first);
  const birth =
    names.find(parts => parts !== current && parts.type === 'birth') ??
    (current === first ? undefined : first);

  const name = current ? joinNameParts(current) : 'Unknown';
  const birthName = birth ? joinNameParts(birth) : null;
  const shortName =
    [current, ...names].find(parts => parts?.shortName)?.shortName ??
    (getChildText(record, 'NICK') || nicknames.map(joinNameParts)[0]);
  return {
    name: truncateName(name),
    shortName: shortName ? truncateName(shortName) : null,
    birthName: birthName && truncateName(birthName),
    otherNames: uniq(names.map(joinNameParts)).filter(
      text => text !== name && text !== birthName && text !== shortName,
    ),
  };
}

/** Slashes mark the surname, as in `William "Bill" /Hale/ Jr.`. */
export function parseName(value: string): NameParts {
  const nickname = NICKNAME_PATTERN.exec(value)?.[1]?.trim();
  const [leading = '', surname = '', ...rest] = value
    .replace(NICKNAME_PATTERN, ' ')
    .split('/')
    .map(cleanPart);
  const trailing = cleanPart(rest.join(' '));
  const isSurnameFirst =
    value.trimStart().startsWith('/') &&
    surname !== '' &&
    /^[^,]/.test(trailing) &&
    !isNameSuffix(trailing);
  return {
    leading,
    surname,
    trailing,
    shortName: nickname || (isSurnameFirst ? trailing : null),
  };
}

export function joinNameParts({
  leading,
  surname,
  trailing,
}: NameParts): string {
  const separator = trailing.startsWith(',') ? '' : ' ';
  const start = [leading, surname].filter(Boolean).join(' ');
  return start && trailing ? start + separator + trailing : start || trailing;
}

/** Returns the name of a NAME line, then the married name of its `_MARNM`. */
function readNameLine(node: GedcomNode): TypedName[] {
  const type = getChildText(node, 'TYPE')
    .toLowerCase()
    .replace('maiden', 'birth');
  const nickname = ['NICK', '_RUFNAME']
    .map(tag => getChildText(node, tag).split(/, ?/)[0])
    .find(Boolean);
  if (findChild(node, EXTENSION_TAGS.exactName)) {
    const leading = getChildText(node, EXTENSION_TAGS.exactName);
    const shortName = getChildText(node, 'NICK') || null;
    return [{ leading, surname: '', trailing: '', shortName, type }];
  }

  const parts = addNamePieces(parseName(unescapeText(node.value)), node);
  const name = { ...parts, shortName: nickname ?? parts.shortName, type };
  const marriedName = getChildText(node, '_MARNM');
  if (!marriedName) return [name];
  const married = parseName(
    marriedName.includes('/') ? marriedName : `/${marriedName}/`,
  );
  return [name, { ...married, type: 'married' }];
}

/** Completes `parts` from the lines below NAME, which some programs use instead of its value. */
function addNamePieces(parts: NameParts, node: GedcomNode): NameParts {
  if (node.children.length === 0) return parts;
  const getPiece = (tag: string): string => cleanPart(getChildText(node, tag));
  const text = joinNameParts(parts);
  const getMissingPiece = (tag: string): string =>
    text.includes(getPiece(tag)) ? '' : getPiece(tag);
  const leading =
    parts.leading || (parts.trailing ? '' : getMissingPiece('GIVN'));
  const surname =
    parts.surname ||
    cleanPart(`${getMissingPiece('SPFX')} ${getMissingPiece('SURN')}`);
  const prefix = getPiece('NPFX');
  // The tree would otherwise label a "Capt. John Hale" as "Capt.".
  const firstName =
    prefix !== '' && leading.startsWith(`${prefix} `)
      ? leading.slice(prefix.length + 1).split(' ')[0]
      : undefined;
  return {
    leading,
    surname,
    trailing: cleanPart(`${parts.trailing} ${getMissingPiece('NSFX')}`),
    shortName: parts.shortName ?? firstName ?? null,
  };
}

function cleanPart(text: string): string {
  return text.replace(/\s+/g, ' ').replace(UNKNOWN_MARKER_PATTERN, '').trim();
}

function truncateName(name: string): string {
  return truncateToLength(name, MAX_PERSON_NAME_LENGTH).trim() || 'Unknown';
}
