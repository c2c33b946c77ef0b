import iconv from 'iconv-lite';
import { formatPartialDate } from '@/domain/dates';
import { readGedcom } from '@/domain/gedcom/read-gedcom';
import { decodeGedcom } from '@/lib/gedcom/decode-gedcom';
import { buildGedcom, SMALL_FAMILY } from '../../support/gedcom';

const CLEAN_TEXT = buildGedcom(...SMALL_FAMILY);

function readPerson(lines, ...otherRecords) {
  return readGedcom(buildGedcom(`0 @I1@ INDI|${lines}`, ...otherRecords))
    .people[0];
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
    expect(readGedcom(CLEAN_TEXT).relations).toMatchObject([
      { kind: 'partner', fromPersonId: '@I2@', toPersonId: '@I3@' },
      { kind: 'parent', fromPersonId: '@I2@', toPersonId: '@I1@' },
      { kind: 'parent', fromPersonId: '@I3@', toPersonId: '@I1@' },
    ]);
  });

  it('reports a date that it cannot read', () => {
    const { warnings } = readGedcom(
      buildGedcom('0 @I1@ INDI|1 NAME Ann|1 DEAT|2 DATE Deceased'),
    );

    expect(warnings).toMatchObject([
      { userMessage: expect.stringMatching(/Ann.*“Deceased”/) },
    ]);
  });

  it('reports a file that ends early', () => {
    expect(
      readGedcom(CLEAN_TEXT.slice(0, -30)).warnings[0].userMessage,
    ).toMatch(/ends early/);
  });
});

describe('names', () => {
  // prettier-ignore
  it.each([
    ['李 /小龍/ 🐉', '李 小龍 🐉'],
    ['John /Smith/, Jr.', 'John Smith, Jr.'],
    ['John /Smith/|2 NSFX Jr.', 'John Smith Jr.'],
    ['//|2 GIVN Ann|2 SPFX van|2 SURN Lee', 'Ann van Lee'],
    ['|2 TYPE birth|1 NAME Iris /Vale/', 'Iris Vale'],
    ['Mary /_____/', 'Mary'],
    ['Mary /[Unknown]/', 'Mary'],
    ['? /Vale/', 'Vale'],
    ['N.N. /LNU/', 'Unknown'],
    ['//', 'Unknown'],
  ])('reads %s', (value, expectedName) => {
    expect(readPerson(`1 NAME ${value}`).name).toBe(expectedName);
  });

  // prettier-ignore
  it.each([
    ['/Kovács/ Anna', 'Anna'],
    ['Margaret /Marsh/|2 NICK Peggy', 'Peggy'],
    ['William "Bill" /Hale/', 'Bill'],
    ["William 'Bill' /Hale/", 'Bill'],
    ["Sean O'Neil /D'Arcy/", null],
    ['John /Smith/|1 NAME Jack //', 'Jack'],
    ['Capt. John /Hale/|2 NPFX Capt.', 'John'],
    ['/Hale/ Jr.', null],
  ])('reads the short name of %s', (value, expectedName) => {
    expect(readPerson(`1 NAME ${value}`).shortName).toBe(expectedName);
  });

  it.each([
    'Margaret /Marsh/|2 _MARNM Vale',
    'Margaret /Marsh/|2 _MARNM Margaret Vale',
    'Margaret /Marsh/|1 NAME /Vale/|2 TYPE married',
    'Margaret /Marsh/|1 NAME Margaret /Vale/|2 TYPE married',
    'Margaret /Vale/|1 NAME Margaret /Marsh/|2 TYPE maiden',
  ])('keeps the birth name and the married name of %s', value => {
    expect(readPerson(`1 NAME ${value}`)).toMatchObject({
      name: 'Margaret Vale',
      birthName: 'Margaret Marsh',
    });
  });

  it('puts any other name in the note', () => {
    expect(
      readPerson('1 NAME Ann /Lee/|1 NAME Ann /Leigh/|2 TYPE aka').note,
    ).toBe('Also known as Ann Leigh.');
  });

  it('does not split an emoji when it cuts a name', () => {
    expect(readPerson(`1 NAME ${'a'.repeat(119)}🐉`).name).toBe(
      'a'.repeat(119),
    );
  });
});

