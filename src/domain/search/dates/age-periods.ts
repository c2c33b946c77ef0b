import { uniq } from 'es-toolkit';
import { getYear, type PartialDate } from '../../dates';
import { DECADE_PARTS, WHOLE_DECADE } from './named-periods';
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
  /^(?:(?:when )?(\S+) (?:was|turned)|aged|(?:at )?(?:the )?age(?: of)?) (?:about )?(1?\d?\d)(?: years? old)?$/;
const AGE_DECADE_PATTERN =
  /^(my|his|her|\S+(?= s ))(?: s)? (?:(early|mid|late) )?([2-9]0) ?s$/;
const LIFE_STAGE_PATTERN =
  /^(?:(?:when )?(\S+) was a|as a) (child|kid|teenager)$/;
const TEENS_PATTERN = /^(my|his|her|\S+(?= s ))(?: s)? teens$/;
const SUBJECT_PRONOUNS = ['i', 'my', 'he', 'his', 'she', 'her'];
const CHILDHOOD: AgeRange = { minAge: 0, maxAge: 12 };
const TEENS: AgeRange = { minAge: 13, maxAge: 19 };

/** Parses "when i was 20", "when edith was twenty", "aged 20", "my twenties" or "as a child". */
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
  /** Returns the groups after the first, which must name the subject or nobody. */
  function matchGroups(pattern: RegExp): (string | undefined)[] | null {
    const match = pattern.exec(text);
    if (!match) return null;
    const [, name = 'i', ...groups] = match;
    const names = [...SUBJECT_PRONOUNS, ...subject.nameTerms];
    return names.includes(name) ? groups : null;
  }

  const [age] = matchGroups(AGE_PATTERN) ?? [];
  if (age) return { minAge: Number(age), maxAge: Number(age) };

  const [part = '', decade] = matchGroups(AGE_DECADE_PATTERN) ?? [];
  if (decade) {
    const { offset, years } = DECADE_PARTS.get(part) ?? WHOLE_DECADE;
    const minAge = Number(decade) + offset;
    return { minAge, maxAge: minAge + years - 1 };
  }

  const [lifeStage] = matchGroups(LIFE_STAGE_PATTERN) ?? [];
  if (lifeStage) return lifeStage === 'teenager' ? TEENS : CHILDHOOD;
  return matchGroups(TEENS_PATTERN) ? TEENS : null;
}
