import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { deleteRecords, insertRecords } from '@/db/records';
import { UNSET_FLAG } from '@/domain/enable-wins-flag';
import type { RecordKind } from '@/domain/record';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  type TestStory,
} from './factories';
import { addTestPerson, addTestSelf } from './family-factories';
import { buildTaggedM4a } from './m4a';
import { addNarration } from './narrations';
import { storeAdjustedImage, storeTestImage } from './photo-images';

/** Every text of a shareable moment contains this word. */
export const PUBLIC_WORD = 'visible';
/** Red dominates in a secret photo and in no other, whatever an output crops or scales. */
const PHOTO_COLORS = { secret: '#FF0000', public: '#00FF00' };
const DATES = { secret: '1873-04-09', public: '1987-06-14' };
const SECRET_DATE_TEXTS = [DATES.secret, 'April 1873', '1870s'];

const momentPlan = fc.record({
  state: fc.constantFrom(
    'shareable',
    'private',
    'deleted',
    'privateAndDeleted',
  ),
  photoCount: fc.nat(2),
  placeSource: fc.constantFrom(null, 'photo', 'pin'),
  /** Otherwise the moment has a category and a friend of its own. */
  sharesReferences: fc.boolean(),
});
type MomentPlan = typeof momentPlan extends fc.Arbitrary<infer T> ? T : never;

export const storyPlan = fc.array(momentPlan, { minLength: 8, maxLength: 12 });

/** `secrets` holds every string that no output may contain. */
export type MarkedStory = TestStory & {
  momentIds: string[];
  secrets: string[];
};

/** Gives each Private or deleted moment its own words, friend, category, photos and recording. */
export async function createMarkedStory(plans: MomentPlan[]) {
  const story: MarkedStory = {
    ...(await createTestStory({ isPremium: true })),
    momentIds: [],
    secrets: [...SECRET_DATE_TEXTS],
  };
  const self = await addTestSelf(story, { name: createMarker(story, false) });
  const relative = await addTestPerson(story, createMarker(story, true), {
    kind: 'parent',
    anchorId: self.id,
  });
  await deleteRecord(story, 'person', relative.id);
  const references = await addReferences(story, false);
  await addMarkedMoment(
    story,
    {
      state: 'shareable',
      photoCount: 2,
      placeSource: 'photo',
      sharesReferences: true,
    },
    references,
  );
  for (const plan of plans) {
    const isSecret = plan.state !== 'shareable';
    const own = plan.sharesReferences
      ? references
      : await addReferences(story, isSecret);
    await addMarkedMoment(story, plan, {
      ...own,
      personIds: [self.id, relative.id, ...own.personIds],
    });
  }
  return story;
}

/** A secret marker is unique in `story`. */
function createMarker(story: MarkedStory, isSecret: boolean) {
  if (!isSecret) return PUBLIC_WORD;
  const marker = `secret${story.secrets.length}x`;
  story.secrets.push(marker);
  return marker;
}

async function addReferences(story: MarkedStory, isSecret: boolean) {
  const category = {
    id: randomUUID(),
    storyId: story.storyId,
    name: createMarker(story, isSecret),
    color: '#2D6A8A',
    order: 0,
    unsearchableFlag: UNSET_FLAG,
  };
  await story.database.write(transaction =>
    insertRecords(transaction, 'category', [category]),
  );
  const friend = await addTestPerson(
    story,
    createMarker(story, isSecret),
    undefined,
    {
      portrait: await importMarkedPhoto(story, isSecret),
    },
  );
  if (isSecret) story.secrets.push(category.id, friend.id);
  return { categoryId: category.id, personIds: [friend.id] };
}

function getPhotoColor(isSecret: boolean) {
  return isSecret ? PHOTO_COLORS.secret : PHOTO_COLORS.public;
}

/** The capture time, the coordinates and the source hash are secret in every photo. */
async function importMarkedPhoto(
  story: MarkedStory,
  isSecret: boolean,
  color = getPhotoColor(isSecret),
) {
  const offset = story.secrets.length / 1000;
  const photo = await importTestPhoto(story, {
    color,
    takenAt: '1987:06:14 14:37:59',
    location: { lat: 54.1237 + offset, lng: 11.4563 + offset },
  });
  story.secrets.push(
    '14:37:59',
    photo.sha256,
    String(photo.exifLat),
    String(photo.exifLng),
  );
  if (isSecret) story.secrets.push(photo.id);
  return { ...photo, caption: createMarker(story, isSecret) };
}

/** The original of every cropped photo is secret. */
async function importCroppedPhoto(story: MarkedStory, isSecret: boolean) {
  const color = getPhotoColor(isSecret);
  return {
    ...(await importMarkedPhoto(story, isSecret, PHOTO_COLORS.secret)),
    adjusted: await storeAdjustedImage(story, color),
    back: await storeTestImage(story, color),
  };
}

async function addMarkedMoment(
  story: MarkedStory,
  { state, photoCount, placeSource }: MomentPlan,
  references: { categoryId: string; personIds: string[] },
) {
  const isSecret = state !== 'shareable';
  const photos = [];
  for (let index = 0; index < photoCount; index++) {
    photos.push(
      await (index === 0
        ? importMarkedPhoto(story, isSecret)
        : importCroppedPhoto(story, isSecret)),
    );
  }
  const { id } = await addMoment(story, {
    ...references,
    title: createMarker(story, isSecret),
    text: createMarker(story, isSecret),
    startDate: isSecret ? DATES.secret : DATES.public,
    place: placeSource && {
      label: createMarker(story, isSecret),
      lat: photos[0]?.exifLat ?? 1,
      lng: photos[0]?.exifLng ?? 2,
      source: placeSource,
    },
    isPrivate: state === 'private' || state === 'privateAndDeleted',
    photos,
  });
  story.momentIds.push(id);
  await addMarkedNarration(story, id, isSecret);
  await deleteRecord(
    story,
    'narration',
    await addMarkedNarration(story, id, true),
  );
  if (isSecret) story.secrets.push(id);
  if (isSecret && state !== 'private') await deleteRecord(story, 'moment', id);
}

/** The file's tags are secret in every recording. */
async function addMarkedNarration(
  story: MarkedStory,
  momentId: string,
  isSecret: boolean,
) {
  const { id } = await addNarration(story, momentId, {
    narratorName: createMarker(story, isSecret),
    text: createMarker(story, isSecret),
    audioBytes: buildTaggedM4a({
      samples: createMarker(story, isSecret),
      tag: createMarker(story, true),
    }),
  });
  if (isSecret) story.secrets.push(id);
  return id;
}

function deleteRecord({ database }: TestStory, kind: RecordKind, id: string) {
  return database.write(transaction => deleteRecords(transaction, kind, [id]));
}
