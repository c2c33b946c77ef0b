import { describeDuplicates } from '@/domain/photo-import/describe-omissions';
import { formatCount } from '@/domain/text';
import type { SharePlan } from './plan-share';

/** Says what Save leaves out or assumes. Returns an empty string for nothing. */
export function describeShareNotes(plan: SharePlan<unknown>): string {
  const { moments, unusableCount } = plan;
  return [
    ...describeDuplicates(plan),
    unusableCount > 0 &&
      `${formatCount(unusableCount, 'file')} couldn’t be opened as a picture, and will be left out.`,
    moments.some(({ files }) => files.some(({ takenAt }) => !takenAt)) &&
      'A photo without a date goes under today’s. You can change that afterwards, by editing its moment.',
  ]
    .filter(Boolean)
    .join('\n');
}
