/** The URLs with which the system opens the app. */
export interface LinkSource {
  /**
   * `listener` also receives a URL that arrived while there was none, such as
   * the one that launched the app. Returns the function that unsubscribes.
   */
  subscribe(listener: (url: string) => void): () => void;
}
