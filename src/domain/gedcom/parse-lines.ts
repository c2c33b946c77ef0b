export interface GedcomNode {
  /** The cross-reference that a level 0 line defines, or an empty string. */
  id: string;
  tag: string;
  value: string;
  children: GedcomNode[];
}

/** A line that does not match is the rest of a note with a raw line break, and is skipped. */
const LINE_PATTERN =
  /(?:^|[\r\n])[ \t\u00A0]*(\d\d?)[ \t\u00A0]+(?:(@[^@\r\n]+@)[ \t\u00A0]+)?(_\w+|[A-Z][A-Z0-9_]{2,})(?:[ \t\u00A0]([^\r\n]*))?(?![^\r\n])/g;

/** Calls `onRecord` with each level 0 line and everything below it, one at a time. */
export function parseRecords(
  text: string,
  onRecord: (record: GedcomNode) => void,
): void {
  const pattern = new RegExp(LINE_PATTERN);
  const ancestors: GedcomNode[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const level = Number(match[1]);
    if (level > ancestors.length) continue;
    const node = {
      id: match[2] ?? '',
      tag: match[3] ?? '',
      value: match[4] ?? '',
      children: [],
    };

    if (level === 0 && ancestors[0]) onRecord(ancestors[0]);
    ancestors.length = level;
    const parent = level > 0 ? ancestors[level - 1] : undefined;
    if (parent && node.tag === 'CONC') parent.value += node.value;
    else if (parent && node.tag === 'CONT') parent.value += `\n${node.value}`;
    else parent?.children.push(node);
    ancestors.push(node);
  }
  if (ancestors[0]) onRecord(ancestors[0]);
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
  return findChild(node, tag)?.value.trim().replaceAll('@@', '@') ?? '';
}
