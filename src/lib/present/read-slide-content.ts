import { filterAsync } from 'es-toolkit';
import type { Connection } from '@/db/database';
import { getExcerpt } from '@/domain/narration';
import { getPlaceLabel } from '@/domain/place';
import type { SlideContent } from '@/domain/present/plan/slide-content';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import type { FileSystem } from '@/services/file-system';
import { filterAvailablePhotos } from '../photos/filter-available-photos';
import { getAttachmentPath } from '../photos/photo-files';
import {
  findShareableMomentAt,
  listShareableNarrations,
} from '../shareable-story';

/** Returns null when the selection has no moment at `momentIndex`. */
export async function readSlideContent(
  {
    connection,
    fileSystem,
  }: { connection: Connection; fileSystem: FileSystem },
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
  const allRecordings = narrations.flatMap(({ id, recording }) =>
    recording ? { id, durationMs: recording.durationMs } : [],
  );
  const recordings = await filterAsync(allRecordings, async ({ id }) => {
    const path = getAttachmentPath(fileSystem, id, 'audio');
    return (await fileSystem.getFileInfo(path)) !== null;
  });
  const photos = await filterAvailablePhotos(fileSystem, moment.photos);
  const missingPhotos = moment.photos.filter(
    photo => !photo.excludeFromPresent && !photos.includes(photo),
  );
  const { startDate, endDate, precision, isApproximate, isSeasonal } = moment;
  return {
    dates: { startDate, endDate, precision, isApproximate, isSeasonal },
    title: moment.title,
    placeName: getPlaceLabel(moment.place),
    text: getExcerpt(moment, narrations),
    photos: photos.map(photo => ({ ...photo })),
    recordings,
    missingPhotoCount: missingPhotos.length,
    missingRecordingCount: allRecordings.length - recordings.length,
  };
}
