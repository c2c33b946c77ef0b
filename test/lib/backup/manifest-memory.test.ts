import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, strToU8, zipSync } from 'fflate';
import { backUpToFiles, createSmallStory } from '../../support/backup';
import { createTemporaryDirectory } from '../../support/create-test-services';
import { runCli } from '../../support/run-cli';

const TIMEOUT_MS = 120_000;

it.each([
  { key: 'moments', item: '{}', itemCount: 350_000 },
  { key: 'photos', item: '{}', itemCount: 3_900_000 },
  { key: 'personIds', item: '""', itemCount: 3_900_000 },
  { key: 'moments', item: '{}', itemCount: 15_000_000 },
])(
  'refuses $key with $itemCount items of $item within a 512 MB heap',
  async ({ key, item, itemCount }) => {
    const files = await backUpToFiles(await createSmallStory());
    const start = `"${key}": [`;
    const text = strFromU8(files['backup.json']).replace(
      start,
      start + `${item},`.repeat(itemCount),
    );
    const archivePath = path.join(createTemporaryDirectory(), 'backup.zip');
    writeFileSync(
      archivePath,
      zipSync({ 'backup.json': strToU8(text) }, { level: 0 }),
    );

    expect(runCli('inspect', ['backup', archivePath])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('The story inside it is damaged'),
    });
  },
  TIMEOUT_MS,
);
