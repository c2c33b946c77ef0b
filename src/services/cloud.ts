/** The writes that a store has accepted, but not yet sent to the cloud. */
export interface UploadQueue {
  keys: string[];
  isStorageFull: boolean;
}

/** Immutable objects by key. An expected failure rejects with a CloudError. */
export interface CloudStore {
  /** Whether `listKeys` may lag behind recent writes and deletions. */
  readonly hasListingLag: boolean;
  listKeys(prefix: string): Promise<string[]>;
  /** Returns null when no object has that key. */
  readObject(key: string): Promise<Uint8Array | null>;
  /** The first write of a key wins, so repeating a write is harmless. */
  writeObject(key: string, bytes: Uint8Array): Promise<void>;
  /** Accepts a missing key. */
  deleteObject(key: string): Promise<void>;
  getUploadQueue(): Promise<UploadQueue>;
}

export interface ICloudFile {
  name: string;
  isUploaded: boolean;
  /** Its upload failed because the account is full. */
  isOverQuota: boolean;
}

/** The app's private directory in iCloud Drive. The system uploads in the background. */
export interface ICloudDrive {
  /** An opaque id of the phone's iCloud account, or null when signed out. */
  getAccountId(): Promise<string | null>;
  /** Includes files that are not downloaded, and files that are not uploaded yet. */
  listFiles(): Promise<ICloudFile[]>;
  /** Copies the file to `targetPath`. Returns false when it does not exist. */
  downloadFile(name: string, targetPath: string): Promise<boolean>;
  /** May move the file at `sourcePath`. Keeps an existing file of that name. */
  addFile(name: string, sourcePath: string): Promise<void>;
  /** Accepts a missing file. */
  deleteFile(name: string): Promise<void>;
}

/** The iOS keychain or the Android keystore. */
export interface SecureStorage {
  readSecret(name: string): Promise<string | null>;
  writeSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export interface Connectivity {
  /** Whether the platform permits plain HTTP to a private or `.local` address. */
  readonly allowsLocalHttp: boolean;
  /** Calls `listener` when a network becomes available. Returns the function that unsubscribes. */
  subscribeToReconnect(listener: () => void): () => void;
}
