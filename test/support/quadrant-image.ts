import sharp, { type Sharp } from 'sharp';

const COLORS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
};

/** Red, green, blue and yellow quadrants, clockwise from the top left. */
export function createQuadrantImage(width = 80, height = 40): Sharp {
  const { red, green, blue, yellow } = COLORS;
  const pixels = Buffer.from([...red, ...green, ...yellow, ...blue]);
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(
    width,
    height,
    { fit: 'fill', kernel: 'nearest' },
  );
}

/** Names the color at the center of each quadrant, clockwise from the top left. */
export async function readQuadrantColors(bytes: Uint8Array) {
  const data = await sharp(bytes)
    .resize(6, 6, { fit: 'fill', kernel: 'nearest' })
    .removeAlpha()
    .raw()
    .toBuffer();
  return [7, 10, 28, 25].map(pixelIndex =>
    Object.keys(COLORS).find(name =>
      COLORS[name].every(
        (value, channel) =>
          Math.abs(data[pixelIndex * 3 + channel] - value) < 60,
      ),
    ),
  );
}