describe('life events', () => {
  it('estimates a life from the baptism and the burial', () => {
    const { birth, death } = readPerson(
      '1 CHR|2 DATE 9 JUN 1901|1 BURI|2 DATE 2 FEB 1975',
    );

    expect([birth, death].map(formatPartialDate)).toEqual([
      'About 1901',
      'About 1975',
    ]);
  });

  it.each([
    ['1 DEAT Y', true],
    ['1 DEAT|2 DATE Deceased', true],
    ['1 BURI|2 PLAC Whitby', true],
    ['1 DEAT N', false],
  ])('reads %s as isDeceased %s', (lines, isDeceased) => {
    expect(readPerson(lines).isDeceased).toBe(isDeceased);
  });

  it('reads an ambiguous date like the file’s other dates', () => {
    const { birth } = readPerson(
      '1 BIRT|2 DATE 7/4/1950',
      '0 @I2@ INDI|1 BIRT|2 DATE 9/23/1950',
    );

    expect(birth.date).toBe('1950-07-04');
  });

  it('joins a person’s own notes and shared ones', () => {
    const { note } = readPerson(
      '1 NOTE She kept b|2 CONC ees.|1 NOTE @N1@',
      '0 @N1@ NOTE A nurse|1 CONT in Leeds.',
    );

    expect(note).toBe('She kept bees.\n\nA nurse\nin Leeds.');
  });

  it('keeps the lines of a note with raw line breaks', () => {
    expect(
      readPerson('1 NOTE She had  |2 bees\0|and a dog.|1 SEX F').note,
    ).toBe('She had\n2 bees\nand a dog.');
  });

  it('counts the facts that it leaves out', () => {
    expect(
      readPerson('1 NAME Ann|1 OCCU Nurse|1 OBJE @M1@|1 CHAN').omittedFactCount,
    ).toBe(2);
  });
});

describe('links', () => {
  function readLinks({ famc = '', chil = '', family = '', person = '' }) {
    const { relations } = readGedcom(
      buildGedcom(
        `0 @C@ INDI|1 FAMC @F@|${famc}|${person}`,
        '0 @father@ INDI|0 @mother@ INDI',
        `0 @F@ FAM|1 HUSB @father@|1 WIFE @mother@|1 CHIL @C@|${chil}|${family}`,
      ),
    );
    return relations.map(({ kind, fromPersonId, qualifier }) =>
      [qualifier, kind === 'parent' ? fromPersonId.slice(1, -1) : kind]
        .join(' ')
        .trim(),
    );
  }

  describe.each(['famc', 'chil'])('a pedigree under %s', tag => {
    // prettier-ignore
    it.each([
      ['2 PEDI adopted', ['partner', 'adoptive father', 'adoptive mother']],
      ['2 _PEDI Step (father)', ['married partner', 'mother']],
      ['2 _PEDI Step (father), Adopted (mother)', ['married partner', 'adoptive mother']],
      ['2 _FREL Natural|2 _MREL Step', ['married partner', 'father']],
      ['2 _FREL Adopted', ['partner', 'adoptive father', 'mother']],
      ['2 PEDI OTHER|3 PHRASE Stepmother', ['married partner', 'father']],
      ['2 STAT disproven', ['partner']],
    ])('%s', (lines, expectedLinks) => {
      expect(readLinks({ [tag]: lines })).toEqual(expectedLinks);
    });
  });

  it('reads an adoption by one parent', () => {
    expect(readLinks({ person: '1 ADOP|2 FAMC @F@|3 ADOP WIFE' })).toEqual([
      'partner',
      'father',
      'adoptive mother',
    ]);
  });

  it.each([
    ['1 MARR', 'married partner'],
    ['1 MARR|1 DIV N', 'married partner'],
    ['1 MARR|1 DIV|2 DATE 1988', 'former partner'],
    ['1 MARR|1 DIV|2 DATE 1982|1 MARR|2 DATE 1990', 'married partner'],
    ['1 MARR|1 EVEN|2 TYPE Separation', 'former partner'],
    ['1 _STAT Divorced', 'former partner'],
    ['1 MARR|2 TYPE Partners', 'partner'],
  ])('reads a couple with %s as a %s', (family, expectedLink) => {
    expect(readLinks({ family })[0]).toBe(expectedLink);
  });

  it.each([
    ['1 SEX F', 'former'],
    ['1 DEAT|2 DATE 1990', 'former'],
    ['1 DEAT|2 DATE 1950', 'married'],
    ['1 DEAT Y', 'married'],
  ])('reads the marriage to a first wife with %s as %s', (lines, qualifier) => {
    const { relations } = readGedcom(
      buildGedcom(
        `0 @H@ INDI|0 @W1@ INDI|${lines}|0 @W2@ INDI`,
        '0 @F1@ FAM|1 HUSB @H@|1 WIFE @W1@|1 MARR|2 DATE 1946',
        '0 @F2@ FAM|1 HUSB @H@|1 WIFE @W2@|1 MARR|2 DATE 1954',
      ),
    );

    expect(relations).toMatchObject([{ qualifier }, { qualifier: 'married' }]);
  });

  it('reports a child who has only step-parents', () => {
    const { warnings } = readGedcom(
      buildGedcom(
        ...SMALL_FAMILY,
        '0 @S@ INDI|1 NAME Sam|1 FAMC @F1@|2 PEDI step',
      ),
    );

    expect(warnings[0].userMessage).toMatch(/^Sam.*step-parents/);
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
          '1 _TODO She had 🌹\n0 pets and\n12 CATS\n$&',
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
