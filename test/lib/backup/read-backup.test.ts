import { omit, range, sumBy } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { validateEntries } from '@/lib/backup/archive-rules';
import {
  backUpToFiles,
  createSmallStory,
  editManifest,
  readBackupBytes,
  type ZipFiles,
} from '../../support/backup';
import { listWorkDirectories } from '../../support/storybook';

const DAMAGE_REASON =
  'The story inside it is damaged. Try another copy of the file.';

const replaceManifest = (files: ZipFiles, bytes: Uint8Array) =>
  zipSync({ ...files, 'backup.json': bytes });

const INVALID_FILES: [string, (files: ZipFiles) => Uint8Array, string][] = [
  ['an empty file', () => new Uint8Array(), 'isn’t a zip file'],
  ['a text file', () => strToU8('Dear Edith'), 'isn’t a zip file'],
  ['a truncated zip', files => zipSync(files).slice(0, -40), 'cut short'],
  [
    'another zip',
    files => zipSync(omit(files, ['backup.json'])),
    'no Heartwood story',
  ],
  [
    'two backups in one zip',
    files => zipSync({ first: files, second: files }),
    'more than one backup',
  ],
  [
    'truncated JSON',
    files => replaceManifest(files, files['backup.json'].slice(0, 99)),
    DAMAGE_REASON,
  ],
  [
    'another app’s JSON',
    files => replaceManifest(files, strToU8('{"version":1}')),
    'wasn’t written by Heartwood',
  ],
  [
    'a newer version',
    files => editManifest(files, json => Object.assign(json, { version: 3 })),
    'newer version of Heartwood',
  ],
  [
    'an impossible date',
    files =>
      editManifest(files, json => (json.moments[0].startDate = '1987-02-30')),
    DAMAGE_REASON,
  ],
  [
    'a path as a photo id',
    files =>
      editManifest(files, json => (json.moments[0].photos[0].id = '../../x')),
    DAMAGE_REASON,
  ],
  [
    'a repeated id',
    files => editManifest(files, json => json.moments.push(json.moments[0])),
    DAMAGE_REASON,
  ],
  ...['../x', 'a/../../x', '..\\x', '/x', 'C:\\x'].map(
    (path): [string, (files: ZipFiles) => Uint8Array, string] => [
      `the entry ${path}`,
      files => zipSync({ ...files, [path]: strToU8('x') }),
      'points outside the backup',
    ],
  ),
];

it.each(INVALID_FILES)(
  'refuses %s, and names the cause',
  async (_, buildBytes, expectedReason) => {
    const story = await createSmallStory();
    const bytes = buildBytes(await backUpToFiles(story));
    const directories = await listWorkDirectories(story);

    await expect(readBackupBytes(story, bytes)).rejects.toMatchObject({
      reason: expect.stringContaining(expectedReason),
    });
    expect(await listWorkDirectories(story)).toEqual(directories);
  },
);

it('refuses an archive that is larger than the free space', async () => {
  const story = await createSmallStory();
  const bytes = zipSync(await backUpToFiles(story));
  story.fileSystem.getFreeByteCount = async () => 1000;

  await expect(readBackupBytes(story, bytes)).rejects.toMatchObject({
    reason: expect.stringContaining('free space'),
  });
});

it('refuses a title of 10 MB after reading at most 2 MB of it', async () => {
  const story = await createSmallStory();
  const bytes = editManifest(
    await backUpToFiles(story),
    json => (json.moments[0].title = 'x'.repeat(10_000_000)),
  );
  const readRange = jest.spyOn(story.fileSystem, 'readRange');

  await expect(readBackupBytes(story, bytes)).rejects.toMatchObject({
    reason: expect.stringContaining('larger than Heartwood can restore'),
  });
  expect(sumBy(readRange.mock.calls, ([, , length]) => length)).toBeLessThan(
    2_100_000,
  );
});

describe('validateEntries', () => {
  const entry = { path: 'backup.json', size: 1, isEncrypted: false };

  it.each([
    ['exceeds 200 MB', () => [{ ...entry, size: 200_000_001 }]],
    ['exceeds 500000', () => range(500_001).map(() => entry)],
    ['is encrypted', () => [{ ...entry, isEncrypted: true }]],
  ])('refuses an archive that %s', (expectedMessage, buildEntries) => {
    expect(() => validateEntries(buildEntries())).toThrow(expectedMessage);
  });
});
