export interface PickedFile {
  /** A copy in the cache directory. The caller deletes it. */
  path: string;
  fileName: string;
}

export interface FilePicker {
  /** Returns null when the user cancels. */
  pickFile(kind: 'audio' | 'any'): Promise<PickedFile | null>;
  /**
   * Takes the file with which the system opened the app, by its URL from `LinkSource`.
   * Returns the path of a copy in the cache directory, which the caller deletes.
   */
  importOpenedFile(url: string): Promise<string>;
}

export interface ExportedFile {
  /** The recipient sees the last segment as the file's name. */
  path: string;
  mimeType: string;
}

export type ExportOutcome = 'completed' | 'cancelled';

export interface FileExporter {
  /** Opens the system share sheet. */
  shareFile(file: ExportedFile): Promise<ExportOutcome>;
  /** Opens the system dialog that saves a copy. */
  saveFile(file: ExportedFile): Promise<ExportOutcome>;
}
