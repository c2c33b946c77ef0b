import {
  getParsedNames,
  type ParsedNames,
} from '../family/matching/parse-names';
import { MAX_PERSON_NAME_LENGTH, type Person } from '../person';
import { truncateToLength } from '../text';

/** Removes what holds only from the sender's point of view: their kinship terms, label and note. */
export function toReceivedPerson(person: Person, senderName: string): Person {
  const { shortName } = person;
  return {
    ...person,
    name: getReceivedName(person, senderName),
    shortName: shortName && parseName(shortName).gender ? null : shortName,
    note: '',
    listLabel: null,
    isSelf: false,
  };
}

/** A name that is only a kinship term, such as "Mum", becomes "Peter’s Mum". */
export function getReceivedName({ name }: Person, senderName: string): string {
  const { firstNames, gender } = parseName(name);
  if (firstNames.length > 0 || gender === undefined) return name;
  return truncateToLength(
    `${senderName}’s ${name.replace(/^my\s+/i, '')}`,
    MAX_PERSON_NAME_LENGTH,
  );
}

/** Its `gender` is set when `name` starts with a title such as "Auntie". */
function parseName(name: string): ParsedNames {
  return getParsedNames({ name, shortName: null, birthName: null });
}
