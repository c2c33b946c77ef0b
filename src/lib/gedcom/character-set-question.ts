import { partition, uniqBy } from 'es-toolkit';
import iconv from 'iconv-lite';
import { joinNameParts, parseName } from '@/domain/gedcom/name-parts';
import { decodeGedcom, type Declaration } from './decode-gedcom';

export interface CharacterSetOption {
  encoding: string;
  label: string;
  /** Names from the file, as this character set spells them. */
  samples: string[];
}

export interface CharacterSetQuestion {
  /** Why the user is asked, in their words. */
  reason: string;
  /** The likeliest first. */
  options: CharacterSetOption[];
}

const LABELS: Record<string, string> = {
  'utf-8': 'Unicode (UTF-8)',
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1257': 'Baltic',
  'windows-1254': 'Turkish',
  'windows-1253': 'Greek',
  'windows-1255': 'Hebrew',
  macintosh: 'Older Mac',
  cp437: 'DOS',
  cp850: 'DOS, Western European',
  cp852: 'DOS, Central European',
  cp866: 'DOS, Cyrillic',
  ANSEL: 'ANSEL',
};

const AMBIGUOUS_PATTERN = /^(?:ANSI|(?:IBM )?WINDOWS|IBM ?PC|IBM DOS|MSDOS)$/;
const NON_ASCII_PATTERN = /[\x80-\uFFFF]/g;
const NAME_LINE_PATTERN = /\d NAME ([^\r\n]{1,80})(?![^\r\n])/g;
const MAX_SAMPLE_COUNT = 3;
const MAX_WORD_LENGTH = 40;

/** Gathers a few names, or else words, that between them show different non-ASCII bytes. */
export class SampleCollector {
  private readonly names: string[] = [];
  private readonly words: string[] = [];

  /** `lines` is decoded as latin1, so each character stands for one byte. */
  write(lines: string): void {
    if (lines.search(NON_ASCII_PATTERN) === -1) return;
    for (const [, name = ''] of lines.matchAll(NAME_LINE_PATTERN))
      addSample(this.names, name);
    if (this.names.length > 0) return;
    for (const word of lines.split(/[ ,\r\n]+/))
      if (word.length <= MAX_WORD_LENGTH) addSample(this.words, word);
  }

  end(): Uint8Array[] {
    const texts = this.names.length > 0 ? this.names : this.words;
    return texts.map(text => iconv.encode(text, 'latin1'));
  }
}

/** Returns null when the declaration leaves no doubt about `samples`. */
export function buildCharacterSetQuestion(
  { characterSet, encoding: declaredEncoding }: Declaration,
  samples: Uint8Array[],
): CharacterSetQuestion | null {
  if (samples.length === 0) return null;
  const [readable, unreadable] = partition(
    ['utf-8', declaredEncoding, ...Object.keys(LABELS)].map(encoding => ({
      encoding,
      label: LABELS[encoding] ?? characterSet,
      samples: samples.map(bytes =>
        joinNameParts(parseName(decodeGedcom(bytes, encoding))),
      ),
    })),
    option => !option.samples.join().includes('\uFFFD'),
  );
  const options = uniqBy(
    [
      ...readable,
      ...unreadable.filter(({ encoding }) => encoding === declaredEncoding),
    ],
    option => option.samples.join(),
  );
  const doubt = describeDoubt(
    characterSet,
    declaredEncoding,
    options[0]?.encoding,
  );
  return doubt === null
    ? null
    : {
        reason: `The file says that it is written in “${characterSet}”, ${doubt}.`,
        options,
      };
}

function describeDoubt(
  characterSet: string,
  declaredEncoding: string,
  likeliestEncoding: string | undefined,
): string | null {
  if (likeliestEncoding !== declaredEncoding) {
    return likeliestEncoding === 'utf-8'
      ? 'but its letters look like Unicode'
      : 'but some of its letters are not';
  }
  if (AMBIGUOUS_PATTERN.test(characterSet))
    return 'which means different letters in different countries';
  return characterSet === 'ANSEL'
    ? 'which some programs say of any file'
    : null;
}

function addSample(samples: string[], text: string): void {
  if (samples.length >= MAX_SAMPLE_COUNT) return;
  const isNew = text
    .match(NON_ASCII_PATTERN)
    ?.some(character => !samples.some(sample => sample.includes(character)));
  if (isNew) samples.push(text);
}
