export interface Clock {
  /** Milliseconds since 1970. */
  getTime(): number;
}

/** Small UI flags, such as a dismissed hint. */
export interface FlagStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface LaunchScreen {
  hide(): Promise<void>;
}
