import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import type { Spec } from 'heartwood-native/src/NativeICloudDrive';
import { z } from 'zod';
import { defineAsyncMethod, NativeError, pathSchema } from '../native-method';
import type { PhoneContext } from '../phone-context';

const fileNameSchema = z.string().regex(/^[^/]+$/, 'expected a file name');

/** Follows ICloudDriveModule.swift. */
export class FakeICloudDrive {
  /** Null while the user is signed out, or iCloud Drive is off. */
  accountId: string | null = 'account-1';
  isOverQuota = false;
  /** The container. Give two phones the same map to sync them. */
  files = new Map<string, Uint8Array>();

  constructor(private readonly phone: PhoneContext) {}

  readonly module: Spec = {
    getAccountId: defineAsyncMethod([], () => this.accountId),
    listFiles: defineAsyncMethod([], () =>
      [...this.getContainer().keys()].map(name => ({
        name,
        isUploaded: !this.isOverQuota,
        isOverQuota: this.isOverQuota,
      })),
    ),
    downloadFile: defineAsyncMethod(
      [fileNameSchema, pathSchema],
      (name, targetPath) => this.downloadFile(name, targetPath),
    ),
    addFile: defineAsyncMethod(
      [fileNameSchema, pathSchema],
      (name, sourcePath) => this.addFile(name, sourcePath),
    ),
    deleteFile: defineAsyncMethod([fileNameSchema], name => {
      this.getContainer().delete(name);
    }),
  };

  private downloadFile(name: string, targetPath: string): boolean {
    const { storage } = this.phone;
    const bytes = this.getContainer().get(name);
    if (!bytes) return false;
    if (storage.getStats(targetPath)) {
      throw new NativeError('EUNSPECIFIED', `${targetPath} already exists`);
    }
    storage.assertFreeSpace();
    writeFileSync(storage.getHostPath(targetPath), bytes);
    return true;
  }

  /** Moves the source, unless the container already has `name`. */
  private addFile(name: string, sourcePath: string): void {
    const { storage } = this.phone;
    if (this.getContainer().has(name)) return;
    if (!storage.getStats(sourcePath)) {
      throw new NativeError('EUNSPECIFIED', `${sourcePath} does not exist`);
    }
    this.files.set(name, readFileSync(storage.getHostPath(sourcePath)));
    rmSync(storage.getHostPath(sourcePath));
  }

  private getContainer(): Map<string, Uint8Array> {
    if (this.accountId !== null) return this.files;
    throw new NativeError(
      'EUNAVAILABLE',
      'the ubiquity container is unavailable',
    );
  }
}
