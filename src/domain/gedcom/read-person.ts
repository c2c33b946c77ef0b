import { isDeathBeforeBirth } from '../family/person-input';
import type { PartialDate } from '../dates';
import {
  MAX_LIST_LABEL_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  type Gender,
} from '../person';
import {
  EXTENSION_TAGS,
  type GedcomPerson,
  type GedcomWarning,
} from './gedcom-file';
import { findChild, getChildText, type GedcomNode } from './parse-lines';

type DateParser = (text: string) => PartialDate | null;

const GENDERS: Record<string, Gender | undefined> = { F: 'female', M: 'male' };

export function readPerson(
  record: GedcomNode,
  parseDate: DateParser,
  warnings: GedcomWarning[],
): GedcomPerson {
  const name = readName(record);
  const addWarning = (problem: string): void => {
    warnings.push({ personId: record.id, userMessage: `${name}: ${problem}` });
  };
  const readDate = (
    event: GedcomNode | undefined,
    eventName: string,
  ): PartialDate | null => {
    const text = getChildText(event, 'DATE');
    const date = text ? parseDate(text) : null;
    if (text && !date)
      addWarning(
        `the date of ${eventName}, “${text}”, can’t be read, so it is left empty.`,
      );
    return date;
  };

  const birthEvent = findEvent(record, 'BIRT');
  const birth = readDate(birthEvent, 'birth');
  const death = readDate(findEvent(record, 'DEAT'), 'death');
  const isDeathInvalid = isDeathBeforeBirth({ birth, death });
  if (isDeathInvalid)
    addWarning(
      'the date of death is before the date of birth, so it is left empty.',
    );
  if (name.includes('\uFFFD')) {
    addWarning(
      'some letters are not in the character set that the file names. Exporting it again as UTF-8 should mend them.',
    );
  }

  return {
    id: record.id,
    name,
    gender:
      GENDERS[getChildText(record, 'SEX').charAt(0).toUpperCase()] ?? null,
    birth,
    death: isDeathInvalid ? null : death,
    birthPlace: getChildText(birthEvent, 'PLAC') || null,
    listLabel:
      getChildText(record, EXTENSION_TAGS.listLabel).slice(
        0,
        MAX_LIST_LABEL_LENGTH,
      ) || null,
    isPlaceholder: findChild(record, EXTENSION_TAGS.placeholder) !== undefined,
  };
}

/** A record may list an event several times; the first with a date is the preferred one. */
export function findEvent(
  record: GedcomNode,
  tag: string,
): GedcomNode | undefined {
  return record.children.find(
    child => child.tag === tag && findChild(child, 'DATE'),
  );
}

/** The first NAME is the preferred one. Slashes mark its surname. */
function readName(record: GedcomNode): string {
  const node = findChild(record, 'NAME');
  const name =
    getChildText(node, EXTENSION_TAGS.exactName) ||
    removeSurnameMarks(getChildText(record, 'NAME')) ||
    removeSurnameMarks(
      `${getChildText(node, 'GIVN')} ${getChildText(node, 'SURN')}`,
    );
  return name.slice(0, MAX_PERSON_NAME_LENGTH) || 'Unknown';
}

export function removeSurnameMarks(name: string): string {
  return name
    .replace(/[/\s]+/g, ' ')
    .trim()
    .replace(' ,', ',');
}
