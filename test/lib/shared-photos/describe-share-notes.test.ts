import { describeShareNotes } from '@/lib/shared-photos/describe-share-notes';

function buildPlan(takenAtTimes: string[], storedCount = 0) {
  const moments = takenAtTimes.map(takenAt => ({
    files: [{ takenAt, exifLat: null, exifLng: null }],
  }));
  return { moments, storedCount, repeatedCount: 0, unusableCount: 0 };
}

it('says nothing when each occasion is one moment', () => {
  const plan = buildPlan(['1979-06-01T10:00:00', '2004-05-12T10:00:00']);

  expect(describeShareNotes(plan)).toBe('');
});

it('explains an occasion that the photo limit splits', () => {
  const plan = buildPlan(['2004-05-12T10:00:00', '2004-05-12T11:00:00']);

  expect(describeShareNotes(plan)).toBe(
    'A moment holds 1 photo, so one occasion becomes several moments.',
  );
});

it('tells a stored photo from the new one that is shown', () => {
  expect(describeShareNotes(buildPlan(['2004-05-12T10:00:00'], 1))).toBe(
    '1 other photo is already in this story.',
  );
});

it('says that a photo without a date goes under today', () => {
  expect(describeShareNotes(buildPlan([null]))).toMatch(
    /^A photo without a date/,
  );
});
