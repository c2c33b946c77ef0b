import { isNameSuffix } from '../family/matching/parse-names';

export interface NameParts {
  /** The words before the surname. */
  leading: string;
  surname: string;
  /** A suffix, or the given names of a name that starts with its surname. */
  trailing: string;
  shortName: string | null;
}

/** What programs and researchers write for a name, or a part of one, that they do not know. */
const UNKNOWN_MARKER_PATTERN =
  /(^| )[[(<]?(?:[?_*.\-–—]+|unknown|unk\.?|unbekannt|inconnue?|onbekend|ukjent|okänd|no name|nomen nescio|[FLM]NU|NN|@?N\. ?N\.?|@P\.N\.)[\])>]?(?= |$)/gi;
/** In double quotes, or in single ones that are no apostrophes. */
const NICKNAME_PATTERN = /["“]([^"”]+)["”]| ['‘](\p{L}+)['’](?= )/u;

/** Slashes mark the surname, as in `William "Bill" /Hale/ Jr.`. */
export function parseName(value: string): NameParts {
  const match = NICKNAME_PATTERN.exec(value);
  const nickname = (match?.[1] ?? match?.[2])?.trim();
  const [leading = '', surname = '', ...rest] = value
    .replace(NICKNAME_PATTERN, ' ')
    .split('/')
    .map(cleanPart);
  const trailing = cleanPart(rest.join(' '));
  const isSurnameFirst =
    value.trimStart().startsWith('/') &&
    surname !== '' &&
    /^[^,]/.test(trailing) &&
    !isNameSuffix(trailing);
  return {
    leading,
    surname,
    trailing,
    shortName: nickname || (isSurnameFirst ? trailing : null),
  };
}

export function joinNameParts({
  leading,
  surname,
  trailing,
}: NameParts): string {
  const separator = trailing.startsWith(',') ? '' : ' ';
  const start = `${leading} ${surname}`.trim();
  return start && trailing ? start + separator + trailing : start || trailing;
}

/** Collapses white space, and removes the markers for an unknown name. */
export function cleanPart(text: string): string {
  if (text === '') return text;
  return text.replace(/\s+/g, ' ').replace(UNKNOWN_MARKER_PATTERN, '').trim();
}
