import type { FileSystem } from '@/services/file-system';

/** An absolute path, a drive letter, or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

/** True when extracting the entry would write outside the output directory. */
export function isUnsafeEntryPath(path: string): boolean {
  return UNSAFE_PATH_PATTERN.test(path);
}

export async function hasZipSignature(
  fileSystem: FileSystem,
  path: string,
): Promise<boolean> {
  const signature = await fileSystem.readRange(path, 0, 2);
  return String.fromCharCode(...signature) === 'PK';
}
