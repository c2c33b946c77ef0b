import { xor } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import {
  deleteRecords,
  insertRecords,
  restoreRecords,
  updateRecords,
} from '@/db/records';
import { findMoment } from '@/db/repositories/moments';
import { listStories } from '@/db/repositories/stories';
import { createPerson } from '@/domain/family/person-input';
import { isPrivate } from '@/domain/moment';
import { UNEDITED_PHOTO } from '@/domain/photo';
import { importedPhotoSchema } from '@/domain/schemas/photo';
import { deleteCategory } from '@/lib/categories/manage-categories';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { saveMoment } from '@/lib/moments/save-moment';
import { storeRecording } from '@/lib/narrations/recording-files';
import { insertNarration } from '@/lib/narrations/save-narration';
import { computePhotoChecksums } from '@/lib/photos/photo-checksums';
import { getPhotoPath } from '@/lib/photos/photo-files';
import { editPhoto } from '@/lib/photos/write-photos';
import { createStory } from '@/lib/stories/create-story';
import { buildMomentInput } from '../support/factories';
import { ADJUSTMENT } from '../support/photo-images';
import { readAllRecords } from '../support/sync';
import type { Random } from './random';
import type { SimulatedDevice } from './simulated-device';

type UserAction = (device: SimulatedDevice, random: Random) => Promise<unknown>;

/** Each action with its weight. */
export const USER_ACTIONS: [UserAction, number][] = [
  [device => createStory(device, 'Another story'), 1],
  [addMoment, 10],
  [editMoment, 34],
  [editPerson, 6],
  [editSavedPhoto, 8],
  [addNarration, 5],
  [editNarration, 6],
  [removeCategory, 2],
  [addRelative, 6],
  [deleteRecord, 11],
  [restoreRecord, 6],
  [purgeRecord, 6],
];

export function buildFileBytes(id: string) {
  return Uint8Array.from([0xff, 0xd8, ...Buffer.from(id)]);
}

async function addMoment(device: SimulatedDevice, random: Random) {
  const story = random.pickItem(await device.database.read(listStories));
  if (!story) return createStory(device, 'A new start');
  return saveMoment(
    device,
    buildMomentInput(story.id, {
      id: createUuid(),
      title: createUuid(),
      isPrivate: random.isChosen(20),
      photos: random.isChosen(50) ? [await createPhoto(device)] : [],
    }),
  );
}

/** Changes one or two fields, as a person in the editor would. */
async function editMoment(device: SimulatedDevice, random: Random) {
  const record = await pickRecord(device, random, 'moment');
  if (!record) return;
  const moment = await device.database.read(connection =>
    findMoment(connection, record.id),
  );
  const photos = moment.photos.map(photo => importedPhotoSchema.parse(photo));
  const person = await pickRecord(device, random, 'person');
  const category = await pickRecord(device, random, 'category');
  const changes = [
    () => ({ title: createUuid() }),
    () => ({ text: createUuid() }),
    () => ({ startDate: `${1950 + random.getInteger(70)}-01-01` }),
    () => ({
      place: { label: createUuid(), lat: null, lng: null, source: 'typed' },
    }),
    () => ({ categoryId: category?.id ?? null }),
    () => ({ personIds: xor(moment.personIds, person ? [person.id] : []) }),
    () => ({ isPrivate: !isPrivate(moment) }),
    async () => ({
      photos: random.isChosen(50)
        ? photos.slice(1)
        : [...photos.slice(0, 3), await createPhoto(device)],
    }),
  ];
  await saveMoment(device, {
    ...moment,
    isPrivate: isPrivate(moment),
    photos,
    ...(await random.takeItem(changes)()),
    ...(random.isChosen(50) && (await random.takeItem(changes)())),
  });
}

async function editSavedPhoto(device: SimulatedDevice, random: Random) {
  const record = await pickRecord(device, random, 'photo');
  if (!record) return;
  const createEdit = random.pickItem([
    () => ({ caption: createUuid() }),
    async () => ({
      adjusted: { ...(await createImage(device)), adjustment: ADJUSTMENT },
    }),
    () => ({ adjusted: null }),
    async () => ({ back: await createImage(device) }),
  ]);
  const edit = await createEdit();
  await device.database.write(transaction =>
    editPhoto(transaction, record.content, edit),
  );
}

