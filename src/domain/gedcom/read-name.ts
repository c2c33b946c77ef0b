import { uniq } from 'es-toolkit';
import { MAX_PERSON_NAME_LENGTH, type Person } from '../person';
import { truncateToLength } from '../text';
import { EXTENSION_TAGS } from './gedcom-file';
import {
  cleanPart,
  joinNameParts,
  parseName,
  type NameParts,
} from './name-parts';
import {
  findChild,
  getChildText,
  unescapeText,
  type GedcomNode,
} from './parse-lines';

type PersonNames = Pick<Person, 'name' | 'shortName' | 'birthName'> & {
  otherNames: string[];
};

type TypedName = NameParts & { type: string };

export function readNames(record: GedcomNode): PersonNames {
  const lines = record.children.filter(({ tag }) => tag === 'NAME');
  const nickname = getChildText(record, 'NICK');
  const [line] = lines;
  if (line && lines.length === 1 && line.children.length === 0) {
    const parts = parseName(unescapeText(line.value));
    const shortName = parts.shortName ?? nickname;
    return {
      name: truncateName(joinNameParts(parts)),
      shortName: shortName ? truncateName(shortName) : null,
      birthName: null,
      otherNames: [],
    };
  }
  return chooseNames(lines.flatMap(readNameLine), nickname);
}

/** The name is the married one where the file has it, and otherwise the first. */
function chooseNames(typedNames: TypedName[], nickname: string): PersonNames {
  const names = typedNames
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
    (nickname || nicknames.map(joinNameParts)[0]);
  return {
    name: truncateName(name),
    shortName: shortName ? truncateName(shortName) : null,
    birthName: birthName && truncateName(birthName),
    otherNames: uniq(names.map(joinNameParts)).filter(
      text => text !== name && text !== birthName && text !== shortName,
    ),
  };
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
  return [name, { ...parseMarriedName(marriedName, parts), type: 'married' }];
}

/** Without slashes, `text` is a surname, or a whole name that repeats the first given name. */
function parseMarriedName(text: string, { leading }: NameParts): NameParts {
  if (text.includes('/')) return parseName(text);
  const isWholeName = text.startsWith(`${leading.split(' ')[0]} `);
  return parseName(isWholeName ? text.replace(/\S+$/, '/$&/') : `/${text}/`);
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

function truncateName(name: string): string {
  return truncateToLength(name, MAX_PERSON_NAME_LENGTH).trim() || 'Unknown';
}
