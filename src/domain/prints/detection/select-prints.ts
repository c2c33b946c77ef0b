import type { Point } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/pixels';
import type { Steps } from '@/domain/steps';
import { getColorDistance, getMedianColor, readColor } from './color';
import type { Candidate } from './find-candidates';
import {
  containsPoint,
  getAspectRatio,
  getCenter,
  getGridPoints,
} from './outline';

const MIN_SCORE = 0.7;
const CONFIDENT_SCORE = 0.8;

export function* selectPrints(
  pixels: PixelBuffer,
  candidates: Candidate[],
): Steps<Candidate[]> {
  const pictures: Candidate[] = [];
  for (const candidate of candidates) {
    if (
      candidate.score >= MIN_SCORE &&
      !isPlain(pixels, getGridPoints(candidate.outline, 8))
    )
      pictures.push(candidate);
    yield;
  }
  let selected: Candidate[] = [];
  for (const candidate of pictures) {
    const overlapping = selected.filter(
      other => getOverlap(candidate, other) > 0.25,
    );
    if (overlapping.length === 0) selected.push(candidate);
    else if (canReplace(pixels, candidate, overlapping)) {
      selected = [
        ...selected.filter(other => !overlapping.includes(other)),
        candidate,
      ];
    }
    yield;
  }
  return selected;
}

function canReplace(
  pixels: PixelBuffer,
  outer: Candidate,
  inners: Candidate[],
): boolean {
  if (outer.score < CONFIDENT_SCORE) return false;
  if (
    inners.some(
      inner => inner.area > outer.area || getOverlap(inner, outer) < 0.9,
    )
  )
    return false;
  if (inners.some(inner => getAspectRatio(inner.outline) > 2)) return true;
  const remainder = getGridPoints(outer.outline, 12).filter(
    point => !inners.some(inner => containsPoint(inner.outline, point)),
  );
  return remainder.length > 30 && !isPlain(pixels, remainder);
}

function isPlain(pixels: PixelBuffer, points: Point[]): boolean {
  const colors = points.map(point => readColor(pixels, point));
  const typical = getMedianColor(colors);
  return (
    colors.filter(color => getColorDistance(color, typical, 0.6) > 12).length <
    colors.length * 0.12
  );
}

function getOverlap(first: Candidate, second: Candidate): number {
  const [smaller, larger] =
    first.area < second.area ? [first, second] : [second, first];
  if (
    containsPoint(larger.outline, getCenter(smaller.outline)) &&
    smaller.area > larger.area * 0.9
  )
    return 1;
  return (
    getGridPoints(smaller.outline, 5).filter(point =>
      containsPoint(larger.outline, point),
    ).length / 25
  );
}
