import { randomUUID } from 'node:crypto';
import { EMPTY_DATE_INPUT } from '@/domain/date-input';
import {
  createEmptyMomentForm,
  validMomentFormSchema,
} from '@/domain/moment-form';

function parseForm(overrides) {
  return validMomentFormSchema.safeParse({
    ...createEmptyMomentForm(randomUUID(), randomUUID()),
    title: 'A title',
    startDate: { ...EMPTY_DATE_INPUT, year: '1980' },
    ...overrides,
  });
}

describe('validMomentFormSchema', () => {
  it.each([
    ['title', '   '],
    ['title', 'a'.repeat(121)],
    ['text', 'a'.repeat(30_001)],
    ['endDate', { ...EMPTY_DATE_INPUT, year: '1979' }],
  ])('reports an invalid %s on that field (case %#)', (field, value) => {
    expect(parseForm({ [field]: value }).error.issues).toMatchObject([
      { path: [field] },
    ]);
  });

  it('accepts a title and a text at their limits', () => {
    expect(
      parseForm({ title: 'a'.repeat(120), text: 'a'.repeat(2000) }).success,
    ).toBe(true);
  });

  it('treats an end date that was left empty as none', () => {
    expect(parseForm({ endDate: EMPTY_DATE_INPUT }).data.endDate).toBeNull();
  });
});
