import { groupBy, mapValues } from 'es-toolkit';
import {
  formatDecade,
  formatMomentDate,
  getDecade,
  getLocalDate,
  getYear,
} from '@/domain/dates';
import { formatDecadeAges } from '@/domain/family/ages';
import { buildFamilyGraph, type FamilyGraph } from '@/domain/family/graph';
import type { MomentDetails } from '@/domain/moment';
import type { Narration } from '@/domain/narration';
import { formatByline } from '@/domain/narrator';
import type { Person } from '@/domain/person';
import { getPhotoFileName, type DevicePhoto } from '@/domain/photo';
import { getPlaceLabel } from '@/domain/place';
import { createSelection } from '@/domain/moment-selection/selection';
import type { SharingOptions } from '@/domain/shareable-story';
import type { Story } from '@/domain/story';
import { getDefaultSubtitle } from '@/domain/story-subtitle';
import { getCoverText, type BookCoverText } from '@/domain/storybook';
import { joinDetails } from '@/domain/text';
import type { FileSystem } from '@/services/file-system';
import type { AppServices } from '../app-services';
import type { TaskOptions } from '../cancellation';
import { getPhotoDirectory, getPhotoPath } from '../photos/photo-files';
import {
  listShareableMoments,
  listShareableNarrations,
  readShareableFamily,
} from '../shareable-story';
import type { BookPhoto } from './layout/page';
import type { Steps } from '@/domain/steps';
import { runInSlices } from '@/lib/time-slicing';

interface BookNarration {
  /** Printed above `text`. */
  byline: string | null;
  text: string;
}

export interface BookMoment {
  id: string;
  decade: number;
  year: number;
  /** The date and the place, as printed above the title. */
  label: string;
  title: string;
  text: string;
  narrations: BookNarration[];
  photos: BookPhoto[];
  /** Photos whose files are lost or still downloading. */
  missingPhotoCount: number;
}

export interface BookChapter {
  title: string;
  ageRange: string | null;
  moments: BookMoment[];
}

/** Everything that a storybook prints. */
export interface BookContent {
  cover: BookCoverText;
  chapters: BookChapter[];
  family: FamilyGraph;
}

type ContentServices = Pick<AppServices, 'clock' | 'database' | 'fileSystem'>;

export async function readBookContent(
  services: ContentServices,
  story: Pick<Story, 'id' | 'name'>,
  options: SharingOptions,
  task: TaskOptions,
): Promise<BookContent> {
  const { shareableMoments, narrations, people, relations } =
    await services.database.read(async connection => {
      const listedMoments = await listShareableMoments(
        connection,
        createSelection(story.id, { includesPrivate: options.includesPrivate }),
        task,
      );
      return {
        shareableMoments: listedMoments,
        narrations: await listShareableNarrations(connection, listedMoments),
        ...(await readShareableFamily(connection, story.id)),
      };
    });
  const family = buildFamilyGraph(people, relations);
  const self = family.self?.person;
  const findPhoto = await createPhotoFinder(services.fileSystem);
  const moments = await runInSlices(
    toBookMoments(
      shareableMoments,
      groupNarrations(narrations, self),
      findPhoto,
    ),
    task.signal,
  );
  const currentYear = getYear(getLocalDate(services.clock.getTime()));
  const chapters = Object.entries(groupBy(moments, ({ decade }) => decade)).map(
    ([decade, decadeMoments]) => ({
      title: formatDecade(Number(decade)),
      ageRange: self
        ? formatDecadeAges(self, Number(decade), currentYear)
        : null,
      moments: decadeMoments,
    }),
  );
  return {
    cover: getCoverText(story.name, getDefaultSubtitle(self)),
    chapters,
    family,
  };
}

export function listBookMoments({ chapters }: BookContent): BookMoment[] {
  return chapters.flatMap(chapter => chapter.moments);
}

type FindPhoto = (photo: DevicePhoto) => BookPhoto | null;

/** Only a full-size file is printed: a thumbnail would be blurred on paper. */
async function createPhotoFinder(fileSystem: FileSystem): Promise<FindPhoto> {
  const entries = await fileSystem.listDirectory(getPhotoDirectory(fileSystem));
  const fileNames = new Set(entries.map(({ name }) => name));
  return ({ id, width, height }) =>
    fileNames.has(getPhotoFileName(id, 'full'))
      ? { path: getPhotoPath(fileSystem, id, 'full'), width, height }
      : null;
}

type NarrationsByMomentId = Record<string, BookNarration[]>;

/** A recording without words has nothing to print. */
function groupNarrations(
  narrations: Narration[],
  self: Person | undefined,
): NarrationsByMomentId {
  const printable = narrations.filter(({ text }) => text.trim() !== '');
  return mapValues(
    groupBy(printable, ({ ownerId }) => ownerId),
    group =>
      group.map(narration => ({
        byline: formatByline(narration, group, self)?.toUpperCase() ?? null,
        text: narration.text,
      })),
  );
}

function* toBookMoments(
  moments: MomentDetails[],
  narrationsByMomentId: NarrationsByMomentId,
  findPhoto: FindPhoto,
): Steps<BookMoment[]> {
  const bookMoments = [];
  for (const moment of moments) {
    const narrations = narrationsByMomentId[moment.id] ?? [];
    bookMoments.push(toBookMoment(moment, narrations, findPhoto));
    yield;
  }
  return bookMoments;
}

function toBookMoment(
  moment: MomentDetails,
  narrations: BookNarration[],
  findPhoto: FindPhoto,
): BookMoment {
  const photos = moment.photos.flatMap(photo => findPhoto(photo) ?? []);
  const label = joinDetails([
    formatMomentDate(moment),
    getPlaceLabel(moment.place),
  ]);
  return {
    id: moment.id,
    decade: getDecade(moment.startDate),
    year: getYear(moment.startDate),
    label: label.toUpperCase(),
    title: moment.title,
    text: moment.text,
    narrations,
    photos,
    missingPhotoCount: moment.photos.length - photos.length,
  };
}
