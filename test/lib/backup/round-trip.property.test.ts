import { createHash, randomUUID } from 'node:crypto';
import { cloneDeepWith, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { insertRecords } from '@/db/records';
import { setActiveStory } from '@/db/repositories/stories';
import { UNSET_FLAG, updateFlag } from '@/domain/enable-wins-flag';
import { listImages } from '@/domain/photo-image';
import { getRecordingPath } from '@/lib/narrations/recording-files';
import { getAttachmentDirectory, getPhotoPath } from '@/lib/photos/photo-files';
import { insertPhotos } from '@/lib/photos/write-photos';
import {
  backUpStory,
  readActiveRecords,
  restoreBytes,
} from '../../support/backup';
import {
  createTestServices,
  type TestServices,
} from '../../support/create-test-services';
import { ADJUSTMENT } from '../../support/photo-images';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const record = <T>(model: { [K in keyof T]: fc.Arbitrary<T[K]> }) =>
  fc.record(model, { noNullPrototype: true });
const text = fc.string({ unit: 'grapheme', maxLength: 8 });
const name = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 15 }).map(value => `a${value}z`),
  fc.constantFrom('<script>', '../x', '"quoted"', '__proto__'),
);
const flag = fc.boolean().map(isSet => updateFlag(UNSET_FLAG, isSet));
const date = fc
  .date({ min: new Date('1000'), max: new Date('2100'), noInvalidDate: true })
  .map(value => value.toISOString().slice(0, 10));
const precision = fc.constantFrom('day', 'month', 'year');
const coordinate = fc.option(
  fc.integer({ min: -9e7, max: 9e7 }).map(n => n / 1e6),
);
const partialDate = fc.option(
  record({ date, precision, isApproximate: fc.boolean() }),
);
/** A restore fills an absent one with the record's id in the backup. */
const origin = fc.uuid();
/** Few distinct values, so that ids have ties to break. */
const createdAt = fc.integer({ min: 0, max: 1 });

const imageFields = {
  width: fc.integer({ min: 1, max: 2560 }),
  height: fc.integer({ min: 1, max: 2560 }),
  blurhash: fc.string(),
  bytes: fc.option(
    fc.uint8Array().map(body => Uint8Array.of(0xff, 0xd8, ...body, 0xff, 0xd9)),
  ),
};

const photos = fc.array(
  record({
    ...imageFields,
    sha256: fc.string(),
    takenAt: fc.option(date.map(value => `${value}T14:30:00`)),
    exifLat: coordinate,
    exifLng: coordinate,
    excludeFromPresent: fc.boolean(),
    caption: text,
    adjusted: fc.option(
      record({ ...imageFields, adjustment: fc.constant(ADJUSTMENT) }),
      { freq: 2 },
    ),
    back: fc.option(record(imageFields), { freq: 2 }),
  }),
  { maxLength: 4 },
);

const narrations = fc.array(
  record({
    narratorName: fc.option(name),
    sourceId: origin,
    sourceTextHash: fc.option(fc.nat()),
    text: fc.string({ unit: 'binary', maxLength: 60 }),
    createdAt,
    audio: fc.option(
      record({
        durationMs: fc.nat(),
        waveform: fc.array(fc.nat(100).map(level => level / 100)),
        bytes: fc.uint8Array({ minLength: 1 }),
        isMissing: fc.boolean(),
      }),
    ),
  }),
  { maxLength: 3 },
);

const storyPlan = record({
  story: record({
    name,
    isOwnLife: fc.boolean(),
    createdAt,
    uncategorizedUnsearchableFlag: flag,
    answeredPromptIds: fc.array(fc.string()),
    ownQuestions: fc.uniqueArray(fc.string()),
    subtitle: fc.option(name),
    dedication: text,
  }),
  categories: fc.array(
    record({
      name,
      color: fc.constantFrom('#B0503A', '#2D6A8A'),
      order: fc.nat(2),
      unsearchableFlag: flag,
    }),
  ),
  people: fc.array(
    record({
      name,
      shortName: fc.option(name),
      birthName: fc.option(name),
      birthPlace: fc.option(name),
      isDeceased: fc.boolean(),
      note: text,
      gender: fc.constantFrom('female', 'male', null),
      birth: partialDate,
      death: partialDate,
      listLabel: fc.option(name),
      isSelf: fc.boolean(),
      isPlaceholder: fc.boolean(),
      importId: origin,
      createdAt,
      photos,
    }),
    { minLength: 1 },
  ),
  relations: fc.array(
    record({
      kind: fc.constantFrom('parent', 'partner'),
      qualifier: fc.constantFrom('adoptive', 'married', 'former', null),
      fromIndex: fc.nat(),
      toIndex: fc.nat(),
    }),
  ),
  moments: fc.array(
    record({
      title: name,
      text: fc.string({ unit: 'binary', maxLength: 60 }),
      startDate: fc.oneof(date, fc.constant('1987-06-14')),
      endDate: fc.option(fc.constant('2101-01-01')),
      precision,
      isApproximate: fc.boolean(),
      isSeasonal: fc.boolean(),
      place: fc.option(
        record({
          label: name,
          lat: coordinate,
          lng: coordinate,
          source: fc.constantFrom('photo', 'search', 'pin', 'typed'),
        }),
      ),
      privateFlag: flag,
      sourceId: origin,
      createdAt,
      categoryIndex: fc.nat(10),
      personIndexes: fc.array(fc.nat()),
      photos,
      narrations,
    }),
  ),
});

