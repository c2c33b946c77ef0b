import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { basename, dirname } from 'node:path';
import { NativeError } from '../native-method';
import type { PhoneContext } from '../phone-context';
import type { PhoneStorage } from '../phone-storage';

/** Follows ReactNativeBlobUtilFS.mm and ReactNativeBlobUtilFS.java, where they differ too. */
export class BlobUtilFiles {
  private readonly isIos: boolean;
  private readonly storage: PhoneStorage;

  constructor({ platform, storage }: PhoneContext) {
    this.isIos = platform === 'ios';
    this.storage = storage;
  }

  describePath(path: string): object {
    const stats = this.storage.getStats(path);
    if (!stats) throw createFailure(`failed to stat path \`${path}\``);
    return {
      filename: basename(path),
      path,
      type: stats.isDirectory() ? 'directory' : 'file',
      size: String(stats.size),
      // iOS truncates to whole seconds.
      lastModified: this.isIos
        ? Math.floor(stats.mtimeMs / 1000) * 1000
        : String(Math.floor(stats.mtimeMs)),
    };
  }

  listDirectory(path: string): object[] {
    if (!this.storage.getStats(path)?.isDirectory()) {
      return [this.describePath(path)];
    }
    return fs
      .readdirSync(this.storage.getHostPath(path))
      .map(name => this.describePath(`${path}/${name}`));
  }

  createDirectory(path: string): boolean {
    if (this.storage.getStats(path)) {
      throw new NativeError('EEXIST', `'${path}' already exists`);
    }
    if (this.storage.isFull) {
      throw createFailure(
        this.isIos
          ? 'No space left on device'
          : `mkdir failed to create some or all directories in '${path}'`,
      );
    }
    fs.mkdirSync(this.storage.getHostPath(path), { recursive: true });
    return true;
  }

  deletePath(path: string): void {
    if (!this.isIos && !this.storage.getStats(path)) {
      throw createFailure(`Failed to delete '${path}'`);
    }
    fs.rmSync(this.storage.getHostPath(path), { recursive: true, force: true });
  }

  readFile(path: string): Buffer {
    return fs.readFileSync(this.getExistingFilePath(path));
  }

  computeHash(path: string, algorithm: string): string {
    return createHash(algorithm).update(this.readFile(path)).digest('hex');
  }

  /** Creates the file, and its parent directories, before it writes. */
  writeBytes(path: string, bytes: Uint8Array, isAppend: boolean): number {
    if (this.storage.getStats(path)?.isDirectory()) {
      throw new NativeError(
        this.isIos ? 'EISDIR' : 'ENOENT',
        `Expecting a file but '${path}' is a directory`,
      );
    }
    const hostPath = this.storage.getHostPath(path);
    fs.mkdirSync(dirname(hostPath), { recursive: true });
    // iOS replaces a file atomically, and Android truncates it first.
    fs.writeFileSync(hostPath, '', {
      flag: isAppend || this.isIos ? 'a' : 'w',
    });
    if (bytes.length > 0) this.assertFreeSpace();
    fs.writeFileSync(hostPath, bytes, { flag: isAppend ? 'a' : 'w' });
    return bytes.length;
  }

  copyFile(sourcePath: string, targetPath: string): void {
    const bytes = this.readFile(sourcePath);
    this.assertUsableTarget(targetPath);
    this.writeBytes(targetPath, bytes, false);
  }

  movePath(sourcePath: string, targetPath: string): void {
    if (!this.storage.getStats(sourcePath)) {
      throw createFailure(`Source file at path \`${sourcePath}\` is missing`);
    }
    this.assertUsableTarget(targetPath);
    fs.renameSync(
      this.storage.getHostPath(sourcePath),
      this.storage.getHostPath(targetPath),
    );
  }

  private getExistingFilePath(path: string): string {
    const stats = this.storage.getStats(path);
    if (!stats) throw new NativeError('ENOENT', `No such file '${path}'`);
    if (stats.isDirectory()) {
      throw new NativeError('EISDIR', `'${path}' is a directory`);
    }
    return this.storage.getHostPath(path);
  }

  /** iOS rejects an existing target, and Android replaces it. */
  private assertUsableTarget(path: string): void {
    this.assertParentDirectory(path);
    if (this.isIos && this.storage.getStats(path)) {
      throw createFailure('an item with the same name already exists');
    }
  }

  private assertParentDirectory(path: string): void {
    if (!this.storage.getStats(dirname(path))) {
      throw createFailure(`the directory of '${path}' does not exist`);
    }
  }

  private assertFreeSpace(): void {
    if (this.storage.isFull) throw createFailure('No space left on device');
  }
}

function createFailure(message: string): NativeError {
  return new NativeError('EUNSPECIFIED', message);
}
