import type { ICloudDrive } from '@/services/cloud';
import type { FileSystem } from '@/services/file-system';

/** Stands in for iCloud Drive with a directory on the simulated phone. */
export function createDirectoryICloudDrive(
  fileSystem: FileSystem,
): ICloudDrive {
  const directory = `${fileSystem.cacheDirectory}/../icloud`;
  return {
    getAccountId: () => Promise.resolve('margaret'),
    listFiles: async () =>
      (await fileSystem.listDirectory(directory)).map(({ name }) => ({
        name,
        isUploaded: true,
        isOverQuota: false,
      })),
    downloadFile: async (name, targetPath) => {
      const path = `${directory}/${name}`;
      if (!(await fileSystem.getFileInfo(path))) return false;
      await fileSystem.copyFile(path, targetPath);
      return true;
    },
    addFile: async (name, sourcePath) => {
      await fileSystem.createDirectory(directory);
      await fileSystem.moveFile(sourcePath, `${directory}/${name}`);
    },
    deleteFile: name => fileSystem.deletePath(`${directory}/${name}`),
  };
}
