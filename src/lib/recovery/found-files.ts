// A found file has no row, because its row was in a database that was lost.
import { sortBy } from 'es-toolkit';
import { listFileDeletions } from '@/db/repositories/file-deletions';
import { filterPurgedIds } from '@/db/repositories/tombstones';
import type { FileVariant } from '@/domain/attachment';
import type { AppServices } from '../app-services';
import {
  filterUnreferencedIds,
  listAttachmentFiles,
  type AttachmentFile,
} from '../photos/discarded-files';
import { getAttachmentPath } from '../photos/photo-files';

/** Lists the found files of `variants`, the oldest first. */
export async function listFoundFiles(
  services: Pick<AppServices, 'database' | 'fileSystem'>,
  variants: FileVariant[],
): Promise<AttachmentFile[]> {
  const files = await listFilesOfVariants(services, variants);
  const fileIds = files.map(({ attachmentId }) => attachmentId);
  return services.database.read(async connection => {
    const unreferencedIds = await filterUnreferencedIds(connection, fileIds);
    const discardedIds = new Set([
      ...(await listFileDeletions(connection, Number.MAX_SAFE_INTEGER)),
      ...(await filterPurgedIds(connection, fileIds)),
    ]);
    return sortBy(files, ['modifiedAt']).filter(
      ({ attachmentId }) =>
        unreferencedIds.has(attachmentId) && !discardedIds.has(attachmentId),
    );
  });
}

export async function listFilesOfVariants(
  { fileSystem }: Pick<AppServices, 'fileSystem'>,
  variants: FileVariant[],
): Promise<AttachmentFile[]> {
  return (await listAttachmentFiles(fileSystem)).filter(
    ({ attachmentId, path }) =>
      variants.some(
        variant =>
          path === getAttachmentPath(fileSystem, attachmentId, variant),
      ),
  );
}
