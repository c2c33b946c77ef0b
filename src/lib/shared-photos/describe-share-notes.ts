import { getTakenDate } from '@/domain/photo-dates/photo-date';
import { describeDuplicates } from '@/domain/photo-import/describe-omissions';
import { groupPhotos } from '@/domain/photo-import/group-photos';
import { formatCount } from '@/domain/text';
import type { SharePlan } from './plan-share';

/** Says what Save leaves out or assumes. Returns an empty string for nothing. */
export function describeShareNotes(plan: SharePlan<unknown>): string {
  const { moments, unusableCount } = plan;
  const photos = moments.flatMap(({ files }) => files);
  const photoLimit = Math.max(...moments.map(({ files }) => files.length));
  return [
    ...describeDuplicates(plan, photos.length > 0 ? 'other photo' : 'photo'),
    groupPhotos(photos).length < moments.length &&
      `A moment holds ${formatCount(photoLimit, 'photo')}, so one occasion becomes several moments.`,
    unusableCount > 0 &&
      `${formatCount(unusableCount, 'file')} couldn’t be opened as a picture, and will be left out.`,
    !photos.every(getTakenDate) &&
      'A photo without a date goes under today’s. You can change that afterwards, by editing its moment.',
  ]
    .filter(Boolean)
    .join('\n');
}
