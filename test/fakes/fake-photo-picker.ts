import { randomUUID } from 'node:crypto';
import type { FileSystem } from '@/services/file-system';
import type { PhotoPicker, PickedPhoto } from '@/services/photos';

export class FakePhotoPicker implements PhotoPicker {
  access: 'granted' | 'denied' = 'granted';
  settingsOpenCount = 0;
  /** The files that the user picks next. None means that they cancel. */
  nextFiles: Uint8Array[] = [];
  private filesById = new Map<string, Uint8Array>();

  constructor(private fileSystem: FileSystem) {}

  async requestAccess() {
    return this.access;
  }

  async openSystemSettings() {
    this.settingsOpenCount += 1;
  }

  async pickPhotos(maxCount: number) {
    return this.nextFiles
      .splice(0)
      .slice(0, maxCount)
      .map((bytes, index) => {
        const id = randomUUID();
        this.filesById.set(id, bytes);
        return { id, fileName: `IMG_${index + 1}.jpg` };
      });
  }

  async copyPhotoToCache({ id }: PickedPhoto) {
    const path = `${this.fileSystem.cacheDirectory}/${randomUUID()}`;
    await this.fileSystem.writeBytes(path, this.filesById.get(id));
    return path;
  }
}
