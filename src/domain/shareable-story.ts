// The rules for what other people may see. lib/shareable-story.ts applies them to the database.
import type { Category } from './category';
import { listFamilyNodes, type FamilyGraph } from './family/graph';
import { isPrivate, type Moment, type MomentDetails } from './moment';
import type { Person } from './person';
import { toDeviceImage, type DeviceImage, type DevicePhoto } from './photo';
import { getShownImage } from './photo-image';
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

/** `id`, the size and the files are those of the adjusted version, where there is one. */
export type ShareablePhoto = DevicePhoto & {
  /** The id of the photo's own record, which `Story.coverPhotoId` holds. */
  recordId: string;
};

export type ShareableMoment = Omit<MomentDetails, 'photos'> & {
  photos: ShareablePhoto[];
};

/** An answered prompt or an own question would reveal the subject of a Private moment. */
export function redactStory(story: Story, photos: ShareablePhoto[]): Story {
  const cover = photos.find(({ recordId }) => recordId === story.coverPhotoId);
  return {
    ...story,
    answeredPromptIds: [],
    ownQuestions: [],
    coverPhotoId: cover?.id ?? null,
  };
}

export function redactMoment(moment: MomentDetails): ShareableMoment {
  return {
    ...moment,
    place: moment.place && redactPlace(moment.place, moment.photos),
    photos: moment.photos.map(redactPhoto),
  };
}

/**
 * The adjusted version replaces the original, which holds what was cropped away.
 * `sha256` would match the photo to the picked file, which has all its metadata.
 */
export function redactPhoto(photo: DevicePhoto): ShareablePhoto {
  return {
    ...photo,
    ...toDeviceImage(getShownImage<DeviceImage>(photo)),
    recordId: photo.id,
    adjusted: null,
    sha256: '',
    takenAt: null,
    exifLat: null,
    exifLng: null,
  };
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
