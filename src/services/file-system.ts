export interface FileInfo {
  name: string;
  size: number;
  modifiedAt: number;
  isDirectory: boolean;
}

/** Paths are absolute, without a `file://` prefix. A write to a full disk rejects with `ENOSPC`. */
export interface FileSystem {
  readonly documentsDirectory: string;
  /** The system may empty it while the app is not running. */
  readonly cacheDirectory: string;
  /** Returns the URI that an Image or a native view can load. */
  toUri(path: string): string;
  /** Returns null when nothing exists at `path`. */
  getFileInfo(path: string): Promise<FileInfo | null>;
  /** Returns no entries when the directory does not exist. */
  listDirectory(path: string): Promise<FileInfo[]>;
  /** Creates missing parents too, and accepts an existing directory. */
  createDirectory(path: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file when it is missing. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends `sourcePath`, from `sourceOffset` on, to an existing file, outside JavaScript. */
  appendFile(
    path: string,
    sourcePath: string,
    sourceOffset: number,
  ): Promise<void>;
  /** Replaces an existing file at `targetPath`. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Replaces an existing file at `targetPath`. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a whole directory, and accepts a missing path. */
  deletePath(path: string): Promise<void>;
  /** Returns lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** Includes the space that the system frees on demand. */
  getFreeByteCount(): Promise<number>;
}

/** Reads the files of assets/, which both native projects link. */
export interface AssetReader {
  /** `name` is relative to assets/, such as `fonts/Inter-Regular.ttf`. */
  readAsset(name: string): Promise<Uint8Array>;
}
