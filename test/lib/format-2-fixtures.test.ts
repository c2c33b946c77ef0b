// The three fixtures hold one story, with every kind and field of format 2. Never regenerate them.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listAttachments } from '@/db/repositories/attachments';
import { findActiveStory } from '@/db/repositories/stories';
import { readDraftForms } from '@/lib/moments/drafts';
import { isFileIntact } from '@/lib/photos/photo-checksums';
import { getAttachmentPath } from '@/lib/photos/photo-files';
import cloudFixture from '../fixtures/cloud-v2.json';
import { readActiveRecords, restoreBytes } from '../support/backup';
import { createTestServices } from '../support/create-test-services';
import { extractPhone, syncCloudFixture } from '../support/released-phone';
import { readAllRecords } from '../support/sync';

const openDatabase = () => createTestServices(extractPhone('phone-v2.zip'));
const openCloud = () => syncCloudFixture(cloudFixture);

async function openBackup() {
  const phone = await createTestServices();
  await restoreBytes(
    phone,
    readFileSync(path.join(__dirname, '../fixtures/backup-v2.zip')),
  );
  return phone;
}

describe.each([
  ['database', openDatabase],
  ['cloud', openCloud],
  ['backup', openBackup],
])('the %s of format 2', (_, openPhone) => {
  it('holds the whole story', async () => {
    const records = await readActiveRecords(await openPhone());

    expect(records).toMatchObject({
      story: {
        isOwnLife: false,
        ownQuestions: ['Who was Nora?'],
        subtitle: 'For her seventieth birthday',
        dedication: 'For Tom',
        coverPhotoId: records.photos[0].id,
      },
      moments: [
        {
          text: 'Later wording',
          isSeasonal: true,
          sourceId: '5b0f6f0c-3c55-4d0e-8a3e-6f1d2b7c9a01',
        },
        {
          title: 'The letter',
          privateFlag: { activeIds: [expect.any(String)] },
        },
      ],
      people: expect.arrayContaining([
        expect.objectContaining({
          shortName: 'Edie',
          birthName: 'Edith Storr',
          birthPlace: 'Staithes',
          isDeceased: true,
          note: 'Played the chapel organ.',
        }),
      ]),
      relations: expect.arrayContaining([
        expect.objectContaining({ qualifier: 'adoptive' }),
        expect.objectContaining({ qualifier: 'former' }),
      ]),
      photos: [
        {
          caption: 'All of us in the yard',
          adjusted: { adjustment: { quarterTurns: 1, isRevived: true } },
          back: { width: 64 },
        },
      ],
      narrations: [
        { narratorName: null, recording: { durationMs: 66_000 } },
        { narratorName: 'Peter', sourceTextHash: 12345 },
      ],
      replacedWordings: [{ text: 'Earlier wording' }],
    });
  });

  it('holds the three images in two sizes, and the recording', async () => {
    const { database, fileSystem } = await openPhone();

    const checks = (await database.read(listAttachments)).flatMap(
      ({ id, files }) =>
        files.map(({ variant, checksum }) =>
          isFileIntact(
            fileSystem,
            getAttachmentPath(fileSystem, id, variant),
            checksum,
          ),
        ),
    );

    expect(await Promise.all(checks)).toEqual(Array(7).fill(true));
  });
});

it.each([
  ['database', openDatabase],
  ['cloud', openCloud],
])(
  'reads every record and tombstone of the %s of format 2',
  async (_, openPhone) => {
    expect(await readAllRecords(await openPhone())).toMatchObject(
      cloudFixture.records,
    );
  },
);

it('reads a draft of format 2', async () => {
  const { database } = await openDatabase();

  const forms = await database.read(async connection =>
    readDraftForms(connection, (await findActiveStory(connection)).id),
  );

  expect(forms).toMatchObject([
    { title: 'Whitby sands', photos: [{ caption: 'A new caption' }] },
  ]);
});
