import { groupPhotos } from '@/domain/photo-import/group-photos';
import {
  createProposal,
  getChosenPhotos,
  togglePhoto,
} from '@/domain/photo-import/proposal';
import {
  mergeWithPrevious,
  splitProposal,
} from '@/domain/photo-import/regroup-proposals';

const LISBON = { exifLat: 38.72, exifLng: -9.14 };
const PORTO = { exifLat: 41.15, exifLng: -8.61 };
const NOWHERE = { exifLat: null, exifLng: null };

function buildPhoto(dayAndHour, location = NOWHERE) {
  return {
    id: String(dayAndHour),
    takenAt: dayAndHour && `2004-05-${dayAndHour}:00:00`,
    ...location,
  };
}

function buildInexactPhoto(date, precision) {
  const isApproximate = precision === 'day';
  return {
    ...buildPhoto(null),
    inexactDate: { date, precision, isApproximate },
  };
}

describe('groupPhotos', () => {
  it.each([
    ['one afternoon', [buildPhoto('12T17'), buildPhoto('12T14')], [2]],
    ['a party past midnight', [buildPhoto('12T23'), buildPhoto('13T01')], [2]],
    [
      'two days with no location',
      [buildPhoto('12T14'), buildPhoto('13T14')],
      [1, 1],
    ],
    [
      'three days in one town',
      [
        buildPhoto('12T14', LISBON),
        buildPhoto('13T20', LISBON),
        buildPhoto('15T09', LISBON),
      ],
      [3],
    ],
    [
      'two towns on one day',
      [buildPhoto('12T09', LISBON), buildPhoto('12T15', PORTO)],
      [1, 1],
    ],
    [
      'two visits a week apart',
      [buildPhoto('12T09', LISBON), buildPhoto('19T09', LISBON)],
      [1, 1],
    ],
    [
      'two photos guessed to be of one day',
      [
        buildInexactPhoto('2019-07-14', 'day'),
        buildInexactPhoto('2019-07-14', 'day'),
      ],
      [2],
    ],
    [
      'two photos of one year, before a later afternoon',
      [
        buildPhoto('12T17'),
        buildPhoto('12T14'),
        buildInexactPhoto('1974-01-01', 'year'),
        buildInexactPhoto('1974-01-01', 'year'),
      ],
      [1, 1, 2],
    ],
    ['two undated photos', [buildPhoto(null), buildPhoto(null)], [1, 1]],
  ])('groups %s', (_name, photos, expectedSizes) => {
    expect(groupPhotos(photos).map(group => group.length)).toEqual(
      expectedSizes,
    );
  });
});

describe('a proposal', () => {
  const photos = ['12T09', '12T10', '12T11', '12T12'].map(time =>
    buildPhoto(time),
  );

  it('spreads its photos over the group', () => {
    expect(getChosenPhotos(createProposal('a', photos, null), 2)).toEqual([
      photos[0],
      photos[2],
    ]);
  });

  it('swaps its one photo for another that is chosen', () => {
    const proposal = togglePhoto(
      createProposal('a', photos, null),
      photos[3].id,
      1,
    );

    expect(getChosenPhotos(proposal, 1)).toEqual([photos[3]]);
  });

  it('keeps a chosen photo after a merge', () => {
    const proposals = [
      createProposal('a', [buildPhoto('10T09')], null),
      togglePhoto(createProposal('b', photos, null), photos[3].id, 1),
    ];

    const [merged] = mergeWithPrevious(proposals, 'b');

    expect(getChosenPhotos(merged, 1)).toEqual([photos[3]]);
  });

  it('has the precision of its photo’s date', () => {
    const photo = buildInexactPhoto('1974-08-01', 'month');

    expect(createProposal('a', [photo], null).dates).toEqual({
      startDate: '1974-08-01',
      endDate: null,
      precision: 'month',
      isApproximate: false,
    });
  });

  it('splits into parts with their own photos’ dates', () => {
    const proposal = createProposal(
      'a',
      [...photos, buildPhoto('13T09')],
      null,
    );

    expect(splitProposal(proposal, 4, 'b')).toMatchObject([
      { id: 'a', photos, dates: { startDate: '2004-05-12', endDate: null } },
      { id: 'b', dates: { startDate: '2004-05-13', endDate: null } },
    ]);
  });

  it('keeps a date that the user gave in both parts of a split', () => {
    const dates = { startDate: '1962-01-01', endDate: null, precision: 'year' };
    const proposal = { ...createProposal('a', photos, null), dates };

    expect(splitProposal(proposal, 1, 'b')).toMatchObject([
      { dates },
      { dates },
    ]);
  });

  it('spans both dates after a merge', () => {
    const proposals = [
      createProposal('a', photos, null),
      createProposal('b', [buildPhoto('20T09')], null),
    ];

    expect(mergeWithPrevious(proposals, 'b')).toMatchObject([
      { dates: { startDate: '2004-05-12', endDate: '2004-05-20' } },
    ]);
  });
});
