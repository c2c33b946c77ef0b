import { CORRUPT_ARCHIVE_CODE } from '@/services/archiver';
import { PLATFORMS, type Platform } from '../../dev/phone/phone-context';
import { connectFakePhone } from '../support/fake-phone';

const BYTES = Uint8Array.of(1, 2, 3);
const archivePath = '/cache/backup.zip';
const outputDirectory = '/cache/output';
const request = { sourcePaths: ['/cache/a.jpg', '/cache/b.jpg'], archivePath };

async function loadAdapter(platform: Platform) {
  const { storage } = connectFakePhone(platform);
  const { fileSystem } = jest.requireActual('@/native/file-system');
  for (const path of request.sourcePaths) {
    await fileSystem.writeBytes(path, BYTES);
  }
  return { storage, fileSystem, ...jest.requireActual('@/native/archiver') };
}

describe.each(PLATFORMS)('the archiver on %s', platform => {
  it('extracts the entry that it is asked for', async () => {
    const { archiver, fileSystem } = await loadAdapter(platform);
    await archiver.createArchive(request);

    await archiver.extractArchive({
      archivePath,
      outputDirectory,
      entryPath: 'b.jpg',
    });

    expect(await fileSystem.listDirectory(outputDirectory)).toMatchObject([
      { name: 'b.jpg', size: BYTES.length },
    ]);
  });

  it('rejects when signal aborts', async () => {
    const { archiver } = await loadAdapter(platform);
    const controller = new AbortController();

    const writing = archiver.createArchive(request, {
      signal: controller.signal,
      onProgress: jest.fn(),
    });
    // The library starts the native call in a microtask.
    await Promise.resolve();
    controller.abort();

    await expect(writing).rejects.toThrow(/cancel/i);
  });

  it('rejects a file that is not a zip as corrupt', async () => {
    const { archiver } = await loadAdapter(platform);

    await expect(archiver.listEntries('/cache/a.jpg')).rejects.toMatchObject({
      code: CORRUPT_ARCHIVE_CODE,
    });
  });

  it('rejects writing to a full disk with ENOSPC', async () => {
    const { archiver, storage } = await loadAdapter(platform);
    storage.freeByteCount = 0;

    await expect(archiver.createArchive(request)).rejects.toMatchObject({
      code: 'ENOSPC',
    });
  });

  it('does not take a missing source for a full disk', async () => {
    const { archiver } = await loadAdapter(platform);

    await expect(
      archiver.createArchive({ sourcePaths: ['/cache/missing'], archivePath }),
    ).rejects.not.toMatchObject({ code: 'ENOSPC' });
  });

  it('rejects extracting to a full disk with ENOSPC', async () => {
    const { archiver, storage } = await loadAdapter(platform);
    await archiver.createArchive(request);
    storage.freeByteCount = 0;

    await expect(
      archiver.extractArchive({ archivePath, outputDirectory }),
    ).rejects.toMatchObject({ code: 'ENOSPC' });
  });
});

it('reports the fraction of files that are written on Android', async () => {
  const { archiver } = await loadAdapter('android');
  const onProgress = jest.fn();

  await archiver.createArchive(request, {
    signal: new AbortController().signal,
    onProgress,
  });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});
