import { toDateInput } from '@/domain/date-input';
import { createEmptyMomentForm } from '@/domain/moment-form';
import { getDateFromPhotos } from '@/domain/photo-autofill';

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
