import fc from 'fast-check';
import {
  getAdjustedQuad,
  getAdjustedSize,
} from '@/domain/adjustment/adjustment-geometry';
import {
  createSquareCrop,
  CROP_CORNERS,
  dragCrop,
  dragFixedShapeCrop,
  FULL_CROP,
} from '@/domain/adjustment/crop';
import {
  isSameAdjustment,
  MAX_STRAIGHTEN_DEGREES,
  NO_ADJUSTMENT,
  turnAdjustment,
} from '@/domain/adjustment/edit-adjustment';

const TOLERANCE = 1e-9;
const PARAMETERS = { seed: 21 };

const edge = fc.integer({ min: 20, max: 2560 });
const size = fc.record({ width: edge, height: edge });
const distance = fc.double({ min: -2, max: 2, noNaN: true });
const drags = fc.array(
  fc.record({
    handle: fc.constantFrom('frame', ...CROP_CORNERS),
    offset: fc.record({ x: distance, y: distance }),
  }),
);
const adjustment = fc.record({
  quarterTurns: fc.nat(3),
  straightenDegrees: fc.integer({
    min: -MAX_STRAIGHTEN_DEGREES,
    max: MAX_STRAIGHTEN_DEGREES,
  }),
  crop: drags.map(steps => applyDrags(dragCrop, FULL_CROP, steps)),
  isRevived: fc.boolean(),
});

function applyDrags(applyDrag, startCrop, steps) {
  return steps.reduce(
    (crop, { handle, offset }) => applyDrag(crop, handle, offset),
    startCrop,
  );
}

it('keeps every corner inside the original, after any drags, turns and tilt', () => {
  fc.assert(
    fc.property(size, adjustment, (originalSize, value) =>
      getAdjustedQuad(originalSize, value)
        .flatMap(({ x, y }) => [x, y])
        .every(fraction => Math.abs(fraction - 0.5) <= 0.5 + TOLERANCE),
    ),
    PARAMETERS,
  );
});

it('gives the output as many pixels as it covers in the original', () => {
  fc.assert(
    fc.property(size, adjustment, (originalSize, value) => {
      const [topLeft, topRight] = getAdjustedQuad(originalSize, value);
      const coveredWidth = Math.hypot(
        (topRight.x - topLeft.x) * originalSize.width,
        (topRight.y - topLeft.y) * originalSize.height,
      );
      const { width } = getAdjustedSize(originalSize, value);
      return Math.abs(width - coveredWidth) <= 1;
    }),
    PARAMETERS,
  );
});

it('keeps the same part of the original through a turn', () => {
  fc.assert(
    fc.property(size, adjustment, (originalSize, value) => {
      const [, , , bottomLeft] = getAdjustedQuad(originalSize, value);
      const [topLeft] = getAdjustedQuad(originalSize, turnAdjustment(value));
      expect(topLeft.x).toBeCloseTo(bottomLeft.x);
      expect(topLeft.y).toBeCloseTo(bottomLeft.y);
    }),
    PARAMETERS,
  );
});

it('counts four turns as no change', () => {
  fc.assert(
    fc.property(adjustment, value =>
      isSameAdjustment([1, 2, 3, 4].reduce(turnAdjustment, value), value),
    ),
    PARAMETERS,
  );
});

it('stops a corner before it crosses the opposite one', () => {
  expect(dragCrop(FULL_CROP, 'topLeft', { x: 2, y: 0.5 })).toEqual({
    x: 0.95,
    y: 0.5,
    width: 0.05,
    height: 0.5,
  });
});

it('keeps a portrait square through any drags', () => {
  fc.assert(
    fc.property(size, drags, (imageSize, steps) => {
      const startCrop = createSquareCrop(imageSize);
      const crop = applyDrags(dragFixedShapeCrop, startCrop, steps);
      const { width, height } = getAdjustedSize(imageSize, {
        ...NO_ADJUSTMENT,
        crop,
      });
      return Math.abs(width - height) <= 1;
    }),
    PARAMETERS,
  );
});
