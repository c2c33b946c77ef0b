import sharp from 'sharp';
import { NO_ADJUSTMENT } from '@/domain/adjustment/edit-adjustment';
import { cropPortrait } from '@/lib/photos/crop-portrait';
import { importPhoto } from '@/lib/photos/import-photo';
import { getPhotoPath } from '@/lib/photos/photo-files';
import { renderAdjustedImage } from '@/lib/photos/render-adjusted-image';
import { createTestServices } from '../../support/create-test-services';
import { importTestPhoto, writeCacheFile } from '../../support/factories';
import {
  importQuadrantPhoto,
  readStoredColors,
} from '../../support/quadrant-photo';

const TOP_HALF = { x: 0, y: 0, width: 1, height: 0.5 };

async function adjustQuadrants(overrides) {
  const services = await createTestServices();
  const photo = await importQuadrantPhoto(services);
  const adjustment = { ...NO_ADJUSTMENT, ...overrides };
  const adjusted = await renderAdjustedImage(services, photo, adjustment);
  return { services, photo, adjusted };
}

describe('renderAdjustedImage', () => {
  it('turns clockwise before it crops', async () => {
    const { services, adjusted } = await adjustQuadrants({
      quarterTurns: 1,
      crop: TOP_HALF,
    });

    expect(await readStoredColors(services, adjusted)).toEqual([
      'yellow',
      'red',
      'red',
      'yellow',
    ]);
  });

  it('tilts clockwise for positive degrees', async () => {
    // A clockwise tilt lowers the right side, which brings its upper color to the middle row.
    const { services, adjusted } = await adjustQuadrants({
      straightenDegrees: 15,
      crop: { x: 0.9, y: 0.45, width: 0.1, height: 0.1 },
    });

    expect(await readStoredColors(services, adjusted)).toEqual(
      Array(4).fill('green'),
    );
  });

  it('returns null for an adjustment that changes nothing', async () => {
    expect((await adjustQuadrants({})).adjusted).toBeNull();
  });

  it('starts from the original of a photo that is already cropped', async () => {
    const { services, photo, adjusted } = await adjustQuadrants({
      crop: TOP_HALF,
    });

    const turned = await renderAdjustedImage(
      services,
      { ...photo, adjusted },
      { ...NO_ADJUSTMENT, quarterTurns: 1 },
    );

    expect(turned).toMatchObject({ width: 160, height: 320 });
  });

  it('raises the contrast of a faded print with Revive', async () => {
    const services = await createTestServices();
    const faded = await sharp('dev/demo/illustrations/harbour.jpg')
      .resize(200)
      .linear(0.45, 100)
      .toBuffer();
    const photo = await importPhoto(
      services,
      await writeCacheFile(services, faded),
    );

    const { id } = await renderAdjustedImage(services, photo, {
      ...NO_ADJUSTMENT,
      isRevived: true,
    });

    const { fileSystem } = services;
    const revived = await fileSystem.readBytes(
      getPhotoPath(fileSystem, id, 'full'),
    );
    const measureContrast = async (bytes: Uint8Array) =>
      (await sharp(bytes).stats()).channels[1].stdev;
    expect(await measureContrast(revived)).toBeGreaterThan(
      1.3 * (await measureContrast(faded)),
    );
  });
});

describe('cropPortrait', () => {
  it('crops the adjusted version, not the original', async () => {
    const { services, photo, adjusted } = await adjustQuadrants({
      quarterTurns: 2,
    });

    const portrait = await cropPortrait(
      services,
      { ...photo, adjusted },
      { x: 0, y: 0, width: 0.25, height: 0.5 },
    );

    expect(await readStoredColors(services, portrait)).toEqual(
      Array(4).fill('blue'),
    );
  });

  it('keeps none of the details of its source', async () => {
    const services = await createTestServices();
    const photo = await importTestPhoto(services, {
      takenAt: '1958:07:21 14:30:00',
      location: { lat: 54.5, lng: 0.6 },
    });

    expect(
      await cropPortrait(services, { ...photo, caption: 'Gran' }, TOP_HALF),
    ).toMatchObject({
      takenAt: null,
      exifLat: null,
      exifLng: null,
      caption: '',
      adjusted: null,
    });
  });
});