type StoryPlan = typeof storyPlan extends fc.Arbitrary<infer T> ? T : never;

function toDeviceImage(image) {
  return {
    ...image,
    id: randomUUID(),
    status: image.bytes ? 'local' : 'missing',
  };
}

async function insertStory(services: TestServices, plan: StoryPlan) {
  const { database, fileSystem } = services;
  const storyId = randomUUID();
  const addIds = <T>(items: T[]) =>
    items.map(item => ({ ...item, id: randomUUID(), storyId }));
  const categories = addIds(plan.categories);
  const people = addIds(plan.people);
  const getPersonId = (index: number) => people[index % people.length].id;
  const relations = addIds(plan.relations).map(relation => ({
    ...relation,
    fromPersonId: getPersonId(relation.fromIndex),
    toPersonId: getPersonId(relation.toIndex),
  }));
  const moments = addIds(plan.moments).map(moment => ({
    ...moment,
    categoryId: categories[moment.categoryIndex]?.id ?? null,
    personIds: uniq(moment.personIndexes.map(getPersonId)),
  }));
  const allPhotos = [...moments, ...people].flatMap(owner =>
    owner.photos.map((photo, order) => ({
      ...toDeviceImage(photo),
      adjusted: photo.adjusted && toDeviceImage(photo.adjusted),
      back: photo.back && toDeviceImage(photo.back),
      storyId,
      ownerId: owner.id,
      order,
    })),
  );
  const allNarrations = moments.flatMap(moment =>
    addIds(moment.narrations).map(({ audio, ...narration }) => ({
      ...narration,
      ownerId: moment.id,
      recording: audio && {
        durationMs: audio.durationMs,
        waveform: audio.waveform,
        checksum: {
          byteCount: audio.bytes.length,
          sha256: createHash('sha256').update(audio.bytes).digest('hex'),
        },
      },
      bytes: audio?.isMissing ? undefined : audio?.bytes,
      status: audio?.isMissing ? ('missing' as const) : ('local' as const),
    })),
  );

  await fileSystem.createDirectory(getAttachmentDirectory(fileSystem));
  for (const { id, bytes } of allNarrations.filter(item => item.bytes)) {
    await fileSystem.writeBytes(getRecordingPath(fileSystem, id), bytes);
  }
  for (const { id, bytes } of allPhotos
    .flatMap(listImages)
    .filter(image => image.bytes)) {
    for (const size of ['full', 'thumbnail'] as const) {
      await fileSystem.writeBytes(getPhotoPath(fileSystem, id, size), bytes);
    }
  }
  await database.write(async transaction => {
    await insertRecords(transaction, 'story', [
      { ...plan.story, id: storyId, coverPhotoId: allPhotos[0]?.id ?? null },
    ]);
    await insertRecords(transaction, 'category', categories);
    await insertRecords(transaction, 'person', people);
    await insertRecords(transaction, 'relation', relations);
    await insertRecords(transaction, 'moment', moments);
    await insertPhotos(transaction, allPhotos);
    await insertRecords(transaction, 'narration', allNarrations);
    await setActiveStory(transaction, storyId);
  });
}

/** The open story as the app lists it, with each id replaced by its order of appearance. */
async function readStoryWithoutIds(services: TestServices) {
  const { fileSystem } = services;
  const records = await readActiveRecords(services);
  const photoFiles = await Promise.all(
    records.photos
      .flatMap(listImages)
      .filter(({ status }) => status === 'local')
      .map(({ id }) =>
        fileSystem.computeSha256(getPhotoPath(fileSystem, id, 'full')),
      ),
  );
  const recordingFiles = await Promise.all(
    records.narrations
      .filter(({ recording, status }) => recording && status === 'local')
      .map(({ id }) =>
        fileSystem.computeSha256(getRecordingPath(fileSystem, id)),
      ),
  );
  const ids: string[] = [];
  return cloneDeepWith(
    { ...records, photoFiles, recordingFiles },
    (value, key) => {
      if (key === 'history') return null;
      if (key === 'activeIds') return value.length;
      if (typeof value !== 'string' || !UUID_PATTERN.test(value)) return;
      if (!ids.includes(value)) ids.push(value);
      return ids.indexOf(value);
    },
  );
}

it('restores any story unchanged but for its ids', async () => {
  const [source, target] = [
    await createTestServices(),
    await createTestServices(),
  ];

  await fc.assert(
    fc.asyncProperty(storyPlan, async plan => {
      await insertStory(source, plan);

      await restoreBytes(target, (await backUpStory(source)).bytes);

      expect(await readStoryWithoutIds(target)).toEqual(
        await readStoryWithoutIds(source),
      );
    }),
    { seed: 7, numRuns: 30, endOnFailure: true },
  );
});
