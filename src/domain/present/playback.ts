import { clamp } from 'es-toolkit';

/** Index 0 is the cover card, and the last index is the closing card. */
export interface PlaybackState {
  slideIndex: number;
  /** The slide that fades out over the current one. */
  outgoingIndex: number | null;
}

export type SlideRole = 'outgoing' | 'current' | 'upcoming';

export function moveToSlide(
  state: PlaybackState,
  targetIndex: number,
  lastIndex: number,
): PlaybackState {
  const slideIndex = clamp(targetIndex, 0, lastIndex);
  return slideIndex === state.slideIndex
    ? state
    : { slideIndex, outgoingIndex: state.slideIndex };
}

/** Lists the slides to mount. The upcoming one loads its photos under the current one. */
export function listMountedSlides(
  { slideIndex, outgoingIndex }: PlaybackState,
  lastIndex: number,
): { index: number; role: SlideRole }[] {
  const roles = new Map<number | null, SlideRole>([
    [slideIndex + 1, 'upcoming'],
    [outgoingIndex, 'outgoing'],
    [slideIndex, 'current'],
  ]);
  return [...roles]
    .flatMap(([index, role]) =>
      index === null || index > lastIndex ? [] : { index, role },
    )
    .sort((first, second) => first.index - second.index);
}
