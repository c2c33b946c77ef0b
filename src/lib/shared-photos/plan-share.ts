import { chunk } from 'es-toolkit';
import { getLocalDate, type MomentDates } from '@/domain/dates';
import { getLimit } from '@/domain/limits';
import type { FileMetadata } from '@/domain/photo-dates/photo-date';
import type { DuplicateCounts } from '@/domain/photo-import/describe-omissions';
import { groupPhotos } from '@/domain/photo-import/group-photos';
import { getDateSpan } from '@/domain/photo-import/proposal';
import type { Place } from '@/domain/place';
import type { AppServices } from '../app-services';
import { createDuplicateCheck } from '../photo-import/duplicate-check';
import { isUnusableFileError } from '../photos/photo-errors';
import { readFileMetadata } from '../photos/read-photo-metadata';
import { findPhotoPlace } from '../map/find-photo-place';
import { readIsPremium } from '../premium/entitlement';

export type PlanServices = Pick<
  AppServices,
  'assetReader' | 'clock' | 'database' | 'fileSystem'
>;

export interface SharedFile {
  path: string;
  /** The original’s name, or empty. */
  fileName: string;
}

export interface PlannedMoment<File> {
  files: (File & FileMetadata)[];
  dates: MomentDates;
  place: Place | null;
}

export interface SharePlan<File> extends DuplicateCounts {
  moments: PlannedMoment<File>[];
  /** Files that are not pictures, or are too large. */
  unusableCount: number;
}

interface PlanRequest<File> {
  storyId: string;
  /** Dates the photos that have no date of their own. */
  sharedAt: number;
  files: File[];
}

/**
 * Decides which moments a share becomes, for both the share screen and the import.
 * A group with more photos than a moment holds becomes several, so none is dropped.
 */
export async function planShare<File extends SharedFile>(
  services: PlanServices,
  request: PlanRequest<File>,
): Promise<SharePlan<File>> {
  const { newFiles, ...counts } = await selectNewFiles(services, request);
  const isPremium = await services.database.read(readIsPremium);
  const shareDates: MomentDates = {
    startDate: getLocalDate(request.sharedAt),
    endDate: null,
    precision: 'day',
    isApproximate: false,
  };
  const moments = [];
  for (const group of groupPhotos(newFiles)) {
    for (const files of chunk(group, getLimit('photos', isPremium))) {
      moments.push({
        files,
        dates: getDateSpan(files) ?? shareDates,
        place: await findPhotoPlace(services, files),
      });
    }
  }
  return { ...counts, moments };
}

/** Whether the moments differ from the one that the Share Extension's form suggests. */
export function needsReview({
  moments,
  storedCount,
  repeatedCount,
}: SharePlan<unknown>): boolean {
  const hasDuplicates = storedCount + repeatedCount > 0;
  return moments.length > 1 || (moments.length === 1 && hasDuplicates);
}

async function selectNewFiles<File extends SharedFile>(
  services: PlanServices,
  { storyId, files }: PlanRequest<File>,
): Promise<
  Omit<SharePlan<File>, 'moments'> & { newFiles: (File & FileMetadata)[] }
> {
  const checkDuplicate = await createDuplicateCheck(services, storyId);
  const counts = { storedCount: 0, repeatedCount: 0, unusableCount: 0 };
  const newFiles = [];
  for (const file of files) {
    try {
      const metadata = await readFileMetadata(
        services,
        file.path,
        file.fileName,
      );
      const status = await checkDuplicate(file.path);
      if (status === 'stored') counts.storedCount++;
      else if (status === 'repeated') counts.repeatedCount++;
      else newFiles.push({ ...file, ...metadata });
    } catch (error) {
      if (!isUnusableFileError(error)) throw error;
      counts.unusableCount++;
    }
  }
  return { ...counts, newFiles };
}
