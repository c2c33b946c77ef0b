import { randomUUID } from 'node:crypto';
import type { FileSystem } from '@/services/file-system';
import type { Camera, CaptureResult } from '@/services/photos';

export class FakeCamera implements Camera {
  failure: 'denied' | 'unavailable' | null = null;
  /** Each capture takes the first. With none left, the user cancels. */
  nextPhotos: Uint8Array[] = [];

  constructor(private fileSystem: FileSystem) {}

  async capturePhoto(): Promise<CaptureResult> {
    if (this.failure) return { status: this.failure };
    const bytes = this.nextPhotos.shift();
    if (!bytes) return { status: 'cancelled' };
    const path = `${this.fileSystem.cacheDirectory}/${randomUUID()}.jpg`;
    await this.fileSystem.writeBytes(path, bytes);
    return { status: 'captured', path };
  }
}
