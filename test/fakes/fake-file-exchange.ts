import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import type {
  ExportedFile,
  ExportOutcome,
  FileExporter,
  FilePicker,
} from '@/services/file-exchange';
import type { FileSystem } from '@/services/file-system';

export class FakeFilePicker implements FilePicker {
  /** The file that the user picks next. Null means that they cancel. */
  nextFile: { fileName: string; bytes: Uint8Array } | null = null;
  /** What other apps have opened the app with, by URL. */
  openedFiles = new Map<string, Uint8Array>();

  constructor(private fileSystem: FileSystem) {}

  async pickFile() {
    if (!this.nextFile) return null;
    const { fileName, bytes } = this.nextFile;
    return { path: await this.writeCopy(bytes), fileName };
  }

  async importOpenedFile(url: string) {
    const bytes = this.openedFiles.get(url);
    if (!bytes) throw new Error(`url ${url} cannot be read`);
    return this.writeCopy(bytes);
  }

  private async writeCopy(bytes: Uint8Array) {
    const path = `${this.fileSystem.cacheDirectory}/${randomUUID()}`;
    await this.fileSystem.writeBytes(path, bytes);
    return path;
  }
}

export class FakeFileExporter implements FileExporter {
  outcome: ExportOutcome = 'completed';
  exportedFiles: { fileName: string; mimeType: string; bytes: Uint8Array }[] =
    [];

  constructor(private fileSystem: FileSystem) {}

  async shareFile({ path, mimeType }: ExportedFile) {
    const bytes = await this.fileSystem.readBytes(path);
    this.exportedFiles.push({ fileName: basename(path), mimeType, bytes });
    return this.outcome;
  }

  saveFile(file: ExportedFile) {
    return this.shareFile(file);
  }
}
