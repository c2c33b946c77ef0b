import { memoize } from 'es-toolkit';
import { UserFacingError } from '../errors';
import {
  EXTENSION_TAGS,
  type GedcomFile,
  type GedcomMarriage,
  type GedcomPerson,
  type GedcomWarning,
} from './gedcom-file';
import { parseGedcomDate } from './parse-date';
import {
  findChild,
  getChildText,
  parseRecords,
  type GedcomNode,
} from './parse-lines';
import { findEvent, readPerson } from './read-person';
import { getLinkKey, readRelations, type GedcomFamily } from './read-relations';

class NotGedcomError extends UserFacingError {
  constructor() {
    super(
      'the file does not start with "0 HEAD"',
      'This isn’t a GEDCOM file. In your family history program, choose to export as GEDCOM; the file’s name ends in .ged. If it came as a .zip, unpack it first.',
    );
  }
}

/** The tags in which Ancestry and Family Tree Maker state a child's tie to each parent. */
const PEDIGREE_TAGS = { HUSB: '_FREL', WIFE: '_MREL' };

/** Reads GEDCOM 5.5.1 or 7.0. What cannot be read is left empty and reported. */
export function readGedcom(text: string): GedcomFile {
  if (!/^\s*0\s+HEAD\b/.test(text)) throw new NotGedcomError();
  const peopleById = new Map<string, GedcomPerson>();
  const familiesById = new Map<string, GedcomFamily>();
  const marriages: GedcomMarriage[] = [];
  const warnings: GedcomWarning[] = [];
  const parseDate = memoize(parseGedcomDate);
  const getFamily = memoize(createFamily, { cache: familiesById });

  parseRecords(text, record => {
    if (record.tag === 'INDI' && peopleById.has(record.id)) {
      warnings.push({
        personId: null,
        userMessage: `Two people have the same number, ${record.id}, so only the first is read.`,
      });
    } else if (record.tag === 'INDI') {
      peopleById.set(record.id, readPerson(record, parseDate, warnings));
      addPersonToFamilies(record, getFamily);
    } else if (record.tag === 'FAM') {
      const partnerIds = addFamilyRecord(record, getFamily(record.id));
      const event = findEvent(record, 'MARR');
      const date = event && parseDate(getChildText(event, 'DATE'));
      if (date)
        marriages.push({
          partnerIds,
          date,
          place: getChildText(event, 'PLAC') || null,
        });
    }
  });

  if (!/0\s+TRLR/.test(text.slice(-1000))) {
    warnings.push({
      personId: null,
      userMessage:
        'The file ends early, so some people or links may be missing.',
    });
  }
  const links = readRelations(familiesById.values(), peopleById, warnings);
  return { people: [...peopleById.values()], ...links, marriages, warnings };
}

const createFamily: (id: string) => GedcomFamily = () => ({
  partnerIds: [],
  arePartners: true,
  pedigreesByChild: new Map(),
  pedigreesByLink: null,
});

function addPersonToFamilies(
  record: GedcomNode,
  getFamily: (id: string) => GedcomFamily,
): void {
  for (const line of record.children) {
    const familyId = line.value.trim();
    if (familyId === '@VOID@') continue;
    if (line.tag === 'FAMS') getFamily(familyId).partnerIds.push(record.id);
    if (line.tag === 'FAMC')
      setPedigree(getFamily(familyId), record.id, getChildText(line, 'PEDI'));
    if (line.tag === 'ADOP' && findChild(line, 'FAMC')) {
      setPedigree(getFamily(getChildText(line, 'FAMC')), record.id, 'adopted');
    }
  }
}

/** Returns the ids of the partners that the record names. */
function addFamilyRecord(record: GedcomNode, family: GedcomFamily): string[] {
  const partnerIds = record.children
    .filter(({ tag }) => tag in PEDIGREE_TAGS)
    .map(({ value }) => value.trim());
  family.partnerIds.unshift(...partnerIds);
  family.arePartners = !findChild(record, EXTENSION_TAGS.notPartners);

  for (const line of record.children.filter(({ tag }) => tag === 'CHIL')) {
    const childId = line.value.trim();
    setPedigree(family, childId, '');
    if (line.children.length === 0) continue;
    for (const [parentTag, pedigreeTag] of Object.entries(PEDIGREE_TAGS)) {
      const pedigree = getChildText(line, pedigreeTag);
      if (!pedigree) continue;
      family.pedigreesByLink ??= new Map();
      family.pedigreesByLink.set(
        getLinkKey(getChildText(record, parentTag), childId),
        pedigree,
      );
    }
  }
  return partnerIds;
}

function setPedigree(
  family: GedcomFamily,
  childId: string,
  pedigree: string,
): void {
  family.pedigreesByChild.set(
    childId,
    family.pedigreesByChild.get(childId) || pedigree,
  );
}
