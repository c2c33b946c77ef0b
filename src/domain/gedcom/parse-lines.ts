import { truncateToLength } from '../text';
import { assertWithinSize } from './size-limits';

export interface GedcomNode {
  /** The cross-reference that a level 0 line defines, or an empty string. */
  id: string;
  tag: string;
  value: string;
  children: GedcomNode[];
}

export interface RecordParser {
  /** `lines` holds only whole lines. */
  write(lines: string): void;
  end(): void;
}

/** Far above the longest field of a person. */
export const MAX_VALUE_LENGTH = 10_000;
/** The deepest line that is read is a birthplace's latitude. */
const MAX_LEVEL = 4;

/** A line that does not match is the rest of a note with a raw line break, and is skipped. */
const LINE_PATTERN =
  /(?:^|[\r\n])[ \t\u00A0]*(\d\d?)[ \t\u00A0]+(?:(@[^@\r\n]+@)[ \t\u00A0]+)?(_\w+|[A-Z][A-Z0-9_]{2,})(?:[ \t\u00A0]([^\r\n]*))?(?![^\r\n])/g;

/** Calls `onRecord` with each level 0 line and everything below it, one at a time. */
export function createRecordParser(
  onRecord: (record: GedcomNode) => void,
): RecordParser {
  const pattern = new RegExp(LINE_PATTERN);
  const ancestors: GedcomNode[] = [];
  let lineCount = 0;

  function endRecord(): void {
    if (ancestors[0]) onRecord(ancestors[0]);
    lineCount = 0;
  }

  function write(lines: string): void {
    for (let match = pattern.exec(lines); match; match = pattern.exec(lines)) {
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
    }
  }

  return { write, end: endRecord };
}

function attachNode(parent: GedcomNode, node: GedcomNode): void {
  if (node.tag !== 'CONC' && node.tag !== 'CONT') parent.children.push(node);
  else if (parent.value.length < MAX_VALUE_LENGTH)
    parent.value += node.tag === 'CONT' ? `\n${node.value}` : node.value;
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
