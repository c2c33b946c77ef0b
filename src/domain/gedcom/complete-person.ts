import { unescape as unescapeHtml, uniq } from 'es-toolkit';
import { getYear, type PartialDate } from '../dates';
import { isDeathBeforeBirth } from '../family/person-input';
import { MAX_NOTE_LENGTH } from '../person';
import { formatNumber, truncateToLength } from '../text';
import { buildApproximateYear } from './calendars';
import { OWN_SOURCE, type GedcomWarning } from './gedcom-file';
import { unescapeText } from './parse-lines';
import type { PersonRecord } from './read-person';

/** What is known only once the whole file has been read. */
export interface FileContext {
  /** The header's SOUR, which names the program. */
  source: string;
  parseDate: (text: string) => PartialDate | null;
  notesById: Map<string, string>;
  warnings: GedcomWarning[];
}

const MAX_QUOTED_LENGTH = 40;
const POINTER_PATTERN = /^@[^@\s]+@\s*$/;

/** Sets the dates and the note of `record.person`, and adds a warning for what cannot be kept. */
export function completePerson(
  record: PersonRecord,
  context: FileContext,
): void {
  const { person } = record;
  const addWarning = (problem: string): void => {
    context.warnings.push({
      personId: person.id,
      userMessage: `${person.name}: ${problem}`,
    });
  };
  const readDate = (text: string, eventName: string): PartialDate | null => {
    const date = text ? context.parseDate(text) : null;
    if (text && !date) addWarning(describeUnreadDate(text, eventName));
    return date;
  };

  person.birth =
    readDate(record.birthText, 'birth') ??
    toApproximateYear(readDate(record.baptismText, 'baptism'));
  person.death =
    readDate(record.deathText, 'death') ??
    toApproximateYear(readDate(record.burialText, 'burial'));
  if (isDeathBeforeBirth(person)) {
    person.death = null;
    addWarning(
      'the date of death is before the date of birth, so it is left empty.',
    );
  }
  if (record.deathText && !person.death) person.isDeceased = true;

  const note = record.noteValues ? joinNotes(record.noteValues, context) : '';
  person.note = truncateToLength(note, MAX_NOTE_LENGTH);
  if (person.note !== note) {
    addWarning(
      `only the first ${formatNumber(MAX_NOTE_LENGTH)} characters of the notes are kept.`,
    );
  }
  if (person.name.includes('\uFFFD')) {
    addWarning(
      'some letters are not in the character set that the file was read in. Exporting it again as UTF-8 should mend them.',
    );
  }
}

export function describeUnreadDate(text: string, eventName: string): string {
  const quotation = truncateToLength(text, MAX_QUOTED_LENGTH);
  const ellipsis = quotation === text ? '' : '…';
  return `the date of ${eventName}, “${quotation}${ellipsis}”, can’t be read for certain, so it is left out.`;
}

/** A baptism or a burial stands in for an unknown birth or death. */
function toApproximateYear(date: PartialDate | null): PartialDate | null {
  return date && buildApproximateYear(getYear(date.date));
}

function joinNotes(
  values: string[],
  { notesById, source }: FileContext,
): string {
  let note = '';
  for (const value of uniq(values)) {
    if (note.length > MAX_NOTE_LENGTH) break;
    const text = POINTER_PATTERN.test(value)
      ? (notesById.get(value.trim()) ?? '')
      : value;
    const paragraph = decodeNote(unescapeText(text), source);
    note = [note, paragraph].filter(Boolean).join('\n\n');
  }
  return note;
}

function decodeNote(text: string, source: string): string {
  if (source === OWN_SOURCE) return text;
  const trimmedText = text
    .split('\n')
    .map(line => line.trimEnd())
    .join('\n')
    .trim();
  // Ancestry escapes its notes as HTML.
  return source.startsWith('Ancestry')
    ? unescapeHtml(trimmedText.replaceAll('&apos;', "'"))
    : trimmedText;
}
