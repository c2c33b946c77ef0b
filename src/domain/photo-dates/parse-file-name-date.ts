import {
  parseDateText,
  parseNamedMonth,
  type ParsedDate,
} from './parse-date-text';

/** Scanning software names a file after the day of the scan. Epson's names are `img20240201_…`. */
const SCAN_PATTERN =
  /(?<![a-z])(?:cam|photo|vue)?scan(?:ned|ner)?(?![a-z])|^img\d{8}_\d{8}/i;
/** In `IMG_1974`, the number is the camera's counter. */
const COUNTER_PATTERN =
  /^_?(?:[A-Z]{1,4}|img|dsc.?|[Pp]hoto|[Ii]mage|[Pp]icture)[ _-]*\d{4}|^\d+$/;

const NUMERIC_DATE_PATTERNS = [
  /(?<!\d)(?:19|20)\d\d([-_. ])\d\d?\1\d\d?(?!\d)/,
  /(?<!\d)(?:19|20)\d{6}(?=\d{6}(?!\d)|\D|$)/,
  /(?<!\d)\d\d?([-_.])\d\d?\1(?:19|20)\d\d(?!\d)/,
];
/** A name of words, such as "Christmas 1974 (2)" or "1974-08 Whitby". */
const WORDED_NAME_PATTERN =
  /^\D*\b((?:18|19|20)\d\d(?:-(?:0[1-9]|1[0-2]))?)\b\D*(?:\d\d?\D*)?$/;

/** Finds a date such as that of `IMG-20190714-WA0003.jpg`. It is only ever a guess. */
export function parseFileNameDate(fileName: string): ParsedDate | null {
  const name = fileName.replace(/\.[a-z]{3,4}$/i, '');
  if (SCAN_PATTERN.test(name)) return null;
  for (const pattern of NUMERIC_DATE_PATTERNS) {
    const text = pattern.exec(name)?.[0].replaceAll('_', '-');
    const date = text && parseDateText(text);
    if (date) return date;
  }
  if (COUNTER_PATTERN.test(name)) return null;
  const yearText = WORDED_NAME_PATTERN.exec(name.replaceAll('_', ' '))?.[1];
  return parseNamedMonth(name) ?? parseDateText(yearText ?? '');
}
