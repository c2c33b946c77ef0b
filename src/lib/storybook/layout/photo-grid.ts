import { maxBy, partition, range, sumBy } from 'es-toolkit';
import type { Size } from '@/domain/geometry';
import type { BookPhoto, PhotoElement } from './page';
import { getMaxPhotoSize } from './photo-crop';

const GAP = 7;
/** The number of arrangements is exponential in the number of photos. */
const MAX_GRID_PHOTO_COUNT = 4;
/** In pixels. */
const MIN_GRID_PHOTO_EDGE = 400;
/** How much more the first photo's size counts than another's. */
const FIRST_PHOTO_WEIGHT = 2;
/** How much it counts that the grid is as wide as the text below it. */
const WIDTH_WEIGHT = 3;

/** Photos that tile a rectangle uncropped when `width = slope * height + offset`. */
interface Arrangement {
  slope: number;
  offset: number;
  positionPhotos: (
    x: number,
    y: number,
    width: number,
    height: number,
  ) => PhotoElement[];
}

type PhotoGrid = Size & { elements: PhotoElement[] };

/**
 * Splits `photos` into groups that each fit one grid. Sync can give a moment any number.
 * Tiny photos come last, in groups of their own, as they would shrink a grid to their size.
 */
export function splitPhotos<Photo extends Size>(photos: Photo[]): Photo[][] {
  return partition(photos, photo => !isTinyPhoto(photo)).flatMap(splitEvenly);
}

export function isTinyPhoto({ width, height }: Size): boolean {
  return Math.max(width, height) < MIN_GRID_PHOTO_EDGE;
}

function splitEvenly<Photo>(photos: Photo[]): Photo[][] {
  const groupCount = Math.ceil(photos.length / MAX_GRID_PHOTO_COUNT);
  const getOffset = (groupIndex: number): number =>
    Math.ceil((groupIndex * photos.length) / groupCount);
  return range(groupCount).map(index =>
    photos.slice(getOffset(index), getOffset(index + 1)),
  );
}

/**
 * Arranges one group of `splitPhotos`, in order, as large and as evenly as `bounds` allows.
 * No photo is cropped, so no face is cut off.
 */
export function layoutPhotoGrid(photos: BookPhoto[], bounds: Size): PhotoGrid {
  const grids = listArrangements(photos).map(arrangement => {
    const { slope, offset } = arrangement;
    const height = Math.min(bounds.height, (bounds.width - offset) / slope);
    const width = slope * height + offset;
    return {
      width,
      height,
      elements: arrangement.positionPhotos(0, 0, width, height),
    };
  });
  const validGrids = grids.filter(({ elements }) =>
    elements.every(({ width, height }) => width > 0 && height > 0),
  );
  return (
    maxBy(validGrids.map(limitEnlargement), scoreGrid) ?? {
      width: 0,
      height: 0,
      elements: [],
    }
  );
}

/** Shrinks `grid` until no photo is enlarged beyond `getMaxPhotoSize`. */
function limitEnlargement(grid: PhotoGrid): PhotoGrid {
  const scale = Math.min(
    ...grid.elements.map(
      ({ photo, width }) => getMaxPhotoSize(photo).width / width,
    ),
  );
  if (scale >= 1) return grid;
  return {
    width: grid.width * scale,
    height: grid.height * scale,
    elements: grid.elements.map(element => ({
      ...element,
      x: element.x * scale,
      y: element.y * scale,
      width: element.width * scale,
      height: element.height * scale,
    })),
  };
}

/** Logarithms make one tiny photo cost more than a huge one gains. */
function scoreGrid(grid: PhotoGrid): number {
  const sizeScore = sumBy(
    grid.elements,
    ({ width, height }, index) =>
      Math.log(width * height) * (index === 0 ? FIRST_PHOTO_WEIGHT : 1),
  );
  return sizeScore + WIDTH_WEIGHT * Math.log(grid.width);
}

/** Lists every way to split `photos` into rows and columns: 40 for four photos. */
function listArrangements(photos: BookPhoto[]): Arrangement[] {
  if (photos.length <= 1) {
    return photos.map(photo => ({
      slope: photo.width / photo.height,
      offset: 0,
      positionPhotos: (x, y, width, height) => [
        { kind: 'photo', photo, x, y, width, height },
      ],
    }));
  }
  return range(1, photos.length).flatMap(splitIndex => {
    const firstParts = listArrangements(photos.slice(0, splitIndex));
    const secondParts = listArrangements(photos.slice(splitIndex));
    return firstParts.flatMap(first =>
      secondParts.flatMap(second => [
        joinInRow(first, second),
        joinInColumn(first, second),
      ]),
    );
  });
}

function joinInRow(left: Arrangement, right: Arrangement): Arrangement {
  return {
    slope: left.slope + right.slope,
    offset: left.offset + right.offset + GAP,
    positionPhotos: (x, y, width, height) => {
      const leftWidth = left.slope * height + left.offset;
      const shift = leftWidth + GAP;
      return left
        .positionPhotos(x, y, leftWidth, height)
        .concat(right.positionPhotos(x + shift, y, width - shift, height));
    },
  };
}

function joinInColumn(top: Arrangement, bottom: Arrangement): Arrangement {
  const slope = 1 / (1 / top.slope + 1 / bottom.slope);
  return {
    slope,
    offset:
      slope * (top.offset / top.slope + bottom.offset / bottom.slope - GAP),
    positionPhotos: (x, y, width, height) => {
      const topHeight = (width - top.offset) / top.slope;
      const shift = topHeight + GAP;
      return top
        .positionPhotos(x, y, width, topHeight)
        .concat(bottom.positionPhotos(x, y + shift, width, height - shift));
    },
  };
}
