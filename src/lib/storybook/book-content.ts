import { groupBy } from 'es-toolkit';
import { countMoments, listMoments } from '@/db/repositories/moments';
import {
  formatDecade,
  formatMomentDate,
  getDecade,
  getLocalDate,
  getYear,
} from '@/domain/dates';
import { formatDecadeAges } from '@/domain/family/ages';
import { buildFamilyGraph, type FamilyGraph } from '@/domain/family/graph';
import { filterShareable, type MomentDetails } from '@/domain/moment';
import {
  getRelativePhotoPath,
  PHOTO_DIRECTORY,
  type DevicePhoto,
} from '@/domain/photo';
import { getPlaceLabel } from '@/domain/place';
import type { Story } from '@/domain/story';
import { getCoverText, type BookCoverText } from '@/domain/storybook';
import { joinDetails } from '@/domain/text';
import type { FileSystem } from '@/services/file-system';
import type { AppServices } from '../app-services';
import {
  throwIfCancelled,
  yieldToEventLoop,
  type TaskOptions,
} from '../cancellation';
import { readFamily } from '../family/read-family';
import { getPhotoPath } from '../photos/photo-files';
import type { BookPhoto } from './layout/page';

/** Few enough that reading one batch does not stall the UI. */
const BATCH_SIZE = 100;

export interface BookMoment {
  id: string;
  decade: number;
  year: number;
  /** The date and the place, as printed above the title. */
  label: string;
  title: string;
  text: string;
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
  options: { includesPrivate: boolean },
  task: TaskOptions,
): Promise<BookContent> {
  const moments = await readBookMoments(services, story.id, options, task);
  const { people, relations } = await services.database.read(connection =>
    readFamily(connection, story.id),
  );
  const family = buildFamilyGraph(people, relations);
  const birth = family.self?.person.birth;
  const currentYear = getYear(getLocalDate(services.clock.getTime()));
  const chapters = Object.entries(groupBy(moments, ({ decade }) => decade)).map(
    ([decade, decadeMoments]) => ({
      title: formatDecade(Number(decade)),
      ageRange: birth
        ? formatDecadeAges(birth, Number(decade), currentYear)
        : null,
      moments: decadeMoments,
    }),
  );
  return {
    cover: getCoverText(story.name, moments[0]?.year ?? null),
    chapters,
    family,
  };
}

export function listBookMoments({ chapters }: BookContent): BookMoment[] {
  return chapters.flatMap(chapter => chapter.moments);
}

async function readBookMoments(
  { database, fileSystem }: ContentServices,
  storyId: string,
  options: { includesPrivate: boolean },
  { signal, onProgress }: TaskOptions,
): Promise<BookMoment[]> {
  const findPhoto = await createPhotoFinder(fileSystem);
  // One read holds the database for all the batches, so sync cannot shift them.
  return database.read(async connection => {
    const momentCount = await countMoments(connection, { storyId });
    const moments = [];
    for (let offset = 0; offset < momentCount; offset += BATCH_SIZE) {
      throwIfCancelled(signal);
      const batch = await listMoments(
        connection,
        { storyId },
        { offset, limit: BATCH_SIZE },
      );
      for (const moment of filterShareable(batch, options)) {
        moments.push(toBookMoment(moment, findPhoto));
      }
      onProgress((offset + batch.length) / momentCount);
      await yieldToEventLoop();
    }
    return moments;
  });
}

type FindPhoto = (photo: DevicePhoto) => BookPhoto | null;

/** Only a full-size file is printed: a thumbnail would be blurred on paper. */
async function createPhotoFinder(fileSystem: FileSystem): Promise<FindPhoto> {
  const entries = await fileSystem.listDirectory(
    `${fileSystem.documentsDirectory}/${PHOTO_DIRECTORY}`,
  );
  const storedPaths = new Set(
    entries.map(({ name }) => `${PHOTO_DIRECTORY}/${name}`),
  );
  return ({ id, width, height }) =>
    storedPaths.has(getRelativePhotoPath(id, 'full'))
      ? { path: getPhotoPath(fileSystem, id, 'full'), width, height }
      : null;
}

function toBookMoment(moment: MomentDetails, findPhoto: FindPhoto): BookMoment {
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
    photos,
    missingPhotoCount: moment.photos.length - photos.length,
  };
}
