/** The writes that a store has accepted, but not yet sent to the cloud. */
export interface UploadQueue {
  keys: string[];
  isStorageFull: boolean;
}

/** Immutable objects by key. An expected failure rejects with a CloudError. */
export interface CloudStore {
  /** The result may lag behind recent writes and deletions. */
  listKeys(prefix: string): Promise<string[]>;
  /** Returns null when no object has that key. */
  readObject(key: string): Promise<Uint8Array | null>;
  /** The first write of a key wins, so repeating a write is harmless. */
  writeObject(key: string, bytes: Uint8Array): Promise<void>;
  /** Accepts a missing key. */
  deleteObject(key: string): Promise<void>;
  getUploadQueue(): Promise<UploadQueue>;
}

export interface ICloud {
  /** An opaque id of the phone's iCloud account, or null when signed out. */
  getAccountId(): Promise<string | null>;
  store: CloudStore;
}

/** The iOS keychain or the Android keystore. */
export interface SecureStorage {
  readSecret(name: string): Promise<string | null>;
  writeSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` when a network becomes available. Returns the function that unsubscribes. */
  subscribeToReconnect(listener: () => void): () => void;
}
