/** Wraps records, whose lines are separated by "|", in a header and a trailer. */
export function buildGedcom(...records: string[]) {
  return ['0 HEAD', '1 CHAR UTF-8', ...records, '0 TRLR']
    .join('|')
    .replaceAll('|', '\n');
}

export const SMALL_FAMILY = [
  '0 @I1@ INDI|1 NAME Zoë /Hale/|1 SEX F|1 BIRT|2 DATE 3 MAR 1956|2 PLAC Whitby, , England',
  '0 @I2@ INDI|1 NAME Arthur John /Hale/|1 SEX M|1 BIRT|2 DATE ABT 1926',
  '0 @I3@ INDI|1 NAME Edith /Cole/|1 SEX F',
  '0 @F1@ FAM|1 HUSB @I2@|1 WIFE @I3@|1 CHIL @I1@|1 MARR|2 DATE JUN 1951',
];

export const SMALL_FAMILY_NAMES = [
  'Arthur John Hale',
  'Edith Cole',
  'Zoë Hale',
];

/** SMALL_FAMILY with another daughter, whose record ends with `lines`. */
export function buildSister(name: string, lines = '') {
  return [
    ...SMALL_FAMILY,
    `0 @S@ INDI|1 NAME ${name} /Hale/|1 SEX F|1 FAMC @F1@|${lines}`,
  ];
}

/** A line of descent in which person 1 is the youngest. */
export function buildAncestors(personCount: number) {
  return Array.from(
    { length: personCount },
    (_, index) =>
      `0 @I${index + 1}@ INDI|1 NAME Person${index + 1}|0 @F${index + 1}@ FAM|1 HUSB @I${index + 2}@|1 CHIL @I${index + 1}@`,
  );
}

/** Person 1 and their children. */
export function buildChildren(childCount: number) {
  const children = Array.from(
    { length: childCount },
    (_, index) => `0 @C${index}@ INDI|1 NAME Child${index}|1 FAMC @F1@`,
  );
  return ['0 @I1@ INDI|1 NAME Parent|1 FAMS @F1@', ...children];
}

/** Person 1 has birth parents and adoptive parents, who have a daughter. */
export const ADOPTED_SELF = [
  '0 @I1@ INDI|1 NAME Nora /Vale/|1 SEX F|1 FAMC @F1@|2 PEDI adopted|1 FAMC @F2@|2 PEDI birth',
  '0 @I2@ INDI|1 NAME Owen /Vale/|1 SEX M|0 @I3@ INDI|1 NAME Iris /Vale/|1 SEX F',
  '0 @I4@ INDI|1 NAME Tess /Vale/|1 SEX F|0 @F1@ FAM|1 HUSB @I2@|1 WIFE @I3@|1 CHIL @I4@',
  '0 @I5@ INDI|1 NAME Carl /Reed/|1 SEX M|0 @I6@ INDI|1 NAME Dora /Reed/|1 SEX F',
  '0 @F2@ FAM|1 HUSB @I5@|1 WIFE @I6@',
];
