import { compact, groupBy, sumBy } from 'es-toolkit';
import { formatDate, getYear, type CalendarDate } from '@/domain/dates';
import {
  buildFamilyGraph,
  listFamilyNodes,
  type FamilyGraph,
} from '@/domain/family/graph';
import type { Narration } from '@/domain/narration';
import type { Person, Relation } from '@/domain/person';
import type { ShareableMoment, ShareablePhoto } from '@/domain/shareable-story';
import type { Steps } from '@/domain/steps';
import type { Story } from '@/domain/story';
import { getSubtitle } from '@/domain/story-subtitle';
import { formatCount, joinWithAnd } from '@/domain/text';
import { groupChapters, type BookChapter } from './book-chapters';
import {
  toBookMoment,
  type BookMoment,
  type MomentPhoto,
  type MomentReferences,
} from './book-moments';
import { chooseOpenerPhoto, getDefaultCoverPhoto } from './choose-photos';

export type BookStory = Pick<
  Story,
  'name' | 'subtitle' | 'dedication' | 'coverPhotoId'
>;

export interface BookCover {
  title: string;
  subtitle: string | null;
  /** A small line below the subtitle, such as "Volume 1 of 2". */
  note: string | null;
  photo: MomentPhoto | null;
}

/** Everything that a storybook prints. */
export interface BookContent {
  cover: BookCover;
  /** Empty when the user wrote none. */
  dedication: string;
  colophon: string;
  chapters: BookChapter[];
  /** Holds no friend. */
  family: FamilyGraph;
  portraitsByPersonId: Map<string, MomentPhoto>;
  /** The moments' photos whose files are lost or still downloading. */
  missingPhotoCount: number;
}

/** The shareable records of a book, with the user's choices. */
export interface BookSource {
  story: BookStory;
  moments: ShareableMoment[];
  narrations: Narration[];
  people: Person[];
  relations: Relation[];
  portraits: ShareablePhoto[];
  openerPhotoIds: Record<string, string>;
  findPhoto: MomentReferences['findPhoto'];
  today: CalendarDate;
}

export function* buildBookContent(source: BookSource): Steps<BookContent> {
  const { story, people, relations, findPhoto, today } = source;
  const relatives = listFamilyNodes(buildFamilyGraph(people, relations));
  const family = buildFamilyGraph(
    relatives.map(({ person }) => person),
    relations,
  );
  const self = family.self?.person;
  const references = {
    peopleById: new Map(people.map(person => [person.id, person])),
    narrationsByMomentId: groupBy(source.narrations, ({ ownerId }) => ownerId),
    findPhoto,
  };
  const entries = [];
  for (const moment of source.moments) {
    entries.push({ dates: moment, moment: toBookMoment(moment, references) });
    yield;
  }
  const chapters = groupChapters(entries, self, getYear(today));
  const photos = entries.flatMap(({ moment }) => moment.photos);
  const portraitsByPersonId = indexPortraits(source);
  const coverPhoto =
    [...photos, ...portraitsByPersonId.values()].find(
      ({ id }) => id === story.coverPhotoId,
    ) ??
    getDefaultCoverPhoto(chapters, self && portraitsByPersonId.get(self.id));
  return {
    cover: {
      title: story.name,
      subtitle: getSubtitle(story, self),
      note: null,
      photo: coverPhoto,
    },
    dedication: story.dedication.trim(),
    colophon: formatColophon(entries.length, photos.length, today),
    chapters: chapters.map(chapter => ({
      ...chapter,
      openerPhoto: chooseOpenerPhoto(
        chapter,
        source.openerPhotoIds[chapter.id],
        coverPhoto,
      ),
    })),
    family,
    portraitsByPersonId,
    missingPhotoCount:
      sumBy(source.moments, moment => moment.photos.length) - photos.length,
  };
}

export function listBookMoments({ chapters }: BookContent): BookMoment[] {
  return chapters.flatMap(chapter => chapter.moments);
}

function indexPortraits({
  portraits,
  findPhoto,
}: BookSource): Map<string, MomentPhoto> {
  const index = new Map<string, MomentPhoto>();
  for (const portrait of portraits) {
    const photo = findPhoto(portrait);
    if (photo && !index.has(portrait.ownerId))
      index.set(portrait.ownerId, photo);
  }
  return index;
}

function formatColophon(
  momentCount: number,
  photoCount: number,
  today: CalendarDate,
): string {
  const contents = joinWithAnd(
    compact([
      momentCount > 0 ? formatCount(momentCount, 'moment') : 'a family tree',
      photoCount > 0 && formatCount(photoCount, 'photograph'),
    ]),
  );
  return `This book holds ${contents}, gathered for the family to keep. It was made with Heartwood in ${formatDate(today, 'month')}, and is set in Literata and Inter.`;
}
