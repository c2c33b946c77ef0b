import { findPlaceName } from '@/lib/map/find-place-name';
import { createTestServices } from '../../support/create-test-services';

async function findNameAt(lat: number, lng: number) {
  return findPlaceName(await createTestServices(), { lat, lng });
}

describe('findPlaceName', () => {
  it.each([
    ['the Eiffel Tower', 48.8584, 2.2945, 'Paris, France'],
    ['Tower Bridge', 51.5055, -0.0754, 'London, England'],
    ['Sydney Opera House', -33.8568, 151.2153, 'Sydney, Australia'],
    ['the Golden Gate Bridge', 37.8199, -122.4783, 'San Francisco, CA, USA'],
    ['São Jorge Castle', 38.7139, -9.1335, 'Lisbon, Portugal'],
  ])(
    'names %s after its city, not a nearer suburb',
    async (_, lat, lng, expectedName) => {
      expect(await findNameAt(lat, lng)).toBe(expectedName);
    },
  );

  it.each([
    ['the Palace of Versailles', 48.8049, 2.1204, 'Versailles, France'],
    ['Windsor Castle', 51.4839, -0.6044, 'Windsor, England'],
    ['Whitby Abbey', 54.4883, -0.6075, 'Whitby, England'],
  ])(
    'names %s after its own town, not a larger neighbor',
    async (_, lat, lng, expectedName) => {
      expect(await findNameAt(lat, lng)).toBe(expectedName);
    },
  );

  it('names a city state once', async () => {
    expect(await findNameAt(1.2834, 103.8607)).toBe('Singapore');
  });

  it('says "Near" in the countryside', async () => {
    expect(await findNameAt(56.7969, -5.0036)).toBe(
      'Near Fort William, Scotland',
    );
  });

  it('gives the distance and direction far from any town', async () => {
    expect(await findNameAt(23, 12)).toBe(
      '180 miles south-east of Ghat, Libya',
    );
  });

  it('finds a town across the antimeridian', async () => {
    expect(await findNameAt(-16.8, -179.99)).toBe(
      '50 miles south-east of Labasa, Fiji',
    );
  });

  it.each([
    [-48.87, -123.39, '48.9° S 123.4° W'],
    [90, 0, '90.0° N 0.0° E'],
  ])(
    'gives the coordinates at %d, %d, where no town is in range',
    async (lat, lng, expectedName) => {
      expect(await findNameAt(lat, lng)).toBe(expectedName);
    },
  );

  it('reads no file again for a second location nearby', async () => {
    const services = await createTestServices();
    await findPlaceName(services, { lat: 54.48, lng: -0.61 });
    const readAsset = jest.spyOn(services.assetReader, 'readAsset');

    await findPlaceName(services, { lat: 54.47, lng: -0.62 });

    expect(readAsset).not.toHaveBeenCalled();
  });

  it('reads a file again after a failed read', async () => {
    const services = await createTestServices();
    const whitby = { lat: 54.4883, lng: -0.6075 };
    jest
      .spyOn(services.assetReader, 'readAsset')
      .mockRejectedValueOnce(new Error('read failed'));
    await expect(findPlaceName(services, whitby)).rejects.toThrow(
      'read failed',
    );

    expect(await findPlaceName(services, whitby)).toBe('Whitby, England');
  });
});