async function editPerson(device: SimulatedDevice, random: Random) {
  const record = await pickRecord(device, random, 'person');
  if (!record) return;
  const field = random.pickItem(['name', 'note', 'listLabel']);
  await device.database.write(transaction =>
    updateRecords(transaction, 'person', [record.id], {
      [field]: createUuid(),
    }),
  );
}

async function addNarration(device: SimulatedDevice, random: Random) {
  const moment = await pickRecord(device, random, 'moment');
  if (!moment) return;
  const id = createUuid();
  device.files.set('/cache/recording', buildFileBytes(id));
  const checksum = await storeRecording(device, {
    id,
    sourcePath: '/cache/recording',
  });
  await device.database.write(transaction =>
    insertNarration(transaction, {
      id,
      storyId: moment.content.storyId,
      ownerId: moment.id,
      narratorName: null,
      text: createUuid(),
      recording: { durationMs: 1000, waveform: [1], checksum },
    }),
  );
}

async function editNarration(device: SimulatedDevice, random: Random) {
  const record = await pickRecord(device, random, 'narration');
  if (!record) return;
  await device.database.write(transaction =>
    updateRecords(transaction, 'narration', [record.id], {
      text: createUuid(),
    }),
  );
}

async function removeCategory(device: SimulatedDevice, random: Random) {
  const record = await pickRecord(device, random, 'category');
  if (record) await deleteCategory(device, record.content);
}

/** Adds a person, as the partner of another where the story has one. */
async function addRelative(device: SimulatedDevice, random: Random) {
  const story = random.pickItem(await device.database.read(listStories));
  if (!story) return;
  const storyId = story.id;
  const anchor = random.pickItem(
    (await readAllRecords(device)).filter(
      ({ kind, content }) => kind === 'person' && content?.storyId === storyId,
    ),
  );
  const id = createUuid();
  await device.database.write(async transaction => {
    await insertRecords(transaction, 'person', [
      createPerson({ id, storyId, name: createUuid(), createdAt: 0 }),
    ]);
    if (!anchor) return;
    await insertRecords(transaction, 'relation', [
      {
        id: createUuid(),
        storyId,
        fromPersonId: anchor.id,
        toPersonId: id,
        kind: 'partner',
        qualifier: null,
      },
    ]);
  });
}

async function deleteRecord(device: SimulatedDevice, random: Random) {
  const kind = random.isChosen(60)
    ? 'moment'
    : random.pickItem(['story', 'person', 'narration']);
  const record = await pickRecord(device, random, kind);
  if (!record) return;
  await device.database.write(transaction =>
    deleteRecords(transaction, record.kind, [record.id]),
  );
}

async function restoreRecord(device: SimulatedDevice, random: Random) {
  const record = random.pickItem(await listRecentlyDeleted(device));
  if (!record) return;
  await device.database.write(transaction =>
    restoreRecords(transaction, record.kind, [record.id]),
  );
}

async function purgeRecord(device: SimulatedDevice, random: Random) {
  const record = random.pickItem(await listRecentlyDeleted(device));
  if (!record) return;
  device.history.recordPurge(await readAllRecords(device), [record.id]);
  await purgeDeletedRecords(device, record.kind, [record.id]);
}

async function listRecentlyDeleted(device: SimulatedDevice) {
  return (await readAllRecords(device)).filter(
    ({ content, version }) => content && version.deletedAt !== null,
  );
}

/** Picks a record that is not deleted. No screen shows one whose story has not arrived. */
async function pickRecord(
  device: SimulatedDevice,
  random: Random,
  kind: string,
) {
  const records = (await readAllRecords(device)).filter(
    ({ content }) => content,
  );
  return random.pickItem(
    records.filter(
      ({ id, kind: recordKind, content, version }) =>
        recordKind === kind &&
        !version.deletedAt &&
        records.some(other => other.id === (content.storyId ?? id)),
    ),
  );
}

async function createPhoto(device: SimulatedDevice) {
  const image = await createImage(device);
  return {
    ...image,
    ...UNEDITED_PHOTO,
    sha256: image.id,
    takenAt: null,
    exifLat: null,
    exifLng: null,
  };
}

async function createImage({ files, fileSystem }: SimulatedDevice) {
  const id = createUuid();
  for (const size of ['thumbnail', 'full'] as const) {
    files.set(getPhotoPath(fileSystem, id, size), buildFileBytes(id));
  }
  return {
    id,
    width: 4,
    height: 3,
    blurhash: '00TI:j',
    checksums: await computePhotoChecksums(fileSystem, id),
  };
}
