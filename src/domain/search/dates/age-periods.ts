import { uniq } from 'es-toolkit';
import { getYear, type PartialDate } from '../../dates';
import { replaceNumberWords } from './number-words';
import { addDuration, createInterval, type Period } from './period';

/** The person whose life the story tells. */
export interface Subject {
  /** The terms of their names. */
  nameTerms: string[];
  birth: PartialDate | null;
}

interface AgeRange {
  minAge: number;
  maxAge: number;
}

const AGE_PATTERN =
  /^(?:(?:when )?(\S+) (?:was|turned)|aged|(?:at )?(?:the )?age(?: of)?) (?:about )?(\d\d?)(?: years? old)?$/;
const AGE_DECADE_PATTERN = /^(my|\S+(?= s))(?: s)? (?:([2-9]0) ?s|teens)$/;
const TEENS: AgeRange = { minAge: 13, maxAge: 19 };

/** Parses "when i was 20", "when edith was twenty", "aged 20" or "my twenties". */
export function parseAge(text: string, subject: Subject): Period | null {
  const ages = parseAgeRange(replaceNumberWords(text), subject);
  if (!ages) return null;
  const { minAge, maxAge } = ages;
  const label = `Age ${uniq([minAge, maxAge]).join(' to ')}`;
  const { birth } = subject;
  if (!birth) return { label, intervals: [] };

  const latestBirth = createInterval(birth.date, {
    [`${birth.precision}s`]: 1,
  }).last;
  const first = addDuration(birth.date, { years: minAge });
  const { last } = createInterval(latestBirth, { years: maxAge + 1 });
  const years = uniq([first, last].map(getYear)).join(' – ');
  return { label: `${label} (${years})`, intervals: [{ first, last }] };
}

function parseAgeRange(text: string, subject: Subject): AgeRange | null {
  const ageMatch = AGE_PATTERN.exec(text);
  const match = ageMatch ?? AGE_DECADE_PATTERN.exec(text);
  if (!match) return null;
  const [, name = 'i', digits] = match;
  if (!['i', 'my', ...subject.nameTerms].includes(name)) return null;
  if (digits === undefined) return TEENS;
  const minAge = Number(digits);
  return { minAge, maxAge: ageMatch ? minAge : minAge + 9 };
}
