import { archiver } from '@/native/archiver';

jest.mock('react-native-zip-archive', () => ({ ErrorCodes: {} }));
jest.mock('react-native', () => {
  const zipWriter = {
    writeArchive: jest.fn(),
    cancelWrite: jest.fn(),
    onFileWritten: jest.fn(() => ({ remove: jest.fn() })),
  };
  return { TurboModuleRegistry: { get: () => zipWriter } };
});

const zipWriter = jest
  .requireMock('react-native')
  .TurboModuleRegistry.get('HeartwoodZipWriter');
const request = { sourcePaths: ['/a.jpg', '/b.jpg'], archivePath: '/c.zip' };

beforeEach(() => jest.clearAllMocks());

describe('createArchive on Android', () => {
  it('reports the fraction of files that are written', async () => {
    const onProgress = jest.fn();
    zipWriter.writeArchive.mockImplementation(async () => {
      const [[emitFileWritten]] = zipWriter.onFileWritten.mock.calls;
      request.sourcePaths.forEach(emitFileWritten);
    });

    await archiver.createArchive(request, {
      signal: new AbortController().signal,
      onProgress,
    });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('cancels the native write when signal aborts', async () => {
    const controller = new AbortController();
    zipWriter.writeArchive.mockImplementation(async () => controller.abort());

    await archiver.createArchive(request, {
      signal: controller.signal,
      onProgress: jest.fn(),
    });

    expect(zipWriter.cancelWrite).toHaveBeenCalledTimes(1);
  });
});
