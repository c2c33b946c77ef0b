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

  constructor(private fileSystem: FileSystem) {}

  async pickFile() {
    if (!this.nextFile) return null;
    const path = `${this.fileSystem.cacheDirectory}/${randomUUID()}`;
    await this.fileSystem.writeBytes(path, this.nextFile.bytes);
    return { path, fileName: this.nextFile.fileName };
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
