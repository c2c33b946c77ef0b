import { truncateSync } from 'node:fs';
import iconv from 'iconv-lite';
import { getUserMessage } from '@/domain/errors';
import { readGedcom } from '@/domain/gedcom/read-gedcom';
import { decodeGedcom } from '@/lib/gedcom/decode-gedcom';
import { readGedcomFile } from '@/lib/gedcom/read-gedcom-file';
import { resolveDevicePath } from '../../../dev/node/file-system';
import { createTestServices } from '../../support/create-test-services';
import { writeCacheFile } from '../../support/factories';
import { buildGedcom, SMALL_FAMILY } from '../../support/gedcom';

const CLEAN_TEXT = buildGedcom(...SMALL_FAMILY);

const ADOPTED_CHILD = [
  '0 @C@ INDI|1 NAME Child|1 FAMC @F2@|2 PEDI adopted|1 FAMC @F1@|2 PEDI birth',
  ...['A', 'B', 'X', 'Y'].map(id => `0 @${id}@ INDI|1 NAME ${id}`),
  '0 @F2@ FAM|1 HUSB @X@|1 WIFE @Y@|1 CHIL @C@',
  '0 @F1@ FAM|1 HUSB @A@|1 WIFE @B@|1 CHIL @C@',
];

function listParentIds({ relations }) {
  return relations
    .filter(({ kind }) => kind === 'parent')
    .map(({ fromPersonId }) => fromPersonId);
}

describe('readGedcom', () => {
  it('reads a person', () => {
    expect(readGedcom(CLEAN_TEXT).people[0]).toMatchObject({
      name: 'Zoë Hale',
      gender: 'female',
      birth: { date: '1956-03-03', precision: 'day' },
      death: null,
    });
  });

  it('reads partners and parents', () => {
    expect(readGedcom(CLEAN_TEXT).relations).toEqual([
      { kind: 'partner', fromPersonId: '@I2@', toPersonId: '@I3@' },
      { kind: 'parent', fromPersonId: '@I2@', toPersonId: '@I1@' },
      { kind: 'parent', fromPersonId: '@I3@', toPersonId: '@I1@' },
    ]);
  });

  it.each([
    ['李 /小龍/ 🐉', '李 小龍 🐉'],
    ['John /Smith/, Jr.', 'John Smith, Jr.'],
    ['//|2 GIVN Ann|2 SURN Lee', 'Ann Lee'],
    ['//', 'Unknown'],
  ])('reads the name %s', (value, expectedName) => {
    expect(
      readGedcom(buildGedcom(`0 @I1@ INDI|1 NAME ${value}`)).people[0].name,
    ).toBe(expectedName);
  });

  it('reports a date that it cannot read', () => {
    const { warnings } = readGedcom(
      buildGedcom('0 @I1@ INDI|1 NAME Ann|1 DEAT|2 DATE Deceased'),
    );

    expect(warnings).toMatchObject([
      { userMessage: expect.stringMatching(/Ann.*“Deceased”/) },
    ]);
  });

  it('keeps the birth parents of an adopted child', () => {
    expect(listParentIds(readGedcom(buildGedcom(...ADOPTED_CHILD)))).toEqual([
      '@A@',
      '@B@',
    ]);
  });

  it('says which parents of an adopted child it keeps', () => {
    expect(
      readGedcom(buildGedcom(...ADOPTED_CHILD)).warnings[0].userMessage,
    ).toContain('keeps A and B, and not X and Y');
  });

  it('does not make a step-parent a parent', () => {
    expect(
      listParentIds(
        readGedcom(CLEAN_TEXT.replace('1 CHIL @I1@', '$&\n2 _MREL Step')),
      ),
    ).toEqual(['@I2@']);
  });

  it('reports a file that ends early', () => {
    expect(
      readGedcom(CLEAN_TEXT.slice(0, -30)).warnings[0].userMessage,
    ).toMatch(/ends early/);
  });
});

describe('a file as people really have it', () => {
  const declare = characterSet => CLEAN_TEXT.replace('UTF-8', characterSet);

  it.each([
    ['CR line ends', Buffer.from(CLEAN_TEXT.replaceAll('\n', '\r'))],
    ['CRLF line ends', Buffer.from(CLEAN_TEXT.replaceAll('\n', '\r\n'))],
    ['a byte order mark', Buffer.from(`\uFEFF${CLEAN_TEXT}`)],
    ['blank lines', Buffer.from(`\n${CLEAN_TEXT.replaceAll('\n', '\n\n')}`)],
    ['indentation', Buffer.from(CLEAN_TEXT.replace(/^[12]/gm, '\t  $&'))],
    ['trailing spaces', Buffer.from(CLEAN_TEXT.replaceAll('\n', '  \n'))],
    [
      'a note with raw line breaks',
      Buffer.from(
        CLEAN_TEXT.replace(
          '1 SEX F',
          '1 NOTE She had 🌹\n0 pets and\n12 CATS\n$&',
        ),
      ),
    ],
    [
      'UTF-16 with a byte order mark',
      iconv.encode(declare('UNICODE'), 'utf-16be', { addBOM: true }),
    ],
    ['UTF-16 without one', iconv.encode(declare('UNICODE'), 'utf-16le')],
    ['ANSI', iconv.encode(declare('ANSI'), 'windows-1252')],
    ['IBM PC', iconv.encode(declare('IBMPC'), 'cp437')],
    ['ANSEL', Buffer.from(declare('ANSEL').replace('ë', '\xE8e'), 'latin1')],
  ])('reads the same with %s', (_name, bytes) => {
    expect(readGedcom(decodeGedcom(bytes))).toEqual(readGedcom(CLEAN_TEXT));
  });

  it('reports a name that is not in the declared character set', () => {
    const { warnings } = readGedcom(
      decodeGedcom(iconv.encode(CLEAN_TEXT, 'windows-1252')),
    );

    expect(warnings[0].userMessage).toMatch(/character set/);
  });
});

describe('readGedcomFile', () => {
  it.each([
    ['name,born\nAnn,1950', /isn’t a GEDCOM file/],
    ['', /isn’t a GEDCOM file/],
    ['0 HEAD\n1 CHAR KLINGON', /character set, KLINGON/],
  ])('refuses %j with the cause', async (text, expectedMessage) => {
    const services = await createTestServices();
    const path = await writeCacheFile(services, Buffer.from(text));

    expect(await readGedcomFile(services, path).catch(getUserMessage)).toMatch(
      expectedMessage,
    );
  });

  it('names the limit for a file over 50 MB', async () => {
    const services = await createTestServices();
    const path = await writeCacheFile(services, Buffer.from(CLEAN_TEXT));
    truncateSync(resolveDevicePath(services.rootDirectory, path), 50_000_001);

    expect(await readGedcomFile(services, path).catch(getUserMessage)).toMatch(
      /larger than 50 MB/,
    );
  });
});
