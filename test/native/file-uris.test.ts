import { toFilePath, toFileUri } from '@/native/file-uris';

const PATH = '/cache/Zoë’s story #1 100%?.pdf';

it('toFileUri escapes the characters that would end the path', () => {
  expect(decodeURIComponent(new URL(toFileUri(PATH)).pathname)).toBe(PATH);
});

it('toFilePath reverses toFileUri', () => {
  expect(toFilePath(toFileUri(PATH))).toBe(PATH);
});
