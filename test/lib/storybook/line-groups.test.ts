import { layoutLineGroups } from '@/lib/storybook/layout/line-groups';
import { stackBlocks } from '@/lib/storybook/layout/page';
import { TEXT_STYLES } from '@/theme/storybook-theme';

const FORMAT = { style: TEXT_STYLES.body, color: 'black', x: 0, width: 100 };
const measureOneWordPerLine = () => 60;

function layoutLines(text: string) {
  return stackBlocks(layoutLineGroups(text, FORMAT, measureOneWordPerLine))
    .elements;
}

it.each([
  ['the first two and last two lines', 'a b c d e', ['ab', 'c', 'de']],
  ['all three lines of a paragraph', 'a b c\n\nd e', ['abc', 'de']],
  ['a last paragraph of one line and the lines above', 'a b\n\nc', ['abc']],
])('keeps %s together', (_, text, expectedGroups) => {
  const groups = layoutLineGroups(text, FORMAT, measureOneWordPerLine);

  expect(
    groups.map(({ elements }) =>
      elements.map(element => 'text' in element && element.text).join(''),
    ),
  ).toEqual(expectedGroups);
});

it('indents the first line of each paragraph but the first', () => {
  const lines = layoutLines('a b\n\nc d');

  expect(lines.map(({ x }) => x > 0)).toEqual([false, false, true, false]);
});

it('indents a right-to-left paragraph from the right', () => {
  const [first, indented] = layoutLines('א\n\nב');

  expect(indented.x).toBeLessThan(first.x);
});

it('separates stanzas by a gap instead of an indent', () => {
  const [, , { x, y }] = layoutLines('a\nb\n\nc\nd');

  expect(x).toBe(0);
  expect(y).toBeGreaterThan(2 * FORMAT.style.lineHeight);
});
