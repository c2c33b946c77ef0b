import { toDateInput } from '@/domain/date-input';
import { createEmptyMomentForm } from '@/domain/moment-form';
import { getDateFromPhotos, inferInexactDates } from '@/domain/photo-autofill';

it('getDateFromPhotos gives a replacement photo’s date at the chosen precision', () => {
  const date = getDateFromPhotos({
    ...createEmptyMomentForm('moment', 'story'),
    startDate: toDateInput('2020-01-05', 'day'),
    precision: 'year',
    isDateFromPhoto: true,
    photos: [{ takenAt: '1979-06-16T12:00:00' }],
  });

  expect(date).toMatchObject({
    startDate: { year: '1979' },
    precision: 'year',
  });
});

it.each([
  ['year', false, { day: '', month: null, year: '1974' }],
  ['day', true, { day: '1', month: 1, year: '1974' }],
])(
  'getDateFromPhotos gives an inexact date of %s precision as it is',
  (precision, isApproximate, startDate) => {
    const form = {
      ...createEmptyMomentForm('moment', 'story'),
      photos: [{ id: 'photo', takenAt: null }],
    };

    const date = getDateFromPhotos(form, {
      photo: { date: '1974-01-01', precision, isApproximate },
    });

    expect(date).toMatchObject({ startDate, precision, isApproximate });
  },
);

it('a resumed draft keeps its photo’s inexact date when a photo is added', () => {
  const draft = {
    ...createEmptyMomentForm('moment', 'story'),
    startDate: toDateInput('1974-08-01', 'month'),
    precision: 'month',
    isDateFromPhoto: true,
    photos: [{ id: 'first', takenAt: null }],
  };
  const photos = [...draft.photos, { id: 'second', takenAt: null }];

  const date = getDateFromPhotos(
    { ...draft, photos },
    inferInexactDates(draft),
  );

  expect(date).toMatchObject({
    startDate: draft.startDate,
    precision: 'month',
  });
});
