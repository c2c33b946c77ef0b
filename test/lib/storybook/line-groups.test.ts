import { layoutLineGroups } from '@/lib/storybook/layout/line-groups';
import { TEXT_STYLES } from '@/theme/storybook-theme';

const FORMAT = { style: TEXT_STYLES.body, color: 'black', x: 0, width: 10 };
const measureOneWordPerLine = () => FORMAT.width;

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
