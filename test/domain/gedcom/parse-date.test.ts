import { formatPartialDate } from '@/domain/dates';
import { findDateOrder, parseGedcomDate } from '@/domain/gedcom/parse-date';

describe('parseGedcomDate', () => {
  it.each([
    ['12 JUN 1950', '12 June 1950'],
    ['12 June 1950', '12 June 1950'],
    ['June 12, 1950', '12 June 1950'],
    ['1950-06-12', '12 June 1950'],
    ['JUL 1931', 'July 1931'],
    ['  742', '742'],
    ['ABT 1890', 'About 1890'],
    ['Abt. 1890', 'About 1890'],
    ['c1890', 'About 1890'],
    ['Bef 1900', 'About 1900'],
    ['INT 1700 (about seventeen hundred)', 'About 1700'],
    ['BET 1900 AND 1905', 'About 1902'],
    ['1731/32', 'About 1732'],
    ['11 FEB 1731/32', '11 February 1732'],
    ['@#DJULIAN@ 11 FEB 1731/32', '22 February 1732'],
    ['JULIAN 25 OCT 1917', '7 November 1917'],
    ['@#DJULIAN@ 29 FEB 1900', '13 March 1900'],
    ['@#DHEBREW@ 5 IYR 5708', '14 May 1948'],
    ['@#DHEBREW@ 15 NSN 5783', '6 April 2023'],
    ['@#DHEBREW@ 5708', 'About 1948'],
    ['@#DFRENCH R@ 18 BRUM 8', '9 November 1799'],
    ['FRENCH_R 1 VEND 1', '22 September 1792'],
    ['14. März 1911', '14 March 1911'],
    ['3 OKT 1933', '3 October 1933'],
    ['1er août 1914', '1 August 1914'],
    ['14 de marzo de 1911', '14 March 1911'],
    ['2 mrt 1911', '2 March 1911'],
    ['5 października 1920', '5 October 1920'],
    ['1911. március 14.', '14 March 1911'],
    ['9 мая 1945', '9 May 1945'],
    ['14 III 1911', '14 March 1911'],
    ['um 1890', 'About 1890'],
    ['1890?', 'About 1890'],
    ['14MAR1911', '14 March 1911'],
    ['23/09/1950', '23 September 1950'],
    ['9-23-1950', '23 September 1950'],
    ['23.9.1950', '23 September 1950'],
    ['4/4/1950', '4 April 1950'],
    ['1950/9/3', '3 September 1950'],
    ['09/1950', 'September 1950'],
    ['1950-09', 'September 1950'],
    ['1950/09', 'September 1950'],
    ['1950.09', 'September 1950'],
    ['1908/09', 'About 1909'],
    ['1900s', 'About 1905'],
    ['abt 1950’s', 'About 1955'],
    ['1920er', 'About 1925'],
    ['00.00.1950', '1950'],
    ['??.09.1950', 'September 1950'],
    ['19500923', '23 September 1950'],
    ['3 січня 1950', '3 January 1950'],
    ['3 Μαΐου 1950', '3 May 1950'],
  ])('reads %s as %s', (text, expected) => {
    expect(formatPartialDate(parseGedcomDate(text))).toBe(expected);
  });

  it.each([
    'Deceased',
    '(in the war)',
    '01/02/1950',
    '10 JAN',
    'JAN 10',
    '29 FEB 1900',
    '12 FOO 1950',
    '12 JUI 1950',
    '23/13/1950',
    '13/1950',
    '23/09/50',
    '1731/35',
    '1905-09',
    '1950-13',
    '1800s',
    '44 BC',
    '@#DROMAN@ 1900',
    '@#DFRENCH R@ 31 BRUM 8',
  ])('does not guess %s', text => {
    expect(parseGedcomDate(text)).toBeNull();
  });
});

describe('findDateOrder', () => {
  it.each([
    [['7/4/1950', '23/09/1950'], 'dayFirst'],
    [['7/4/1950', 'abt 9/23/1950'], 'monthFirst'],
    [['23/09/1950', '9/23/1950'], null],
    [['7/4/1950', '23 SEP 1950', '1950-09-23'], null],
  ])('reads %j as %s', (values, expectedOrder) => {
    expect(findDateOrder(values)).toBe(expectedOrder);
  });
});
