import { truncateToLength } from '../text';
import { assertWithinSize } from './size-limits';

export interface GedcomNode {
  /** The cross-reference that a level 0 line defines, or an empty string. */
  id: string;
  tag: string;
  value: string;
  children: GedcomNode[];
}

interface RecordParser {
  /** `lines` holds only whole lines. */
  write(lines: string): void;
  end(): void;
}

/** Far above the longest field of a person. */
export const MAX_VALUE_LENGTH = 10_000;
/** The deepest line that is read is a birthplace's latitude. */
const MAX_LEVEL = 4;

export const NOTE_TAGS = ['NOTE', 'SNOTE'];
/** Every ASCII control character but a tab and a line break, such as the NUL that pads a field. */
const CONTROL_PATTERN = /[^\t\n\r -~\u0080-\uFFFF]/g;

/** A line that does not match is the rest of a text with a raw line break. */
const LINE_PATTERN =
  /(?:^|[\r\n])[ \t\u00A0]*(\d\d?)[ \t\u00A0]+(?:(@[^@\r\n]+@)[ \t\u00A0]+)?(_\w+|[A-Z][A-Z0-9_]{2,})(?:[ \t\u00A0]([^\r\n]*))?(?![^\r\n])/g;

/** Calls `onRecord` with each level 0 line and everything below it, one at a time. */
export function createRecordParser(
  onRecord: (record: GedcomNode) => void,
): RecordParser {
  const pattern = new RegExp(LINE_PATTERN);
  const ancestors: GedcomNode[] = [];
  let lineCount = 0;
  let openNote: GedcomNode | undefined;

  function endRecord(): void {
    if (ancestors[0]) onRecord(ancestors[0]);
    lineCount = 0;
  }

  function continueNote(unmatchedLines: string): void {
    const text = truncateToLength(unmatchedLines.trim(), MAX_VALUE_LENGTH);
    if (openNote && text)
      appendValue(openNote, `\n${text.replace(/\r\n?/g, '\n')}`);
  }

  function write(block: string): void {
    const lines = block.replace(CONTROL_PATTERN, '');
    let endIndex = 0;
    for (let match = pattern.exec(lines); match; match = pattern.exec(lines)) {
      if (openNote) continueNote(lines.slice(endIndex, match.index));
      endIndex = pattern.lastIndex;
      const level = Number(match[1]);
      if (level > ancestors.length || level > MAX_LEVEL) continue;
      if (level === 0) endRecord();
      assertWithinSize('recordLineCount', ++lineCount);
      const node = {
        id: match[2] ?? '',
        tag: match[3] ?? '',
        value: truncateToLength(match[4] ?? '', MAX_VALUE_LENGTH),
        children: [],
      };
      ancestors.length = level;
      const parent = level > 0 ? ancestors[level - 1] : undefined;
      if (parent) attachNode(parent, node);
      ancestors.push(node);
      const owner = isContinuation(node) ? parent : node;
      openNote = owner && NOTE_TAGS.includes(owner.tag) ? owner : undefined;
    }
    continueNote(lines.slice(endIndex));
  }

  return { write, end: endRecord };
}

function attachNode(parent: GedcomNode, node: GedcomNode): void {
  if (!isContinuation(node)) parent.children.push(node);
  else
    appendValue(parent, node.tag === 'CONT' ? `\n${node.value}` : node.value);
}

function isContinuation({ tag }: GedcomNode): boolean {
  return tag === 'CONC' || tag === 'CONT';
}

function appendValue(node: GedcomNode, text: string): void {
  if (node.value.length < MAX_VALUE_LENGTH) node.value += text;
}

export function findChild(
  node: GedcomNode | undefined,
  tag: string,
): GedcomNode | undefined {
  return node?.children.find(child => child.tag === tag);
}

/** Returns the trimmed value of the first child with `tag`, or an empty string. */
export function getChildText(
  node: GedcomNode | undefined,
  tag: string,
): string {
  const child = findChild(node, tag);
  return child ? unescapeText(child.value.trim()) : '';
}

export function unescapeText(value: string): string {
  return value.includes('@@') ? value.replaceAll('@@', '@') : value;
}
