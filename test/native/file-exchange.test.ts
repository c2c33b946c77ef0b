import { readdirSync } from 'node:fs';
import { PLATFORMS, type Platform } from '../../dev/phone/phone-context';
import { connectFakePhone } from '../support/fake-phone';

const BYTES = Uint8Array.of(1, 2, 3);
const FILE_NAME = 'Zoë’s story.zip';
const file = { path: `/documents/${FILE_NAME}`, mimeType: 'application/zip' };
const receivedFile = { fileName: FILE_NAME, bytes: Buffer.from(BYTES) };

async function loadAdapter(platform: Platform) {
  const phone = connectFakePhone(platform);
  const { fileSystem } = jest.requireActual('@/native/file-system');
  await fileSystem.writeBytes(file.path, BYTES);
  const listCachedCopies = () =>
    readdirSync(phone.storage.getHostPath('/cache'), {
      recursive: true,
    }).filter(path => path.endsWith('.zip'));
  return {
    phone,
    fileSystem,
    listCachedCopies,
    ...jest.requireActual('@/native/file-exchange'),
  };
}

describe.each(PLATFORMS)('on %s', platform => {
  describe('pickFile', () => {
    it.each([
      ['a file', BYTES],
      ['an empty file', new Uint8Array()],
    ])('returns a copy of %s', async (_, bytes) => {
      const { phone, filePicker, fileSystem } = await loadAdapter(platform);
      phone.documentPicker.selection = { fileName: FILE_NAME, bytes };

      const { path } = await filePicker.pickFile('any');

      expect(await fileSystem.readBytes(path)).toEqual(bytes);
    });

    it('keeps the name, and the extension in the path', async () => {
      const { phone, filePicker } = await loadAdapter(platform);
      phone.documentPicker.selection = { fileName: 'Our #1.m4a', bytes: BYTES };

      expect(await filePicker.pickFile('audio')).toEqual({
        fileName: 'Our #1.m4a',
        path: expect.stringMatching(/\.m4a$/),
      });
    });

    it('returns null when the user cancels', async () => {
      const { filePicker } = await loadAdapter(platform);

      expect(await filePicker.pickFile('any')).toBeNull();
    });

    it('rejects with ENOSPC on a full disk', async () => {
      const { phone, filePicker } = await loadAdapter(platform);
      phone.documentPicker.selection = receivedFile;
      phone.storage.freeByteCount = 0;

      await expect(filePicker.pickFile('any')).rejects.toMatchObject({
        code: 'ENOSPC',
      });
    });

    it('keeps no copy on a full disk', async () => {
      const { phone, filePicker, listCachedCopies } =
        await loadAdapter(platform);
      phone.documentPicker.selection = receivedFile;
      phone.storage.freeByteCount = 0;

      await Promise.allSettled([filePicker.pickFile('any')]);

      expect(listCachedCopies()).toEqual([]);
    });
  });

  describe('importOpenedFile', () => {
    it('returns a copy of the file', async () => {
      const { phone, filePicker, fileSystem } = await loadAdapter(platform);
      const url = phone.documentPicker.openFile(receivedFile);

      const path = await filePicker.importOpenedFile(url);

      expect(await fileSystem.readBytes(path)).toEqual(BYTES);
    });

    it.each([
      `file://${encodeURI(file.path)}`,
      'content://app.heartwood.sharedfiles/work/story.zip',
    ])('refuses the app’s own file %s', async url => {
      const { filePicker } = await loadAdapter(platform);

      await expect(filePicker.importOpenedFile(url)).rejects.toThrow(
        'not a file from another app',
      );
    });
  });

  describe('saveFile', () => {
    it('saves the file under its name', async () => {
      const { phone, fileExporter } = await loadAdapter(platform);

      expect(await fileExporter.saveFile(file)).toBe('completed');
      expect(phone.documentPicker.savedFiles).toEqual([receivedFile]);
    });

    it('is cancelled when the user closes the dialog', async () => {
      const { phone, fileExporter } = await loadAdapter(platform);
      phone.documentPicker.isSaveCancelled = true;

      expect(await fileExporter.saveFile(file)).toBe('cancelled');
    });

    it('rejects with ENOSPC when the destination is full', async () => {
      const { phone, fileExporter } = await loadAdapter(platform);
      phone.storage.freeByteCount = 0;

      await expect(fileExporter.saveFile(file)).rejects.toMatchObject({
        code: 'ENOSPC',
      });
    });
  });

  describe('shareFile', () => {
    it('sends the file under its name', async () => {
      const { phone, fileExporter } = await loadAdapter(platform);

      expect(await fileExporter.shareFile(file)).toBe('completed');
      expect(phone.shareSheet.sharedFiles).toEqual([receivedFile]);
    });

    it('is cancelled when the user closes the sheet', async () => {
      const { phone, fileExporter } = await loadAdapter(platform);
      phone.shareSheet.isCancelled = true;

      expect(await fileExporter.shareFile(file)).toBe('cancelled');
    });

    it('keeps no copy when the user closes the sheet', async () => {
      const { phone, fileExporter, listCachedCopies } =
        await loadAdapter(platform);
      phone.shareSheet.isCancelled = true;

      await fileExporter.shareFile(file);

      expect(listCachedCopies()).toEqual([]);
    });
  });
});

it('gives an Android recipient a copy that outlasts the original', async () => {
  const { fileExporter, fileSystem, listCachedCopies } =
    await loadAdapter('android');

  await fileExporter.shareFile(file);
  await fileSystem.deletePath(file.path);

  expect(listCachedCopies()).toHaveLength(1);
});

it('keeps no partial copy of a picked file when the disk fills on Android', async () => {
  const { phone, filePicker, listCachedCopies } = await loadAdapter('android');
  phone.documentPicker.selection = receivedFile;
  // The work directory is created, and the copy fails.
  jest
    .spyOn(phone.storage, 'isFull', 'get')
    .mockImplementation(() => listCachedCopies().length > 0);

  await expect(filePicker.pickFile('any')).rejects.toMatchObject({
    code: 'ENOSPC',
  });
  expect(listCachedCopies()).toEqual([]);
});

it('leaves no opened file in the inbox on iOS', async () => {
  const { phone, filePicker } = await loadAdapter('ios');

  await filePicker.importOpenedFile(
    phone.documentPicker.openFile(receivedFile),
  );

  expect(readdirSync(phone.storage.getHostPath('/documents/Inbox'))).toEqual(
    [],
  );
});
