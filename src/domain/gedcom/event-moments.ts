import type { PartialDate } from '../dates';
import { MAX_TITLE_LENGTH, type Moment } from '../moment';
import { MAX_PLACE_LABEL_LENGTH } from '../place';
import { joinWithAnd } from '../text';
import type { ImportPlan, ImportRequest } from './plan-import';

export type EventMoment = Pick<
  Moment,
  'title' | 'startDate' | 'precision' | 'isApproximate' | 'place' | 'personIds'
>;

/** Lists the births and marriages of the people being added, nearest to self first. */
export function listEventMoments(
  { file }: ImportRequest,
  plan: ImportPlan,
): EventMoment[] {
  const peopleById = new Map(file.people.map(person => [person.id, person]));
  const ranks = new Map(
    [...plan.storyIds.keys()].map((id, rank) => [id, rank]),
  );
  const events = [
    ...file.people.flatMap(({ id, birth, birthPlace }) =>
      birth
        ? [{ ids: [id], verb: 'is born', date: birth, place: birthPlace }]
        : [],
    ),
    ...file.marriages
      .filter(({ partnerIds }) => new Set(partnerIds).size === 2)
      .map(({ partnerIds, ...marriage }) => ({
        ids: partnerIds,
        verb: 'marry',
        ...marriage,
      })),
  ];
  const getRank = ({ ids }: { ids: string[] }): number =>
    Math.max(...ids.map(id => ranks.get(id) ?? Infinity));

  return events
    .filter(
      event =>
        getRank(event) < Infinity &&
        event.ids.some(id => plan.outcomes.get(id) === 'added'),
    )
    .sort((first, second) => getRank(first) - getRank(second))
    .map(({ ids, verb, date, place }) => ({
      ...toMomentFields(
        `${joinWithAnd(ids.flatMap(id => peopleById.get(id)?.name ?? []))} ${verb}`,
        date,
        place,
      ),
      personIds: ids.flatMap(id => plan.storyIds.get(id) ?? []),
    }));
}

function toMomentFields(
  title: string,
  { date, ...dateFields }: PartialDate,
  placeName: string | null,
): Omit<EventMoment, 'personIds'> {
  // GEDCOM keeps a comma for each part of a place that it does not know.
  const label = placeName
    ?.split(',')
    .map(part => part.trim())
    .filter(Boolean)
    .join(', ')
    .slice(0, MAX_PLACE_LABEL_LENGTH);
  return {
    title: title.slice(0, MAX_TITLE_LENGTH),
    startDate: date,
    ...dateFields,
    place: label ? { label, lat: null, lng: null, source: 'typed' } : null,
  };
}
