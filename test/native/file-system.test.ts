import { randomBytes } from 'node:crypto';
import type { FileSystem } from '@/services/file-system';
import { createNodeFileSystem } from '../../dev/node/file-system';
import { PLATFORMS, type Platform } from '../../dev/phone/phone-context';
import { MAX_TRANSFER_BYTE_COUNT } from '../../dev/phone/phone-storage';
import { createTemporaryDirectory } from '../support/create-test-services';
import { connectFakePhone } from '../support/fake-phone';

const PATH = '/documents/Zoë’s story 100%.bin';
const OTHER_PATH = '/cache/other.bin';
const BYTES = Uint8Array.of(0, 1, 2, 253, 254, 255);

function loadAdapter(platform: Platform) {
  const { storage } = connectFakePhone(platform);
  const { fileSystem, assetReader } = jest.requireActual(
    '@/native/file-system',
  );
  return { storage, assetReader, fileSystem: fileSystem as FileSystem };
}

describe.each<[string, () => FileSystem]>([
  ['Node', () => createNodeFileSystem(createTemporaryDirectory())],
  ['iOS', () => loadAdapter('ios').fileSystem],
  ['Android', () => loadAdapter('android').fileSystem],
])('the %s file system', (_name, createFileSystem) => {
  let fileSystem: FileSystem;
  beforeEach(async () => {
    fileSystem = createFileSystem();
    await fileSystem.writeBytes(PATH, BYTES);
  });

  it.each([
    ['every byte', BYTES],
    ['an empty file', new Uint8Array()],
    ['only the viewed part of a buffer', BYTES.subarray(2, 4)],
  ])('reads back %s', async (_, bytes) => {
    await fileSystem.writeBytes(PATH, bytes);

    expect([...(await fileSystem.readBytes(PATH))]).toEqual([...bytes]);
  });

  it('reads back a file that is too large for one native call', async () => {
    const bytes = randomBytes(MAX_TRANSFER_BYTE_COUNT + 1);
    await fileSystem.writeBytes(PATH, Uint8Array.from(bytes));

    expect(bytes.equals(await fileSystem.readBytes(PATH))).toBe(true);
  });

  it.each([
    { offset: 1, length: 2, expectedBytes: [1, 2] },
    { offset: 4, length: 9, expectedBytes: [254, 255] },
    { offset: 9, length: 2, expectedBytes: [] },
    { offset: 0, length: 0, expectedBytes: [] },
  ])(
    'reads $expectedBytes at offset $offset with length $length',
    async ({ offset, length, expectedBytes }) => {
      const bytes = await fileSystem.readRange(PATH, offset, length);

      expect([...bytes]).toEqual(expectedBytes);
    },
  );

  it('appends bytes to a file', async () => {
    await fileSystem.appendBytes(PATH, Uint8Array.of(7));

    expect([...(await fileSystem.readBytes(PATH))]).toEqual([...BYTES, 7]);
  });

  it('creates a missing file to append bytes to', async () => {
    await fileSystem.appendBytes(OTHER_PATH, BYTES);

    expect(await fileSystem.readBytes(OTHER_PATH)).toEqual(BYTES);
  });

  it('appends a file from sourceOffset on', async () => {
    await fileSystem.writeBytes(OTHER_PATH, Uint8Array.of(7));

    await fileSystem.appendFile(OTHER_PATH, PATH, 4);

    expect([...(await fileSystem.readBytes(OTHER_PATH))]).toEqual([
      7, 254, 255,
    ]);
  });

  it('rejects appending a missing file', async () => {
    await expect(
      fileSystem.appendFile(PATH, OTHER_PATH, 0),
    ).rejects.toBeDefined();
  });

  it.each(['copyFile', 'moveFile'])(
    'replaces the target of %s',
    async method => {
      await fileSystem.writeBytes(OTHER_PATH, Uint8Array.of(7));

      await fileSystem[method](PATH, OTHER_PATH);

      expect(await fileSystem.readBytes(OTHER_PATH)).toEqual(BYTES);
    },
  );

  it.each(['copyFile', 'moveFile'])(
    'keeps the target of %s when the source is missing',
    async method => {
      await Promise.allSettled([fileSystem[method](OTHER_PATH, PATH)]);

      expect(await fileSystem.readBytes(PATH)).toEqual(BYTES);
    },
  );

  it('leaves no source after a move', async () => {
    await fileSystem.moveFile(PATH, OTHER_PATH);

    expect(await fileSystem.getFileInfo(PATH)).toBeNull();
  });

  it.each([
    ['readBytes', []],
    ['readRange', [0, 1]],
    ['copyFile', [PATH]],
    ['moveFile', [PATH]],
    ['computeSha256', []],
  ])('rejects %s of a missing file with ENOENT', async (method, args) => {
    await expect(fileSystem[method](OTHER_PATH, ...args)).rejects.toMatchObject(
      {
        code: 'ENOENT',
      },
    );
  });

  it('describes a file', async () => {
    expect(await fileSystem.getFileInfo(PATH)).toEqual({
      name: 'Zoë’s story 100%.bin',
      size: BYTES.length,
      modifiedAt: expect.any(Number),
      isDirectory: false,
    });
  });

  it('creates a directory with its parents', async () => {
    await fileSystem.createDirectory('/cache/a/b');

    expect(await fileSystem.listDirectory('/cache/a')).toMatchObject([
      { name: 'b', isDirectory: true },
    ]);
  });

  it('keeps the files of a directory that is created again', async () => {
    await fileSystem.createDirectory('/documents');

    expect(await fileSystem.listDirectory('/documents')).toHaveLength(1);
  });

  it('lists nothing for a missing directory', async () => {
    expect(await fileSystem.listDirectory('/cache/missing')).toEqual([]);
  });

  it('deletes a directory with its files', async () => {
    await fileSystem.deletePath('/documents');

    expect(await fileSystem.getFileInfo(PATH)).toBeNull();
  });

  it('accepts a missing path to delete', async () => {
    await expect(fileSystem.deletePath(OTHER_PATH)).resolves.toBeUndefined();
  });

  it('computes SHA-256 in lower-case hexadecimal', async () => {
    await fileSystem.writeBytes(PATH, new TextEncoder().encode('abc'));

    expect(await fileSystem.computeSha256(PATH)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });
});

describe.each(PLATFORMS)('a full disk on %s', platform => {
  it.each([
    ['writeBytes', [OTHER_PATH, BYTES]],
    ['appendBytes', [PATH, BYTES]],
    ['appendFile', [PATH, PATH, 1]],
    ['copyFile', [PATH, OTHER_PATH]],
    ['createDirectory', ['/cache/a']],
  ])('rejects %s with ENOSPC', async (method, args) => {
    const { fileSystem, storage } = loadAdapter(platform);
    await fileSystem.writeBytes(PATH, BYTES);
    storage.freeByteCount = 0;

    await expect(fileSystem[method](...args)).rejects.toMatchObject({
      code: 'ENOSPC',
    });
  });

  it('still reads a range', async () => {
    const { fileSystem, storage } = loadAdapter(platform);
    await fileSystem.writeBytes(PATH, BYTES);
    storage.freeByteCount = 0;

    expect([...(await fileSystem.readRange(PATH, 1, 2))]).toEqual([1, 2]);
  });
});

it('counts purgeable space as free on iOS', async () => {
  const { fileSystem, storage } = loadAdapter('ios');
  storage.freeByteCount = 1e6;
  storage.purgeableByteCount = 8e9;

  expect(await fileSystem.getFreeByteCount()).toBe(8_001_000_000);
});

it.each(PLATFORMS)('reads a nested asset on %s', async platform => {
  const { assetReader } = loadAdapter(platform);

  const bytes = await assetReader.readAsset('fonts/Inter-Regular.ttf');

  // The sfnt version of a TrueType font.
  expect([...bytes.subarray(0, 4)]).toEqual([0, 1, 0, 0]);
});
