import { groupPhotos } from '@/domain/photo-import/group-photos';
import {
  createProposal,
  getChosenPhotos,
  mergeWithPrevious,
  togglePhoto,
} from '@/domain/photo-import/proposal';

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
