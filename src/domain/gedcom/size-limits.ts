import { UserFacingError } from '../errors';
import { formatNumber } from '../text';

export const EXPORT_BRANCH_ADVICE =
  'Export just your own branch of the family, and try again.';

/** These bound the memory and time that a file under the size limit can take. */
const LIMITS = {
  personCount: { max: 500_000, noun: 'people' },
  familyCount: { max: 500_000, noun: 'families' },
  sharedNoteCount: { max: 500_000, noun: 'notes' },
  noteLength: { max: 50_000_000, noun: 'characters of notes' },
  pointerCount: { max: 2_000_000, noun: 'links' },
  personLinkCount: { max: 1000, noun: 'links for one person' },
  warningCount: { max: 200_000, noun: 'problems' },
  recordLineCount: { max: 100_000, noun: 'lines in one entry' },
};

export function assertWithinSize(
  name: keyof typeof LIMITS,
  value: number,
): void {
  const { max, noun } = LIMITS[name];
  if (value <= max) return;
  throw new UserFacingError(
    `${name} ${value} exceeds ${max}`,
    `This file holds more than ${formatNumber(max)} ${noun}, which is more than Heartwood can read. ${EXPORT_BRANCH_ADVICE}`,
  );
}
