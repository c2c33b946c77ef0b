import sharp from 'sharp';

const TABLE = { width: 2400, height: 1800, channels: 3, background: '#4A3526' };
const PRINT_EDGE = 700;
const BORDER = 22;

/** In reading order. `degrees` is clockwise, so the second and third are turned by a quarter. */
export const SCENE_PRINTS = [
  { name: 'beach', degrees: -4, x: 640, y: 460 },
  { name: 'old-family-photograph', degrees: -87, x: 1720, y: 470 },
  { name: 'cottage', degrees: 94, x: 680, y: 1300 },
  { name: 'wedding-car', degrees: 3, x: 1700, y: 1320 },
];

/** A camera's picture of bordered illustrations on a table, with the camera's own date and place. */
export async function buildPrintScene(prints = SCENE_PRINTS) {
  return sharp({ create: TABLE })
    .composite(await Promise.all(prints.map(buildLayer)))
    .withExif({
      IFD2: { DateTimeOriginal: '2024:02:01 09:00:00' },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '54/1 29/1 0/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '0/1 37/1 0/1',
      },
    })
    .jpeg()
    .toBuffer();
}

async function buildLayer({ name, degrees, x, y }) {
  const print = await sharp(`dev/demo/illustrations/${name}.jpg`)
    .resize(PRINT_EDGE, PRINT_EDGE, { fit: 'inside' })
    .extend({
      top: BORDER,
      right: BORDER,
      bottom: BORDER,
      left: BORDER,
      background: '#F6F2E8',
    })
    .toBuffer();
  const { data, info } = await sharp(print)
    .ensureAlpha()
    .rotate(degrees, { background: '#00000000' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    raw: info,
    left: Math.round(x - info.width / 2),
    top: Math.round(y - info.height / 2),
  };
}
