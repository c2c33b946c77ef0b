import { memoize, once } from 'es-toolkit';
import { UserFacingError } from '../errors';
import { joinWithAnd, truncateToLength } from '../text';
import {
  completePerson,
  describeUnreadDate,
  type FileContext,
} from './complete-person';
import {
  OWN_SOURCE,
  type GedcomFile,
  type GedcomMarriage,
  type GedcomPerson,
  type GedcomWarning,
} from './gedcom-file';
import { findDateOrder, parseGedcomDate } from './parse-date';
import {
  createRecordParser,
  getChildText,
  NOTE_TAGS,
  type GedcomNode,
} from './parse-lines';
import { isConfidential } from './read-event';
import { FamilyCollector } from './read-families';
import { markEndedMarriages } from './read-marriages';
import { readPerson, type PersonRecord } from './read-person';
import { listParents, readRelations } from './read-relations';
import { assertWithinSize } from './size-limits';

class NotGedcomError extends UserFacingError {
  constructor() {
    super(
      'the file does not start with "0 HEAD"',
      'This isn’t a GEDCOM file. In your family history program, choose to export as GEDCOM; the file’s name ends in .ged, .gdz or .zip.',
    );
  }
}

const MAX_QUOTED_ID_LENGTH = 24;

/** Reads GEDCOM 5.5.1 or 7.0 a block at a time. What cannot be read is left empty and reported. */
export class GedcomReader {
  private readonly parser = createRecordParser(record =>
    this.addRecord(record),
  );
  private readonly families = new FamilyCollector();
  private readonly peopleById = new Map<string, GedcomPerson>();
  private readonly notesById = new Map<string, string>();
  private readonly warnings: GedcomWarning[] = [];
  /** Many people share a place, and so can share its string. */
  private readonly internPlace = memoize((label: string) => label);
  private personRecords: PersonRecord[] = [];
  private personCount = 0;
  private source = '';
  private hasHeader = false;
  private hasTrailer = false;

  /** `lines` holds only whole lines. */
  write(lines: string): void {
    if (!this.hasHeader && lines.trim() !== '') {
      if (!/^\s*0\s+HEAD\b/.test(lines)) throw new NotGedcomError();
      this.hasHeader = true;
    }
    this.parser.write(lines);
  }

  end(): GedcomFile {
    if (!this.hasHeader) throw new NotGedcomError();
    this.parser.end();
    if (!this.hasTrailer)
      this.addWarning(
        'The file ends early, so some people or links may be missing.',
      );

    const { peopleById, notesById, warnings, source } = this;
    const context = {
      source,
      notesById,
      warnings,
      parseDate: this.createDateParser(),
    };
    let noteLength = 0;
    for (const record of this.personRecords) {
      completePerson(record, context);
      noteLength += record.person.note.length;
      assertWithinSize('noteLength', noteLength);
      assertWithinSize('warningCount', warnings.length);
    }
    const marriages = this.listMarriages(context);
    // Frees the records before the relations are built.
    this.personRecords = [];
    const links = readRelations(
      this.families.familiesById.values(),
      peopleById,
      warnings,
    );
    return {
      isOwnExport: source === OWN_SOURCE,
      people: [...peopleById.values()],
      marriages,
      ...links,
      relations: markEndedMarriages(links.relations, marriages, peopleById),
      warnings,
    };
  }

  private addRecord(record: GedcomNode): void {
    const { id, tag } = record;
    if (tag === 'HEAD') this.source = getChildText(record, 'SOUR');
    else if (tag === 'TRLR') this.hasTrailer = true;
    else if (tag === 'INDI') this.addPerson(record);
    else if (tag === 'FAM') this.families.addFamilyRecord(record);
    else if (NOTE_TAGS.includes(tag) && !isConfidential(record)) {
      this.notesById.set(id, record.value);
      assertWithinSize('sharedNoteCount', this.notesById.size);
    }
  }

  private addPerson(record: GedcomNode): void {
    assertWithinSize('personCount', ++this.personCount);
    const personRecord = readPerson(record, this.source === OWN_SOURCE);
    const { person } = personRecord;
    const earlierPerson = this.peopleById.get(record.id);
    if (earlierPerson) {
      this.addWarning(
        `${person.name} is left out, having the same number as ${earlierPerson.name}, ${truncateToLength(record.id, MAX_QUOTED_ID_LENGTH)}.`,
      );
      return;
    }
    person.birthPlace &&= this.internPlace(person.birthPlace);
    this.peopleById.set(record.id, person);
    this.personRecords.push(personRecord);
    this.families.addPersonRecord(record);
  }

  /** A date such as 7/4/1950 follows the file's unambiguous dates, and the first one is reported. */
  private createDateParser(): FileContext['parseDate'] {
    const getOrder = once(() => findDateOrder(this.listDateTexts()));
    let isReported = false;
    return memoize((text: string) => {
      const certainDate = parseGedcomDate(text);
      if (certainDate) return certainDate;
      const order = getOrder();
      const date = order && parseGedcomDate(text, order);
      if (date && !isReported) {
        isReported = true;
        this.addWarning(
          `Dates such as “${text}” are read with the ${order === 'dayFirst' ? 'day' : 'month'} first, like the file’s other dates.`,
        );
      }
      return date;
    });
  }

  private *listDateTexts(): Generator<string> {
    for (const record of this.personRecords)
      yield* [
        record.birthText,
        record.baptismText,
        record.deathText,
        record.burialText,
      ];
    for (const { marriage } of this.families.familiesById.values())
      if (marriage) yield marriage.dateText;
  }

  private listMarriages({ parseDate }: FileContext): GedcomMarriage[] {
    return [...this.families.familiesById.values()].flatMap(family => {
      if (!family.marriage) return [];
      const { dateText, ...details } = family.marriage;
      const partners = listParents(family, this.peopleById);
      const date = parseDate(dateText);
      if (date)
        return { ...details, date, partnerIds: partners.map(({ id }) => id) };
      if (partners[0]) {
        this.warnings.push({
          personId: partners[0].id,
          userMessage: `${joinWithAnd(partners.map(({ name }) => name))}: ${describeUnreadDate(dateText, 'marriage')}`,
        });
      }
      return [];
    });
  }

  private addWarning(userMessage: string): void {
    this.warnings.push({ personId: null, userMessage });
  }
}

/** Reads a file that is already in memory. */
export function readGedcom(text: string): GedcomFile {
  const reader = new GedcomReader();
  reader.write(text);
  return reader.end();
}
