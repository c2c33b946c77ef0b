import type { ShareDestination } from '@/domain/share-queue';
import type { FileSystem } from '@/services/file-system';
import { PHOTO_NOT_LOCAL_CODE, type ShareInbox } from '@/services/share-inbox';

/** A shared photo's id is a path on the device. Without a file, it is still downloading. */
export class StandInShareInbox implements ShareInbox {
  destination: ShareDestination | null = null;

  constructor(
    private fileSystem: FileSystem,
    public sharedPaths: string[] = [],
  ) {}

  getDirectory(): Promise<string> {
    return Promise.resolve(`${this.fileSystem.documentsDirectory}/share-queue`);
  }

  publishDestination(destination: ShareDestination | null): Promise<void> {
    this.destination = destination;
    return Promise.resolve();
  }

  takeSharedPhotoIds(): Promise<string[]> {
    return Promise.resolve(this.sharedPaths.splice(0));
  }

  readFileName(path: string): Promise<string> {
    return Promise.resolve(path.slice(path.lastIndexOf('/') + 1));
  }

  async copySharedPhoto(path: string, outputPath: string): Promise<void> {
    if (!(await this.fileSystem.getFileInfo(path))) {
      throw Object.assign(new Error(`path ${path} does not exist`), {
        code: PHOTO_NOT_LOCAL_CODE,
      });
    }
    await this.fileSystem.copyFile(path, outputPath);
  }
}
