// SIMULATION_SEED_COUNT=1000 runs more seeds, and -t "seed 17 " repeats one.
import { difference, groupBy, isEqual, keyBy, range, uniq } from 'es-toolkit';
import { listAttachments } from '@/db/repositories/attachments';
import { isPrivate } from '@/domain/moment';
import type { SyncRecord } from '@/domain/sync/sync-record';
import { getAttachmentPath } from '@/lib/photos/photo-files';
import { getAttachmentKey, ATTACHMENT_PREFIX } from '@/lib/sync/object-keys';
import { readAllRecords, readCloudRecords } from '../support/sync';
import { DAMAGED_TITLE, getPhotoId } from './damage';
import { listTexts, readFields } from './history';
import { Random } from './random';
import { runSimulation, type SimulationResult } from './run-simulation';
import { buildFileBytes } from './user-actions';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 8);
const VARIANTS = {
  photo: ['thumbnail', 'full'],
  photoImage: ['thumbnail', 'full'],
  narration: ['audio'],
};

let mockRandom: Random;

// Ids break ties and order batches, so they come from the seed too.
jest.mock('uuid', () => ({
  ...jest.requireActual('uuid'),
  v4: () => jest.requireActual('uuid').v4({ random: mockRandom.getBytes(16) }),
}));

describe.each(range(1, SEED_COUNT + 1))('with seed %i', seed => {
  let result: SimulationResult;
  let records: SyncRecord[];
  let recordsById: Record<string, SyncRecord | undefined>;
  /** The states that users wrote, of records that no purge affected. */
  let unpurgedWrites: SyncRecord[];

  beforeAll(async () => {
    mockRandom = new Random(seed);
    result = await runSimulation(mockRandom);
    records = await readAllRecords(result.devices[0]);
    recordsById = keyBy(records, record => record.id);
    unpurgedWrites = result.history.writtenRecords.filter(
      record => !result.history.wasPurged(record),
    );
  });

  afterAll(async () => {
    for (const { database } of [...result.devices, result.newDevice]) {
      await database.close();
    }
  });

  it('uploads stop', () => {
    expect(result.hasSettled).toBe(true);
  });

  it('all devices converge, but one that keeps a damaged row', async () => {
    const [first, second, third] = result.devices;
    const expectedRecords = await readAllRecords(second);

    for (const device of result.hasDamagedRow ? [third] : [first, third]) {
      expect(await readAllRecords(device)).toEqual(expectedRecords);
    }
  });

  it('a new device gets every record', async () => {
    expect(await readAllRecords(result.newDevice)).toEqual(
      await readAllRecords(result.devices[1]),
    );
  });

  it('no saved record is lost', () => {
    const lostRecords = unpurgedWrites.filter(
      ({ id }) => !recordsById[id]?.content,
    );

    expect(lostRecords).toEqual([]);
  });

  it('a field that only one device changed has that device’s value', () => {
    const { fieldChanges } = result.history;
    const unpurgedIds = new Set(unpurgedWrites.map(({ id }) => id));

    const lostChanges = Object.values(
      groupBy(fieldChanges, ({ id, field }) => `${id} ${field}`),
    )
      .filter(changes => uniq(changes.map(({ device }) => device)).length === 1)
      .map(changes => changes.at(-1))
      .filter(
        ({ id, field, value }) =>
          unpurgedIds.has(id) &&
          !isEqual(readFields(recordsById[id])[field], value),
      )
      .map(({ id, field }) => `${id} ${field}`);

    expect(lostChanges).toEqual([]);
  });

  it('no wording disappears unless someone replaced or purged it', () => {
    const { writtenRecords, discardedValues } = result.history;

    const lostTexts = difference(writtenRecords.flatMap(listTexts), [
      ...records.flatMap(listTexts),
      ...discardedValues,
    ]);

    expect(lostTexts).toEqual([]);
  });

  it('no moment, person or photo disappears unless a device that held it purged it', () => {
    const { writtenRecords, discardedValues } = result.history;

    const lostIds = writtenRecords
      .map(({ id }) => id)
      .filter(id => !recordsById[id]?.content && !discardedValues.has(id));

    expect(lostIds).toEqual([]);
  });

  it('a damaged row reaches no other device', () => {
    const damagedRecords = records.filter(
      record =>
        listTexts(record).includes(DAMAGED_TITLE) ||
        record.version.deletionCount >= 64,
    );

    expect(damagedRecords).toEqual([]);
  });

  it('a damaged file reaches no other device', () => {
    const damagedFiles = [...result.devices.slice(1), result.newDevice]
      .flatMap(({ files }) => [...files])
      .filter(
        ([path, bytes]) => !isEqual(bytes, buildFileBytes(getPhotoId(path))),
      );

    expect(damagedFiles).toEqual([]);
  });

  it('compaction never removes the latest state of a record from the cloud', () => {
    expect(result.regressedIds).toEqual([]);
  });

  it('nothing deleted returns unless someone restored it', () => {
    const { writtenRecords, restoredIds } = result.history;

    const revivedRecords = writtenRecords.filter(
      ({ id, version }) =>
        version.deletedAt !== null &&
        !restoredIds.has(id) &&
        recordsById[id]?.content &&
        recordsById[id].version.deletedAt === null,
    );

    expect(revivedRecords).toEqual([]);
  });

  it('a moment stays Private until someone who saw that clears it', () => {
    const { writtenRecords } = result.history;
    const momentWrites = writtenRecords.filter(({ kind }) => kind === 'moment');
    const wasCleared = ({ id, content }: SyncRecord) =>
      momentWrites.some(
        write =>
          write.id === id &&
          write.content.privateFlag.clearedIds.some(clearedId =>
            content.privateFlag.activeIds.includes(clearedId),
          ),
      );

    const exposedMoments = momentWrites
      .filter(write => isPrivate(write.content) && !wasCleared(write))
      .map(({ id }) => recordsById[id]?.content)
      .filter(moment => moment && !isPrivate(moment));

    expect(exposedMoments).toEqual([]);
  });

  it('every device has intact files of every photo and recording', async () => {
    const attachments = unpurgedWrites.filter(({ kind }) => kind in VARIANTS);

    for (const device of [...result.devices, result.newDevice]) {
      const rows = await device.database.read(listAttachments);
      for (const { kind, id } of attachments) {
        expect(rows.find(row => row.id === id)?.status).toBe('local');
        expect(
          VARIANTS[kind].map(variant =>
            device.files.get(getAttachmentPath(device.fileSystem, id, variant)),
          ),
        ).toEqual(VARIANTS[kind].map(() => buildFileBytes(id)));
      }
    }
  });

  it('no file is orphaned in the cloud', async () => {
    const expectedKeys = records
      .filter(({ kind, content }) => kind in VARIANTS && content)
      .flatMap(({ kind, content }) =>
        VARIANTS[kind].map(variant => getAttachmentKey(content, variant)),
      );

    const keys = await result.cloud.store.listKeys(ATTACHMENT_PREFIX);

    expect(difference(keys, expectedKeys)).toEqual([]);
  });

  it('no file is orphaned on a device', () => {
    const orphanedPaths = result.devices
      .flatMap(device => [...device.files.keys()])
      .filter(path => !recordsById[getPhotoId(path)]?.content);

    expect(orphanedPaths).toEqual([]);
  });

  it('the cloud holds no purged content', async () => {
    const cloudRecords = await readCloudRecords(result.cloud.store);

    const purgedRecords = cloudRecords.filter(
      ({ id, content }) => content && !recordsById[id]?.content,
    );

    expect(purgedRecords).toEqual([]);
  });
});
