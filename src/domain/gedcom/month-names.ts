import { deburr, uniq } from 'es-toolkit';
import { MONTH_NAMES } from '../dates';
import { MONTH_CODES } from './calendars';

/** Twelve names to a line, as they are written in a date. */
const MONTH_LINES = [
  MONTH_NAMES.join(' '),
  // German, with its Austrian and unaccented forms
  'Januar Februar März April Mai Juni Juli August September Oktober November Dezember',
  'Jänner Feber Maerz April Mai Juni Juli August September Oktober November Dezember',
  // Dutch
  'januari februari maart april mei juni juli augustus september oktober november december',
  // Swedish, Danish and Norwegian
  'januari februari marts april maj juni juli augusti september oktober november desember',
  // French
  'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  // Spanish
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  // Portuguese
  'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  // Italian
  'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  // Ukrainian
  'січня лютого березня квітня травня червня липня серпня вересня жовтня листопада грудня',
  // Greek
  'Ιανουαρίου Φεβρουαρίου Μαρτίου Απριλίου Μαΐου Ιουνίου Ιουλίου Αυγούστου Σεπτεμβρίου Οκτωβρίου Νοεμβρίου Δεκεμβρίου',
  // Romanian
  'ianuarie februarie martie aprilie mai iunie iulie august septembrie octombrie noiembrie decembrie',
  // Polish
  'styczeń luty marzec kwiecień maj czerwiec lipiec sierpień wrzesień październik listopad grudzień',
  'stycznia lutego marca kwietnia maja czerwca lipca sierpnia września października listopada grudnia',
  // Czech
  'leden únor březen duben květen červen červenec srpen září říjen listopad prosinec',
  'ledna února března dubna května června července srpna září října listopadu prosince',
  // Hungarian
  'január február március április május június július augusztus szeptember október november december',
  // Finnish
  'tammikuuta helmikuuta maaliskuuta huhtikuuta toukokuuta kesäkuuta heinäkuuta elokuuta syyskuuta lokakuuta marraskuuta joulukuuta',
  // Russian
  'январь февраль март апрель май июнь июль август сентябрь октябрь ноябрь декабрь',
  'января февраля марта апреля мая июня июля августа сентября октября ноября декабря',
  // Roman numerals
  'I II III IV V VI VII VIII IX X XI XII',
];

const MIN_ABBREVIATION_LENGTH = 3;

/** Returns upper case without accents. */
export function normalizeDateText(text: string): string {
  const upperText = text.toUpperCase();
  return /^[ -~]*$/.test(text) ? upperText : deburr(upperText.normalize('NFD'));
}

const MONTHS_BY_NAME = new Map<string, number>([
  ...[...MONTH_LINES, MONTH_CODES.join(' ')].flatMap(line =>
    normalizeDateText(line)
      .split(' ')
      .map((name, index) => [name, index + 1] as const),
  ),
  ['MRZ', 3],
  ['MRT', 3],
]);

/** Returns 1 to 12 for a normalized name, or for an abbreviation that fits only one month. */
export function findMonthNumber(text: string): number | null {
  const month = MONTHS_BY_NAME.get(text);
  if (month !== undefined) return month;
  if (text.length < MIN_ABBREVIATION_LENGTH) return null;
  const months = uniq(
    [...MONTHS_BY_NAME]
      .filter(([name]) => name.startsWith(text))
      .map(([, number]) => number),
  );
  return months.length === 1 ? (months[0] ?? null) : null;
}
