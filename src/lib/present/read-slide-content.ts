import { filterAsync, groupBy, noop } from 'es-toolkit';
import type { Connection } from '@/db/database';
import type { MomentDetails } from '@/domain/moment';
import { getExcerpt, type Narration } from '@/domain/narration';
import { getPlaceLabel } from '@/domain/place';
import type { SlideContent } from '@/domain/present/plan/slide-content';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import type { FileSystem } from '@/services/file-system';
import { filterAvailablePhotos } from '../photos/filter-available-photos';
import { getRecordingPath } from '../narrations/recording-files';
import {
  findShareableMomentAt,
  listShareableMoments,
  listShareableNarrations,
  sampleShareableMoments,
} from '../shareable-story';

const SAMPLE_SIZE = 100;

interface SlideServices {
  connection: Connection;
  fileSystem: FileSystem;
}

/** Returns null when the selection has no moment at `momentIndex`. */
export async function readSlideContent(
  { connection, fileSystem }: SlideServices,
  selection: MomentSelection,
  momentIndex: number,
): Promise<SlideContent | null> {
  const moment = await findShareableMomentAt(
    connection,
    selection,
    momentIndex,
  );
  if (!moment) return null;
  const narrations = await listShareableNarrations(connection, [moment]);
  return toAvailableContent(fileSystem, moment, narrations);
}

/** Reads every slide of `selection`, in order. */
export async function listSlideContents(
  { connection, fileSystem }: SlideServices,
  selection: MomentSelection,
): Promise<SlideContent[]> {
  const moments = await listShareableMoments(connection, selection, {
    signal: new AbortController().signal,
    onProgress: noop,
  });
  const narrations = await listShareableNarrations(connection, moments);
  const narrationsByOwner = groupBy(narrations, ({ ownerId }) => ownerId);
  return Promise.all(
    moments.map(moment =>
      toAvailableContent(
        fileSystem,
        moment,
        narrationsByOwner[moment.id] ?? [],
      ),
    ),
  );
}

/** Leaves out, and counts, the photos and recordings whose files are not on this device. */
async function toAvailableContent(
  fileSystem: FileSystem,
  moment: MomentDetails,
  narrations: Narration[],
): Promise<SlideContent> {
  const content = toSlideContent(moment, narrations);
  const recordings = await filterAsync(content.recordings, async ({ id }) => {
    const path = getRecordingPath(fileSystem, id);
    return (await fileSystem.getFileInfo(path)) !== null;
  });
  const photos = await filterAvailablePhotos(fileSystem, moment.photos);
  const missingPhotos = moment.photos.filter(
    photo => !photo.excludeFromPresent && !photos.includes(photo),
  );
  return {
    ...content,
    photos,
    recordings,
    missingPhotoCount: missingPhotos.length,
    missingRecordingCount: content.recordings.length - recordings.length,
  };
}

/** For an estimate: reads at most SAMPLE_SIZE moments, and assumes that their files are on this device. */
export async function sampleSlideContents(
  connection: Connection,
  selection: MomentSelection,
): Promise<SlideContent[]> {
  const moments = await sampleShareableMoments(
    connection,
    selection,
    SAMPLE_SIZE,
  );
  const narrations = await listShareableNarrations(connection, moments);
  const narrationsByOwner = groupBy(narrations, ({ ownerId }) => ownerId);
  return moments.map(moment =>
    toSlideContent(moment, narrationsByOwner[moment.id] ?? []),
  );
}

function toSlideContent(
  moment: MomentDetails,
  narrations: Narration[],
): SlideContent {
  const { startDate, endDate, precision, isApproximate, isSeasonal } = moment;
  return {
    dates: { startDate, endDate, precision, isApproximate, isSeasonal },
    title: moment.title,
    placeName: getPlaceLabel(moment.place),
    text: getExcerpt(moment, narrations),
    photos: moment.photos,
    recordings: narrations.flatMap(({ id, recording }) =>
      recording ? { id, durationMs: recording.durationMs } : [],
    ),
    missingPhotoCount: 0,
    missingRecordingCount: 0,
  };
}
