import { pick, saveDocuments } from '@react-native-documents/picker';
import fs from 'node:fs';
import BlobUtil from 'react-native-blob-util';
import { fileExporter, filePicker } from '@/native/file-exchange';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  types: {},
}));
jest.mock('react-native', () => {
  const shareSheet = { shareFile: jest.fn() };
  return {
    Platform: { OS: 'android' },
    TurboModuleRegistry: { get: () => shareSheet },
  };
});
jest.mock('react-native-blob-util', () => {
  const { existsSync, mkdtempSync, promises } = jest.requireActual('node:fs');
  const { tmpdir } = jest.requireActual('node:os');
  return {
    fs: {
      dirs: { CacheDir: mkdtempSync(`${tmpdir()}/heartwood-cache-`) },
      cp: jest.fn(promises.copyFile),
      exists: async path => existsSync(path),
      mkdir: path => promises.mkdir(path, { recursive: true }),
      unlink: path => promises.rm(path, { recursive: true }),
    },
  };
});
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-share', () => ({}));

const shareSheet = jest
  .requireMock('react-native')
  .TurboModuleRegistry.get('HeartwoodShareSheet');
const cacheDirectory = BlobUtil.fs.dirs.CacheDir;
const file = { path: `${cacheDirectory}/a.zip`, mimeType: 'application/zip' };
const diskFullError = new Error('write failed: No space left on device');

function listCopies() {
  return fs
    .readdirSync(`${cacheDirectory}/work`, { recursive: true })
    .filter(path => path.endsWith('.zip'));
}

beforeEach(() => {
  jest.clearAllMocks();
  fs.mkdirSync(cacheDirectory, { recursive: true });
  fs.writeFileSync(file.path, 'backup');
});
afterEach(() => fs.rmSync(cacheDirectory, { recursive: true }));

describe('shareFile on Android', () => {
  it.each([
    { hasChosenRecipient: true, expectedOutcome: 'completed' },
    { hasChosenRecipient: false, expectedOutcome: 'cancelled' },
  ])(
    'is $expectedOutcome when hasChosenRecipient is $hasChosenRecipient',
    async ({ hasChosenRecipient, expectedOutcome }) => {
      shareSheet.shareFile.mockResolvedValue(hasChosenRecipient);

      expect(await fileExporter.shareFile(file)).toBe(expectedOutcome);
    },
  );

  it('gives the recipient a copy that outlasts the original', async () => {
    shareSheet.shareFile.mockResolvedValue(true);

    await fileExporter.shareFile(file);
    fs.rmSync(file.path);

    const [sharedPath] = shareSheet.shareFile.mock.lastCall;
    expect(fs.readFileSync(sharedPath, 'utf8')).toBe('backup');
  });

  it('keeps no copy when the user cancels', async () => {
    shareSheet.shareFile.mockResolvedValue(false);

    await fileExporter.shareFile(file);

    expect(listCopies()).toEqual([]);
  });
});

describe('saveFile on Android', () => {
  it('rejects with ENOSPC when the destination is full', async () => {
    saveDocuments.mockRejectedValue(diskFullError);

    await expect(fileExporter.saveFile(file)).rejects.toMatchObject({
      code: 'ENOSPC',
    });
  });
});

describe('pickFile on Android', () => {
  it('keeps no partial copy when the disk fills', async () => {
    pick.mockResolvedValue([{ uri: 'content://files/1', name: 'a.zip' }]);
    BlobUtil.fs.cp.mockImplementationOnce(async (_uri, outputPath) => {
      fs.writeFileSync(outputPath, 'back');
      throw diskFullError;
    });

    await expect(filePicker.pickFile('any')).rejects.toMatchObject({
      code: 'ENOSPC',
    });
    expect(listCopies()).toEqual([]);
  });
});
