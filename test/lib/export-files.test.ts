import { toFileName } from '@/lib/files/export-files';

it.each([
  ['Margaret’s story', 'Margaret’s story.pdf'],
  ['../x', 'x.pdf'],
  ['<script>\r\n50%', 'script 50.pdf'],
  ['...', 'Heartwood.pdf'],
])('toFileName turns %j into %j', (text, expected) => {
  expect(toFileName(text, 'pdf')).toBe(expected);
});
