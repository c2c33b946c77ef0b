/** Throws ENOSPC for a wrong `size`, because on iOS a copy between files does not report a full disk. */
export function assertFileSize(
  path: string,
  size: number,
  expectedSize: number,
): void {
  if (size === expectedSize) return;
  throw Object.assign(
    new Error(`${path} has ${size} bytes, expected ${expectedSize}`),
    { code: 'ENOSPC' },
  );
}
