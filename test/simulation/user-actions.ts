import { v4 as createUuid } from 'uuid';
import { deleteRecords, insertRecords, restoreRecords } from '@/db/records';
import { findMoment } from '@/db/repositories/moments';
import { listStories } from '@/db/repositories/stories';
import { createPerson } from '@/domain/family/person-input';
import { isPrivate } from '@/domain/moment';
import { importedPhotoSchema } from '@/domain/photo';
import { purgeNow } from '@/lib/deletion/purge';
import { saveMoment } from '@/lib/moments/save-moment';
import { getPhotoPath } from '@/lib/photos/photo-files';
import { createStory } from '@/lib/stories/create-story';
import { buildMomentInput } from '../support/factories';
import { readAllRecords } from '../support/sync';
import type { Random } from './random';
import type { SimulatedDevice } from './simulated-device';

type UserAction = (device: SimulatedDevice, random: Random) => Promise<unknown>;

/** Each action with its weight. */
export const USER_ACTIONS: [UserAction, number][] = [
  [device => createStory(device, 'Another story'), 1],
  [addMoment, 10],
  [editMoment, 24],
  [addRelative, 6],
  [deleteRecord, 11],
  [restoreRecord, 6],
  [purgeRecord, 6],
];

export function buildPhotoBytes(photoId: string) {
  return Uint8Array.from([0xff, 0xd8, ...Buffer.from(photoId)]);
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
      photos: random.isChosen(50) ? [createPhoto(device)] : [],
    }),
  );
}

async function editMoment(device: SimulatedDevice, random: Random) {
  const record = random.pickItem(
    (await readAllRecords(device)).filter(
      ({ kind, version }) => kind === 'moment' && version.deletedAt === null,
    ),
  );
  if (!record) return;
  const moment = await device.database.read(connection =>
    findMoment(connection, record.id),
  );
  const photos = moment.photos
    .filter(() => !random.isChosen(15))
    .slice(0, 3)
    .map(photo => importedPhotoSchema.parse(photo));
  if (random.isChosen(20)) photos.push(createPhoto(device));
  await saveMoment(
    device,
    buildMomentInput(moment.storyId, {
      id: moment.id,
      title: createUuid(),
      isPrivate: isPrivate(moment) !== random.isChosen(20),
      photos,
    }),
  );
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
      createPerson({ id, storyId, name: id, createdAt: 0 }),
    ]);
    if (!anchor) return;
    await insertRecords(transaction, 'relation', [
      {
        id: createUuid(),
        storyId,
        fromPersonId: anchor.id,
        toPersonId: id,
        kind: 'partner',
      },
    ]);
  });
}

async function deleteRecord(device: SimulatedDevice, random: Random) {
  const kind = random.isChosen(60)
    ? 'moment'
    : random.pickItem(['story', 'category', 'person']);
  const record = random.pickItem(
    (await readAllRecords(device)).filter(
      candidate => candidate.kind === kind && !candidate.version.deletedAt,
    ),
  );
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
  if (record) await purgeNow(device, record.kind, [record.id]);
}

async function listRecentlyDeleted(device: SimulatedDevice) {
  return (await readAllRecords(device)).filter(
    ({ content, version }) => content && version.deletedAt !== null,
  );
}

function createPhoto({ files, fileSystem }: SimulatedDevice) {
  const id = createUuid();
  for (const size of ['thumbnail', 'full'] as const) {
    files.set(getPhotoPath(fileSystem, id, size), buildPhotoBytes(id));
  }
  return {
    id,
    width: 4,
    height: 3,
    blurhash: '00TI:j',
    sha256: id,
    takenAt: null,
    exifLat: null,
    exifLng: null,
  };
}
