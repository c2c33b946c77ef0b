import type { FileSystem } from '@/services/file-system';

/** On iOS, a copy from one file into another does not report a full disk. This throws ENOSPC for it. */
export async function assertFileSize(
  fileSystem: Pick<FileSystem, 'getFileInfo'>,
  path: string,
  expectedSize: number,
): Promise<void> {
  const size = (await fileSystem.getFileInfo(path))?.size ?? 0;
  if (size === expectedSize) return;
  throw Object.assign(
    new Error(`${path} has ${size} bytes, expected ${expectedSize}`),
    { code: 'ENOSPC' },
  );
}
