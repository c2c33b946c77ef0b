import { formatByteCount } from '@/domain/byte-count';
import { UserFacingError } from '@/domain/errors';
import type { FileSystem } from '@/services/file-system';

/** Space for the database's growth and the archive's own headers. */
const RESERVED_BYTE_COUNT = 50_000_000;

export async function hasFreeSpace(
  fileSystem: FileSystem,
  byteCount: number,
): Promise<boolean> {
  return (
    byteCount + RESERVED_BYTE_COUNT <= (await fileSystem.getFreeByteCount())
  );
}

export async function assertFreeSpace(
  fileSystem: FileSystem,
  byteCount: number,
  createError = (message: string, userMessage: string): UserFacingError =>
    new UserFacingError(message, userMessage),
): Promise<void> {
  const requiredCount = byteCount + RESERVED_BYTE_COUNT;
  const freeCount = await fileSystem.getFreeByteCount();
  if (requiredCount > freeCount) {
    throw createError(
      `required byte count ${requiredCount} exceeds free byte count ${freeCount}`,
      `It needs ${formatByteCount(requiredCount)} of free space, and this phone has ${formatByteCount(freeCount)}. Free some up, then try again.`,
    );
  }
}
