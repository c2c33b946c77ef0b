import { range } from 'es-toolkit';
import {
  formatCaptionDate,
  formatMomentDate,
  type CalendarDate,
  type DatePrecision,
  type MomentDates,
} from '../dates';
import { getTakenDate, type FileMetadata } from '../photo-dates/photo-date';
import { getPlaceLabel, type Place } from '../place';

/** A photo of the library that has been looked at and not yet imported. */
export type CandidatePhoto = FileMetadata & {
  /** The picker's id and name for the photo. */
  id: string;
  fileName: string;
  previewPath: string;
};

/** A moment that the import proposes. */
export interface Proposal {
  /** The id that the moment will have. */
  id: string;
  /** Empty until the user types one. */
  customTitle: string;
  /** Null while none of the photos has a date and the user has given none. */
  dates: MomentDates | null;
  place: Place | null;
  photos: CandidatePhoto[];
  /** Null until the user chooses. */
  chosenPhotoIds: string[] | null;
  /** Another photo of the same occasion is in the story, so the proposal starts skipped. */
  isOccasionInStory: boolean;
  isSkipped: boolean;
  /** The two proposals that this one was merged from, as they were. */
  mergedFrom?: [Proposal, Proposal];
}

export type ReadyProposal = Proposal & { dates: MomentDates };

/** `photos` are in the order in which they were taken. */
export function createProposal(
  id: string,
  photos: CandidatePhoto[],
  place: Place | null,
  isOccasionInStory = false,
): Proposal {
  return {
    id,
    customTitle: '',
    dates: getDateSpan(photos),
    place,
    photos,
    chosenPhotoIds: null,
    isOccasionInStory,
    isSkipped: isOccasionInStory,
  };
}

/** An inexact date counts only when no photo has an exact one. Returns null when none has a date. */
export function getDateSpan(photos: FileMetadata[]): MomentDates | null {
  const exactPhotos = photos.filter(({ takenAt }) => takenAt);
  return (exactPhotos.length > 0 ? exactPhotos : photos)
    .flatMap(photo => getTakenDate(photo) ?? [])
    .map(({ date, ...rest }) => ({ ...rest, startDate: date, endDate: null }))
    .reduce<MomentDates | null>(mergeDates, null);
}

export function isReady(proposal: Proposal): proposal is ReadyProposal {
  return !proposal.isSkipped && proposal.dates !== null;
}

export function needsDate(proposal: Proposal): boolean {
  return !proposal.isSkipped && proposal.dates === null;
}

/** For a proposal of undated photos, returns the next one that still needs a date. */
export function findNextUndated(
  proposals: Proposal[],
  current: Proposal,
): Proposal | undefined {
  if (current.photos.some(getTakenDate)) return undefined;
  return proposals.slice(proposals.indexOf(current) + 1).find(needsDate);
}

/** A range keeps its end only while its start and its precision are unchanged. */
export function moveStartDate(
  dates: MomentDates | null,
  startDate: CalendarDate,
  precision: DatePrecision,
): MomentDates {
  return dates?.startDate === startDate && dates.precision === precision
    ? dates
    : { startDate, endDate: null, precision, isApproximate: false };
}

/** Without a title from the user, gives "Lisbon, Portugal, May 2004", or else the date. */
export function getProposalTitle({
  customTitle,
  place,
  dates,
}: Proposal): string {
  if (customTitle.trim()) return customTitle.trim();
  const placeName = getPlaceLabel(place);
  if (!dates) return placeName ?? 'When was this?';
  return placeName
    ? `${placeName}, ${formatCaptionDate(dates)}`
    : formatMomentDate({ ...dates, endDate: null });
}

/** Without a choice from the user, spreads `photoLimit` photos evenly over the group. */
export function getChosenPhotos(
  { photos, chosenPhotoIds }: Proposal,
  photoLimit: number,
): CandidatePhoto[] {
  if (chosenPhotoIds)
    return photos
      .filter(({ id }) => chosenPhotoIds.includes(id))
      .slice(0, photoLimit);
  const count = Math.min(photoLimit, photos.length);
  return range(count).flatMap(
    index => photos[Math.floor((index * photos.length) / count)] ?? [],
  );
}

/** Choosing a photo past `photoLimit` deselects the one that was chosen first. */
export function togglePhoto(
  proposal: Proposal,
  photoId: string,
  photoLimit: number,
): Proposal {
  const ids =
    proposal.chosenPhotoIds ??
    getChosenPhotos(proposal, photoLimit).map(({ id }) => id);
  const chosenPhotoIds = ids.includes(photoId)
    ? ids.filter(id => id !== photoId)
    : [...ids, photoId].slice(-photoLimit);
  return { ...proposal, chosenPhotoIds };
}

/** Spans both, unless their precisions differ. */
export function mergeDates(
  first: MomentDates | null,
  second: MomentDates | null,
): MomentDates | null {
  if (!first || !second || first.precision !== second.precision)
    return first ?? second;
  const [startDate = first.startDate, ...laterDates] = [first, second]
    .flatMap(dates => [dates.startDate, dates.endDate ?? dates.startDate])
    .sort();
  return {
    ...first,
    startDate,
    endDate: laterDates.filter(date => date !== startDate).at(-1) ?? null,
  };
}
