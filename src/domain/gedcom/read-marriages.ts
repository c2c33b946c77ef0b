import type { PartialDate } from '../dates';
import type { RelationLink, RelationQualifier } from '../family/graph';
import { isPartialDateBefore } from '../family/life-dates';
import type { GedcomMarriage, GedcomPerson } from './gedcom-file';
import { parseGedcomDate } from './parse-date';
import { findChild, getChildText, type GedcomNode } from './parse-lines';
import { findEvent } from './read-event';

const STATUS_TAGS = ['_STAT', '_MSTAT', '_STATUS'];
const ENDING_TAGS = ['DIV', 'ANUL', '_SEPR'];
const ENDED_PATTERN = /divorc|annul|separat/i;
const UNMARRIED_PATTERN = /unmarried|(?:never|not) married|partner|cohabit/i;

/** Reads what a FAM record says of its couple. */
export function readCoupleQualifier(record: GedcomNode): RelationQualifier {
  const status = record.children
    .filter(({ tag }) => STATUS_TAGS.includes(tag))
    .map(({ value }) => value)
    .join();
  const endings = record.children.filter(isEnding);
  if (endings.length > 0)
    return endings.every(ending => hasLaterMarriage(record, ending))
      ? 'married'
      : 'former';
  if (ENDED_PATTERN.test(status)) return 'former';

  const marriage = findEvent(record, ['MARR']);
  if (
    findChild(record, '_NMR') ||
    UNMARRIED_PATTERN.test(`${status} ${getChildText(marriage, 'TYPE')}`)
  )
    return null;
  return marriage || /married/i.test(status) ? 'married' : null;
}

/** Marks a marriage as former when one partner married again in the other's lifetime. Many files record no divorce. */
export function markEndedMarriages(
  relations: RelationLink[],
  marriages: GedcomMarriage[],
  peopleById: Map<string, GedcomPerson>,
): RelationLink[] {
  const marriagesByPerson = new Map<string, GedcomMarriage[]>();
  for (const marriage of marriages) {
    for (const id of marriage.partnerIds)
      marriagesByPerson.set(id, [
        ...(marriagesByPerson.get(id) ?? []),
        marriage,
      ]);
  }
  const hasRemarried = (personId: string, spouseId: string): boolean => {
    const ownMarriages = marriagesByPerson.get(personId) ?? [];
    const sharedMarriages = ownMarriages.filter(({ partnerIds }) =>
      partnerIds.includes(spouseId),
    );
    return (
      sharedMarriages.length > 0 &&
      ownMarriages.some(
        ({ date }) =>
          sharedMarriages.every(shared =>
            isPartialDateBefore(shared.date, date),
          ) && wasAliveOn(peopleById.get(spouseId), date),
      )
    );
  };
  return relations.map(link => {
    const { qualifier, fromPersonId, toPersonId } = link;
    const hasEnded =
      qualifier === 'married' &&
      (hasRemarried(fromPersonId, toPersonId) ||
        hasRemarried(toPersonId, fromPersonId));
    return hasEnded ? { ...link, qualifier: 'former' } : link;
  });
}

/** MyHeritage and Gramps write a separation as an EVEN line with a TYPE. */
function isEnding(line: GedcomNode): boolean {
  return line.tag === 'EVEN'
    ? ENDED_PATTERN.test(getChildText(line, 'TYPE'))
    : ENDING_TAGS.includes(line.tag) && line.value.trim() !== 'N';
}

function hasLaterMarriage(record: GedcomNode, ending: GedcomNode): boolean {
  const readDate = (event: GedcomNode): PartialDate | null =>
    parseGedcomDate(getChildText(event, 'DATE'));
  const endDate = readDate(ending);
  return record.children.some(
    line => line.tag === 'MARR' && isPartialDateBefore(endDate, readDate(line)),
  );
}

function wasAliveOn(
  person: GedcomPerson | undefined,
  date: PartialDate,
): boolean {
  return person?.death
    ? isPartialDateBefore(date, person.death)
    : !person?.isDeceased;
}
