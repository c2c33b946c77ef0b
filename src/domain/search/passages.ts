/** About one sentence, which ranked best on the calibration set. */
const MIN_PASSAGE_LENGTH = 60;
/** Ends a passage of a text without punctuation, as dictation may give. */
const MAX_PASSAGE_LENGTH = 240;
const SENTENCE_END_PATTERN = /[.!?…]['"’”)]*$/;

/** Splits `text` into runs of whole sentences. A short remainder joins the last. */
export function splitPassages(text: string): string[] {
  const passages: string[] = [];
  let passage = '';
  for (const word of text.trim().split(/\s+/)) {
    passage = passage === '' ? word : `${passage} ${word}`;
    const minLength = SENTENCE_END_PATTERN.test(word)
      ? MIN_PASSAGE_LENGTH
      : MAX_PASSAGE_LENGTH;
    if (passage.length >= minLength) {
      passages.push(passage);
      passage = '';
    }
  }
  if (passage === '') return passages;
  const prefix = passage.length < MIN_PASSAGE_LENGTH / 2 && passages.pop();
  return [...passages, prefix ? `${prefix} ${passage}` : passage];
}

/** Returns `text` from the start of its passage at `passageIndex`. */
export function sliceFromPassage(text: string, passageIndex: number): string {
  if (passageIndex === 0) return text;
  return `…${splitPassages(text).slice(passageIndex).join(' ')}`;
}
