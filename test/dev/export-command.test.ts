import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { createTemporaryDirectory } from '../support/create-test-services';
import { readPdf } from '../support/read-pdf';
import { runCli } from '../support/run-cli';

/** Holds the moment "Whitby" and the Private moment "The letter". */
const BACKUP_PATH = 'test/fixtures/backup-v1.zip';
const TIMEOUT_MS = 120_000;

it.each([
  {
    kind: 'storybook',
    fileName: 'storybook.pdf',
    readText: async (bytes: Uint8Array) => (await readPdf(bytes)).text,
  },
  {
    kind: 'family-copy',
    fileName: 'family-copy.zip',
    readText: (bytes: Uint8Array) => strFromU8(unzipSync(bytes)['backup.json']),
  },
])(
  'export $kind writes $fileName without Private moments',
  async ({ kind, fileName, readText }) => {
    const outputDirectory = path.join(createTemporaryDirectory(), 'output');

    runCli('export', [kind, BACKUP_PATH, outputDirectory]);

    const text = await readText(
      readFileSync(path.join(outputDirectory, fileName)),
    );
    expect(text).toContain('Whitby');
    expect(text).not.toContain('The letter');
  },
  TIMEOUT_MS,
);

it(
  'export exits 1 with the user’s message for a file that is not a backup',
  () => {
    expect(
      runCli('export', ['storybook', 'README.md', createTemporaryDirectory()]),
    ).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('It isn’t a zip file'),
    });
  },
  TIMEOUT_MS,
);
