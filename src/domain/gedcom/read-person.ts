import { MAX_LIST_LABEL_LENGTH, type Gender } from '../person';
import { MAX_PLACE_LABEL_LENGTH } from '../place';
import { joinWithAnd, truncateToLength } from '../text';
import { EXTENSION_TAGS, type GedcomPerson } from './gedcom-file';
import {
  findChild,
  getChildText,
  NOTE_TAGS,
  type GedcomNode,
} from './parse-lines';
import { findEvent, isConfidential, readPlace } from './read-event';
import { readNames } from './read-name';

/** A person whose dates and note are still as the file writes them: see `completePerson`. */
export interface PersonRecord {
  person: GedcomPerson;
  birthText: string;
  baptismText: string;
  deathText: string;
  burialText: string;
  /** Each is a text, or a pointer to a shared note. Null without any. */
  noteValues: string[] | null;
}

/** `W` is German, and `V` Dutch. */
const GENDERS: Record<string, Gender | undefined> = {
  F: 'female',
  W: 'female',
  V: 'female',
  M: 'male',
};

/** Tags that are read, or that are a program's own bookkeeping. */
const ACCOUNTED_TAG_PATTERN =
  /^(?:NAME|NICK|SEX|BIRT|DEAT|FAM[CS]|ADOP|S?NOTE|RESN|CHAN|CREA|RIN|R(?:E)?FN|AFN|UID|EXID|SUBM|_.*)$/;

export function readPerson(
  record: GedcomNode,
  isOwnExport: boolean,
): PersonRecord {
  const { name, shortName, birthName, otherNames } = readNames(record);
  const birth = findEvent(record, ['BIRT']);
  const death = findEvent(record, ['DEAT']);
  const burial = findEvent(record, ['BURI', 'CREM']);
  const deathText = getChildText(death, 'DATE');
  const place = readPlace(birth);
  const getText = (
    node: GedcomNode | undefined,
    tag: string,
    maxLength: number,
  ): string | null =>
    truncateToLength(getChildText(node, tag), maxLength) || null;

  const person: GedcomPerson = {
    id: record.id,
    uid: getChildText(record, '_UID') || getChildText(record, 'UID') || null,
    name,
    shortName,
    // Other programs repeat an unchanged name as the married one.
    birthName: birthName === name && !isOwnExport ? null : birthName,
    gender:
      GENDERS[getChildText(record, 'SEX').charAt(0).toUpperCase()] ?? null,
    birth: null,
    birthPlace: isOwnExport
      ? getText(birth, 'PLAC', MAX_PLACE_LABEL_LENGTH)
      : (place?.label ?? null),
    birthCoordinates: place?.coordinates ?? null,
    death: null,
    isDeceased: deathText
      ? death?.value.trim() === 'Y'
      : Boolean(death ?? burial),
    note: '',
    listLabel: getText(record, EXTENSION_TAGS.listLabel, MAX_LIST_LABEL_LENGTH),
    isPlaceholder: findChild(record, EXTENSION_TAGS.placeholder) !== undefined,
    isConfidential: isConfidential(record),
    isBirthConfidential: isConfidential(birth),
    omittedFactCount: record.children.filter(
      line => !ACCOUNTED_TAG_PATTERN.test(line.tag) || isConfidentialNote(line),
    ).length,
  };
  return {
    person,
    birthText: getChildText(birth, 'DATE'),
    baptismText: getChildText(findEvent(record, ['CHR', 'BAPM']), 'DATE'),
    deathText,
    burialText: getChildText(burial, 'DATE'),
    noteValues: listNoteValues(record, otherNames),
  };
}

function listNoteValues(
  record: GedcomNode,
  otherNames: string[],
): string[] | null {
  const values = record.children
    .filter(line => NOTE_TAGS.includes(line.tag) && !isConfidentialNote(line))
    .map(({ value }) => value);
  if (otherNames.length > 0)
    values.push(`Also known as ${joinWithAnd(otherNames)}.`);
  return values.length > 0 ? values : null;
}

/** A person's note cannot be Private, so a confidential one is left out. */
function isConfidentialNote(line: GedcomNode): boolean {
  return NOTE_TAGS.includes(line.tag) && isConfidential(line);
}
