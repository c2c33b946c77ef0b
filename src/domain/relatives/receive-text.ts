import { compact, countBy, uniq } from 'es-toolkit';
import { FREE_LIMITS, MAX_PHOTOS_PER_MOMENT } from '../limits';
import { formatCount, formatNumber, joinDetails, joinWithAnd } from '../text';
import type { Arrival } from './arrivals';
import type { PlannedMoment } from './plan-moments';
import type { PlannedPerson } from './plan-people';
import { getReceivedName } from './received-person';

const OUTCOME_TEXTS = {
  matched: 'Already in the story',
  added: 'Someone new',
  leftOut: 'Left out',
  removed: 'Left out, as you deleted them earlier',
  overLimit: 'Left out, as the free tree is full',
};

/** Formats "2 photos and 1 recording". Empty when both counts are 0. */
export function formatAttachmentCounts(
  photoCount: number,
  recordingCount: number,
): string {
  return joinWithAnd([
    ...(photoCount > 0 ? [formatCount(photoCount, 'photo')] : []),
    ...(recordingCount > 0 ? [formatCount(recordingCount, 'recording')] : []),
  ]);
}

export function describeArrivals(arrivals: Arrival[]): string {
  if (arrivals.length === 0) return 'This file holds no moments.';
  const presentCount = arrivals.filter(
    ({ status }) => status === 'present',
  ).length;
  if (presentCount === arrivals.length) {
    return 'Nothing new: everything in this file is already in the story.';
  }
  const presentText =
    presentCount > 0
      ? `, and ${formatCount(presentCount, 'is', 'are')} already here`
      : '';
  return `${formatCount(arrivals.length, 'moment')} arrived${presentText}. Their words are kept under their name, and never replace yours.`;
}

export function describeArrival(
  { moment, status, memories, newPhotos }: Arrival,
  senderName: string,
): string {
  if (status === 'present') return 'Already in the story';
  if (status === 'deleted')
    return 'You have this in Recently deleted, and can bring it back from there';
  const names = uniq(memories.map(memory => memory.narratorName ?? senderName));
  const attachments = formatAttachmentCounts(
    (status === 'new' ? moment.photos : newPhotos).length,
    memories.filter(({ recording }) => recording).length,
  );
  const details = compact([
    status === 'updated' && 'More for a moment you have',
    names.length > 0 && `Told by ${joinWithAnd(names)}`,
    attachments,
  ]);
  return joinDetails(details) || 'Just a title and a date';
}

export function describeExtraPhotos(
  { extraPhotoGroups }: PlannedMoment,
  photoLimit: number,
): { title: string; subtitle: string } {
  const groupCount = extraPhotoGroups.length;
  return {
    title: `Keep ${formatCount(extraPhotoGroups.flat().length, 'more photo')} as ${groupCount === 1 ? 'another moment' : `${formatNumber(groupCount)} more moments`}`,
    subtitle:
      photoLimit < MAX_PHOTOS_PER_MOMENT
        ? `A moment holds one photo, or ${MAX_PHOTOS_PER_MOMENT} with Premium`
        : `A moment holds ${photoLimit} photos`,
  };
}

/** Formats "2 new · 1 combined · 1 skipped". */
export function summarizeChoices(items: PlannedMoment[]): string {
  const openItems = items.filter(({ arrival }) => arrival.status !== 'present');
  const { add, merge, skip } = countBy(openItems, ({ kind }) => kind);
  const counts = {
    new: add,
    combined: merge,
    skipped: skip,
  };
  return joinDetails(
    Object.entries(counts).map(([label, count]) =>
      count ? `${formatNumber(count)} ${label}` : null,
    ),
  );
}

export function describeMomentLimit(capacity: number): string {
  const space =
    capacity === 0 ? 'is full' : `has room for ${formatNumber(capacity)} more`;
  return `A free story holds ${FREE_LIMITS.moments} moments. This one ${space}, so not everything fits.`;
}

export function describePeople(people: PlannedPerson[]): string {
  const instruction = 'Tap anyone who isn’t right.';
  return people.some(({ outcome }) => outcome === 'added')
    ? `${instruction} New people go into the list in Family. Tap them there to say how they’re related.`
    : instruction;
}

export function describePersonLimit(overLimitCount: number): string {
  return `A free family tree holds ${FREE_LIMITS.people} people, so ${formatCount(overLimitCount, 'person is', 'people are')} left out. Their moments are still added.`;
}

export function describePersonOutcome(
  { outcome, fileNode: { person }, storyNode }: PlannedPerson,
  senderName: string,
): string {
  const receivedName = getReceivedName(person, senderName);
  if (outcome === 'added' && receivedName !== person.name) {
    return `Someone new, added as “${receivedName}”`;
  }
  return storyNode && storyNode.person.name !== person.name
    ? `Already here as ${storyNode.person.name}`
    : OUTCOME_TEXTS[outcome];
}
