import {
  isNameSuffix,
  isSurnameParticle,
} from '../family/matching/parse-names';
import type { Person } from '../person';
import { truncateToLength } from '../text';
import { EXTENSION_TAGS } from './gedcom-file';
import { formatGedcomDate } from './parse-date';
import { joinNameParts, parseName } from './name-parts';

/** Keeps a line under the 255 characters of GEDCOM 5.5.1, even when every character is a doubled "@". */
const MAX_PIECE_LENGTH = 120;

/** Returns the lines of an INDI record, without its first line and its links. */
export function formatPerson(person: Person): string[] {
  const { gender, birth, birthPlace, death, isDeceased, listLabel } = person;
  return [
    ...formatName(person.name, person.shortName),
    ...(person.birthName === null
      ? []
      : [...formatName(person.birthName, null), '2 TYPE birth']),
    gender !== null && `1 SEX ${gender === 'female' ? 'F' : 'M'}`,
    (birth !== null || birthPlace !== null) && '1 BIRT',
    birth !== null && `2 DATE ${formatGedcomDate(birth)}`,
    birthPlace !== null && `2 PLAC ${escapeText(birthPlace)}`,
    isDeceased ? '1 DEAT Y' : death !== null && '1 DEAT',
    death !== null && `2 DATE ${formatGedcomDate(death)}`,
    ...formatNote(person.note),
    listLabel !== null &&
      `1 ${EXTENSION_TAGS.listLabel} ${escapeText(listLabel)}`,
    person.isPlaceholder && `1 ${EXTENSION_TAGS.placeholder} Y`,
    `1 _UID ${person.id}`,
  ].filter(line => line !== false);
}

/** A line break would let the user's text start a line of its own. */
export function escapeText(text: string): string {
  return text.replaceAll('@', '@@').replace(/[\r\n]+/g, ' ');
}

/** Adds the exact text where the marked name would read back as something else. */
function formatName(name: string, shortName: string | null): string[] {
  const value = markSurname(name, shortName);
  const parts = parseName(value);
  const needsExactName =
    joinNameParts(parts) !== name ||
    (parts.shortName !== null && parts.shortName !== shortName) ||
    // NICK lists several nicknames, of which the first is read.
    shortName?.includes(',');
  const needsNickname = needsExactName || parts.shortName !== shortName;
  return [
    `1 NAME ${escapeText(value)}`,
    needsExactName && `2 ${EXTENSION_TAGS.exactName} ${escapeText(name)}`,
    needsNickname && shortName && `2 NICK ${escapeText(shortName)}`,
  ].flatMap(line => line || []);
}

/** A name that ends with the short name, as "Kovács Anna" does, starts with its surname. */
function markSurname(name: string, shortName: string | null): string {
  const text = name.replace(/[/\s]+/g, ' ').trim();
  if (shortName && text.endsWith(` ${shortName}`))
    return `/${text.slice(0, -shortName.length - 1)}/ ${shortName}`;

  const words = text.split(' ');
  const suffix =
    words.length > 2 && isNameSuffix(words.at(-1) ?? '')
      ? ` ${words.pop()}`
      : '';
  if (words.length < 2) return text;
  let surnameIndex = words.length - 1;
  while (surnameIndex > 1 && isSurnameParticle(words[surnameIndex - 1] ?? ''))
    surnameIndex--;
  const surname = words.slice(surnameIndex).join(' ');
  return `${words.slice(0, surnameIndex).join(' ')} /${surname}/${suffix}`.replace(
    ',/',
    '/,',
  );
}

function formatNote(note: string): string[] {
  if (note === '') return [];
  return note.split(/\r\n|[\r\n]/).flatMap((line, lineIndex) =>
    splitLine(line).map((piece, pieceIndex) => {
      const start =
        pieceIndex > 0 ? '2 CONC' : lineIndex > 0 ? '2 CONT' : '1 NOTE';
      return piece === '' ? start : `${start} ${escapeText(piece)}`;
    }),
  );
}

/** Cuts inside a word, since other programs trim the space at either end of a piece. */
function splitLine(line: string): string[] {
  const pieces = [];
  let rest = line;
  while (rest.length > MAX_PIECE_LENGTH) {
    const start = truncateToLength(rest, MAX_PIECE_LENGTH);
    const piece =
      /^.*\w(?=\w)/.exec(start)?.[0] ??
      (start || String.fromCodePoint(rest.codePointAt(0) ?? 0));
    pieces.push(piece);
    rest = rest.slice(piece.length);
  }
  return [...pieces, rest];
}
