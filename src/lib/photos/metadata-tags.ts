// Where EXIF, XMP, IPTC and PNG text keep a photo's date and location.
import type { ExpandedTags } from 'exifreader';
import type { Coordinates } from '@/domain/place';
import { coordinatesSchema } from '@/domain/schemas/place';

type TagGroup = Partial<Record<string, { value?: unknown } | string>>;

/** The dates that say when a print was scanned or a file edited are left out. */
export function listDateTexts(tags: ExpandedTags): string[] {
  const { exif, xmp, iptc, pngText } = tags;
  const iptcDate = iptc?.['Date Created']?.description ?? '';
  const iptcTime = iptc?.['Time Created']?.description ?? '';
  return [
    exif?.DateTimeOriginal?.description ?? '',
    getText(xmp, 'DateTimeOriginal'),
    getText(xmp, 'DateCreated'),
    `${iptcDate} ${iptcDate && iptcTime}`,
    getText(pngText, 'exif:DateTimeOriginal'),
    getText(pngText, 'Creation Time'),
  ];
}

/** Cameras without a GPS fix write 0,0, or a block with no coordinates. */
export function findLocation(tags: ExpandedTags): Coordinates | null {
  const { gps, xmp, pngText } = tags;
  const candidates = [
    { lat: gps?.Latitude, lng: gps?.Longitude },
    {
      lat: parseDegrees(xmp, 'GPSLatitude'),
      lng: parseDegrees(xmp, 'GPSLongitude'),
    },
    {
      lat: parseDegrees(pngText, 'exif:GPSLatitude'),
      lng: parseDegrees(pngText, 'exif:GPSLongitude'),
    },
  ];
  const location = candidates
    .map(candidate => coordinatesSchema.safeParse(candidate).data)
    .find(data => data && (data.lat !== 0 || data.lng !== 0));
  return location ?? null;
}

/** Reads "54,29.16N", "-0.615", or "54/1, 29/1, 96/10" with its hemisphere in another tag. */
function parseDegrees(
  group: TagGroup | undefined,
  name: string,
): number | undefined {
  const text = getText(group, name);
  const parts = text.match(/\d+(?:\.\d+)?(?:\/\d+)?/g);
  if (!parts) return undefined;
  const degrees = parts.slice(0, 3).reduce((sum, part, index) => {
    const [numerator = 0, denominator = 1] = part.split('/').map(Number);
    return sum + numerator / denominator / 60 ** index;
  }, 0);
  const isNegative = /^\s*-|(?<![a-z])[SW]/i.test(
    `${text} ${getText(group, `${name}Ref`)}`,
  );
  return Number((isNegative ? -degrees : degrees).toFixed(7));
}

/** ExifReader's `description` of an XMP tag is reformatted, so `value` is read. */
function getText(group: TagGroup | undefined, name: string): string {
  const tag = group?.[name];
  return typeof tag === 'object' && typeof tag.value === 'string'
    ? tag.value
    : '';
}
