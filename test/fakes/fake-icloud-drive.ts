import type { ICloudDrive, ICloudFile } from '@/services/cloud';
import type { FileSystem } from '@/services/file-system';

/** One phone's iCloud Drive. Phones that share `files` share an account. */
export class FakeICloudDrive implements ICloudDrive {
  accountId: string | null = 'margaret';
  /** While it is not `normal`, a new file stays on this phone. */
  uploadState: 'normal' | 'stalled' | 'overQuota' = 'normal';
  isReachable = true;
  private readonly queuedFiles = new Map<string, Uint8Array>();

  constructor(
    private readonly fileSystem: FileSystem,
    public files = new Map<string, Uint8Array>(),
  ) {}

  getAccountId(): Promise<string | null> {
    return Promise.resolve(this.accountId);
  }

  listFiles(): Promise<ICloudFile[]> {
    if (!this.isReachable) return Promise.reject(new Error('no connection'));
    this.uploadQueuedFiles();
    const names = [...this.files.keys(), ...this.queuedFiles.keys()];
    return Promise.resolve(
      names.map(name => ({
        name,
        isUploaded: this.files.has(name),
        isOverQuota: !this.files.has(name) && this.uploadState === 'overQuota',
      })),
    );
  }

  async downloadFile(name: string, targetPath: string): Promise<boolean> {
    const bytes = this.files.get(name) ?? this.queuedFiles.get(name);
    if (bytes) await this.fileSystem.writeBytes(targetPath, bytes);
    return bytes !== undefined;
  }

  async addFile(name: string, sourcePath: string): Promise<void> {
    if (this.files.has(name) || this.queuedFiles.has(name)) return;
    this.queuedFiles.set(name, await this.fileSystem.readBytes(sourcePath));
    this.uploadQueuedFiles();
  }

  deleteFile(name: string): Promise<void> {
    this.files.delete(name);
    this.queuedFiles.delete(name);
    return Promise.resolve();
  }

  private uploadQueuedFiles(): void {
    if (this.uploadState !== 'normal') return;
    this.queuedFiles.forEach((bytes, name) => this.files.set(name, bytes));
    this.queuedFiles.clear();
  }
}
