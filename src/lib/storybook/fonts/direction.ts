const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_MARK = '\u200F';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** The Hebrew and Arabic blocks, with their presentation forms, and the right-to-left mark. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u200F]/;
const STRONG_CHARACTER_PATTERN = /[\p{L}\u200E\u200F]/u;

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}

/** The first letter or directional mark decides, as in UAX #9. */
export function isRightToLeft(text: string): boolean {
  const [strongCharacter = ''] = STRONG_CHARACTER_PATTERN.exec(text) ?? [];
  return hasRightToLeftText(strongCharacter);
}

/** Returns the side from which `text` is read. */
export function getStartSide(text: string): 'left' | 'right' {
  return isRightToLeft(text) ? 'right' : 'left';
}

/** Prepares `text` for a left-to-right line, in which it then reorders nothing around it. */
export function isolateDirection(text: string): string {
  return hasRightToLeftText(text)
    ? LEFT_TO_RIGHT_MARK + FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
    : text;
}

/** Prefixes a directional mark to each of `lines` that would otherwise differ in direction from `paragraph`. */
export function markDirection(lines: string[], paragraph: string): string[] {
  if (!hasRightToLeftText(paragraph)) return lines;
  const isParagraphRightToLeft = isRightToLeft(paragraph);
  const mark = isParagraphRightToLeft ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK;
  return lines.map(line =>
    isRightToLeft(line) === isParagraphRightToLeft ? line : mark + line,
  );
}
