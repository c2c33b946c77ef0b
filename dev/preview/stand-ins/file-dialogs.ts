import type {
  ExportedFile,
  ExportOutcome,
  FileExporter,
  FilePicker,
} from '@/services/file-exchange';
import type { FileSystem } from '@/services/file-system';
import type { Camera, PhotoPicker } from '@/services/photos';

export function createBrowserPhotoPicker(fileSystem: FileSystem): PhotoPicker {
  const filesById = new Map<string, File>();
  return {
    requestAccess: () => Promise.resolve('granted'),
    openSystemSettings: () => {
      window.alert('On a phone, this opens Heartwood’s page in Settings.');
      return Promise.resolve();
    },
    async pickPhotos(maxCount) {
      const files = await chooseFiles('image/*,.heic,.heif', maxCount > 1);
      return files.slice(0, maxCount).map(file => {
        const id = crypto.randomUUID();
        filesById.set(id, file);
        return { id, fileName: file.name };
      });
    },
    copyPhotoToCache({ id }) {
      const file = filesById.get(id);
      if (!file) throw new Error(`photo id ${id} was not picked`);
      return copyToCache(fileSystem, file);
    },
  };
}

/** A chosen file stands in for the picture. */
export function createBrowserCamera(fileSystem: FileSystem): Camera {
  return {
    async capturePhoto() {
      const [file] = await chooseFiles('image/*', false);
      return file
        ? { status: 'captured', path: await copyToCache(fileSystem, file) }
        : { status: 'cancelled' };
    },
  };
}

export function createBrowserFilePicker(fileSystem: FileSystem): FilePicker {
  return {
    async pickFile(kind) {
      const [file] = await chooseFiles(
        kind === 'audio' ? 'audio/*' : '',
        false,
      );
      return file
        ? { path: await copyToCache(fileSystem, file), fileName: file.name }
        : null;
    },
    // `#content://NAME` stands for the file that the page's origin serves as `/NAME`.
    async importOpenedFile(url) {
      const response = await fetch(url.replace('content://', '/'));
      return copyToCache(fileSystem, await response.blob());
    },
  };
}

/** Sharing and saving both download the file. */
export function createBrowserFileExporter(
  fileSystem: FileSystem,
): FileExporter {
  async function downloadFile({
    path,
    mimeType,
  }: ExportedFile): Promise<ExportOutcome> {
    const bytes = new Uint8Array(await fileSystem.readBytes(path));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
    return 'completed';
  }
  return { shareFile: downloadFile, saveFile: downloadFile };
}

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function copyToCache(
  fileSystem: FileSystem,
  file: Blob,
): Promise<string> {
  const path = `${fileSystem.cacheDirectory}/${crypto.randomUUID()}`;
  await fileSystem.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
  return path;
}
