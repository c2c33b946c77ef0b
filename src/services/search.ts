export interface Embedder {
  /** Embeddings of different versions cannot be compared. */
  readonly modelVersion: string;
  /**
   * Returns a vector of unit length, or null when the model knows no word of
   * `text`, whose first line is its title. Rejects when the model cannot be loaded.
   */
  embedText(text: string): Promise<Float32Array | null>;
}

export interface SystemIndexItem {
  /** The moment's id. */
  id: string;
  title: string;
  /** The date as the app shows it. The assistant speaks it. */
  dateText: string;
  text: string;
  keywords: string[];
  /** The deep link that opens the moment. */
  url: string;
}

/** The phone's own search, which its assistant also reads. */
export interface SystemIndex {
  isAvailable(): Promise<boolean>;
  upsertItems(items: SystemIndexItem[]): Promise<void>;
  /** Accepts ids that the index does not hold. */
  removeItems(ids: string[]): Promise<void>;
  clearIndex(): Promise<void>;
}
