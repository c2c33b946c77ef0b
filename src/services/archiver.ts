/** The `code` of the error for a file that is not a zip, or fails its checksum. */
export const CORRUPT_ARCHIVE_CODE = 'EBADZIP';

export interface ArchiveEntry {
  /** As the archive stores it, so it may point anywhere. */
  path: string;
  /** Uncompressed, in bytes. */
  size: number;
  isEncrypted: boolean;
}

export interface PackRequest {
  /** Each is stored at the archive's root, under its own file name. */
  sourcePaths: string[];
  archivePath: string;
}

export interface ExtractRequest {
  archivePath: string;
  outputDirectory: string;
  /** Without it, every entry is extracted. */
  entryPath?: string;
}

export interface ArchiveOptions {
  /** After an abort, the call rejects once it has stopped writing. */
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Streams zip files from disk to disk. */
export interface Archiver {
  createArchive(request: PackRequest, options?: ArchiveOptions): Promise<void>;
  /** Reads only the archive's directory. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractArchive(
    request: ExtractRequest,
    options?: ArchiveOptions,
  ): Promise<void>;
}
