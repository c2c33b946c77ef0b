import { formatLanguage, matchLanguage } from '@/domain/recording/languages';

it.each([
  ['en-GB', 'en-GB'],
  ['en-NZ', 'en-US'],
  ['cy-GB', null],
])('matches the language %s with %s', (preferred, expected) => {
  expect(matchLanguage(preferred, ['en-US', 'en-GB'])).toBe(expected);
});

it.each([
  ['en-GB', 'English (UK)'],
  ['fr-FR', 'French'],
  ['cmn-Hant-TW', 'Mandarin (Taiwan)'],
  ['xx-YY', 'xx-YY'],
])('formats the language %s as %s', (tag, expected) => {
  expect(formatLanguage(tag)).toBe(expected);
});
