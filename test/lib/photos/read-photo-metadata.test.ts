import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { readFileMetadata } from '@/lib/photos/read-photo-metadata';
import { createTestServices } from '../../support/create-test-services';
import { buildJpeg, writeCacheFile } from '../../support/factories';

const PNG_HEADER_LENGTH = 33;

async function readMetadata(bytes) {
  const services = await createTestServices();
  return readFileMetadata(services, await writeCacheFile(services, bytes));
}

function encodeUint(value, byteCount) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

async function buildJpegWithSegment(marker, payload, options) {
  const jpeg = await buildJpeg(options);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, marker]),
    encodeUint(payload.length + 2, 2),
    payload,
    jpeg.subarray(2),
  ]);
}

function buildXmpJpeg(attributes, options) {
  const packet = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" ${attributes}/></rdf:RDF></x:xmpmeta>`;
  const payload = Buffer.from(`http://ns.adobe.com/xap/1.0/\0${packet}`);
  return buildJpegWithSegment(0xe1, payload, options);
}

function buildIptcJpeg(dateCreated) {
  const dataset = `\x1c\x02\x37\0\x08${dateCreated}`;
  const resource = `Photoshop 3.0\x008BIM\x04\x04\0\0\0\0\0\x0d${dataset}\0`;
  return buildJpegWithSegment(0xed, Buffer.from(resource, 'latin1'));
}

async function buildPngWithChunk(type, data) {
  const png = await sharp(await buildJpeg())
    .png()
    .toBuffer();
  const chunk = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_LENGTH),
    encodeUint(data.length, 4),
    chunk,
    encodeUint(crc32(chunk), 4),
    png.subarray(PNG_HEADER_LENGTH),
  ]);
}

it.each([
  ['XMP', () => buildXmpJpeg('exif:DateTimeOriginal="1974-08-17T12:00"')],
  ['Photoshop’s XMP', () => buildXmpJpeg('photoshop:DateCreated="1974-08-17"')],
  ['IPTC', () => buildIptcJpeg('19740817')],
  [
    'PNG text',
    () =>
      buildPngWithChunk('tEXt', Buffer.from('Creation Time\x0017 Aug 1974')),
  ],
  [
    'compressed PNG text',
    () =>
      buildPngWithChunk(
        'zTXt',
        Buffer.concat([
          Buffer.from('Creation Time\0\0'),
          deflateSync('1974-08-17'),
        ]),
      ),
  ],
  [
    'EXIF beside malformed XMP',
    () => buildXmpJpeg('<<', { takenAt: '1974:08:17 12:00:00' }),
  ],
])('reads the date from %s', async (_name, buildFile) => {
  const { takenAt } = await readMetadata(await buildFile());

  expect(takenAt).toBe('1974-08-17T12:00:00');
});

it('reads a year from IPTC at its precision', async () => {
  expect(await readMetadata(await buildIptcJpeg('19740000'))).toMatchObject({
    takenAt: null,
    inexactDate: { date: '1974-01-01', precision: 'year' },
  });
});

it('ignores the dates of a scan and of an edit', async () => {
  const file = await buildXmpJpeg(
    'xmp:CreateDate="2024-02-01" xmp:ModifyDate="2024-02-01"',
    { exif: { IFD2: { DateTimeDigitized: '2024:02:01 09:00:00' } } },
  );

  expect((await readMetadata(file)).takenAt).toBeNull();
});

it.each([
  ['54,29.16N', '0,36.9W', [54.486, -0.615]],
  ['34,36,18S', '58,22,48E', [-34.605, 58.38]],
  ['-34.605', '-58.38', [-34.605, -58.38]],
  ['0,0.0N', '0,0.0E', [null, null]],
])('reads the XMP location %s %s', async (lat, lng, expected) => {
  const { exifLat, exifLng } = await readMetadata(
    await buildXmpJpeg(`exif:GPSLatitude="${lat}" exif:GPSLongitude="${lng}"`),
  );

  expect([exifLat, exifLng]).toEqual(expected);
});
