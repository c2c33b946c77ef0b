import type { PartialDate } from '../../dates';
import { MAX_TITLE_LENGTH, type Moment } from '../../moment';
import { joinWithAnd, truncateToLength } from '../../text';
import type { GedcomFile, GedcomPlace } from '../gedcom-file';
import { getPlanId, type ImportPlan } from './plan-import';

/** `personIds` holds the ids of the plan. */
type EventMoment = Pick<
  Moment,
  'title' | 'startDate' | 'precision' | 'isApproximate' | 'place' | 'personIds'
> & { isPrivate: boolean };

interface FileEvent {
  ids: string[];
  verb: string;
  date: PartialDate;
  place: GedcomPlace | null;
  isConfidential: boolean;
}

/** Lists the births and marriages of the people being added, nearest to self first. */
export function listEventMoments(plan: ImportPlan): EventMoment[] {
  const { matching, outcomes, nearestIds } = plan;
  const peopleById = new Map(
    matching.file.people.map(person => [person.id, person]),
  );
  const ranks = new Map(nearestIds.map((id, rank) => [id, rank]));
  const getRank = ({ ids }: FileEvent): number =>
    Math.max(
      ...ids.map(id => ranks.get(getPlanId(matching, id)) ?? ranks.size),
    );

  return listEvents(matching.file)
    .filter(
      ({ ids }) =>
        ids.some(id => outcomes.get(id) === 'added') &&
        ids.every(id =>
          ['added', 'alreadyInTree'].includes(outcomes.get(id) ?? ''),
        ),
    )
    .sort((first, second) => getRank(first) - getRank(second))
    .map(
      ({ ids, verb, date: { date, ...dateFields }, place, isConfidential }) => {
        const people = ids.flatMap(id => peopleById.get(id) ?? []);
        const names = joinWithAnd(people.map(({ name }) => name));
        return {
          title: truncateToLength(`${names} ${verb}`, MAX_TITLE_LENGTH),
          startDate: date,
          ...dateFields,
          place: place && toMomentPlace(place),
          personIds: ids.map(id => getPlanId(matching, id)),
          isPrivate:
            isConfidential || people.some(person => person.isConfidential),
        };
      },
    );
}

function listEvents({ people, marriages }: GedcomFile): FileEvent[] {
  return [
    ...people.flatMap(person => {
      const {
        id,
        birth,
        birthPlace: label,
        birthCoordinates: coordinates,
      } = person;
      if (!birth) return [];
      return {
        ids: [id],
        verb: 'is born',
        date: birth,
        place: label === null ? null : { label, coordinates },
        isConfidential: person.isBirthConfidential,
      };
    }),
    ...marriages
      .filter(({ partnerIds }) => partnerIds.length === 2)
      .map(({ partnerIds, ...marriage }) => ({
        ids: partnerIds,
        verb: 'marry',
        ...marriage,
      })),
  ];
}

function toMomentPlace({ label, coordinates }: GedcomPlace): Moment['place'] {
  return coordinates
    ? { label, ...coordinates, source: 'pin' }
    : { label, lat: null, lng: null, source: 'typed' };
}
