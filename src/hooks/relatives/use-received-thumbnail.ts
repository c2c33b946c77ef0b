import { useQuery } from '@tanstack/react-query';
import { getEntryPath } from '@/lib/backup/extract-attachments';
import {
  getPreviewDirectory,
  type ReceivedFile,
} from '@/lib/relatives/read-received-file';
import { useServices } from '../use-services';

/** Extracts one thumbnail when its row is shown. Undefined meanwhile, and when the file has none. */
export function useReceivedThumbnail(
  file: ReceivedFile,
  imageId: string,
): string | undefined {
  const { archiver, fileSystem } = useServices();
  const { archivePath, entryPaths } = file;
  const entryPath = getEntryPath(file, imageId, 'thumbnail');
  return useQuery({
    queryKey: ['receivedThumbnail', archivePath, entryPath],
    queryFn: async () => {
      const outputDirectory = getPreviewDirectory(file);
      await fileSystem.createDirectory(outputDirectory);
      await archiver.extractArchive({
        archivePath,
        outputDirectory,
        entryPath,
      });
      return fileSystem.toUri(`${outputDirectory}/${entryPath}`);
    },
    enabled: entryPaths.has(entryPath),
    // The blurhash stands in for a thumbnail that cannot be extracted.
    throwOnError: false,
  }).data;
}
