export interface Clock {
  /** Milliseconds since 1970. */
  getTime(): number;
}

/**
 * Small flags of the phone's adapters, which are created before the database is
 * open. A value that a screen or a use case reads is a `Setting`.
 */
export interface FlagStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface LaunchScreen {
  hide(): Promise<void>;
}
