import { gzipSync } from 'node:zlib';
import { deleteRecords, updateRecords } from '@/db/records';
import { listReplacedWordings } from '@/db/repositories/replaced-wordings';
import { upgradeRecord } from '@/domain/sync/parse-record';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { restoreItem } from '@/lib/recently-deleted/restore-item';
import { decodeBatch } from '@/lib/sync/batch-format';
import { InMemoryCloudStore } from '../../dev/cloud/in-memory-cloud-store';
import { syncOnce } from '../../dev/cloud/sync-once';
import { createTestServices } from '../support/create-test-services';
import { readMoment } from '../support/factories';
import {
  extractReleasedPhone,
  withDatabaseFile,
} from '../support/released-phone';
import { readAllRecords } from '../support/sync';

const IS_WEDDING = `title = 'Our wedding day'`;
const TOMBSTONE_ID = '7d444840-9dc0-41d1-b245-5ffdce74fad2';

const MARK_SYNCED = [
  'stories',
  'categories',
  'moments',
  'people',
  'relations',
  'photos',
]
  .map(table => `update ${table} set batch_key = 'batches/released';`)
  .join('');

async function upgradePhone(statements = '') {
  const directory = extractReleasedPhone(MARK_SYNCED + statements);
  const { id: momentId } = withDatabaseFile(directory, sqlite =>
    sqlite.prepare(`select id from moments where ${IS_WEDDING}`).get(),
  );
  return { ...(await createTestServices(directory)), momentId };
}

async function readWordingTexts({ database, momentId }) {
  const wordings = await database.read(connection =>
    listReplacedWordings(connection, [momentId]),
  );
  return wordings.map(({ text }) => text).sort();
}

async function readSelf(phone) {
  const records = await readAllRecords(phone);
  return records.find(({ content }) => content?.isSelf).content;
}

it('leaves the released database as it was when a migration fails', async () => {
  const directory = extractReleasedPhone('create table replaced_wordings (id)');
  const readState = () =>
    withDatabaseFile(directory, sqlite => [
      sqlite.pragma('user_version'),
      sqlite.prepare('select sql from sqlite_schema').all(),
      sqlite.prepare('select * from moments').all(),
    ]);
  const expectedState = readState();

  await Promise.allSettled([createTestServices(directory)]);

  expect(readState()).toEqual(expectedState);
});

it('keeps both texts of a released earlier version', async () => {
  const phone = await upgradePhone(`
    insert into earlier_versions
    select '${TOMBSTONE_ID}', id, 'The big day', 'The sun shone.', 1, 2 from moments where ${IS_WEDDING}`);

  expect(await readWordingTexts(phone)).toEqual([
    'The big day',
    'The sun shone.',
  ]);
});

it.each([1, -1])(
  'upgrades a tombstone with deletionCount %i as it does in a batch',
  async deletionCount => {
    const phone = await upgradePhone(`
      insert into tombstones (id, kind, updated_at, revision_id, deleted_at, deletion_count)
      values ('${TOMBSTONE_ID}', 'moment', 5, 'a', 5, ${deletionCount})`);
    const version = {
      updatedAt: 5,
      revisionId: 'a',
      deletedAt: 5,
      deletionCount,
    };
    const records = [
      { kind: 'moment', id: TOMBSTONE_ID, version, content: null },
    ];

    const batch = await decodeBatch(
      gzipSync(JSON.stringify({ formatVersion: 1, records })),
    );

    expect(await readAllRecords(phone)).toContainEqual(batch.records[0]);
  },
);

describe('an edit that was unsent at the upgrade', () => {
  async function syncAfter(changeOtherPhone) {
    const phone = await upgradePhone(`
      update moments set text = 'Unsent', updated_at = updated_at + 1, revision_id = 'unsent', batch_key = null
      where ${IS_WEDDING}`);
    const otherPhone = await upgradePhone();
    otherPhone.clock.advanceDays(4000);
    await changeOtherPhone(otherPhone);
    const cloud = new InMemoryCloudStore();
    for (const device of [otherPhone, phone, otherPhone])
      await syncOnce(device, cloud);
    return otherPhone;
  }

  const editMoment =
    changes =>
    ({ database, momentId }) =>
      database.write(transaction =>
        updateRecords(transaction, 'moment', [momentId], changes),
      );

  it('survives a later edit of another field', async () => {
    const phone = await syncAfter(editMoment({ place: null }));

    expect(await readMoment(phone, phone.momentId)).toMatchObject({
      text: 'Unsent',
      place: null,
    });
  });

  it('is kept when a later edit replaces it', async () => {
    const phone = await syncAfter(editMoment({ text: 'Later' }));

    expect(await readWordingTexts(phone)).toEqual(['Unsent']);
  });

  it('survives a purge', async () => {
    const phone = await syncAfter(async otherPhone => {
      const ids = [otherPhone.momentId];
      await otherPhone.database.write(transaction =>
        deleteRecords(transaction, 'moment', ids),
      );
      await purgeDeletedRecords(otherPhone, 'moment', ids);
    });

    await restoreItem(phone, { kind: 'moment', id: phone.momentId });

    expect((await readMoment(phone, phone.momentId)).text).toBe('Unsent');
  });
});

it('does not let a format 1 edit undo a field that format 1 lacks', async () => {
  const phone = await upgradePhone(`
    update people set name = 'Peggy', updated_at = 4000000000000, revision_id = 'unsent', batch_key = null
    where is_self`);
  const otherPhone = await upgradePhone();
  const { id } = await readSelf(otherPhone);
  await otherPhone.database.write(transaction =>
    updateRecords(transaction, 'person', [id], { birthPlace: 'Leeds' }),
  );

  const cloud = new InMemoryCloudStore();
  for (const device of [otherPhone, phone]) await syncOnce(device, cloud);

  expect(await readSelf(phone)).toMatchObject({
    name: 'Peggy',
    birthPlace: 'Leeds',
  });
});

it('upgrades each row as it does in a batch', async () => {
  const phone = await upgradePhone();
  const records = await readAllRecords(phone);

  const upgradedRecords = records.map(({ version, ...record }) => {
    const { time: updatedAt, id: revisionId } = version.history.base;
    return upgradeRecord(
      { ...record, version: { ...version, updatedAt, revisionId } },
      1,
    );
  });

  expect(upgradedRecords).toEqual(records);
});
