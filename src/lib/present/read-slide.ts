import type { Connection } from '@/db/database';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import { buildSlide, type Slide } from '@/domain/present/slideshow';
import type { FileSystem } from '@/services/file-system';
import { filterAvailablePhotos } from '../photos/filter-available-photos';
import { findShareableMomentAt } from '../shareable-story';

/** Returns null when the selection has no moment at `momentIndex`. */
export async function readSlide(
  {
    connection,
    fileSystem,
  }: { connection: Connection; fileSystem: FileSystem },
  selection: MomentSelection,
  momentIndex: number,
): Promise<Slide | null> {
  const moment = await findShareableMomentAt(
    connection,
    selection,
    momentIndex,
  );
  if (!moment) return null;
  const slide = buildSlide(moment);
  return {
    ...slide,
    photos: await filterAvailablePhotos(fileSystem, slide.photos),
  };
}
