import { truncateSync } from 'node:fs';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { getUserMessage } from '@/domain/errors';
import { readGedcom } from '@/domain/gedcom/read-gedcom';
import { readGedcomFile } from '@/lib/gedcom/read-gedcom-file';
import { resolveDevicePath } from '../../../dev/node/file-system';
import { createTestServices } from '../../support/create-test-services';
import { writeCacheFile } from '../../support/factories';
import { buildChildren, buildGedcom, SMALL_FAMILY } from '../../support/gedcom';

const CLEAN_TEXT = buildGedcom(...SMALL_FAMILY);
const CLEAN_BYTES = new Uint8Array(Buffer.from(CLEAN_TEXT));

/** Answers the character set question with its first option. */
async function readBytes(bytes, prepareFile = undefined) {
  const services = await createTestServices();
  const path = await writeCacheFile(services, Buffer.from(bytes));
  prepareFile?.(resolveDevicePath(services.rootDirectory, path));
  let question = null;
  const file = await readGedcomFile(services, path, {
    signal: new AbortController().signal,
    onProgress: () => undefined,
    chooseEncoding: async asked => {
      question = asked;
      return asked.options[0].encoding;
    },
  });
  return { file, question };
}

function encodeName(name, characterSet, encoding) {
  const text = buildGedcom(`0 @I1@ INDI|1 NAME ${name}`);
  return iconv.encode(text.replace('UTF-8', characterSet), encoding);
}

it.each(['utf-8', 'utf-16le'])(
  'reads a %s file of many blocks as it reads a text',
  async encoding => {
    const text = buildGedcom(
      ...Array.from(
        { length: 6000 },
        (_, index) => `0 @I${index}@ INDI|1 NAME Zoë🐉 /李${index}/`,
      ),
    );

    const { file } = await readBytes(iconv.encode(text, encoding));

    expect(file).toEqual(readGedcom(text));
  },
);

describe('the character set question', () => {
  it.each([
    ['ANSI', 'utf-8', /look like Unicode/],
    ['UTF-8', 'windows-1252', /some of its letters are not/],
    ['ANSI', 'windows-1252', /different letters in different countries/],
  ])(
    'names the cause when a file says %s and is %s',
    async (characterSet, encoding, expectedReason) => {
      const { question } = await readBytes(
        encodeName('Søren /Kjærgård/', characterSet, encoding),
      );

      expect(question.reason).toMatch(expectedReason);
    },
  );

  it('offers Unicode first for a file that is valid in it', async () => {
    const { file } = await readBytes(
      encodeName('Søren /Kjærgård/', 'ANSI', 'utf-8'),
    );

    expect(file.people[0].name).toBe('Søren Kjærgård');
  });

  it('shows a name in each code page', async () => {
    const { question } = await readBytes(
      encodeName('Neža /Kovačič/', 'ANSI', 'windows-1250'),
    );

    expect(question.options.slice(0, 2)).toMatchObject([
      { encoding: 'windows-1252', samples: ['Neža Kovaèiè'] },
      { encoding: 'windows-1250', samples: ['Neža Kovačič'] },
    ]);
  });

  it.each([
    ['Ann /Lee/', 'ANSI', 'windows-1252'],
    ['Zoë /Lee/', 'UTF-8', 'utf-8'],
    ['Zoë /Lee/', 'ISO-8859-2', 'iso-8859-2'],
  ])('is not asked of %s in %s', async (name, characterSet, encoding) => {
    const { question } = await readBytes(
      encodeName(name, characterSet, encoding),
    );

    expect(question).toBeNull();
  });
});

it.each([
  ['a GEDZIP', { 'gedcom.ged': CLEAN_BYTES, 'media/other.ged': CLEAN_BYTES }],
  [
    'a zipped export',
    { 'Hale/Tree.GED': CLEAN_BYTES, '__MACOSX/Hale/._Tree.GED': CLEAN_BYTES },
  ],
])('reads %s', async (_title, entries) => {
  expect((await readBytes(zipSync(entries))).file).toEqual(
    readGedcom(CLEAN_TEXT),
  );
});

describe('bad input', () => {
  const nestedLines = Array.from(
    { length: 99 },
    (_, index) => `${index + 1} NOTE x`,
  ).join('|');

  // prettier-ignore
  it.each([
    ['a spreadsheet', 'name,born\nAnn,1950', /isn’t a GEDCOM file/],
    ['an empty file', '', /isn’t a GEDCOM file/],
    ['an unknown character set', '0 HEAD\n1 CHAR KLINGON', /character set, KLINGON/],
    ['a zip without a tree', zipSync({ 'a.txt': CLEAN_BYTES }), /no GEDCOM file inside/],
    ['a zip with two trees', zipSync({ 'a.ged': CLEAN_BYTES, 'b.ged': CLEAN_BYTES }), /more than one tree/],
    ['a truncated zip', zipSync({ 'a.ged': CLEAN_BYTES }).slice(0, -30), /damaged/],
    ['99 levels repeated', buildGedcom(`0 @I1@ INDI${`|${nestedLines}`.repeat(25_001)}`), /100,000 lines/],
    ['a parent of thousands', buildGedcom(...buildChildren(1001)), /1,000 links/],
  ])('refuses %s with the cause', async (_title, bytes, expectedMessage) => {
    expect(await readBytes(bytes).catch(getUserMessage)).toMatch(expectedMessage);
  });

  it('names the limit for a file over 50 MB', async () => {
    const read = readBytes(CLEAN_BYTES, path => truncateSync(path, 50_000_001));

    expect(await read.catch(getUserMessage)).toMatch(/larger than 50 MB/);
  });

  it('quotes only the start of a date that is longer than a block', async () => {
    const { file } = await readBytes(
      buildGedcom(
        `0 @I1@ INDI|1 NAME Ann|1 BIRT|2 DATE ${'1 '.repeat(200_000)}`,
      ),
    );

    expect(file.warnings).toMatchObject([
      { userMessage: expect.stringMatching(/^Ann.{0,150}$/) },
    ]);
  });
});
