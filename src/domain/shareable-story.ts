// The rules for what other people may see. lib/shareable-story.ts applies them to the database.
import type { Category } from './category';
import { listFamilyNodes, type FamilyGraph } from './family/graph';
import { isPrivate, type Moment, type MomentDetails } from './moment';
import type { Person } from './person';
import type { DevicePhoto } from './photo';
import type { Place } from './place';
import type { Story } from './story';

export interface SharingOptions {
  /** The user's choice for one run. It is never stored. */
  includesPrivate: boolean;
}

export function isShareable(
  moment: Pick<Moment, 'privateFlag'>,
  { includesPrivate }: SharingOptions,
): boolean {
  return includesPrivate || !isPrivate(moment);
}

/** An answered prompt or an own question would reveal the subject of a Private moment. */
export function redactStory(story: Story): Story {
  return { ...story, answeredPromptIds: [], ownQuestions: [] };
}

export function redactMoment(moment: MomentDetails): MomentDetails {
  return {
    ...moment,
    place: moment.place && redactPlace(moment.place, moment.photos),
    photos: moment.photos.map(redactPhoto),
  };
}

/** `sha256` would match the photo to its original, which has all its metadata. */
export function redactPhoto(photo: DevicePhoto): DevicePhoto {
  return { ...photo, sha256: '', takenAt: null, exifLat: null, exifLng: null };
}

/** Keeps coordinates only when the user chose them, by a search or a pin. */
function redactPlace(place: Place, photos: DevicePhoto[]): Place | null {
  const isChosen = place.source === 'search' || place.source === 'pin';
  const isPhotoLocation = photos.some(
    ({ exifLat, exifLng }) => exifLat === place.lat && exifLng === place.lng,
  );
  if (isChosen && !isPhotoLocation) return place;
  if (place.label === '') return null;
  return { label: place.label, lat: null, lng: null, source: 'typed' };
}

/** An unused category is left out too: its last moment may have been purged. */
export function selectCategories(
  categories: Category[],
  shareableMoments: Pick<Moment, 'categoryId'>[],
): Category[] {
  const usedIds = new Set(shareableMoments.map(moment => moment.categoryId));
  return categories.filter(({ id }) => usedIds.has(id));
}

/** Selects the family, and those friends for whom `isFriendShareable` holds. */
export function selectPeople(
  graph: FamilyGraph,
  isFriendShareable: (personId: string) => boolean,
): Person[] {
  const familyNodes = new Set(listFamilyNodes(graph));
  return graph.nodes
    .filter(node => familyNodes.has(node) || isFriendShareable(node.person.id))
    .map(({ person }) => person);
}

export function collectTaggedIds(
  moments: Pick<Moment, 'personIds'>[],
): Set<string> {
  return new Set(moments.flatMap(moment => moment.personIds));
}
