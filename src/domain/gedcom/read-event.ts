import { MAX_PLACE_LABEL_LENGTH, type Coordinates } from '../place';
import { coordinatesSchema } from '../schemas/place';
import { truncateToLength } from '../text';
import type { GedcomPlace } from './gedcom-file';
import { findChild, getChildText, type GedcomNode } from './parse-lines';

const DEGREES_PATTERN = /^([NSEW+-]?) ?(\d+(?:[.,]\d+)?)$/i;

/** A record may list an event several times; the first with a date is the preferred one. */
export function findEvent(
  record: GedcomNode,
  tags: string[],
): GedcomNode | undefined {
  let firstEvent;
  for (const line of record.children) {
    if (!tags.includes(line.tag) || line.value.trim() === 'N') continue;
    if (getChildText(line, 'DATE')) return line;
    firstEvent ??= line;
  }
  return firstEvent;
}

export function readPlace(event: GedcomNode | undefined): GedcomPlace | null {
  // GEDCOM keeps a comma for each part of a place that it does not know.
  const label = getChildText(event, 'PLAC')
    .replace(/ ?,[, ]*/g, ', ')
    .replace(/^, |, $/g, '');
  if (!label) return null;
  return {
    label: truncateToLength(label, MAX_PLACE_LABEL_LENGTH),
    coordinates: readCoordinates(findChild(findChild(event, 'PLAC'), 'MAP')),
  };
}

/** `RESN locked` only forbids edits. Several programs write `_PRIV` instead. */
export function isConfidential(node: GedcomNode | undefined): boolean {
  return (
    node?.children.some(({ tag, value }) =>
      tag === 'RESN'
        ? /confidential|priva/i.test(value)
        : (tag === '_PRIV' || tag === '_PRIVATE') && !/^\s*[N0]/i.test(value),
    ) ?? false
  );
}

/** Coordinates of 0,0 mean no location. */
function readCoordinates(map: GedcomNode | undefined): Coordinates | null {
  if (!map) return null;
  const { data } = coordinatesSchema.safeParse({
    lat: parseDegrees(getChildText(map, 'LATI')),
    lng: parseDegrees(getChildText(map, 'LONG')),
  });
  return data && (data.lat !== 0 || data.lng !== 0) ? data : null;
}

function parseDegrees(text: string): number {
  const [, sign = '', digits] = DEGREES_PATTERN.exec(text) ?? [];
  return Number(digits?.replace(',', '.')) * (/[SW-]/i.test(sign) ? -1 : 1);
}
