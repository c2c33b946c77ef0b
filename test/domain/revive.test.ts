import { computeReviveMatrix } from '@/domain/adjustment/revive';
import type { PixelBuffer } from '@/domain/pixels';
import {
  getMeanDistance,
  measureTint,
  revivePicture,
} from '../../bench/prints/measure-revive';
import { buildPixels, type PixelColor } from '../support/pixels';

const SIZE = { width: 64, height: 64 };

function getHealthyColor(x: number, y: number): PixelColor {
  const getWave = (phase: number) => 130 + 115 * Math.sin(phase);
  return [getWave(x / 3), getWave(y / 3), getWave((x + y) / 5)];
}

function fadeColor([red, green, blue]: PixelColor): PixelColor {
  return [100 + 0.55 * red, 50 + 0.65 * green, 45 + 0.6 * blue];
}

function buildFadedPicture(): PixelBuffer {
  return buildPixels(SIZE, (x, y) => fadeColor(getHealthyColor(x, y)));
}

describe('computeReviveMatrix', () => {
  const healthy = buildPixels(SIZE, getHealthyColor);

  it('at least halves the colour error of a faded picture', () => {
    const faded = buildFadedPicture();

    expect(getMeanDistance(revivePicture(faded), healthy)).toBeLessThan(
      getMeanDistance(faded, healthy) / 2,
    );
  });

  it('makes a stained black-and-white print neutral', () => {
    const stained = buildPixels(SIZE, x => fadeColor([4 * x, 4 * x, 4 * x]));

    expect(measureTint(revivePicture(stained))).toBeLessThan(1);
  });

  it.each([
    ['a healthy photo', healthy],
    ['a sunset', buildPixels(SIZE, (x, y) => [4 * y, 2 * y, x])],
  ])('leaves %s unchanged', (_, pixels) => {
    expect(getMeanDistance(revivePicture(pixels), pixels)).toBe(0);
  });

  it('barely changes a matte photo without a cast', () => {
    const matte = buildPixels(SIZE, (x, y) => {
      const [red, green, blue] = getHealthyColor(x, y);
      return [42 + 0.72 * red, 42 + 0.72 * green, 42 + 0.72 * blue];
    });

    expect(getMeanDistance(revivePicture(matte), matte)).toBeLessThan(3);
  });

  it('ignores a white border', () => {
    const bordered = buildPixels(SIZE, (x, y) =>
      Math.min(x, y) < 6 || Math.max(x, y) > 57
        ? [255, 255, 255]
        : fadeColor(getHealthyColor(x, y)),
    );

    expect(computeReviveMatrix(bordered).flat()).toEqual(
      computeReviveMatrix(buildFadedPicture())
        .flat()
        .map(value => expect.closeTo(value, 1)),
    );
  });

  it('returns finite values for a single pixel', () => {
    const pixel = buildPixels({ width: 1, height: 1 }, () => [128, 128, 128]);

    expect(computeReviveMatrix(pixel).flat().every(Number.isFinite)).toBe(true);
  });
});
