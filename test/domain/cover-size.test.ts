import { suggestPaperbackSize } from '@/domain/cover-size';
import { createCoverSizeSchema } from '@/domain/cover-size-form';
import { parseLength } from '@/domain/length';

const INTERIOR = {
  trimSize: '6x9',
  bleedStyle: 'allEdges',
  pageCount: 100,
} as const;

function parseSize(
  width: string,
  height: string,
  spineWidth: string,
  unit: 'in' | 'mm' = 'in',
) {
  return createCoverSizeSchema(INTERIOR).safeParse({
    unit,
    width,
    height,
    spineWidth,
  });
}

it.each([
  ['12.535', 12.535],
  ['12,535', 12.535],
  ['.25', 0.25],
  ['Spine Width: 0.25"', 0.25],
  ['254mm', 10],
  ['25,4 cm', 10],
  ['0.285 in / 7.24 mm', 0.285],
  ['317.5 x 254 mm (12.5 x 10 in)', 12.5],
])('parseLength reads %s as %d inches', (text, expectedInches) => {
  expect(parseLength(text, 'in')).toBeCloseTo(expectedInches, 4);
});

it.each(['', 'wide', '-3', '9 1/4', '9¼', '1.2.3'])(
  'parseLength returns null for "%s"',
  text => {
    expect(parseLength(text, 'in')).toBeNull();
  },
);

it.each([
  ['allEdges', 0.285],
  ['outerEdges', 0.235],
] as const)(
  'suggestPaperbackSize gives 100 pages with %s a spine of %d inches',
  (bleedStyle, spineWidth) => {
    expect(suggestPaperbackSize({ ...INTERIOR, bleedStyle })).toEqual({
      width: 12.25 + spineWidth,
      height: 9.25,
      spineWidth,
    });
  },
);

it.each([
  ['a paperback', parseSize('12.535', '9.25', '0.285')],
  ['a paperback in millimeters', parseSize('318,39', '234,95', '7,24', 'mm')],
  ['a paperback with 3 mm of bleed', parseSize('318', '234.6', '7.2', 'mm')],
  ['a hardback with equal wraps', parseSize('14.25', '10.75', '0.5')],
  ['a hardback with hinges', parseSize('13.99', '10.417', '0.414')],
  ['a booklet without a spine', parseSize('12.25', '9.25', '0')],
])('the cover size schema accepts %s', (_name, result) => {
  expect(result.error).toBeUndefined();
});

it('the cover size schema takes the height from a pair pasted as the width', () => {
  expect(parseSize('12.535" × 9.25"', '', '0.285').data).toEqual({
    width: 12.535,
    height: 9.25,
    spineWidth: 0.285,
  });
});

it.each([
  ['height', 'at least 9.25 in', parseSize('12.535', '9', '0.285')],
  ['height', 'Too tall', parseSize('17.5', '11.94', '0.285')],
  ['height', 'swapped', parseSize('9.25', '12.535', '0.285')],
  ['width', 'about 12.535 in', parseSize('6.25', '9.25', '0.285')],
  ['width', 'flaps', parseSize('20.5', '9.75', '0.5')],
  ['width', 'Choose Millimetres', parseSize('318.39', '234.95', '7.24')],
  ['width', 'choose Inches', parseSize('12.535', '9.25', '0.285', 'mm')],
  ['spineWidth', 'Too thin', parseSize('14.25', '10.75', '0.05')],
  ['spineWidth', 'Too thick', parseSize('12.535', '9.25', '7.24')],
  ['spineWidth', 'Type the figure', parseSize('12.535', '9.25', '')],
])('the cover size schema reports at %s: %s', (field, message, result) => {
  expect(result.error?.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(message) },
  ]);
});
