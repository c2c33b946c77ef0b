import { compact, partition, uniq } from 'es-toolkit';
import { formatMomentDate } from '@/domain/dates';
import { getShortName } from '@/domain/family/person-text';
import type { Narration } from '@/domain/narration';
import type { Person } from '@/domain/person';
import { getPlaceLabel } from '@/domain/place';
import type { ShareableMoment, ShareablePhoto } from '@/domain/shareable-story';
import { joinDetails, joinWithAnd } from '@/domain/text';
import { isolateDirection } from './fonts/direction';
import type { BookPhoto } from './layout/page';

export interface MomentPhoto extends BookPhoto {
  /** The id of the photo's record, by which the user chooses it. */
  id: string;
  /** The id of the image whose files are printed. It differs from `id` for an adjusted photo. */
  imageId: string;
  blurhash: string;
  caption: string;
}

/** What one narrator other than the storyteller told. */
export interface Recollection {
  byline: string;
  text: string;
}

/** A text that the moment lacks is empty. */
export interface BookMoment {
  id: string;
  date: string;
  place: string;
  title: string;
  /** Who was there, except the storyteller. */
  people: Person[];
  /** "With Nora and Walter". */
  peopleText: string;
  /** The moment's own text, then the storyteller's narrations. */
  text: string;
  recollections: Recollection[];
  photos: MomentPhoto[];
}

export interface MomentReferences {
  peopleById: Map<string, Person>;
  narrationsByMomentId: Record<string, Narration[]>;
  /** Returns null for a photo whose file is not on this device. */
  findPhoto: (photo: ShareablePhoto) => MomentPhoto | null;
}

export function toBookMoment(
  moment: ShareableMoment,
  { peopleById, narrationsByMomentId, findPhoto }: MomentReferences,
): BookMoment {
  const [ownNarrations, otherNarrations] = partition(
    narrationsByMomentId[moment.id] ?? [],
    ({ narratorName }) => narratorName === null,
  );
  const people = compact(moment.personIds.map(id => peopleById.get(id))).filter(
    ({ isSelf, isPlaceholder }) => !isSelf && !isPlaceholder,
  );
  return {
    id: moment.id,
    date: formatMomentDate(moment),
    place: getPlaceLabel(moment.place) ?? '',
    title: moment.title,
    people,
    peopleText: formatPeopleText(people, moment.title),
    text: joinTexts([moment, ...ownNarrations]),
    recollections: listRecollections(otherNarrations),
    photos: compact(moment.photos.map(findPhoto)),
  };
}

export function isTitleOnly({
  text,
  recollections,
  photos,
}: BookMoment): boolean {
  return text === '' && recollections.length + photos.length === 0;
}

/** Formats the date and the place, as printed above a title. */
export function formatLabel({ date, place }: BookMoment): string {
  return joinDetails([date, place]).toUpperCase();
}

/** Leaves out anyone whom `title` names in full, as in "Edith Storr is born". */
function formatPeopleText(people: Person[], title: string): string {
  const shortNames = people.map(getShortName);
  const names = people.flatMap(person => {
    if (title.includes(person.name)) return [];
    const shortName = getShortName(person);
    const isShared =
      shortNames.indexOf(shortName) !== shortNames.lastIndexOf(shortName);
    return isShared ? person.name : shortName;
  });
  return names.length === 0
    ? ''
    : `With ${joinWithAnd(names.map(isolateDirection))}`;
}

/** A recording without words has nothing to print. */
function listRecollections(narrations: Narration[]): Recollection[] {
  return uniq(narrations.map(({ narratorName }) => narratorName))
    .map(name => ({
      byline: `${name} remembers`.toUpperCase(),
      text: joinTexts(
        narrations.filter(({ narratorName }) => narratorName === name),
      ),
    }))
    .filter(({ text }) => text !== '');
}

function joinTexts(parts: { text: string }[]): string {
  return compact(parts.map(({ text }) => text.trim())).join('\n\n');
}
