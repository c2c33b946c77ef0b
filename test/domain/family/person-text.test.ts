import {
  formatLifeEvents,
  formatLifespan,
  getInitial,
  getShortName,
} from '@/domain/family/person-text';
import { buildDate, buildFamily } from '../../support/family-factories';

describe('person text', () => {
  it.each([
    [buildDate('1929-04-02'), buildDate('2016'), '1929–2016'],
    [buildDate('1953', true), null, 'b. about 1953'],
    [null, buildDate('1901'), 'd. 1901'],
    [null, null, null],
  ])('formatLifespan formats case %#', (birth, death, expected) => {
    expect(formatLifespan({ birth, death })).toBe(expected);
  });

  it.each([
    ['Edith Mary Hale', 'Edith'],
    ['Aunt Vi Hale', 'Aunt Vi'],
    ['Prof. Dr. Hans Meier', 'Prof. Dr. Hans'],
    ['Capt. John Hale', 'Capt. John'],
    ['Smith, John', 'Smith'],
  ])('getShortName shortens %s to %s', (name, expected) => {
    expect(getShortName({ name, isPlaceholder: false })).toBe(expected);
  });

  it.each([
    [
      {
        birth: buildDate('1929-04-18'),
        birthPlace: 'Whitby',
        death: buildDate('2016'),
      },
      '18 April 1929, Whitby – 2016',
    ],
    [{ birth: buildDate('1950', true) }, 'Born about 1950'],
    [{ birthPlace: 'Whitby', isDeceased: true }, 'Born in Whitby · Has died'],
    [{}, ''],
  ])('formatLifeEvents formats case %#', (details, expected) => {
    expect(
      formatLifeEvents(buildFamily(['Ann'], { Ann: details }).people[0]),
    ).toBe(expected);
  });

  it('getInitial keeps a surrogate pair whole', () => {
    expect(getInitial({ name: '𠮷田', isPlaceholder: false })).toBe('𠮷');
  });
});
