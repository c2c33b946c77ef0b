// What an edit changed. A draft holds only this, and a save writes only this.
import {
  difference,
  isEmptyObject,
  isEqual,
  pick,
  sortBy,
  union,
  unionBy,
} from 'es-toolkit';
import {
  isFlagSet,
  mergeFlags,
  updateFlag,
  type EnableWinsFlag,
} from './enable-wins-flag';
import type { MomentForm, NewPerson } from './moment-form';
import { getPhotoEdit, type ImportedPhoto, type PhotoEdit } from './photo';
import { listImages } from './photo-image';

const DATE_FIELDS = [
  'startDate',
  'endDate',
  'precision',
  'isApproximate',
  'isSeasonal',
  'isDateFromPhoto',
] as const;
const PLACE_FIELDS = ['place', 'pinnedPlace', 'isPlaceFromPhoto'] as const;

interface WordingChange {
  /** The wording that the user started from, which reveals a concurrent change. */
  base: string;
  value: string;
}

interface PeopleChange {
  addedIds: string[];
  removedIds: string[];
  /** Those of `addedIds` who have no record yet. */
  newPeople: NewPerson[];
}

interface PhotosChange {
  added: ImportedPhoto[];
  /** Of the photos that were already saved. */
  editsById: Record<string, PhotoEdit>;
  removedIds: string[];
  orderedIds: string[];
}

/** An absent key is a field that the user left alone. */
export interface MomentChanges {
  title?: WordingChange;
  text?: WordingChange;
  dates?: Pick<MomentForm, (typeof DATE_FIELDS)[number]>;
  place?: Pick<MomentForm, (typeof PLACE_FIELDS)[number]>;
  categoryId?: string | null;
  privateFlag?: EnableWinsFlag;
  people?: PeopleChange;
  photos?: PhotosChange;
}

/** `form` as it is being edited, and the `savedForm` that it is compared with. */
export interface MomentEdit {
  savedForm: MomentForm;
  form: MomentForm;
}

export function getMomentChanges({
  savedForm,
  form,
}: MomentEdit): MomentChanges {
  const changes: MomentChanges = {};
  for (const field of ['title', 'text'] as const) {
    if (form[field] !== savedForm[field]) {
      changes[field] = { base: savedForm[field], value: form[field] };
    }
  }
  const dates = pick(form, DATE_FIELDS);
  if (!isEqual(dates, pick(savedForm, DATE_FIELDS))) changes.dates = dates;
  if (!isEqual(form.place, savedForm.place)) {
    changes.place = pick(form, PLACE_FIELDS);
  }
  if (form.categoryId !== savedForm.categoryId) {
    changes.categoryId = form.categoryId;
  }
  if (form.isPrivate !== savedForm.isPrivate) {
    changes.privateFlag = updateFlag(savedForm.privateFlag, form.isPrivate);
  }
  return {
    ...changes,
    ...getPeopleChange({ savedForm, form }),
    ...getPhotosChange({ savedForm, form }),
  };
}

function getPeopleChange({
  savedForm,
  form,
}: MomentEdit): Pick<MomentChanges, 'people'> {
  const addedIds = difference(form.personIds, savedForm.personIds);
  const removedIds = difference(savedForm.personIds, form.personIds);
  if (addedIds.length === 0 && removedIds.length === 0) return {};
  const newPeople = form.newPeople.filter(({ id }) => addedIds.includes(id));
  return { people: { addedIds, removedIds, newPeople } };
}

function getPhotosChange({
  savedForm,
  form,
}: MomentEdit): Pick<MomentChanges, 'photos'> {
  const savedIds = savedForm.photos.map(({ id }) => id);
  const orderedIds = form.photos.map(({ id }) => id);
  const editsById = getPhotoEdits({ savedForm, form });
  if (isEqual(orderedIds, savedIds) && isEmptyObject(editsById)) return {};
  const added = form.photos.filter(({ id }) => !savedIds.includes(id));
  const removedIds = difference(savedIds, orderedIds);
  return { photos: { added, editsById, removedIds, orderedIds } };
}

function getPhotoEdits({
  savedForm,
  form,
}: MomentEdit): Record<string, PhotoEdit> {
  const editsById: Record<string, PhotoEdit> = {};
  for (const photo of form.photos) {
    const savedPhoto = savedForm.photos.find(({ id }) => id === photo.id);
    const edit = savedPhoto ? getPhotoEdit(savedPhoto, photo) : {};
    if (!isEmptyObject(edit)) editsById[photo.id] = edit;
  }
  return editsById;
}

/** Resumes an edit on `storedForm`, which may have changed since `changes` were made. */
export function applyMomentChanges(
  storedForm: MomentForm,
  changes: MomentChanges,
): MomentEdit {
  const { title, text, dates, place, categoryId, people, photos } = changes;
  const { privateFlag = storedForm.privateFlag } = changes;
  return {
    savedForm: {
      ...storedForm,
      title: title?.base ?? storedForm.title,
      text: text?.base ?? storedForm.text,
    },
    form: {
      ...storedForm,
      title: title?.value ?? storedForm.title,
      text: text?.value ?? storedForm.text,
      ...dates,
      ...place,
      ...(categoryId !== undefined && { categoryId }),
      isPrivate: isFlagSet(mergeFlags(storedForm.privateFlag, privateFlag)),
      ...(people && {
        personIds: applyPeopleChange(storedForm.personIds, people),
        newPeople: people.newPeople,
      }),
      ...(photos && { photos: applyPhotosChange(storedForm.photos, photos) }),
    },
  };
}

export function applyPeopleChange(
  storedIds: string[],
  { addedIds, removedIds }: PeopleChange,
): string[] {
  return union(difference(storedIds, removedIds), addedIds);
}

/** A photo that was added elsewhere goes last. */
export function applyPhotosChange(
  storedPhotos: ImportedPhoto[],
  { added, editsById, removedIds, orderedIds }: PhotosChange,
): ImportedPhoto[] {
  const photos = unionBy(storedPhotos, added, ({ id }) => id)
    .filter(({ id }) => !removedIds.includes(id))
    .map(photo => ({ ...photo, ...editsById[photo.id] }));
  const getPosition = ({ id }: ImportedPhoto): number =>
    orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length;
  return sortBy(photos, [getPosition]);
}

/** Lists the images whose files an unsaved edit needs. */
export function listNewImageIds({ added, editsById }: PhotosChange): string[] {
  return [
    ...added.flatMap(listImages),
    ...Object.values(editsById).flatMap(edit => [edit.adjusted, edit.back]),
  ].flatMap(image => image?.id ?? []);
}
