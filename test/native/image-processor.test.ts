import sharp from 'sharp';
import { connectFakePhone } from '../support/fake-phone';
import {
  createQuadrantImage,
  readQuadrantColors,
} from '../support/quadrant-image';

// The library's view needs React Native's renderer, which the logic project lacks.
jest.mock('react-native-blurhash', () => ({}));

const [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** The source is stored 80 by 40. EXIF orientation 6 turns it clockwise. */
async function loadAdapter(orientation = 1) {
  const phone = connectFakePhone('android');
  const { imageProcessor } = jest.requireActual('@/native/image-processor');
  const { fileSystem } = jest.requireActual('@/native/file-system');
  const sourcePath = `${fileSystem.documentsDirectory}/source.jpg`;
  const outputPath = `${fileSystem.documentsDirectory}/output.jpg`;
  const source = createQuadrantImage().withMetadata({ orientation }).jpeg();
  await fileSystem.writeBytes(sourcePath, await source.toBuffer());

  async function transformSource(overrides = {}) {
    await imageProcessor.transformImage({
      sourcePath,
      outputPath,
      quad: [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT],
      outputSize: { width: 60, height: 30 },
      colorMatrix: null,
      quality: 0.9,
      ...overrides,
    });
    return fileSystem.readBytes(outputPath);
  }
  return { phone, imageProcessor, fileSystem, sourcePath, transformSource };
}

describe('readPixels', () => {
  it('returns the upright sizes of the pixels and of the source', async () => {
    const { imageProcessor, sourcePath } = await loadAdapter(6);

    expect(await imageProcessor.readPixels(sourcePath, 20)).toMatchObject({
      width: 10,
      height: 20,
      data: { length: 10 * 20 * 4 },
      sourceSize: { width: 40, height: 80 },
    });
  });

  it('leaves no temporary file', async () => {
    const { imageProcessor, fileSystem, sourcePath } = await loadAdapter();

    await imageProcessor.readPixels(sourcePath, 20);

    expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual(
      [],
    );
  });

  it('rejects a file that is no image with EDECODE', async () => {
    const { imageProcessor, fileSystem, sourcePath } = await loadAdapter();
    await fileSystem.writeBytes(sourcePath, Uint8Array.of(1, 2));

    await expect(
      imageProcessor.readPixels(sourcePath, 20),
    ).rejects.toMatchObject({ code: 'EDECODE' });
  });
});

describe('transformImage', () => {
  const turnedColors = ['yellow', 'red', 'green', 'blue'];

  it('turns the image by the order of the corners', async () => {
    const { transformSource } = await loadAdapter();

    const output = await transformSource({
      quad: [BOTTOM_LEFT, TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT],
    });

    expect(await readQuadrantColors(output)).toEqual(turnedColors);
  });

  it('applies the EXIF orientation before the quad', async () => {
    const { transformSource } = await loadAdapter(6);

    expect(await readQuadrantColors(await transformSource())).toEqual(
      turnedColors,
    );
  });

  it('applies the color matrix row by row', async () => {
    const { transformSource } = await loadAdapter();

    const output = await transformSource({
      colorMatrix: [
        [0, 1, 0, 0],
        [0, 0, 0, 1],
        [0, 0, 0, 0],
      ],
    });

    expect(await readQuadrantColors(output)).toEqual([
      'green',
      'yellow',
      'green',
      'yellow',
    ]);
  });

  it('writes no metadata', async () => {
    const { transformSource } = await loadAdapter(6);

    expect(await sharp(await transformSource()).metadata()).not.toHaveProperty(
      'exif',
    );
  });

  it('rejects a write to a full disk with ENOSPC', async () => {
    const { phone, transformSource } = await loadAdapter();
    phone.storage.freeByteCount = 0;

    await expect(transformSource()).rejects.toMatchObject({ code: 'ENOSPC' });
  });
});
