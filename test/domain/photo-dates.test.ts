import { formatPartialDate } from '@/domain/dates';
import {
  getTakenDate,
  selectPhotoDates,
} from '@/domain/photo-dates/photo-date';

const CURRENT_TIME = Date.UTC(2026, 0, 1);

function selectDates({ tagTexts = [], fileName = '' }) {
  return selectPhotoDates({ tagTexts, fileName }, CURRENT_TIME);
}

function describeDate(sources) {
  const date = getTakenDate(selectDates(sources));
  return date && formatPartialDate(date);
}

it.each([
  ['1974:08:17', '17 August 1974'],
  ['1974-08-17T23:30:00-08:00', '17 August 1974'],
  ['1974/8/7 9:05', '7 August 1974'],
  [' 1974: 8:17  12:00:00\0', '17 August 1974'],
  ['1974. 08. 17.', '17 August 1974'],
  ['1974 08 17', '17 August 1974'],
  ['19740817', '17 August 1974'],
  ['19740817120000', '17 August 1974'],
  ['17.08.1974 12:00', '17 August 1974'],
  ['8/17/1974', '17 August 1974'],
  ['Sat, 17 Aug 1974 12:00:00 GMT', '17 August 1974'],
  ['Sat Aug 17 12:00:00 1974', '17 August 1974'],
  ['August 17th, 1974', '17 August 1974'],
  ['1974:08:00 00:00:00', 'August 1974'],
  ['1974:08:   12:00:00', 'August 1974'],
  ['1974:08 12:00:00', 'August 1974'],
  ['1974-08', 'August 1974'],
  ['08/1974', 'August 1974'],
  ['19740800', 'August 1974'],
  ['1974', '1974'],
  ['1974:  :     :  :  ', '1974'],
  ['1974:  :   12:00:00', '1974'],
  ['1974 12:00:00', '1974'],
  ['1970:00:00 00:00:00', '1970'],
  ['01/02/1974', '1974'],
  ['1974:02:30 12:00:00', null],
  ['    :  :     :  :  ', null],
  ['unknown', null],
])('the date of the tag "%s" is %s', (text, expected) => {
  expect(describeDate({ tagTexts: [text] })).toBe(expected);
});

it.each([
  ['1974-08-17T09:05+01:00', '1974-08-17T09:05:00'],
  ['8/17/1974 9:05:30 PM', '1974-08-17T21:05:30'],
  ['17.08.1974 21.05.30', '1974-08-17T21:05:30'],
  ['19740817T090530', '1974-08-17T09:05:30'],
  ['1974:08:17', '1974-08-17T12:00:00'],
  ['1974:08', null],
])('takenAt of the tag "%s" is %s', (text, expected) => {
  expect(selectDates({ tagTexts: [text] }).takenAt).toBe(expected);
});

it.each([
  ['IMG-20190714-WA0003.jpg', 'About 14 July 2019'],
  ['PXL_20190714_093000123.jpg', 'About 14 July 2019'],
  ['20190714093000.jpg', 'About 14 July 2019'],
  ['WhatsApp Image 2019-07-14 at 09.30.00.jpeg', 'About 14 July 2019'],
  ['photo_2019_7_14.png', 'About 14 July 2019'],
  ['Whitby 14.07.2019.jpg', 'About 14 July 2019'],
  ['1974-08 Whitby.jpg', 'About August 1974'],
  ['Whitby August 1974.jpg', 'About August 1974'],
  ['Christmas_1974 (2).jpg', 'About 1974'],
  ['IMG_1974.jpg', null],
  ['IMG_1974 copy.jpg', null],
  ['100_1974.JPG', null],
  ['1000019740.jpg', null],
  ['FB_IMG_1563096600000.jpg', null],
  ['A1B2C3D4-1974-4ABC-9DEF-0123456789AB.jpeg', null],
  ['Scan 2024-02-01.jpg', null],
  ['IMG_20910304.jpg', null],
])('the date of the file name %s is %s', (fileName, expected) => {
  expect(describeDate({ fileName })).toBe(expected);
});

it('a date from a file name is not stored as takenAt', () => {
  expect(selectDates({ fileName: 'IMG_20190714.jpg' }).takenAt).toBeNull();
});

it('the first plausible tag is preferred to the file name', () => {
  const tagTexts = ['1970:01:01 00:00:00', '1962'];

  expect(describeDate({ tagTexts, fileName: 'IMG_20190714.jpg' })).toBe('1962');
});
