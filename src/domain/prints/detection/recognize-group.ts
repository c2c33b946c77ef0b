import { sumBy } from 'es-toolkit';
import type { PixelBuffer } from '@/domain/pixels';
import { areInConflict, isNestedIn } from './compare-candidates';
import type { Candidate } from './find-candidates';
import { getDistance } from './line';
import {
  hasPlainSurround,
  isUniform,
  PLAIN,
  readColorsInside,
  removeMainColor,
} from './measure-variety';
import { getAspectRatio } from './outline';

/** What a candidate inside another needs to count as one of its members. */
const MEMBER = {
  minScore: 0.68,
  minSupport: 0.55,
  minAreaShare: 0.03,
  maxAreaShare: 0.62,
  maxAspectRatio: 1.7,
};
const CLEAR_SUPPORT = 0.75;
/** Either suffices, because prints in line lose score where their sides continue. */
const CERTAIN = { minScore: 0.9, minSupport: 0.8 };
/** Members that cover this share of an outline fill it, apart from borders and narrow gaps. */
const FILLED_SHARE = 0.7;
/** Members with at least this ratio of areas are of one size. */
const MIN_AREA_RATIO = 0.72;
const PAGE = {
  minImageShare: 0.25,
  minMemberShare: 0.06,
  minCertainMemberShare: 0.15,
  crowdedMemberShare: 0.25,
  repeatedSizeShare: 0.35,
  gridSize: 14,
  /** The share of the area around a single print that may differ from the page's colour. */
  maxOtherColorShare: 0.6,
};
const PAIR = {
  maxScoreDeficit: 0.2,
  /** Few single prints are longer than this. */
  longAspectRatio: 1.75,
  /** Two prints that are out of line break the outline around them. */
  unbrokenSupport: 0.93,
  minAlignedAreaRatio: 0.92,
  minAlignedSupport: 0.88,
};

/** The prints inside `outer`. `candidates` are sorted, best first. */
export function findMembers(
  outer: Candidate,
  candidates: Candidate[],
  isPrint: (candidate: Candidate) => boolean,
): Candidate[] {
  const members: Candidate[] = [];
  candidates.forEach(candidate => {
    if (
      candidate.score >= MEMBER.minScore &&
      candidate.minSupport >= MEMBER.minSupport &&
      candidate.area > outer.area * MEMBER.minAreaShare &&
      candidate.area < outer.area * MEMBER.maxAreaShare &&
      isNestedIn(candidate, outer) &&
      getAspectRatio(candidate.outline) < MEMBER.maxAspectRatio &&
      !members.some(member => areInConflict(member, candidate)) &&
      isPrint(candidate)
    ) {
      members.push(candidate);
    }
  });
  return members;
}

/** Whether `outer` is the outline of touching prints or of a page, as opposed to a picture with rectangles in it. */
export function isGroup(
  pixels: PixelBuffer,
  outer: Candidate,
  members: Candidate[],
): boolean {
  const isPageSize =
    outer.area >= pixels.width * pixels.height * PAGE.minImageShare;
  const clearMembers = members.filter(
    member => member.minSupport > CLEAR_SUPPORT,
  );
  const minShare = isPageSize ? PAGE.crowdedMemberShare : FILLED_SHARE;
  return (
    (clearMembers.length > 2 && getAreaShare(clearMembers, outer) > minShare) ||
    getRepeatedSizeShare(members, outer) >
      (isPageSize ? PAGE.repeatedSizeShare : FILLED_SHARE) ||
    isTouchingPair(pixels, outer, members) ||
    (isPageSize && isPage(pixels, outer, members))
  );
}

/** The largest share of `outer` that three or more members of similar area cover. */
function getRepeatedSizeShare(members: Candidate[], outer: Candidate): number {
  const shares = members
    .map(({ area }) =>
      members.filter(
        other => other.area <= area && other.area > area * MIN_AREA_RATIO,
      ),
    )
    .filter(similar => similar.length > 2)
    .map(similar => getAreaShare(similar, outer));
  return Math.max(0, ...shares);
}

function isTouchingPair(
  pixels: PixelBuffer,
  outer: Candidate,
  members: Candidate[],
): boolean {
  const [first, second] = members;
  if (!first || !second || getAreaShare(members, outer) < FILLED_SHARE)
    return false;
  const areas = members.map(member => member.area);
  const areaRatio = Math.min(...areas) / Math.max(...areas);
  if (areaRatio < MIN_AREA_RATIO) return false;
  if (getAspectRatio(outer.outline) > PAIR.longAspectRatio) return true;
  const isAligned =
    outer.minSupport > PAIR.unbrokenSupport || haveCommonCorner(first, second);
  if (!isAligned) {
    return second.score > outer.score - PAIR.maxScoreDeficit;
  }
  // A horizon also divides a rectangle exactly, but seldom in half, and leaves a plain sky.
  return (
    areaRatio > PAIR.minAlignedAreaRatio &&
    members.every(
      member =>
        member.minSupport > PAIR.minAlignedSupport &&
        !isUniform(pixels, member, PLAIN),
    )
  );
}

/** A page holds two prints that are certain or each have a plain surround, or one on an area that is largely one colour. */
function isPage(
  pixels: PixelBuffer,
  outer: Candidate,
  members: Candidate[],
): boolean {
  const certainMembers = members.filter(
    ({ score, minSupport }) =>
      score > CERTAIN.minScore || minSupport > CERTAIN.minSupport,
  );
  if (
    certainMembers.length > 1 &&
    getAreaShare(certainMembers, outer) > PAGE.minCertainMemberShare
  ) {
    return true;
  }
  const surrounded = members.filter(member =>
    hasPlainSurround(pixels, member, members, outer),
  );
  if (getAreaShare(surrounded, outer) < PAGE.minMemberShare) return false;
  if (surrounded.length > 1) return true;
  const colors = readColorsInside(
    pixels,
    outer.outline,
    PAGE.gridSize,
    members,
  );
  return (
    removeMainColor(colors, PLAIN.distance).length <=
    colors.length * PAGE.maxOtherColorShare
  );
}

function getAreaShare(members: Candidate[], outer: Candidate): number {
  return sumBy(members, member => member.area) / outer.area;
}

function haveCommonCorner(first: Candidate, second: Candidate): boolean {
  return first.outline.some(corner =>
    second.outline.some(other => getDistance(corner, other) < 1.5),
  );
}
